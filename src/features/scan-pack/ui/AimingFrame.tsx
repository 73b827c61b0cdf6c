import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { useTheme } from '@/shared/theme'

const SIDE = 280
const CORNERS =
  'M3 48V23A20 20 0 0 1 23 3H48M232 3H257A20 20 0 0 1 277 23V48M277 232V257A20 20 0 0 1 257 277H232M48 277H23A20 20 0 0 1 3 257V232'

interface AimingFrameProps {
  hasCode: boolean
}

export function AimingFrame({ hasCode }: AimingFrameProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox={`0 0 ${SIDE} ${SIDE}`} width='100%' height='100%' fill='none' strokeLinecap='round'>
        {hasCode && <Rect x={3} y={3} width={SIDE - 6} height={SIDE - 6} rx={20} fill={colors.brand} opacity={0.3} />}
        <Path d={CORNERS} stroke={colors.brand} strokeWidth={6} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { width: SIDE, height: SIDE, flexShrink: 1 } })

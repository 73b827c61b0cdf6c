import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '@/shared/theme'
import vial from './vial.json'

interface LogoProps {
  size?: number
}

/** The app's icon. */
export function Logo({ size = 64 }: LogoProps) {
  const { colors } = useTheme()
  const ground = { width: size, height: size, borderRadius: size * 0.23, backgroundColor: colors.brand }
  return (
    <View aria-hidden style={[styles.ground, ground]}>
      <Svg width={size * 0.68} height={size * 0.68} viewBox={`0 0 ${vial.side} ${vial.side}`}>
        <Path d={vial.path} fill={colors.onFill} fillRule='evenodd' />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ ground: { alignItems: 'center', justifyContent: 'center' } })

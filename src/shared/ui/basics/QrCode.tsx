import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'
import { useTheme } from '@/shared/theme'

/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4

interface QrCodeProps {
  text: string
  label: string
  size: number
}

/** Dark on light in either theme, since not every reader takes an inverted code. */
export function QrCode({ text, label, size }: QrCodeProps) {
  const { colors } = useTheme()
  const { data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE }), [text])
  const modules = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
  return (
    <View accessible role='img' aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${data.length} ${data.length}`}>
        <Rect width={data.length} height={data.length} rx={1.5} fill={colors.onFill} />
        <Path d={modules.join('')} fill={colors.black} />
      </Svg>
    </View>
  )
}

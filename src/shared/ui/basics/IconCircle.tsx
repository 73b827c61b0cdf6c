import { StyleSheet, View } from 'react-native'
import { radius, useTheme, type Swatch, type Tone } from '@/shared/theme'
import { Icon, type IconName } from './Icon'

interface IconCircleProps {
  icon: IconName
  /** 40 beside a row, 160 as a page's illustration. */
  size?: number
  tone?: Tone
  /** One of `theme.tints`, in place of a tone. */
  swatch?: Swatch
  solid?: boolean
}

export function IconCircle({ icon, size = 40, tone = 'green', swatch, solid }: IconCircleProps) {
  const { colors, tones } = useTheme()
  const { text, fill, tint } = swatch ?? tones[tone]
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: solid ? fill : tint }]}>
      <Icon name={icon} size={Math.round(size * 0.535)} color={solid ? colors.onFill : text} />
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
})

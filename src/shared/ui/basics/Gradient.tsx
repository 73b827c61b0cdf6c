import { StyleSheet, View, type ViewProps } from 'react-native'
import LinearGradient from 'react-native-linear-gradient'
import { useTheme, type Swatch, type Tone } from '@/shared/theme'

interface GradientProps extends ViewProps {
  tone?: Tone
  swatch?: Swatch
}

/** A tone's fill that darkens towards the far corner, so `onFill` text is readable all over it. */
export function Gradient({ tone = 'green', swatch, style, children, ...rest }: GradientProps) {
  const { colors, tones } = useTheme()
  return (
    <View style={[styles.ground, { backgroundColor: (swatch ?? tones[tone]).fill }, style]} {...rest}>
      <LinearGradient
        colors={[colors.clear, colors.shade]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ ground: { overflow: 'hidden' } })

import { clamp } from 'es-toolkit'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { useTheme, type Tone } from '@/shared/theme'
import { useTransitionTo } from './useTransitionTo'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface ProgressRingProps {
  label: string
  /** From 0 to 1. */
  value: number
  size?: number
  tone?: Tone
  /** A figure or an icon for the middle. The ring does not grow with the text. */
  children?: ReactNode
}

export function ProgressRing({ label, value, size = 56, tone = 'green', children }: ProgressRingProps) {
  const { colors, tones } = useTheme()
  const share = clamp(value || 0, 0, 1)
  const strokeWidth = Math.round(size / 9)
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' }
  const length = 2 * Math.PI * ring.r
  const drawn = useTransitionTo(share)
  // An arc of no length would still show its round end as a dot.
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - drawn.get()), opacity: drawn.get() ? 1 : 0 }))

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          <AnimatedCircle
            {...ring}
            stroke={tones[tone].text}
            strokeLinecap='round'
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

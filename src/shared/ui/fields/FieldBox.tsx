import { useEffect, useState, type ReactNode } from 'react'
import { Animated, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { makeStyles, typography } from '@/shared/theme'
import { Text } from '../basics/Text'
import { useAnnouncement } from '../basics/useAnnouncement'
import type { Ink } from '../basics/useInk'
import { TRANSITION_MS } from '../basics/useTransitionTo'
import { Stack } from '../layout/Stack'

export interface FieldProps {
  label: string
  error?: string
  /** Shown under the box while there is no error. */
  hint?: string
}

interface FieldBoxProps extends Omit<FieldProps, 'label'> {
  focused?: boolean
  children: ReactNode
}

/** The outlined box that every field shares, with its error or hint below. */
export function FieldBox({ error, hint, focused, children }: FieldBoxProps) {
  const styles = useStyles()
  useAnnouncement(error)
  return (
    <Stack gap='xs'>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>{children}</View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant='small' tone={error ? 'red' : 'secondary'} style={styles.note}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  )
}

export const LABEL_HEIGHT = 22
const AnimatedText = Animated.createAnimatedComponent(Text)

interface FloatingLabelProps {
  label: string
  raised: boolean
  tone: Ink
}

/** Stays in the layout, so that a long or enlarged label wraps and makes its box taller. */
export function FloatingLabel({ label, raised, tone }: FloatingLabelProps) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const duration = useReducedMotion() ? 0 : TRANSITION_MS
  const [rise] = useState(() => new Animated.Value(Number(raised)))

  useEffect(() => {
    const animation = Animated.timing(rise, { toValue: Number(raised), duration, useNativeDriver: false })
    animation.start()
    return () => animation.stop()
  }, [duration, raised, rise])

  const between = (low: number, high: number) => rise.interpolate({ inputRange: [0, 1], outputRange: [low, high] })
  const fontSize = between(typography.body.fontSize, typography.caption.fontSize)
  return (
    <AnimatedText
      tone={tone}
      aria-hidden
      style={[styles.label, { fontSize, transform: [{ translateY: between(12 * fontScale, 0) }] }]}
    >
      {label}
    </AnimatedText>
  )
}

const useStyles = makeStyles(({ colors, radius, sizes, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: tones.red.text, outlineColor: tones.red.text },
  note: { paddingHorizontal: 12 },
  label: { paddingTop: 2, lineHeight: LABEL_HEIGHT - 2, pointerEvents: 'none' },
}))

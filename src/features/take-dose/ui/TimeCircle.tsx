import type { ClockTime } from '@sklyanka/core'
import { StyleSheet, View } from 'react-native'
import { radius, spacing, type Tone, useTheme } from '@/shared/theme'
import { Text } from '@/shared/ui'

const SIZE = 60

interface TimeCircleProps {
  time: ClockTime
  tone: Tone
  solid: boolean
}

export function TimeCircle({ time, tone, solid }: TimeCircleProps) {
  const { fill, tint } = useTheme().tones[tone]
  const calmInk = tone === 'grey' ? 'text' : tone
  return (
    <View
      style={[styles.circle, { backgroundColor: solid ? fill : tint, borderColor: tone === 'green' ? fill : tint }]}
    >
      <Text variant='strong' tone={solid ? 'onFill' : calmInk} style={styles.time}>
        {time}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE,
    minHeight: SIZE,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  time: { fontWeight: '700' },
})

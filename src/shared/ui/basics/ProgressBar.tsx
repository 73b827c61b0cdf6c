import { clamp } from 'es-toolkit'
import { View } from 'react-native'
import { makeStyles, useTheme, type Tone } from '@/shared/theme'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  value: number
  tone?: Tone
  thin?: boolean
}

export function ProgressBar({ label, value, tone = 'green', thin }: ProgressBarProps) {
  const styles = useStyles()
  const { tones } = useTheme()
  const percent = Math.round(clamp(value, 0, 1) * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin]}
    >
      <View style={[styles.track, thin && styles.thin, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  thin: { height: 3 },
}))

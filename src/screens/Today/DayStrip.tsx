import { addDays, type Day, slotsOn } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { memo } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { isForPerson, type PersonChoice } from '@/entities/person'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { makeStyles, sizes, spacing } from '@/shared/theme'
import { Text, Touchable } from '@/shared/ui'

const DAYS_AHEAD = 14
// The strip is pinned, and must leave the screen to the doses.
const LARGEST_TEXT_SCALE = 1.4

interface DayStripProps {
  today: Day
  person: PersonChoice
  value: Day
  onChange: (day: Day) => void
}

export const DayStrip = memo(function Strip({ today, person, value, onChange }: DayStripProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const { zone } = useMoment()
  // Half a day shows at the edge, which tells that the strip scrolls.
  const room = useWindowDimensions().width - spacing.gutter
  const minWidth = room / (Math.round(room / (sizes.target + spacing.xs)) - 0.5) - spacing.xs
  const schedules = useRecords('schedules').filter(schedule => isForPerson(schedule, person))

  return (
    <ScrollView
      horizontal
      role='radiogroup'
      aria-label={t('today.days')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {range(-1, DAYS_AHEAD).map(count => {
        const day = addDays(today, count)
        const isChosen = day === value
        const hasDoses = schedules.some(schedule => slotsOn(schedule, day, zone).length > 0)
        return (
          <Touchable
            key={day}
            role='radio'
            aria-checked={isChosen}
            aria-label={format.day(day, 'EEEE, d MMMM')}
            onPress={() => onChange(day)}
            style={[styles.day, { minWidth }, day === today && styles.today, isChosen && styles.chosen]}
          >
            <Text variant='caption' tone={isChosen ? 'onFill' : 'secondary'} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
              {format.day(day, 'EEEEEE')}
            </Text>
            <Text variant='heading' tone={isChosen ? 'onFill' : 'text'} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
              {Number(day.slice(8))}
            </Text>
            <View style={[styles.dot, hasDoses && (isChosen ? styles.dotOnFill : styles.dotShown)]} />
          </Touchable>
        )
      })}
    </ScrollView>
  )
})

const useStyles = makeStyles(({ colors, radius, tones }) => ({
  strip: { marginHorizontal: -spacing.gutter },
  days: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  day: { alignItems: 'center', padding: 6, borderRadius: radius.card },
  today: { backgroundColor: tones.green.tint },
  chosen: { backgroundColor: tones.green.fill },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  dotShown: { backgroundColor: colors.brand },
  dotOnFill: { backgroundColor: colors.onFill },
}))

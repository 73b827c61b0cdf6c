import type { Day, TimelineEntry } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { dayInWords, joinFacts, summariseDay } from '@/entities/dose'
import { isUnconfirmed } from '@/entities/person'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Icon, ProgressRing, Row, Stack, Text, useLargeText } from '@/shared/ui'
import { HeaderLinks } from './HeaderLinks'

const RING = 48
const WIDTH_FOR_THE_RING = 360

interface DayOverviewProps {
  day: Day
  today: Day
  entries: readonly TimelineEntry[]
}

/** The screen's pinned header, so its text grows less than the doses' does. */
export function DayOverview({ day, today, entries }: DayOverviewProps) {
  const t = useT()
  const format = useFormat()
  const { taken, missed, total } = summariseDay(entries)
  const household = useHousehold()
  const isInDoubt = entries.some(({ dose }) => isUnconfirmed(household, dose))
  const hasProgress = total > 0 && day <= today
  const progress = t('today.progress', { taken, total })
  const isWide = useWindowDimensions().width >= WIDTH_FOR_THE_RING
  const dayName = day <= today ? dayInWords(day, today) : format.day(day, 'EEEE')
  return (
    <Row style={styles.header}>
      {!useLargeText() && isWide && hasProgress && (
        <ProgressRing label={progress} value={taken / total} size={RING}>
          {taken === total ? (
            <Icon name='check-bold' tone='green' />
          ) : (
            <Text variant='caption' maxFontSizeMultiplier={1}>{`${taken}/${total}`}</Text>
          )}
        </ProgressRing>
      )}
      <Stack grow gap='none'>
        <Text role='heading' variant='heading' maxFontSizeMultiplier={1.1}>
          {upperFirst(`${dayName}, ${format.day(day, 'd\u00a0MMMM')}`)}
        </Text>
        {hasProgress && (
          <Text variant='small' tone={missed > 0 ? 'red' : 'secondary'} maxFontSizeMultiplier={1.3}>
            {joinFacts(progress, missed > 0 && t(isInDoubt ? 'sharing.care.count' : 'today.missedCount', { missed }))}
          </Text>
        )}
      </Stack>
      <HeaderLinks />
    </Row>
  )
}

const styles = StyleSheet.create({ header: { minHeight: RING } })

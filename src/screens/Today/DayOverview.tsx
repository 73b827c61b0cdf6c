import type { Day, TimelineEntry } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { joinFacts, summariseDay } from '@/entities/dose'
import { isUnconfirmed } from '@/entities/person'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { Icon, ProgressRing, Row, Stack, Text, useLargeText } from '@/shared/ui'

interface DayOverviewProps {
  day: Day
  today: Day
  entries: readonly TimelineEntry[]
}

export function DayOverview({ day, today, entries }: DayOverviewProps) {
  const t = useT()
  const format = useFormat()
  const { taken, missed, total } = summariseDay(entries)
  const household = useHousehold()
  const isInDoubt = entries.some(({ dose }) => isUnconfirmed(household, dose))
  const hasProgress = total > 0 && day <= today
  const progress = t('today.progress', { taken, total })
  return (
    <Row>
      <Stack grow gap='none'>
        <Text role='heading' variant='heading'>
          {upperFirst(format.day(day, 'EEEE, d\u00a0MMMM'))}
        </Text>
        {hasProgress && (
          <Text variant='small' tone={missed > 0 ? 'red' : 'secondary'}>
            {joinFacts(progress, missed > 0 && t(isInDoubt ? 'sharing.care.count' : 'today.missedCount', { missed }))}
          </Text>
        )}
      </Stack>
      {!useLargeText() && hasProgress && (
        <ProgressRing label={progress} value={taken / total} size={48}>
          {taken === total ? (
            <Icon name='check-bold' tone='green' />
          ) : (
            <Text variant='caption' maxFontSizeMultiplier={1}>{`${taken}/${total}`}</Text>
          )}
        </ProgressRing>
      )}
    </Row>
  )
}

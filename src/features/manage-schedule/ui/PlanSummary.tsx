import {
  type CabinetItem,
  forecastRunOutDays,
  indexDoses,
  type ScheduleDraft,
  summariseCourse,
  toInstant,
} from '@sklyanka/core'
import { useWatch } from 'react-hook-form'
import { joinFacts, useDoseSources, whenInWords } from '@/entities/dose'
import { dosesInWords, patternInWords, SupplyOutlook } from '@/entities/schedule'
import { useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useStock } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { AlertCard, KeyValueRow, Stack, Text } from '@/shared/ui'
import { type ScheduleEntry, scheduleFormSchema } from '../model/form-schema'
import { startOf } from '../model/useScheduleEditor'

interface PlanSummaryProps {
  item: CabinetItem
  isUnderWay: boolean
  draftOf: (entry: ScheduleEntry) => ScheduleDraft
}

/** What saving would give, in plain words. It waits until every field can be read. */
export function PlanSummary({ item, isUnderWay, draftOf }: PlanSummaryProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const today = useToday()
  const sources = useDoseSources()
  const stock = useStock()
  const entry = scheduleFormSchema.safeParse(useWatch()).data
  if (!entry) return null

  const draft = draftOf(entry)
  const moment = startOf(draft)
  const { next, rest } = summariseCourse(draft, indexDoses(sources.doses, moment.zone), moment)
  if (!next) return <AlertCard tone='amber' message={t('schedule.errors.noDoses')} />

  const others = sources.schedules.filter(({ id, itemId }) => itemId === item.id && id !== draft.id)
  const schedules = [{ ...draft, updatedAt: toInstant(moment.now) }, ...others]
  const runsOutOn = forecastRunOutDays({ ...sources, schedules }, stock, moment).get(item.id)
  const isActive = draft.state === 'active'

  return (
    <Stack role='group' aria-label={t('schedule.summary.title')} gap='xs' style={styles.card}>
      <Text variant='strong' tone='green'>
        {patternInWords(draft)}
      </Text>
      <Text>{dosesInWords(draft, item.unit, today).join('\n')}</Text>
      <Stack gap='none'>
        {isActive && <KeyValueRow label={t('schedule.summary.next')} value={whenInWords(next, today)} />}
        {isActive && <KeyValueRow label={t('schedule.summary.last')} value={rest && whenInWords(rest.last, today)} />}
        <KeyValueRow
          label={t(isUnderWay ? 'schedule.summary.left' : 'schedule.summary.total')}
          value={
            rest && joinFacts(t('schedule.words.doses', { count: rest.doses }), format.amount(rest.amount, item.unit))
          }
        />
      </Stack>
      {isActive && <SupplyOutlook item={item} runsOutOn={runsOutOn} lastDoseDay={rest?.last.day} />}
    </Stack>
  )
}

const useStyles = makeStyles(({ radius, spacing, tones }) => ({
  card: { padding: spacing.md, borderRadius: radius.card, backgroundColor: tones.green.tint },
}))

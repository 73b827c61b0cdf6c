import { forecastRunOutDays, summariseCourse, toInstant } from '@sklyanka/core'
import { useWatch } from 'react-hook-form'
import { joinFacts, useDoseIndex, useDoseSources, whenInWords } from '@/entities/dose'
import { dosesInWords, patternInWords, SupplyOutlook } from '@/entities/schedule'
import { useMoment, useToday } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold, useStock } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { AlertCard, KeyValueRow, Stack, Text } from '@/shared/ui'
import { scheduleFormSchema } from '../model/form-schema'
import { draftOf, itemOfEntry, type OpenedForm } from '../model/prepare-save'

interface PlanSummaryProps {
  opened: OpenedForm
}

/** What saving would give, in plain words. It waits until every field can be read. */
export function PlanSummary({ opened }: PlanSummaryProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const household = useHousehold()
  const [today, moment] = [useToday(), useMoment()]
  const [sources, index] = [useDoseSources(), useDoseIndex()]
  const allStock = useStock()
  const entry = scheduleFormSchema.safeParse(useWatch()).data
  const item = entry && itemOfEntry(household, entry)
  if (!entry || !item) return null

  const stock = new Map([[item.id, allStock.get(item.id) ?? item.counted]])
  const draft = draftOf(household, opened, entry.plan)
  const { next, rest } = summariseCourse(draft, index, moment)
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
          label={t(opened.shown ? 'schedule.summary.left' : 'schedule.summary.total')}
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

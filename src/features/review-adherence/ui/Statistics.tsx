import {
  adherenceByPartOfDay,
  adherenceTrend,
  type DayPeriod,
  daysEndingOn,
  historyByMedicine,
  tallyDoses,
  type TimelineEntry,
} from '@sklyanka/core'
import { memo, useMemo } from 'react'
import { doseTitle } from '@/entities/dose'
import { periodInWords, periodOptions, useHistory } from '@/entities/history'
import { EVERYONE, isForPerson, type PersonChoice, PersonTag } from '@/entities/person'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { EmptyState, ErrorState, LoadingState, Segments, Stack, Text } from '@/shared/ui'
import { AdherenceRow } from './AdherenceRow'
import { AsNeededRow } from './AsNeededRow'
import { BesideFace } from './BesideFace'
import { Overview } from './Overview'
import { Panel } from './Panel'
import { TrendPanel } from './TrendPanel'

interface StatisticsProps {
  person: PersonChoice
  days: number
  onDaysChange: (days: number) => void
}

export function Statistics({ person, days, onDaysChange }: StatisticsProps) {
  const t = useT()
  const today = useToday()
  const period = useMemo(() => daysEndingOn(today, days), [today, days])
  const { entries, hasFailed, reload } = useHistory(period)
  const waiting = hasFailed ? <ErrorState onRetry={reload} /> : <LoadingState />
  return (
    <>
      <Stack gap='sm'>
        <Segments label={t('history.period.label')} options={periodOptions()} value={days} onChange={onDaysChange} />
        <Text variant='small' tone='secondary' centered>
          {periodInWords(period)}
        </Text>
      </Stack>
      {entries ? <Panels household={entries} person={person} period={period} /> : waiting}
    </>
  )
}

interface PanelsProps {
  household: readonly TimelineEntry[]
  person: PersonChoice
  period: DayPeriod
}

const Panels = memo(function PlainPanels({ household, person, period }: PanelsProps) {
  const t = useT()
  const entries = household.filter(({ dose }) => isForPerson(dose, person))
  const total = tallyDoses(entries)
  const medicines = historyByMedicine(entries)
  const tagOf = (personId: string | undefined) => person === EVERYONE && <PersonTag personId={personId} />

  if (total.settled + total.asNeeded === 0)
    return <EmptyState picture='calendar' title={t('history.stats.empty.title')} hint={t('history.stats.empty.hint')} />
  return (
    <>
      {total.settled > 0 && (
        <>
          <Overview tally={total} person={person} period={period} />
          <TrendPanel trend={adherenceTrend(entries, period)} />
          <Panel title={t('history.stats.byMedicine')}>
            {medicines
              .filter(({ tally }) => tally.settled > 0)
              .map(medicine => (
                <BesideFace key={medicine.key} medicine={medicine}>
                  <AdherenceRow name={doseTitle(medicine)} tally={medicine.tally} tag={tagOf(medicine.personId)} />
                </BesideFace>
              ))}
          </Panel>
          <Panel title={t('history.stats.byPartOfDay')}>
            {adherenceByPartOfDay(entries).map(({ part, tally }) => (
              <AdherenceRow key={part} name={t(`history.stats.parts.${part}`)} tally={tally} />
            ))}
          </Panel>
        </>
      )}
      {total.asNeeded > 0 && (
        <Panel title={t('history.stats.asNeeded')}>
          {medicines
            .filter(({ tally }) => tally.asNeeded > 0)
            .map(medicine => (
              <BesideFace key={medicine.key} medicine={medicine}>
                <AsNeededRow medicine={medicine} tag={tagOf(medicine.personId)} />
              </BesideFace>
            ))}
        </Panel>
      )}
      <Text variant='caption' tone='secondary'>
        {t('history.stats.method')}
      </Text>
    </>
  )
})

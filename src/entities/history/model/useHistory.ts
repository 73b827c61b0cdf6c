import {
  type DayPeriod,
  type DoseSources,
  doseStatusAt,
  dueTimesAround,
  timelineBetween,
  type TimelineEntry,
} from '@sklyanka/core'
import { useEffect, useReducer, useState } from 'react'
import { useDoseSources } from '@/entities/dose'
import { currentMoment, useMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { type Household, useHousehold } from '@/shared/records'

/** Reads only the period's days from disk, so the length of the whole history costs nothing. */
export async function loadHistorySources(household: Household, period: DayPeriod): Promise<DoseSources> {
  const doses = await household.loadDoses(...dueTimesAround(period))
  return { ...household.getDoseSources(), doses }
}

interface Reading extends DayPeriod {
  /** Absent if the disk could not be read. */
  entries: readonly TimelineEntry[] | undefined
}

/** The whole household's doses in a period, kept up to date. `entries` is undefined until they are read. */
export function useHistory({ first, last }: DayPeriod) {
  const household = useHousehold()
  const records = useDoseSources()
  const { now, zone } = useMoment()
  const [attempt, reload] = useReducer((count: number) => count + 1, 0)
  const [latest, setLatest] = useState<Reading>()
  const reading = latest?.first === first && latest.last === last ? latest : undefined

  useEffect(() => {
    let isWanted = true
    void loadHistorySources(household, { first, last })
      .then(sources => (isWanted ? timelineBetween(sources, first, last, currentMoment()) : undefined))
      .catch(logFailure)
      .then(entries => isWanted && setLatest({ first, last, entries }))
    return () => {
      isWanted = false
    }
  }, [household, first, last, records, zone, attempt])

  // A year of doses is too much to compute every minute, so the clock matters only when it changes a status.
  const isOvertaken = reading?.entries?.some(
    ({ dose }) => dose.status === 'pending' && doseStatusAt(dose, now) === 'missed',
  )
  useEffect(() => {
    if (isOvertaken) reload()
  }, [isOvertaken])

  return { entries: reading?.entries, hasFailed: Boolean(reading && !reading.entries), reload }
}

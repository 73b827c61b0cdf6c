import {
  type DayPeriod,
  doseStatusAt,
  dueTimesAround,
  type HistorySources,
  type Reading,
  readingsIn,
  timelineBetween,
  type TimelineEntry,
} from '@sklyanka/core'
import { useEffect, useReducer, useState } from 'react'
import { useDoseSources } from '@/entities/dose'
import { currentMoment, useMoment } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { type Household, useHousehold, useRecentReadings } from '@/shared/records'

/** Reads only the period's days from disk, so the length of the whole history costs nothing. */
export async function loadHistorySources(household: Household, period: DayPeriod): Promise<HistorySources> {
  const stored = await household.loadDays(...dueTimesAround(period))
  return { ...household.getDoseSources(), ...stored }
}

interface LoadedPeriod extends DayPeriod {
  /** Both are absent if the disk could not be read. */
  entries?: readonly TimelineEntry[]
  readings?: readonly Reading[]
}

const contentOf = (period: DayPeriod, sources: HistorySources, moment = currentMoment()) => ({
  entries: timelineBetween(sources, period.first, period.last, moment),
  readings: readingsIn(period, sources.readings ?? [], moment.zone),
})

/** The whole household's doses and readings in a period, kept up to date. They are undefined until they are read. */
export function useHistory({ first, last }: DayPeriod) {
  const household = useHousehold()
  const records = useDoseSources()
  const recentReadings = useRecentReadings()
  const { now, zone } = useMoment()
  const [attempt, reload] = useReducer((count: number) => count + 1, 0)
  const [latest, setLatest] = useState<LoadedPeriod>()
  const loaded = latest?.first === first && latest.last === last ? latest : undefined

  useEffect(() => {
    let isWanted = true
    void loadHistorySources(household, { first, last })
      .then(sources => (isWanted ? contentOf({ first, last }, sources) : undefined))
      .catch(logFailure)
      .then(content => isWanted && setLatest({ first, last, ...content }))
    return () => {
      isWanted = false
    }
  }, [household, first, last, records, recentReadings, zone, attempt])

  // A year of doses is too much to compute every minute, so the clock matters only when it changes a status.
  const isOvertaken = loaded?.entries?.some(
    ({ dose }) => dose.status === 'pending' && doseStatusAt(dose, now) === 'missed',
  )
  useEffect(() => {
    if (isOvertaken) reload()
  }, [isOvertaken])

  return { entries: loaded?.entries, readings: loaded?.readings, hasFailed: Boolean(loaded && !loaded.entries), reload }
}

import { maxBy, sortBy } from 'es-toolkit'
import { intakePlaceOf } from '../history/intake-place'
import type { Dose, Reading, ReadingType } from '../records'
import { type DoseDraft, type DosePlace, takenAtOf } from '../schedules'
import { clockAtOffset, DAY_MS, utcOffsetAt } from '../time'

/** A reading or a taken dose, on the clock of the place where it happened. */
export type DiaryEntry = DosePlace & { at: number } & (
    { reading: Reading; dose?: undefined } | { dose: DoseDraft; reading?: undefined }
  )

export function placeOfReading({ measuredAt, utcOffset }: Reading, zone: string): DosePlace {
  const at = Date.parse(measuredAt)
  return clockAtOffset(at, utcOffset ?? utcOffsetAt(at, zone))
}

/** Readings between the doses that were taken, oldest first. */
export const diaryOf = (readings: readonly Reading[], doses: readonly DoseDraft[], zone: string): DiaryEntry[] =>
  sortBy<DiaryEntry>(
    [
      ...readings.map(reading => ({ ...placeOfReading(reading, zone), at: Date.parse(reading.measuredAt), reading })),
      ...doses
        .filter(({ status }) => status === 'taken')
        .map(dose => ({ ...intakePlaceOf(dose, zone), at: Date.parse(takenAtOf(dose)), dose })),
    ],
    ['at'],
  )

/**
 * The likeliest person for a new entry: whoever last had one of this type. Except for long-term measures such as blood
 * pressure, only the entries and as-needed doses of the last two days count.
 */
export function likelyDiaristOf(
  type: ReadingType | undefined,
  readings: readonly Reading[],
  doses: readonly Dose[],
  now: number,
): { personId?: string } | undefined {
  const isLasting = type === 'pressure' || type === 'glucose' || type === 'weight' || type === 'inr'
  function latestOf<Entry>(entries: Entry[], instantOf: (entry: Entry) => string, since: number) {
    const latest = maxBy(entries, entry => Date.parse(instantOf(entry)))
    return latest && Date.parse(instantOf(latest)) > since ? latest : undefined
  }
  const ofType = readings.filter(reading => !type || reading.type === type)
  const asNeeded = isLasting ? [] : doses.filter(dose => !dose.scheduleId && dose.status === 'taken')
  const since = now - 2 * DAY_MS
  return (
    latestOf(ofType, reading => reading.measuredAt, isLasting || !type ? -Infinity : since) ??
    latestOf(asNeeded, takenAtOf, since)
  )
}

import { type Day, LAST_NIGHT_MS, type Moment, type TimelineEntry } from '@sklyanka/core'
import { groupBy, partition } from 'es-toolkit'
import type { ScaledSize } from 'react-native'

/** Roughly: the system's bars, the header, the week, the filter, a limit's card and the tabs. */
const HEIGHT_ROUND_THE_DOSES = 380
const DOSE_WITH_HEADING_HEIGHT = 85

export type TimelineRow = { key: string } & (
  { kind: 'day'; day: Day } | { kind: 'time'; entries: TimelineEntry[] } | { kind: 'dose'; entry: TimelineEntry }
)

const rowsByTime = (entries: TimelineEntry[]) =>
  Object.entries(groupBy(entries, ({ day, time }) => `time ${day} ${time}`)).flatMap(([key, group]): TimelineRow[] => [
    { kind: 'time', key, entries: group },
    ...group.map((entry): TimelineRow => ({ kind: 'dose', key: `dose ${entry.dose.id}`, entry })),
  ])

const rowsByDay = (entries: TimelineEntry[]) =>
  Object.entries(groupBy(entries, ({ day }) => day)).flatMap(([day, group]): TimelineRow[] => [
    { kind: 'day', key: `day ${day} ${group[0]?.time}`, day },
    ...rowsByTime(group),
  ])

/** The chosen day's doses, and round them the earlier ones. No answer moves a row: only the clock does. */
export function timelineRows(ofDay: TimelineEntry[], earlier: TimelineEntry[], moment: Moment): TimelineRow[] {
  const [lastNight, older] = partition(earlier, ({ dose }) => moment.now - Date.parse(dose.dueAt) < LAST_NIGHT_MS)
  const nearest = lastNight.length > 0 ? rowsByDay([...lastNight, ...ofDay]) : rowsByTime(ofDay)
  return [...nearest, ...rowsByDay(older)]
}

/** The doses that are due now, once the day's earlier ones have pushed them all off the screen. */
export function dueBelowTheFold(rows: TimelineRow[], { now }: Moment, { height, fontScale }: ScaledSize): string[] {
  const doses = rows.flatMap(row => (row.kind === 'dose' ? row.entry.dose : []))
  const due = doses.filter(dose => dose.status === 'pending' && Date.parse(dose.dueAt) <= now)
  const inSight = doses.slice(
    0,
    Math.max(1, (height - HEIGHT_ROUND_THE_DOSES) / (DOSE_WITH_HEADING_HEIGHT * fontScale)),
  )
  return due.some(dose => inSight.includes(dose)) ? [] : due.map(({ id }) => id)
}

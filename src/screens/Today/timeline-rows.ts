import { type Day, LAST_NIGHT_MS, type Moment, type TimelineEntry } from '@sklyanka/core'
import { groupBy, partition } from 'es-toolkit'

const ROWS_ABOVE_THE_FOLD = 6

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
export function dueBelowTheFold(rows: TimelineRow[], { now }: Moment): string[] {
  const dueIdOf = (row: TimelineRow) => {
    const dose = row.kind === 'dose' ? row.entry.dose : undefined
    return dose?.status === 'pending' && Date.parse(dose.dueAt) <= now ? dose.id : []
  }
  return rows.slice(0, ROWS_ABOVE_THE_FOLD).flatMap(dueIdOf).length > 0 ? [] : rows.flatMap(dueIdOf)
}

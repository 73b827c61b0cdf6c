import {
  canChangeDose,
  type ClockTime,
  type Day,
  HOUR_MS,
  isAnswered,
  type Moment,
  type TimelineEntry,
} from '@sklyanka/core'
import { groupBy, partition } from 'es-toolkit'

/** Until morning, last night's doses are the ones that a person comes for. */
const LAST_NIGHT_MS = 6 * HOUR_MS
const ROWS_ABOVE_THE_FOLD = 3

export type TimelineRow = { key: string } & (
  | { kind: 'day'; day: Day }
  | { kind: 'time'; time: ClockTime; count: number; openIds: string[] }
  | { kind: 'dose'; entry: TimelineEntry }
)

function rowsAtOneTime(entries: TimelineEntry[], moment: Moment): TimelineRow[] {
  const rows = entries.map((entry): TimelineRow => ({ kind: 'dose', key: `dose ${entry.dose.id}`, entry }))
  const [first] = entries
  if (!first || entries.length === 1) return rows
  const openIds = entries.flatMap(({ dose }) => (!isAnswered(dose) && canChangeDose(dose, moment) ? dose.id : []))
  return [
    { kind: 'time', key: `time ${first.day} ${first.time}`, time: first.time, count: entries.length, openIds },
    ...rows,
  ]
}

const rowsByTime = (entries: TimelineEntry[], moment: Moment) =>
  Object.values(groupBy(entries, ({ time }) => time)).flatMap(group => rowsAtOneTime(group, moment))

const rowsByDay = (entries: TimelineEntry[], moment: Moment) =>
  Object.entries(groupBy(entries, ({ day }) => day)).flatMap(([day, group]): TimelineRow[] => [
    { kind: 'day', key: `day ${day} ${group[0]?.time}`, day },
    ...rowsByTime(group, moment),
  ])

/** The chosen day's doses, and round them the earlier ones. No answer moves a row: only the clock does. */
export function timelineRows(ofDay: TimelineEntry[], earlier: TimelineEntry[], moment: Moment): TimelineRow[] {
  const [lastNight, older] = partition(earlier, ({ dose }) => moment.now - Date.parse(dose.dueAt) < LAST_NIGHT_MS)
  const nearest = lastNight.length > 0 ? rowsByDay([...lastNight, ...ofDay], moment) : rowsByTime(ofDay, moment)
  return [...nearest, ...rowsByDay(older, moment)]
}

/** The doses that are due now, once the day's earlier ones have pushed them all off the screen. */
export function dueBelowTheFold(rows: TimelineRow[], { now }: Moment): string[] {
  const dueIdOf = (row: TimelineRow) => {
    const dose = row.kind === 'dose' ? row.entry.dose : undefined
    return dose?.status === 'pending' && Date.parse(dose.dueAt) <= now ? dose.id : []
  }
  return rows.slice(0, ROWS_ABOVE_THE_FOLD).flatMap(dueIdOf).length > 0 ? [] : rows.flatMap(dueIdOf)
}

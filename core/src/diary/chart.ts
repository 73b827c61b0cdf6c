import { range, sortBy } from 'es-toolkit'
import { groupByMedicine } from '../history/by-medicine'
import type { Measure } from '../records'
import type { DoseDraft, DosePlace } from '../schedules'
import { clockAtOffset, DAY_MS, HOUR_MS, offsetOfClock } from '../time'
import type { DiaryEntry } from './timeline'

const SECTIONS = 4
/** As-needed doses this near to the readings widen the chart. */
const NEAR_MS = 12 * HOUR_MS

/** One measure over time, for the screen and the PDF alike. Every `x` and `y` runs from 0 to 1. */
export interface DiaryChart {
  measure: Measure
  count: number
  /** One, or the systolic and the diastolic. */
  lines: { x: number; y: number; value: number }[][]
  /** The values at even steps from the bottom to the top. */
  levels: number[]
  /** The start, the middle and the end. */
  ticks: DosePlace[]
  days: number
  /** When each medicine was taken, as-needed ones first. `dose` is its latest. */
  marks: { dose: DoseDraft; xs: number[] }[]
}

function levelsAround(values: readonly number[]): number[] {
  const [least, most] = [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))]
  const steps = [0.1, 1, 10, 100, 1000].flatMap(power => [1, 2, 3, 5].map(digit => digit * power))
  const bottomBy = (step: number) => Math.floor(least / step) * step
  const step = steps.find(one => bottomBy(one) + SECTIONS * one >= most)!
  return range(SECTIONS + 1).map(index => Number((bottomBy(step) + index * step).toFixed(1)))
}

/** Undefined with fewer than two readings. */
export function diaryChartOf(diary: readonly DiaryEntry[], measure: Measure): DiaryChart | undefined {
  const measured = diary.filter(({ reading }) => reading?.type === measure)
  const [first, last] = [measured[0], measured.at(-1)]
  if (!first || !last || first === last) return undefined

  const near = diary.filter(
    ({ dose, at }) => dose && !dose.scheduleId && at > first.at - NEAR_MS && at < last.at + NEAR_MS,
  )
  const from = Math.min(first.at, near[0]?.at ?? Infinity)
  const to = Math.max(last.at, near.at(-1)?.at ?? 0, from + HOUR_MS)
  const xOf = ({ at }: { at: number }) => (at - from) / (to - from)

  const fields = measure === 'pressure' ? (['value', 'diastolic'] as const) : (['value'] as const)
  const levels = levelsAround(fields.flatMap(field => measured.map(({ reading }) => reading![field]!)))
  const yOf = (value: number) => (value - levels[0]!) / (levels[SECTIONS]! - levels[0]!)

  const taken = diary.flatMap(({ dose, at }) => (dose && at >= from && at <= to ? { dose, at } : []))
  const marks = Object.values(groupByMedicine(taken)).map(group => ({ dose: group.at(-1)!.dose, xs: group.map(xOf) }))
  return {
    measure,
    count: measured.length,
    lines: fields.map(field =>
      measured.map(entry => ({ x: xOf(entry), y: yOf(entry.reading![field]!), value: entry.reading![field]! })),
    ),
    levels,
    ticks: [from, (from + to) / 2, to].map(at => clockAtOffset(at, offsetOfClock(last, last.at))),
    days: (to - from) / DAY_MS,
    marks: sortBy(marks, [({ dose }) => Number(!!dose.scheduleId)]),
  }
}

import {
  addDays,
  type CabinetItem,
  type Dose,
  type DoseDraft,
  editSchedule,
  instantOf,
  type Moment,
  type Schedule,
  type ScheduleContext,
  toInstant,
} from '@sklyanka/core'
import fc from 'fast-check'

export const MOSCOW = 'Europe/Moscow'

/** `wallClock` reads like `2027-01-07 08:00`. */
export function momentAt(wallClock: string, zone = MOSCOW): Moment {
  return { now: instantOf(wallClock.slice(0, 10), wallClock.slice(11), zone), zone }
}

const LONG_AGO = '2026-01-01T00:00:00.000Z'

export const sampleItem = (fields: Partial<CabinetItem> = {}): CabinetItem => ({
  id: 'pack',
  updatedAt: LONG_AGO,
  customName: 'Testolin',
  unit: 'tablet',
  counted: 20,
  countedAt: LONG_AGO,
  lowStockAt: 3,
  source: 'manual',
  ...fields,
})

export const sampleSchedule = (fields: Partial<Schedule> = {}): Schedule => ({
  id: 'plan',
  updatedAt: LONG_AGO,
  itemId: 'pack',
  dose: 1,
  times: ['08:00'],
  pattern: 'daily',
  startDate: '2027-01-07',
  remind: true,
  state: 'active',
  ...fields,
})

export const stampedDose = (dose: DoseDraft, { now }: Moment): Dose => ({ ...dose, updatedAt: toInstant(now) })

const optional = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 2 })
const anyAmount = fc.constantFrom(0.1, 0.25, 0.5, 1, 1.5, 2, 3)
const anyDay = (min: number, max: number) => fc.integer({ min, max }).map(count => addDays('2027-03-01', count))
const anyClockTime = fc.integer({ min: 0, max: 47 }).map(halfHours => toInstant(halfHours * 1_800_000).slice(11, 16))

export const anyTimes = fc.uniqueArray(anyClockTime, { minLength: 1, maxLength: 8 })

const anyDays = fc.integer({ min: 1, max: 15 })
const anyPhases = fc
  .tuple(
    anyDays,
    fc.array(fc.record({ dose: anyAmount, days: anyDays }), { maxLength: 2 }),
    anyAmount,
    optional(anyDays),
  )
  .map(([first, middle, dose, days]) => [{ days: first }, ...middle, { dose, days }])

/** A moment in March 2027, when Berlin and New York change their clocks. */
export const anyMoment: fc.Arbitrary<Moment> = fc.record({
  now: fc.integer({ min: Date.UTC(2027, 2, 1), max: Date.UTC(2027, 2, 30) }),
  zone: fc.constantFrom(MOSCOW, 'Europe/Berlin', 'America/New_York', 'Asia/Vladivostok'),
})

/** A schedule of any pattern that starts around `anyMoment`. */
export const anySchedule: fc.Arbitrary<Schedule> = fc
  .record({
    dose: anyAmount,
    firstAmount: anyAmount,
    times: anyTimes,
    doseByWeekday: optional(fc.record({ 1: anyAmount, 4: anyAmount })),
    phases: optional(anyPhases),
    pattern: fc.constantFrom('daily', 'daily', 'every_n', 'weekdays', 'cycle', 'monthly'),
    monthly: fc.record({ day: fc.constantFrom(1, 15, 29, 31), every: fc.integer({ min: 1, max: 2 }) }),
    everyN: fc.integer({ min: 1, max: 9 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    cycle: fc.record({ daysOn: fc.integer({ min: 1, max: 21 }), daysOff: fc.integer({ min: 1, max: 7 }) }),
    startDate: anyDay(-20, 35),
    endDate: optional(anyDay(10, 120)),
    length: optional(fc.record({ kind: fc.constantFrom('days', 'doses'), count: fc.integer({ min: 1, max: 120 }) })),
  })
  .map(({ firstAmount, ...fields }) =>
    sampleSchedule({
      ...fields,
      doseByTime: Object.fromEntries(fields.times.slice(0, 1).map(time => [time, firstAmount])),
    }),
  )

/** The rule for an edit of these fields. */
export const editing = (change: Partial<Schedule>) => (context: ScheduleContext, moment: Moment) =>
  editSchedule(context, { ...context.schedule, ...change }, moment)

import { difference, isEqual, mapValues, uniq } from 'es-toolkit'
import type { Reshaping } from './rules'
import type { Schedule } from './schedule'

export type ScheduleAmounts = Pick<Schedule, 'dose' | 'doseByTime' | 'doseByWeekday' | 'phases'>

export const scheduledAmountsOf = (schedules: readonly ScheduleAmounts[]): number[] =>
  uniq(
    schedules.flatMap(({ dose, doseByTime = {}, doseByWeekday = {}, phases = [] }) => [
      dose,
      ...Object.values(doseByTime),
      ...Object.values(doseByWeekday),
      ...phases.flatMap(phase => phase.dose ?? []),
    ]),
  )

export const mapAmounts = (amounts: ScheduleAmounts, change: (amount: number) => number): ScheduleAmounts => ({
  dose: change(amounts.dose),
  doseByTime: amounts.doseByTime && mapValues(amounts.doseByTime, change),
  doseByWeekday: amounts.doseByWeekday && mapValues(amounts.doseByWeekday, change),
  phases: amounts.phases?.map(phase => (phase.dose ? { ...phase, dose: change(phase.dose) } : phase)),
})

type ByTime = NonNullable<Schedule['doseByTime']>

/** The amount at every time of day. Undefined where they are all alike. */
function amountsByTime({ times, dose, doseByTime }: Schedule): ByTime | undefined {
  const amounts = times.map(time => [time, doseByTime?.[time] ?? dose] as const)
  return amounts.some(([, amount]) => amount !== dose) ? Object.fromEntries(amounts) : undefined
}

function atCurrentTimes(typed: ByTime = {}, { times, dose, formerTimes = {} }: Schedule) {
  const sources = new Map(times.map(time => [time, [time, ...(formerTimes[time] ?? [])].find(one => one in typed)]))
  // Two phones have each moved the same times, so neither knows the other's.
  const unmatched = times.filter(time => !sources.get(time)).sort()
  const unused = difference(Object.keys(typed), [...sources.values()]).sort()
  if (unmatched.length === unused.length) unmatched.forEach((time, index) => sources.set(time, unused[index]))

  const amounts = times.map(time => [time, typed[sources.get(time) ?? ''] ?? dose] as const)
  const others = amounts.filter(([, amount]) => amount !== dose)
  return others.length > 0 ? Object.fromEntries(others) : undefined
}

function amountsAsTyped(schedule: Schedule) {
  const [typed, current] = [schedule.doseByTimeAsTyped, amountsByTime(schedule)]
  const stillHolds =
    typed && isEqual(amountsByTime({ ...schedule, doseByTime: atCurrentTimes(typed, schedule) }), current)
  return stillHolds ? typed : current
}

/** Moving a time changes no amount, and an amount given for a time follows it when another phone moves that time. */
export const amountsFollowTimes: Reshaping<Schedule> = {
  toValues: schedule => ({ ...schedule, doseByTime: amountsAsTyped(schedule), doseByTimeAsTyped: undefined }),
  toFields(values) {
    const typed = values.doseByTime as ByTime | undefined
    const schedule = { ...values, doseByTime: atCurrentTimes(typed, values as Schedule) } as Schedule
    return { ...schedule, doseByTimeAsTyped: isEqual(amountsByTime(schedule), typed) ? undefined : typed }
  },
  carryOver: (before, after) => ({ ...after, doseByTimeAsTyped: amountsAsTyped(before) }),
}

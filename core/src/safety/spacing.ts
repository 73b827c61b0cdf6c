import { windowed } from 'es-toolkit'
import { type Dose, MAX_TIMES_A_DAY, type Schedule } from '../records'
import { dueSlotsOf, indexDoses, openSlotsFrom, type ScheduleDraft, sortedTimes, takenAtOf } from '../schedules'
import { DAY_MS, MINUTE_MS, minutesOfDay, type Moment } from '../time'

const SLOTS_AN_EDIT_CAN_CROWD = 2 * MAX_TIMES_A_DAY

/** The least step from one point to the next, where the first comes round again after `period`. */
const leastStep = (points: readonly number[], period: number) =>
  Math.min(...points.map((point, position) => (points[position + 1] ?? points[0]! + period) - point))

/** Two doses are close at half of the schedule's shortest gap, or less. */
function closeWithin({ times, pattern, everyN = 1, weekdays = [], cycle, monthly }: ScheduleDraft): number {
  const days = {
    daily: 1,
    every_n: everyN,
    weekdays: leastStep([...weekdays].sort(), 7),
    cycle: cycle?.daysOn === 1 ? 1 + cycle.daysOff : 1,
    monthly: 28 * (monthly?.every ?? 1),
  }[pattern]
  const sinceMidnight = sortedTimes(times).map(time => minutesOfDay(time) * MINUTE_MS)
  return leastStep(sinceMidnight, days * DAY_MS) / 2
}

export interface LastIntake {
  at: number
  /** A dose due by this instant comes much sooner than the schedule's doses do, as after a flight east. */
  closeUntil: number
}

/** The schedule's latest taken dose, or one that its person took from the same pack as needed. */
export function lastIntakeOf(schedule: ScheduleDraft, doses: readonly Dose[]): LastIntake | undefined {
  const belongs = ({ scheduleId, itemId, personId }: Dose) =>
    scheduleId ? scheduleId === schedule.id : itemId === schedule.itemId && personId === schedule.personId
  const taken = doses.filter(dose => dose.status === 'taken' && belongs(dose))
  const latest = taken.map(takenAtOf).sort().at(-1)
  if (!latest) return undefined
  const at = Date.parse(latest)
  return { at, closeUntil: at + closeWithin(schedule) }
}

/** The instants of the first two doses that saving `after` would bring close together. */
export function dosesCrowdedBy(
  before: Schedule | undefined,
  after: ScheduleDraft,
  doses: readonly Dose[],
  moment: Moment,
): [number, number] | undefined {
  const index = indexDoses(doses, moment.zone)
  const comingOf = (schedule: ScheduleDraft) => {
    const slots = openSlotsFrom(schedule, index, moment.now, moment.zone)
    return Array.from({ length: SLOTS_AN_EDIT_CAN_CROWD }).flatMap(() => slots.next().value?.at ?? [])
  }
  const due = before ? dueSlotsOf(after, index, moment) : []
  const latest = Math.max(lastIntakeOf(after, doses)?.at ?? -Infinity, ...due.map(({ at }) => at))
  const known = [latest, ...(before ? comingOf(before) : [])]
  return (windowed([latest, ...comingOf(after)], 2) as [number, number][]).find(
    ([one, next]) => next - one <= closeWithin(after) && !(known.includes(one) && known.includes(next)),
  )
}

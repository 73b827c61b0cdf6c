import { findKey } from 'es-toolkit'
import type { Schedule } from '../records'
import { type ClockTime, type Day, daysBetween, weekdayOf } from '../time'

/** A schedule before the store has stamped it. */
export type ScheduleDraft = Omit<Schedule, 'updatedAt'>

/** Where a dose stands in the calendar. */
export interface DosePlace {
  day: Day
  time: ClockTime
}

export type SchedulePhase = 'running' | 'paused' | 'finished'

/** A course that has run its length is finished by the calendar, with no change to its record. */
export function schedulePhaseOn({ state, endDate, endTime }: ScheduleDraft, today: Day): SchedulePhase {
  // A counted course waits for its remaining doses, however long the pause.
  if (state === 'paused' && endTime) return 'paused'
  if (state === 'ended' || (endDate && endDate < today)) return 'finished'
  return state === 'paused' ? 'paused' : 'running'
}

export function isDoseDay(schedule: ScheduleDraft, day: Day): boolean {
  const { startDate, endDate, cycle } = schedule
  if (day < startDate || (endDate && day > endDate)) return false
  switch (schedule.pattern) {
    case 'daily':
      return true
    case 'every_n':
      return daysBetween(startDate, day) % (schedule.everyN ?? 1) === 0
    case 'weekdays':
      return schedule.weekdays?.includes(weekdayOf(day)) ?? false
    case 'cycle':
      return !cycle || daysBetween(startDate, day) % (cycle.daysOn + cycle.daysOff) < cycle.daysOn
  }
}

/** The time that a former one was moved to. Any other time is its own. */
export const currentTimeOf = ({ formerTimes = {} }: ScheduleDraft, time: ClockTime): ClockTime =>
  findKey(formerTimes, former => former.includes(time)) ?? time

export function doseAmountOn(schedule: ScheduleDraft, day: Day, time: ClockTime): number {
  let current = { from: '', dose: schedule.doseByTime?.[currentTimeOf(schedule, time)] ?? schedule.dose }
  for (const step of schedule.steps ?? []) {
    if (step.from <= day && step.from >= current.from) current = step
  }
  return current.dose
}

export const sortedTimes = (times: readonly ClockTime[]): ClockTime[] => [...new Set(times)].sort()

/** The day's times by the calendar alone, whatever the zone, the schedule's state or its last edit. */
export function doseTimesOn(schedule: ScheduleDraft, day: Day): ClockTime[] {
  if (!isDoseDay(schedule, day)) return []
  const { endDate, endTime, keptTimes = [] } = schedule
  const times = sortedTimes(schedule.times.concat(keptTimes.flatMap(kept => (kept.day === day ? kept.time : []))))
  return day === endDate && endTime ? times.filter(time => time <= endTime) : times
}

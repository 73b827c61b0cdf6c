import type { ClockTime, Day } from '../time'
import { digestOf } from './digest'

const MAX_PREFIX_LENGTH = 128 - '_2027-01-07T08:00'.length
const SLOT_SUFFIX = /_(\d{4}-\d\d-\d\d)T((?:[01]\d|2[0-3]):[0-5]\d)$/

/** A schedule's id may itself fill the 128 characters, and then its tail is replaced by a digest. */
function prefixOf(scheduleId: string): string {
  if (scheduleId.length <= MAX_PREFIX_LENGTH) return scheduleId
  return `${Array.from(scheduleId).slice(0, 50).join('')}~${digestOf(scheduleId)}`
}

/** The same on every phone and in every zone, which is what keeps one dose from being recorded twice. */
export const doseIdOf = (scheduleId: string, day: Day, time: ClockTime): string =>
  `${prefixOf(scheduleId)}_${day}T${time}`

/** Undefined for an id that no schedule made. */
export function readDoseId(id: string): { day: Day; time: ClockTime } | undefined {
  const [, day, time] = SLOT_SUFFIX.exec(id) ?? []
  return day && time && new Date(day).getUTCDate() === Number(day.slice(8)) ? { day, time } : undefined
}

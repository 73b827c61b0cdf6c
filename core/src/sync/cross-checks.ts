import type { Dose, Prescription, Schedule } from '../records'

// Each names what is wrong with a record whose fields are all valid on their own.

export function scheduleFault(schedule: Schedule): string | undefined {
  const { pattern, times, startDate, endDate } = schedule
  if (pattern === 'every_n' && !schedule.everyN) return 'everyN: Required for the pattern every_n'
  if (pattern === 'weekdays' && !schedule.weekdays?.length) return 'weekdays: Required for the pattern weekdays'
  if (pattern === 'cycle' && !schedule.cycle) return 'cycle: Required for the pattern cycle'
  if (new Set(times).size < times.length) return 'times: A time of day is listed twice'
  if (endDate && endDate < startDate) return 'endDate: Must not be before startDate'
  return undefined
}

export const doseFault = ({ scheduleId, itemId, name }: Dose): string | undefined =>
  scheduleId || itemId || name ? undefined : 'A dose needs a scheduleId, an itemId or a name'

export function prescriptionFault({ issuedOn, validUntil, photoPaths }: Prescription): string | undefined {
  if (validUntil && validUntil < issuedOn) return 'validUntil: Must not be before issuedOn'
  if (new Set(photoPaths).size < photoPaths.length) return 'photoPaths: A photo is listed twice'
  return undefined
}

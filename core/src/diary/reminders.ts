import { range } from 'es-toolkit'
import type { Reading, ReadingReminder } from '../records'
import type { PlannedNotice } from '../reminders'
import { addDays, dayAt, HOUR_MS, instantOf, type Moment, weekdayOf } from '../time'

const DAYS_AHEAD = 30
const MEASURED_ALREADY_MS = HOUR_MS

/** A month of notices, of which the plan arms those that fit. One is left out if that reading was made just before it. */
export function readingNotices(
  reminders: readonly ReadingReminder[],
  readings: readonly Reading[],
  { now, zone }: Moment,
): PlannedNotice[] {
  return reminders.flatMap(reminder => {
    const { id, personId, type, times, weekdays } = reminder
    const made = readings
      .filter(one => one.personId === personId && one.type === type)
      .map(one => Date.parse(one.measuredAt))
    return range(DAYS_AHEAD)
      .map(count => addDays(dayAt(now, zone), count))
      .filter(day => weekdays.includes(weekdayOf(day)))
      .flatMap(day =>
        times.map((time): PlannedNotice => ({
          id: `reading/${id}/${day}/${time}`,
          kind: 'reading',
          at: instantOf(day, time, zone),
          reminder,
        })),
      )
      .filter(({ at }) => !made.some(time => Math.abs(at - time) <= MEASURED_ALREADY_MS))
  })
}

import { range, sortBy } from 'es-toolkit'
import type { Reading, ReadingReminder } from '../records'
import type { PlannedNotice } from '../reminders'
import { addDays, dayAt, HOUR_MS, instantOf, type Moment, weekdayOf } from '../time'

const DAYS_AHEAD = 30
const MEASURED_ALREADY_MS = HOUR_MS

/**
 * A month of notices, of which the plan arms those that fit. A reading cancels the first notice within an hour of it,
 * and no later one.
 */
export function readingNotices(
  reminders: readonly ReadingReminder[],
  readings: readonly Reading[],
  { now, zone }: Moment,
): PlannedNotice[] {
  const noticesOn = (daysAhead: number) => {
    const day = addDays(dayAt(now, zone), daysAhead)
    return reminders
      .filter(({ weekdays }) => weekdays.includes(weekdayOf(day)))
      .flatMap(reminder =>
        reminder.times.map(time => ({
          id: `reading/${reminder.id}/${day}/${time}`,
          kind: 'reading' as const,
          at: instantOf(day, time, zone),
          reminder,
        })),
      )
  }
  const near = sortBy([-1, 0, 1].flatMap(noticesOn), ['at'])
  const answeredBy = ({ personId, type, measuredAt }: Reading) =>
    near.find(
      ({ at, reminder }) =>
        reminder.personId === personId &&
        reminder.type === type &&
        Math.abs(at - Date.parse(measuredAt)) <= MEASURED_ALREADY_MS,
    )?.id
  const answered = new Set(readings.map(answeredBy))
  return range(DAYS_AHEAD)
    .flatMap(noticesOn)
    .filter(({ id }) => !answered.has(id))
}

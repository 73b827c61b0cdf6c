import { type DoseSources, MISSED_AFTER_MS } from '../schedules'
import { DAY_MS, instantOf, MINUTE_MS, type Moment } from '../time'
import { recentRounds } from './rounds'
import { type ReminderSubject, roundOf } from './subject'

/** Android drops a new notification, without a word, once an app has two dozen on show. */
const MOST_ON_SHOW = 10

export interface ArmedReminder extends ReminderSubject {
  id: string
  /** Absent while the phone has not delivered it. */
  shownAt?: number
}

export interface ReminderTidying {
  /** The ids of reminders on show that should be taken down. */
  withdrawn: string[]
  /** True when an unanswered dose's reminder came too late to act on, or never came. */
  someCameLate: boolean
}

/**
 * A reminder that came on time stays for a day, as the sign of a dose not marked. One that came hours late, as they do
 * when a phone is switched back on, would only invite a dose at the wrong time.
 */
export function tidyReminders(
  reminders: readonly ArmedReminder[],
  sources: DoseSources,
  moment: Moment,
): ReminderTidying {
  const recent = reminders.length > 0 ? recentRounds(sources, moment) : []
  const newestFirst = [...reminders].sort((one, other) => (other.shownAt ?? 0) - (one.shownAt ?? 0))
  const tidying: ReminderTidying = { withdrawn: [], someCameLate: false }
  const kept: ArmedReminder[] = []

  for (const reminder of newestFirst) {
    const { id, kind, day, time, shownAt, snoozedUntil } = reminder
    const dueAt = instantOf(day, time, moment.zone)
    const open = roundOf(reminder, recent)?.doses ?? []
    const isLate = (shownAt ?? moment.now) - (snoozedUntil ?? dueAt) >= MISSED_AFTER_MS
    if (isLate && open.length > 0 && (kind === 'first' || kind === 'snooze')) tidying.someCameLate = true
    if (shownAt === undefined) continue

    const saidSince = kept.filter(newer => newer.day === day && newer.time === time).flatMap(newer => newer.scheduleIds)
    const isNeeded = open.some(({ scheduleId }) => !saidSince.includes(scheduleId))
    // It is early when the phone has travelled west since it was armed.
    const isTimely = !isLate && dueAt <= moment.now + MINUTE_MS && dueAt > moment.now - DAY_MS
    if (isNeeded && isTimely && kept.length < MOST_ON_SHOW) kept.push(reminder)
    else tidying.withdrawn.push(id)
  }
  return tidying
}

import { orderBy, takeRight } from 'es-toolkit'
import { type DoseSources, MISSED_AFTER_MS } from '../schedules'
import { DAY_MS, instantOf, MINUTE_MS, type Moment } from '../time'
import { recentRounds } from './rounds'
import { type ReminderSubject, roundOf } from './subject'
import { type DoseReminder, type DoseRound, roundIdOf } from './triggers'

/** Android silently drops a new notification once an app has two dozen on show. */
const MOST_ON_SHOW = 10

export interface ArmedReminder extends ReminderSubject {
  id: string
  /** Absent while the phone has not delivered it. */
  shownAt?: number
}

/** Kept on a phone whose tray can be emptied without the person's doing, as a restart does on Android. */
export interface TrayMemory {
  /** When this phone first armed a reminder. Earlier doses never had one here. */
  remindingSince?: number
  /** The rounds whose reminder the person has pressed or swiped away, or that were told of as late. */
  closedRoundIds: readonly string[]
}

export interface ReminderTidying {
  /** The ids of reminders on show that should be taken down. */
  withdrawn: string[]
  /** The rounds with an unanswered dose whose reminder came too late to act on, or never came. */
  lateRoundIds: string[]
  /** To be shown in place of reminders that have vanished, oldest first. */
  restored: DoseReminder[]
}

function restoredReminderOf(round: DoseRound): DoseReminder[] {
  // Someone who has undone a dose since it was due knows of it.
  const doses = round.doses.filter(({ actedAt }) => !actedAt || Date.parse(actedAt) < round.at)
  return doses.length > 0 ? [{ ...round, doses, id: `restored/${roundIdOf(round)}`, kind: 'restored' }] : []
}

/**
 * A reminder that came on time stays for a day, as the sign of a dose not marked. One that came hours late, as they do
 * when a phone is switched back on, would only invite a dose at the wrong time.
 */
export function tidyReminders(
  reminders: readonly ArmedReminder[],
  { remindingSince = Infinity, closedRoundIds }: TrayMemory,
  sources: DoseSources,
  moment: Moment,
  householdCount = 1,
): ReminderTidying {
  const most = Math.ceil(MOST_ON_SHOW / householdCount)
  const recent = recentRounds(sources, moment)
  const [withdrawn, lateRoundIds, kept]: [string[], string[], ArmedReminder[]] = [[], [], []]
  const toCome = reminders.filter(({ kind, shownAt }) => shownAt === undefined && kind !== 'followUp')
  const notToRestore = [...closedRoundIds, ...toCome.map(roundIdOf)]
  const newestFirst = orderBy(reminders, [({ kind }) => kind === 'restored', one => one.shownAt ?? 0], ['asc', 'desc'])

  for (const reminder of newestFirst) {
    const { id, kind, day, time, shownAt, snoozedUntil, armedInZone = moment.zone } = reminder
    const roundId = roundIdOf(reminder)
    const dueAt = instantOf(day, time, moment.zone)
    const open = roundOf(reminder, recent)?.doses ?? []
    // One that came before a flight east was on time where it came.
    const expectedAt = shownAt === undefined ? dueAt : Math.max(dueAt, instantOf(day, time, armedInZone))
    const isLate = (shownAt ?? moment.now) - (snoozedUntil ?? expectedAt) >= MISSED_AFTER_MS
    if (isLate && open.length > 0 && (kind === 'first' || kind === 'snooze')) lateRoundIds.push(roundId)
    if (shownAt === undefined) continue

    const saidSince = kept.filter(newer => roundIdOf(newer) === roundId).flatMap(newer => newer.scheduleIds)
    const isNeeded = open.some(({ scheduleId }) => !saidSince.includes(scheduleId))
    const isWanted = kind === 'restored' ? !notToRestore.includes(roundId) : !isLate
    // It is early when the phone has travelled west since it was armed.
    const isTimely = dueAt <= moment.now + MINUTE_MS && dueAt > moment.now - DAY_MS
    if (isNeeded && isWanted && isTimely && kept.length < most) kept.push(reminder)
    else withdrawn.push(id)
  }

  const accountedFor = [...notToRestore, ...lateRoundIds, ...kept.map(roundIdOf)]
  const vanished = recent
    .filter(({ at }) => at <= moment.now && at > Math.max(remindingSince, moment.now - DAY_MS))
    .flatMap(round => (accountedFor.includes(roundIdOf(round)) ? [] : restoredReminderOf(round)))
  return { withdrawn, lateRoundIds, restored: takeRight(vanished, most - kept.length) }
}

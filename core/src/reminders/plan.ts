import { groupBy, sortBy } from 'es-toolkit'
import type { Schedule } from '../records'
import { type DoseSources, indexDoses, MISSED_AFTER_MS } from '../schedules'
import { type Day, MINUTE_MS, type Moment } from '../time'
import { KEPT_FOR_NOTICES, KEPT_FOR_SNOOZES, type ReminderBudget } from './budget'
import { idleNotice, stoppingNotices } from './notices'
import { oneShotsAndRepeats, oneShotsOnly } from './repeats'
import { comingRounds, isReminding, recentRounds } from './rounds'
import { type ReminderSubject, roundOf } from './subject'
import {
  type DoseReminder,
  type DoseRound,
  firstReminderOf,
  type PlannedNotice,
  type PlannedTrigger,
  soonestFirst,
} from './triggers'

export const SNOOZE_MS = 10 * MINUTE_MS
const MOST_FOLLOW_UPS = 32

export interface Snooze extends ReminderSubject {
  at: number
}

export interface ReminderSources extends DoseSources {
  snoozes?: readonly Snooze[]
  /** Whatever else wants a trigger, such as expiry notices. */
  notices?: readonly PlannedNotice[]
  /** The day that the app was last opened. Given only on a phone that restricts an app which is left unused. */
  unusedSince?: Day
}

export interface ReminderPlan {
  /** What should be armed, soonest first. */
  triggers: PlannedTrigger[]
  /** What has lately fallen due, and is still worth showing if the phone has not delivered it. */
  justDue: PlannedTrigger[]
  hasReminders: boolean
  /** When the first reminder that is not armed is due. Infinity when every one is armed. */
  stopsAt: number
}

/** Two reminders of one round, snoozed apart, come back together at the earlier time that is still ahead. */
function snoozeReminders(snoozes: readonly Snooze[], recent: readonly DoseRound[], now: number): DoseReminder[] {
  return Object.entries(groupBy(snoozes, ({ day, time }) => `snooze/${day}/${time}`)).flatMap(([id, together]) => {
    const earliest = soonestFirst(together).find(({ at }) => at > now) ?? together[0]!
    const round = roundOf({ ...earliest, scheduleIds: together.flatMap(({ scheduleIds }) => scheduleIds) }, recent)
    return round ? { ...round, id, kind: 'snooze', at: earliest.at } : []
  })
}

function followUpReminders(rounds: readonly DoseRound[], schedules: readonly Schedule[]): DoseReminder[] {
  const delays = new Map(schedules.map(({ id, followUpMinutes }) => [id, followUpMinutes]))
  return rounds.flatMap(round =>
    Object.entries(groupBy(round.doses, ({ scheduleId }) => delays.get(scheduleId) ?? 0))
      .filter(([minutes]) => Number(minutes) > 0)
      .map(([minutes, doses]) => ({
        ...round,
        doses,
        id: `again/${round.day}/${round.time}/${minutes}`,
        kind: 'followUp' as const,
        at: round.at + Number(minutes) * MINUTE_MS,
      })),
  )
}

/** Someone who has asked to be left until later gets no second reminder before then. */
const putsOff = (snooze: DoseReminder, { day, time, at, doses }: DoseReminder) =>
  snooze.day === day &&
  snooze.time === time &&
  snooze.at >= at &&
  doses.every(dose => snooze.doses.some(({ scheduleId }) => scheduleId === dose.scheduleId))

/** The triggers that a phone should hold now. First reminders are never given up for second ones or for notices. */
export function planReminders(sources: ReminderSources, budget: ReminderBudget, moment: Moment): ReminderPlan {
  const { now, zone } = moment
  const isAhead = ({ at }: { at: number }) => at > now
  const schedules = sources.schedules.filter(isReminding)
  const index = indexDoses(sources.doses, zone)
  const recent = recentRounds(sources, moment)
  const past = recent.filter(round => !isAhead(round))

  const snoozes = snoozeReminders(sources.snoozes ?? [], recent, now)
  const slots = budget.first - Math.max(0, snoozes.length - KEPT_FOR_SNOOZES)
  const first = (budget.repeats ? oneShotsAndRepeats : oneShotsOnly)(schedules, index, moment, slots)
  const hasReminders = first.triggers.length > 0

  const insisting = schedules.filter(schedule => schedule.followUpMinutes)
  const coming = comingRounds(insisting, index, moment, MOST_FOLLOW_UPS).rounds.filter(({ at }) => at < first.stopsAt)
  const followUps = soonestFirst(followUpReminders([...past, ...coming], insisting)).filter(
    followUp => !snoozes.some(snooze => putsOff(snooze, followUp)),
  )

  const idle = hasReminders && sources.unusedSince ? [idleNotice(sources.unusedSince, zone)] : []
  const others = sortBy(sources.notices ?? [], [({ kind }) => kind !== 'waitEnded', 'at'])
  const notices = [...stoppingNotices(first.stopsAt), ...idle, ...others].filter(isAhead)

  const byImportance = [
    ...first.triggers,
    ...snoozes.filter(isAhead),
    ...notices.slice(0, KEPT_FOR_NOTICES),
    ...followUps.filter(isAhead).slice(0, MOST_FOLLOW_UPS),
    ...notices.slice(KEPT_FOR_NOTICES),
  ]
  return {
    triggers: soonestFirst(byImportance.slice(0, budget.total)),
    justDue: [...past.map(firstReminderOf), ...snoozes, ...followUps, ...others].filter(
      ({ at }) => at <= now && at > now - MISSED_AFTER_MS,
    ),
    hasReminders,
    stopsAt: first.stopsAt,
  }
}

import { uniqBy } from 'es-toolkit'
import { type DoseSources, isAnswered, timelineBetween, versionsOf } from '../schedules'
import { addDays, type ClockTime, clockTimeAt, DAY_MS, dayAt, instantOf, MINUTE_MS, type Moment } from '../time'
import { personKeyOf } from './members'
import type { CareAlert } from './schema'

/** Messages about one person, in a day of the carer's calendar. */
export const CARE_MESSAGES_A_DAY = 5
/** Covers every stored dose that `judgeDoses` looks at, in any zone. */
export const CARE_HISTORY_MS = 3 * DAY_MS

/** The doses of one person that share a day and a time. */
export interface UnconfirmedRound {
  at: number
  time: ClockTime
}

interface DoseJudgement {
  /** The rounds of the last 24 hours that have been unanswered for the delay, oldest first. */
  unconfirmed: UnconfirmedRound[]
  /** Unless the records change, no round joins them before this. */
  nextAt: number
}

/** `moment` has the zone of the person who takes the doses. */
export function judgeDoses(
  sources: Pick<DoseSources, 'schedules' | 'doses'>,
  { personId, delayMinutes }: CareAlert,
  moment: Moment,
): DoseJudgement {
  const { now, zone } = moment
  const isTheirs = (holder: { personId?: string }) => personKeyOf(holder) === personId
  const schedules = sources.schedules.filter(one => one.state === 'active' && versionsOf(one).some(isTheirs))
  const doses = sources.doses.filter(dose => schedules.some(({ id }) => id === dose.scheduleId))
  const today = dayAt(now, zone)
  const entries = timelineBetween({ schedules, doses, items: [] }, addDays(today, -1), addDays(today, 1), moment)
  const open = uniqBy(
    entries.filter(({ dose }) => !isAnswered(dose) && isTheirs(dose)),
    ({ day, time }) => day + time,
  ).map(({ day, time }) => ({ at: instantOf(day, time, zone), time }))

  const delayMs = delayMinutes * MINUTE_MS
  const next = open.find(({ at }) => at + delayMs > now)
  return {
    unconfirmed: open.filter(({ at }) => at + delayMs <= now && at > now - DAY_MS),
    nextAt: next ? next.at + delayMs : instantOf(addDays(today, 2), '00:00', zone),
  }
}

/** When the quiet hours that are under way end. Undefined outside them. */
export function quietUntil({ quietHours }: CareAlert, { now, zone }: Moment): number | undefined {
  if (!quietHours) return undefined
  const { from, until } = quietHours
  const time = clockTimeAt(now, zone)
  const isQuiet = from <= until ? time >= from && time < until : time >= from || time < until
  // A clock change may repeat the hour in which they end.
  const end = Math.max(instantOf(addDays(dayAt(now, zone), time < until ? 0 : 1), until, zone), now + MINUTE_MS)
  return isQuiet ? end : undefined
}

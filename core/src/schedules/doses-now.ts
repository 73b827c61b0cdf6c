import { minBy, uniqBy } from 'es-toolkit'
import { addDays, dayAt, HOUR_MS, instantOf, type Moment } from '../time'
import { isAnswered, slotsFrom } from './slots'
import { type DoseSources, timelineBetween, type TimelineEntry, timelineOn } from './timeline'

/** Until morning, last night's doses are the ones that a person comes for. */
export const LAST_NIGHT_MS = 6 * HOUR_MS
/** How long before its time a dose is put forward to be taken. */
const AHEAD_MS = HOUR_MS / 4

/** Scheduled doses only. Each list is in order of time. */
export interface DosesNow {
  yesterday: TimelineEntry[]
  today: TimelineEntry[]
  /** Today's and last night's whose time has come, answered or not. */
  arrived: TimelineEntry[]
  /** Those still to come, answered or not: through tomorrow, or else through the first later day that has one. */
  coming: TimelineEntry[]
}

const dueOf = ({ dose }: TimelineEntry) => Date.parse(dose.dueAt)
const isOpen = ({ dose }: TimelineEntry) => !isAnswered(dose)

export function dosesNow(
  sources: DoseSources,
  moment: Moment,
  isWanted: (owned: { personId?: string }) => boolean = () => true,
): DosesNow {
  const { now, zone } = moment
  const today = dayAt(now, zone)
  const wanted = (entries: TimelineEntry[]) => entries.filter(({ dose }) => dose.scheduleId && isWanted(dose))
  const near = wanted(timelineBetween(sources, addDays(today, -1), addDays(today, 1), moment))

  function firstLaterDay() {
    const from = instantOf(addDays(today, 2), '00:00', zone)
    const slots = sources.schedules.filter(isWanted).flatMap(one => slotsFrom(one, from, zone).next().value ?? [])
    const first = minBy(slots, ({ at }) => at)
    return first ? wanted(timelineOn(sources, first.day, moment)) : []
  }

  const coming = near.filter(entry => dueOf(entry) > now)
  return {
    yesterday: near.filter(({ day }) => day < today),
    today: near.filter(({ day }) => day === today),
    arrived: near.filter(entry => dueOf(entry) <= now && (entry.day >= today || now - dueOf(entry) < LAST_NIGHT_MS)),
    coming: coming.some(isOpen) ? coming : [...coming, ...firstLaterDay()],
  }
}

/** The doses that share the day and time of the first. */
export const firstRoundOf = (entries: readonly TimelineEntry[]): TimelineEntry[] =>
  entries.filter(({ day, time }) => day === entries[0]?.day && time === entries[0].time)

/**
 * What may be put before someone who takes whatever is shown: due doses, then missed ones, then those minutes away.
 * A schedule has at most one, so a missed dose is never made up on top of the next.
 */
export function dosesToOffer({ arrived, coming }: DosesNow, now: number): TimelineEntry[] {
  const all = [...arrived, ...coming]
  const isSameSchedule = (one: TimelineEntry, other: TimelineEntry) => one.dose.scheduleId === other.dose.scheduleId
  function isOvertaken(entry: TimelineEntry) {
    const reach = entry.dose.status === 'missed' ? now - dueOf(entry) : 0
    return all.some(
      later =>
        isSameSchedule(entry, later) && dueOf(later) > dueOf(entry) && (!isOpen(later) || dueOf(later) - now <= reach),
    )
  }
  const waiting = arrived.filter(entry => isOpen(entry) && !isOvertaken(entry))
  const offered = [
    ...waiting.filter(({ dose }) => dose.status === 'pending'),
    ...waiting.filter(({ dose }) => dose.status === 'missed'),
    ...coming.filter(entry => isOpen(entry) && dueOf(entry) - now <= AHEAD_MS),
  ]
  return uniqBy(offered, ({ dose }) => dose.scheduleId)
}

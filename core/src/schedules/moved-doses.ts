import type { Dose, Schedule } from '../records'
import { addDays, dayAt, instantOf, type Moment } from '../time'
import { doseIdOf } from './dose-id'
import { otherPlacesOf, placeMovedTo } from './former-times'
import { currentTimeOf, type DosePlace, isDoseDay, type ScheduleDraft } from './pattern'
import { isAnswered, slotsOn } from './slots'
import { isKeptAsDue, timelineBetween, type TimelineEntry } from './timeline'

export const isSamePlace = (one: DosePlace, other: DosePlace): boolean =>
  one.day === other.day && one.time === other.time

/** What an edit does to the unanswered doses on either side of the present. */
export interface MovedDoses {
  /** Still to come, but moved to a time that has passed. */
  overtaken: TimelineEntry[]
  /** Already due, and moved to a time that is still to come. */
  putOff: TimelineEntry[]
  /** Already due, and left where they are. */
  left: TimelineEntry[]
}

export function dosesMovedBy(
  before: Schedule,
  after: ScheduleDraft,
  doses: readonly Dose[],
  moment: Moment,
): MovedDoses {
  const { now, zone } = moment
  const today = dayAt(now, zone)
  const sources = { schedules: [before], doses, items: [] }
  const owed = timelineBetween(sources, addDays(today, -1), addDays(today, 1), moment).filter(
    ({ dose }) => dose.scheduleId === before.id && !isAnswered(dose),
  )
  const isOwed = (place: DosePlace) => owed.some(entry => isSamePlace(entry, place))
  const isStored = ({ day, time }: DosePlace) =>
    doses.some(dose => dose.id === doseIdOf(before.id, day, time) && (isAnswered(dose) || isKeptAsDue(dose)))
  const isAhead = ({ day, time }: DosePlace) => instantOf(day, time, zone) >= now

  const moved: MovedDoses = { overtaken: [], putOff: [], left: [] }
  for (const entry of owed) {
    // A missed dose that an earlier edit put off is listed twice.
    const isLater = ({ day, time }: DosePlace) => day + time > entry.day + entry.time
    if (otherPlacesOf(before, entry).some(other => isLater(other) && isOwed(other))) continue

    const place = placeMovedTo(after, entry, currentTimeOf(after, entry.time))
    if (!isAhead(entry)) {
      moved[slotsOn(after, place.day, zone).some(slot => isSamePlace(slot, place)) ? 'putOff' : 'left'].push(entry)
    } else if (!isAhead(place) && !isStored(place) && isDoseDay(after, entry.day)) moved.overtaken.push(entry)
  }
  return moved
}

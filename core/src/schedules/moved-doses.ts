import { addDays, dayAt, type Moment } from '../time'
import { placeMovedTo } from './former-times'
import { currentTimeOf, type DosePlace, isDoseDay, isSamePlace, type ScheduleDraft } from './pattern'
import { slotsOn } from './slots'
import { comingMinute, wallTimeOf } from './versions'

/** The doses still to come that an edit moves to a time that has passed, unless they were due at that time already. */
export function dosesOvertakenBy(before: ScheduleDraft, after: ScheduleDraft, moment: Moment): DosePlace[] {
  const today = dayAt(moment.now, moment.zone)
  const isAhead = (place: DosePlace) => wallTimeOf(place) >= comingMinute(moment)
  const wasDue = (place: DosePlace) => slotsOn(after, place.day, moment.zone).some(slot => isSamePlace(slot, place))
  return [today, addDays(today, 1)]
    .flatMap(day => slotsOn(before, day, moment.zone))
    .filter(slot => {
      const place = placeMovedTo(after, slot, currentTimeOf(after, slot.time))
      return isAhead(slot) && !isAhead(place) && !wasDue(place) && isDoseDay(after, slot.day)
    })
    .map(({ day, time }) => ({ day, time }))
}

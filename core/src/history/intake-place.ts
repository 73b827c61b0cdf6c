import { type DoseDraft, type DosePlace, placeOfDose, takenAtOf } from '../schedules'
import { clockAtOffset, offsetOfClock } from '../time'

/** When a dose was really taken, on the same clock as its due time, wherever the phone is now. */
export const intakePlaceOf = (dose: DoseDraft, zone: string): DosePlace =>
  intakePlaceFrom({ ...placeOfDose(dose, zone), dose })

/** The same, for a dose whose place in the calendar is known. */
export const intakePlaceFrom = (entry: DosePlace & { dose: DoseDraft }): DosePlace =>
  clockAtOffset(Date.parse(takenAtOf(entry.dose)), offsetOfClock(entry, Date.parse(entry.dose.dueAt)))

import {
  asNeededDose,
  type AsNeededIntake,
  canChangeDose,
  type DoseCorrection,
  type DoseDraft,
  findDoses,
  isAnswered,
  skippedDose,
  takenDose,
  toInstant,
  undoneDose,
} from '@sklyanka/core'
import { Mutex } from 'es-toolkit'
import { type Household, perHousehold } from '@/shared/records'

/** Gives the dose's new record, or nothing where the answer would change nothing. */
type Answer = (dose: DoseDraft, actedAt: string) => DoseDraft | false

// A second tap has to see what the first one wrote.
const lockOf = perHousehold(() => new Mutex())

/** Works with no screen mounted. Resolves, once they are on disk, with the doses that it changed. */
async function answerDoses(household: Household, ids: readonly string[], answer: Answer): Promise<DoseDraft[]> {
  await lockOf(household).acquire()
  try {
    const moment = household.moment()
    const changed = findDoses(household.getDoseSources(), ids, moment).flatMap(
      ({ dose }) => (canChangeDose(dose, moment) && answer(dose, toInstant(moment.now))) || [],
    )
    if (changed.length > 0) await household.commitChanges(changed.map(save => ({ kind: 'doses', save })))
    return changed
  } finally {
    lockOf(household).release()
  }
}

export const takeDoses = (household: Household, ids: readonly string[]) =>
  answerDoses(household, ids, (dose, actedAt) => dose.status !== 'taken' && takenDose(dose, actedAt))

/** Never replaces a Taken, which may just have come from another phone. */
export const skipDoses = (household: Household, ids: readonly string[]) =>
  answerDoses(household, ids, (dose, actedAt) => !isAnswered(dose) && skippedDose(dose, actedAt))

export const undoDoses = (household: Household, ids: readonly string[]) =>
  answerDoses(household, ids, (dose, actedAt) => isAnswered(dose) && undoneDose(dose, actedAt))

/** Records a dose as taken with its real amount or time, whatever its status was. */
export const correctDose = (household: Household, id: string, correction: DoseCorrection) =>
  answerDoses(household, [id], (dose, actedAt) => takenDose(dose, actedAt, correction))

export const recordAsNeeded = (household: Household, intake: AsNeededIntake) =>
  household.saveRecord('doses', asNeededDose(intake, toInstant(household.moment().now)))

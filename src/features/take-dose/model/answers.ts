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
import { getDoseSources } from '@/entities/dose'
import { currentMoment } from '@/shared/clock'
import { commitChanges, recordsReady, saveRecord } from '@/shared/records'

/** Gives the dose's new record, or nothing where the answer would change nothing. */
type Answer = (dose: DoseDraft, actedAt: string) => DoseDraft | false

// A second tap has to see what the first one wrote.
const turn = new Mutex()

/** Works with no screen mounted. Resolves, once they are on disk, with the doses that it changed. */
async function answerDoses(ids: readonly string[], answer: Answer): Promise<DoseDraft[]> {
  await recordsReady()
  await turn.acquire()
  try {
    const moment = currentMoment()
    const changed = findDoses(getDoseSources(), ids, moment).flatMap(
      ({ dose }) => (canChangeDose(dose, moment) && answer(dose, toInstant(moment.now))) || [],
    )
    if (changed.length > 0) await commitChanges(changed.map(save => ({ kind: 'doses', save })))
    return changed
  } finally {
    turn.release()
  }
}

export const takeDoses = (ids: readonly string[]) =>
  answerDoses(ids, (dose, actedAt) => dose.status !== 'taken' && takenDose(dose, actedAt))

/** Never replaces a Taken, which may just have come from another phone. */
export const skipDoses = (ids: readonly string[]) =>
  answerDoses(ids, (dose, actedAt) => !isAnswered(dose) && skippedDose(dose, actedAt))

export const undoDoses = (ids: readonly string[]) =>
  answerDoses(ids, (dose, actedAt) => isAnswered(dose) && undoneDose(dose, actedAt))

/** Records a dose as taken with its real amount or time, whatever its status was. */
export const correctDose = (id: string, correction: DoseCorrection) =>
  answerDoses([id], (dose, actedAt) => takenDose(dose, actedAt, correction))

export const recordAsNeeded = (intake: AsNeededIntake) =>
  saveRecord('doses', asNeededDose(intake, toInstant(currentMoment().now)))

import {
  addUsed,
  asNeededDose,
  type AsNeededIntake,
  canChangeDose,
  type DoseCorrection,
  type DoseDraft,
  findDoses,
  isAnswered,
  packsForDose,
  packsOf,
  remainingStock,
  type CabinetState,
  skippedDose,
  takenDose,
  toInstant,
  undoneDose,
  usedSinceCount,
  utcOffsetAt,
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

/** The cabinet comes from the caller, since it needs the verdicts. */
type CabinetStateOf = (household: Household) => CabinetState

/** Takes doses one after another, each from the packs that those before it have left. */
function takerFor(household: Household, cabinetStateOf: CabinetStateOf) {
  let left: Map<string, number> | undefined
  return (dose: DoseDraft, actedAt: string, correction?: DoseCorrection): DoseDraft => {
    const stock = (left ??= new Map(household.getStock()))
    function count(counted: DoseDraft, sign: 1 | -1) {
      const record = { ...counted, updatedAt: actedAt }
      for (const item of packsOf(record).flatMap(id => household.getRecord('cabinet', id) ?? [])) {
        const used = addUsed([], usedSinceCount(item, [record]), sign)
        stock.set(item.id, remainingStock({ ...item, counted: stock.get(item.id) ?? 0, setAside: undefined }, used))
      }
    }
    const taken = takenDose(dose, actedAt, correction)
    if (!dose.scheduleId || (dose.status === 'taken' && taken.amount === dose.amount)) return taken
    const countedAt = household.getRecord('cabinet', dose.itemId)?.countedAt ?? ''
    // A dose taken before the last count is already reflected in that count, so it draws on no second pack.
    if (taken.takenAt && taken.takenAt <= countedAt)
      return { ...taken, secondItemId: undefined, secondAmount: undefined }

    count(dose, -1)
    const packInUse = household.getRecord('schedules', dose.scheduleId)?.itemId
    const itemId = packInUse && dose.secondItemId === packInUse ? packInUse : dose.itemId
    const drawn = {
      ...taken,
      ...packsForDose({ ...taken, itemId }, household.getRecords('schedules'), { ...cabinetStateOf(household), stock }),
    }
    count(drawn, 1)
    return drawn
  }
}

/** As taken now or, with `onTime`, when each was due. */
export function recordTaken(
  household: Household,
  ids: readonly string[],
  cabinetStateOf: CabinetStateOf,
  onTime = false,
) {
  const take = takerFor(household, cabinetStateOf)
  return answerDoses(
    household,
    ids,
    (dose, actedAt) => dose.status !== 'taken' && take(dose, actedAt, onTime ? { takenAt: dose.dueAt } : {}),
  )
}

/** Never replaces a Taken, which may just have come from another phone. */
export const skipDoses = (household: Household, ids: readonly string[]) =>
  answerDoses(household, ids, (dose, actedAt) => !isAnswered(dose) && skippedDose(dose, actedAt))

export const undoDoses = (household: Household, ids: readonly string[]) =>
  answerDoses(household, ids, (dose, actedAt) => isAnswered(dose) && undoneDose(dose, actedAt))

/** Records a dose as taken with its real amount or time, whatever its status was. */
export function recordCorrection(
  household: Household,
  id: string,
  correction: DoseCorrection,
  cabinetStateOf: CabinetStateOf,
) {
  const take = takerFor(household, cabinetStateOf)
  return answerDoses(household, [id], (dose, actedAt) => take(dose, actedAt, correction))
}

export function recordAsNeeded(household: Household, intake: AsNeededIntake) {
  const { now, zone } = household.moment()
  const utcOffset = utcOffsetAt(intake.takenAt ? Date.parse(intake.takenAt) : now, zone)
  return household.saveRecord('doses', asNeededDose({ ...intake, utcOffset }, toInstant(now)))
}

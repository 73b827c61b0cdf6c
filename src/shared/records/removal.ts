import {
  endScheduleWith,
  type RecordOf,
  type RemovableKind,
  type RemovedRecord,
  reviveSchedule,
  type Schedule,
} from '@sklyanka/core'
import type { Edit, RecordChange } from './engine'
import type { Household } from './household'
import { changesBy, changesForEach } from './schedule-changes'

/** The item and the person whose deletion a record goes with. */
function ownersOf(kind: RemovableKind, record: RecordOf): (string | undefined)[] {
  const { itemId, personId } = record as Partial<Schedule>
  return kind === 'schedules' || kind === 'prescriptions' ? [itemId, personId] : []
}

export const wasRemovedWith = ({ kind, record }: RemovedRecord, owner: RemovedRecord): boolean =>
  record.removedAt === owner.record.removedAt && ownersOf(kind, record).includes(owner.record.id)

/**
 * Deletes a record so that it can be restored. Its schedules end, and `withBelongings` they and its prescriptions are
 * deleted too. Records that stay keep its id, since without a `personId` they would be the founder's.
 */
export async function removeRecord(household: Household, kind: RemovableKind, id: string, withBelongings = false) {
  const belongingsOf = <Kind extends 'schedules' | 'prescriptions'>(other: Kind) =>
    household
      .getRecords(other)
      .filter(record => (other === kind ? record.id === id : ownersOf(other, record).includes(id)))
  const endings = await changesForEach(belongingsOf('schedules'), schedule =>
    changesBy(household, (context, moment) => endScheduleWith(context, id, moment), schedule),
  )
  const deletions = (withBelongings ? (['schedules', 'prescriptions'] as const) : []).flatMap(other =>
    belongingsOf(other).map(record => ({ kind: other, delete: record.id })),
  )
  await household.commitChanges([...endings, ...deletions, { kind, delete: id }])
}

/** Brings back a record with what was deleted or ended along with it, and a schedule with its item and person. */
export async function restoreRecord(household: Household, kind: RemovableKind, id: string) {
  const { removed } = household.view.getState()
  const chosen = removed.find(other => other.kind === kind && other.record.id === id)
  if (!chosen) return
  const together = [chosen, ...removed.filter(other => wasRemovedWith(other, chosen))]
  const schedules = together.flatMap(one => (one.kind === 'schedules' ? one.record : []))
  const needed = schedules.flatMap(schedule => ownersOf('schedules', schedule))
  const returning = removed.filter(other => together.includes(other) || needed.includes(other.record.id))

  const staysDeleted = (ownerId?: string) => removed.some(one => one.record.id === ownerId && !returning.includes(one))
  const stopped = [...schedules, ...household.getRecords('schedules')].filter(
    schedule =>
      returning.some(({ record }) => record.id === schedule.stoppedWith?.id) &&
      !ownersOf('schedules', schedule).some(staysDeleted),
  )
  await household.commitChanges([
    ...returning.map((one): RecordChange => ({ kind: one.kind, restore: one.record.id })),
    ...(await changesForEach(stopped, schedule => changesBy(household, reviveSchedule, schedule))),
  ])
}

/** Saves a form. If another phone deleted the record while the form was open, that brings it back. */
export async function saveEdit(household: Household, change: Edit) {
  await restoreRecord(household, change.kind, change.edit.id)
  await household.commitChanges([change])
}

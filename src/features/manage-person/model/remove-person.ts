import {
  changesForEach,
  type Household,
  type RecordChange,
  scheduleDeleteChanges,
  scheduleEndChanges,
} from '@/shared/records'

export type Removal = 'keep' | 'withAll'

export const recordsOf = <Kind extends 'schedules' | 'prescriptions'>(
  household: Household,
  kind: Kind,
  personId: string | undefined,
) => household.getRecords(kind).filter(record => record.personId === personId)

/** What is kept still carries the person's id: without one it would read as the owner's. */
export async function removePerson(household: Household, personId: string, removal: Removal) {
  const isKeeping = removal === 'keep'
  const changesOf = isKeeping ? scheduleEndChanges : scheduleDeleteChanges
  const ofSchedules = await changesForEach(recordsOf(household, 'schedules', personId), schedule =>
    changesOf(household, schedule),
  )
  const ofPrescriptions = (isKeeping ? [] : recordsOf(household, 'prescriptions', personId)).map(
    ({ id }): RecordChange => ({
      kind: 'prescriptions',
      delete: id,
    }),
  )
  await household.commitChanges([...ofSchedules, ...ofPrescriptions, { kind: 'people', delete: personId }])
}

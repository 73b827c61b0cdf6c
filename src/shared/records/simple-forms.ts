import type { RecordOf } from '@sklyanka/core'
import { DeletedRecordError, type Edit, type RecordDraft } from './engine'
import type { Household } from './household'
import { newId } from './new-id'
import { saveEdit } from './removal'

/** A record that was deleted for good while its form was open cannot be edited, so what was entered is added anew. */
export const orIfDeleted = <Result>(edit: Promise<Result>, addAnew: () => Promise<Result>): Promise<Result> =>
  edit.catch((error: unknown) => (error instanceof DeletedRecordError ? addAnew() : Promise.reject(error)))

/** For a form whose fields are its record's. `shown` is the record that it opened on, and is absent for a new one. */
export async function saveFields<Kind extends 'people' | 'places' | 'limits' | 'readings' | 'readingReminders'>(
  household: Household,
  kind: Kind,
  shown: RecordOf<Kind> | undefined,
  fields: RecordDraft<Kind>,
) {
  const add = async (id: string) => void (await household.saveRecord(kind, { ...fields, id }))
  if (!shown) return add(fields.id)
  return orIfDeleted(saveEdit(household, { kind, edit: shown, set: fields } as Edit), () => add(newId()))
}

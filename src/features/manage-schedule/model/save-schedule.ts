import {
  changedFields,
  editSchedule,
  fieldsOfPart,
  isSameMedicine,
  planAfterChanges,
  type Schedule,
  type SchedulePlan,
  type ScheduleRule,
  stampAfter,
} from '@sklyanka/core'
import { isEqual, pick, pickBy } from 'es-toolkit'
import { changesBy, type Household, type RecordChange } from '@/shared/records'

export interface ScheduleEdit {
  /** The schedule that the editor opened on, and the plan that its untouched fields read as, if they were valid. */
  shown: Schedule
  before: SchedulePlan | undefined
  after: SchedulePlan
}

const typedFieldsOf = ({ before, after }: ScheduleEdit): Partial<SchedulePlan> =>
  before ? changedFields(before, after) : { length: undefined, endDate: undefined, ...after }

function medicineChangeOf(household: Household, { shown, after }: ScheduleEdit) {
  const [from, to] = [shown.itemId, after.itemId].map(id => household.getRecord('cabinet', id))
  if (shown.itemId === after.itemId || (from && to && isSameMedicine(from, to))) return undefined
  const [now, last] = [household.stampNow(), household.getRecord('schedules', shown.id)?.medicineChangedAt]
  return { medicineChangedAt: last && last >= now ? stampAfter(last) : now }
}

/** Applies what the person changed in the editor, and nothing else, to the schedule as it is stored by then. */
export function ruleOfEdit(household: Household, edit: ScheduleEdit): ScheduleRule {
  const { shown, after } = edit
  const typed = typedFieldsOf(edit)
  const medicineChange = medicineChangeOf(household, edit)
  // The form may share the same amounts out between the fields differently than the record does.
  const fields = fieldsOfPart('amounts')
  const givesAmounts = medicineChange || (typed.times && shown.doseByTime) || fields.some(field => field in typed)
  const amounts = givesAmounts && Object.fromEntries(fields.map(field => [field, after[field]]))
  const changed = { ...typed, ...amounts, ...medicineChange }
  const isPackEmpty = !household.getStock().get(shown.itemId)
  return (context, moment) =>
    editSchedule({ ...context, isPackEmpty }, planAfterChanges(context.schedule, shown, changed), moment)
}

/** A typed value is written even if a sync has brought the same one, since it must also beat edits that are yet to come. */
export async function changesOfEdit(
  household: Household,
  edit: ScheduleEdit,
  stored: Schedule,
): Promise<RecordChange[]> {
  const changes = await changesBy(household, ruleOfEdit(household, edit), stored)
  return changes.map(change => {
    if (change.kind !== 'schedules' || !('edit' in change)) return change
    const same = pickBy(typedFieldsOf(edit), (value, field) => isEqual(value, change.edit[field]))
    const asShown = changedFields(change.edit, edit.shown)
    const fields = Object.keys(same) as (keyof SchedulePlan)[]
    return { ...change, edit: { ...change.edit, ...pick(asShown, fields) }, set: { ...same, ...change.set } }
  })
}

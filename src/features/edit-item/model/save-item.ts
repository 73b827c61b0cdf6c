import {
  type CabinetItem,
  isSameUnit,
  itemEditsFromForm,
  type ItemFormValues,
  itemsFromForm,
  restatedAmountsOf,
  rewordSchedule,
  type Schedule,
} from '@sklyanka/core'
import { changesBy, changesForEach, type Household, newId, restoreRecord } from '@/shared/records'

export async function addItem(household: Household, id: string, source: CabinetItem['source'], values: ItemFormValues) {
  const { item, sealed } = itemsFromForm(values)
  const drafts = [{ ...item, id }, ...(sealed ? [{ ...sealed, id: newId() }] : [])]
  await household.commitChanges(drafts.map(draft => ({ kind: 'cabinet', save: { ...draft, source } })))
}

/** A change of the item's unit asks for these schedules' amounts. Any other keeps the unit that it has. */
export const isInUnit = (schedule: Schedule, unit: string) => isSameUnit(schedule.unit ?? unit, unit)

/** `shown` is the item as the form showed it, in the values `before`. */
export async function changeItem(
  household: Household,
  shown: CabinetItem,
  before: ItemFormValues,
  after: ItemFormValues,
) {
  await restoreRecord(household, 'cabinet', shown.id)
  const hasNewUnit = !isSameUnit(before.unit, after.unit)
  function amountsOf(schedule: Schedule) {
    const restated = hasNewUnit && isInUnit(schedule, before.unit) && restatedAmountsOf(schedule, after.doses)
    return restated ? { ...restated, unit: after.unit } : {}
  }

  const rewordsDoses = hasNewUnit || before.name !== after.name || before.strength !== after.strength
  const schedules = household.getRecords('schedules').filter(({ itemId }) => rewordsDoses && itemId === shown.id)
  await household.commitChanges([
    ...(await changesForEach(schedules, schedule =>
      changesBy(household, (context, moment) => rewordSchedule(context, amountsOf(context.schedule), moment), schedule),
    )),
    ...itemEditsFromForm(shown, before, after).map(edit => ({ kind: 'cabinet' as const, ...edit })),
  ])
}

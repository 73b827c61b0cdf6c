import {
  type CabinetItem,
  isSameUnit,
  type ItemFormValues,
  itemFormValuesOf,
  itemsFromForm,
  restatedAmountsOf,
} from '@sklyanka/core'
import { type Household, newId, type RecordChange, scheduleEditChanges } from '@/shared/records'

function changesOf(
  { id, source }: Pick<CabinetItem, 'id' | 'source'>,
  { item, sealed }: ReturnType<typeof itemsFromForm>,
): RecordChange[] {
  const drafts = sealed
    ? [
        { ...item, id },
        { ...sealed, id: newId() },
      ]
    : [{ ...item, id }]
  return drafts.map(draft => ({ kind: 'cabinet', save: { ...draft, source } }))
}

export async function addItem(household: Household, id: string, source: CabinetItem['source'], values: ItemFormValues) {
  await household.commitChanges(changesOf({ id, source }, itemsFromForm(itemFormValuesOf({}), values)))
}

export async function changeItem(
  household: Household,
  item: CabinetItem,
  before: ItemFormValues,
  after: ItemFormValues,
) {
  const hasNewUnit = !isSameUnit(before.unit, after.unit)
  // Editing a schedule stores its unanswered past doses, which thereby keep the name and unit they had.
  const rewordsDoses = hasNewUnit || before.name !== after.name || before.strength !== after.strength
  const scheduleChanges = await Promise.all(
    household
      .getRecords('schedules')
      .filter(({ itemId }) => rewordsDoses && itemId === item.id)
      .map(schedule =>
        scheduleEditChanges(household, { ...schedule, ...(hasNewUnit && restatedAmountsOf(schedule, after.doses)) }),
      ),
  )
  await household.commitChanges([...scheduleChanges.flat(), ...changesOf(item, itemsFromForm(before, after))])
}

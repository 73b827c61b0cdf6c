import {
  type CabinetItem,
  changedFields,
  isSameMedicine,
  isSameUnit,
  itemEditsFromForm,
  type ItemFormValues,
  itemsFromForm,
  rememberedTagsOf,
  restatedAmountsOf,
  rewordSchedule,
  type Schedule,
} from '@sklyanka/core'
import { pick } from 'es-toolkit'
import { changesBy, changesForEach, type Household, newId, restoreRecord } from '@/shared/records'

const TAGS = ['face', 'purposes'] as const

export async function addItem(household: Household, id: string, source: CabinetItem['source'], values: ItemFormValues) {
  const { item, sealed } = itemsFromForm(values)
  const drafts = [{ ...item, id }, ...(sealed ? [{ ...sealed, id: newId() }] : [])]
  // A catalogue product's form opened with its remembered tags. A typed medicine's can be looked up only now.
  const known = item.productId ? {} : rememberedTagsOf(item, household.getRecords('cabinet'))
  const tags = { face: item.face ?? known.face, purposes: item.purposes ?? known.purposes }
  await household.commitChanges(drafts.map(draft => ({ kind: 'cabinet', save: { ...draft, ...tags, source } })))
}

/** Gives the medicine's other packs the face and purposes that its form changed. */
export async function shareTags(household: Household, before: ItemFormValues, after: ItemFormValues) {
  const { item } = itemsFromForm(after)
  const set = changedFields(pick(itemsFromForm(before).item, TAGS), pick(item, TAGS))
  if (Object.keys(set).length === 0) return
  const packs = household.getRecords('cabinet').filter(pack => isSameMedicine(pack, item))
  await household.commitChanges(packs.map(pack => ({ kind: 'cabinet', edit: pack, set })))
}

/** When an item's unit changes, the schedules in its former unit need new amounts. Others keep their own unit. */
export const isInUnit = (schedule: Schedule, unit: string) => isSameUnit(schedule.unit ?? unit, unit)

/** Empty where the schedule keeps its own. */
export function amountsAfterEdit(schedule: Schedule, before: ItemFormValues, after: ItemFormValues) {
  const isAsked = !isSameUnit(before.unit, after.unit) && isInUnit(schedule, before.unit)
  const restated = isAsked && restatedAmountsOf(schedule, after.doses)
  return restated ? { ...restated, unit: after.unit } : {}
}

/** `shown` is the item as the form showed it, in the values `before`. */
export async function changeItem(
  household: Household,
  shown: CabinetItem,
  before: ItemFormValues,
  after: ItemFormValues,
) {
  await restoreRecord(household, 'cabinet', shown.id)
  const hasNewUnit = !isSameUnit(before.unit, after.unit)
  const rewordsDoses = hasNewUnit || before.name !== after.name || before.strength !== after.strength
  const schedules = household.getRecords('schedules').filter(({ itemId }) => rewordsDoses && itemId === shown.id)
  await household.commitChanges([
    ...(await changesForEach(schedules, schedule =>
      changesBy(
        household,
        (context, moment) => rewordSchedule(context, amountsAfterEdit(context.schedule, before, after), moment),
        schedule,
      ),
    )),
    ...itemEditsFromForm(shown, before, after).map(edit => ({ kind: 'cabinet' as const, ...edit })),
  ])
}

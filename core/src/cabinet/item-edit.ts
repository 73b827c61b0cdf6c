import { fromParts, isSameUnit, readAmount, toParts } from '../amounts'
import { readGtin } from '../products'
import { type CabinetItem, mapAmounts, MAX_SET_ASIDE, type ScheduleAmounts, scheduledAmountsOf } from '../records'
import { digestOf } from '../schedules/digest'
import { changedFields, NOT_REMOVED, type RecordEdit, stampOfGroup } from '../sync'
import { doseFieldOf, type ItemFormValues, itemFormValuesOf, readTypedExpiry } from './item-form'
import { MAIN_PLACE_ID } from './listing'
import { defaultLowStockAt } from './supply'

export type TypedItem = Omit<CabinetItem, 'id' | 'updatedAt' | 'source' | 'countedAt'>

/** Sealed packs keep their printed expiry, so they become an item of their own. Schedules draw on the opened one. */
const SEALED = {
  openedOn: undefined,
  photoId: undefined,
  extraPhotos: undefined,
  setAside: undefined,
  countedWithout: undefined,
}

const given = (text: string) => text.trim() || undefined

function factsOf(values: ItemFormValues): TypedItem {
  const packQty = readAmount(values.packQty) || undefined
  const counted = readAmount(values.remaining) ?? 0
  const [photoId, ...extraPhotos] = values.photoIds
  return {
    customName: given(values.name) === given(values.productName) ? undefined : given(values.name),
    productId: given(values.productId),
    productName: given(values.productName),
    inn: given(values.inn),
    manufacturer: given(values.manufacturer),
    formName: given(values.formName),
    face: values.face,
    purposes: values.purposes.length > 0 ? values.purposes : undefined,
    strength: given(values.strength),
    form: values.form,
    unit: values.unit,
    packQty,
    counted,
    lowStockAt: readAmount(values.lowStockAt) ?? defaultLowStockAt(packQty ?? counted),
    gtin: readGtin(values.gtin),
    batch: given(values.batch),
    expiry: readTypedExpiry(values.expiry),
    placeId: values.placeId === MAIN_PLACE_ID ? undefined : values.placeId,
    openedOn: given(values.openedOn),
    daysAfterOpening: readAmount(values.daysAfterOpening),
    note: given(values.note),
    photoId,
    extraPhotos: extraPhotos.length > 0 ? extraPhotos : undefined,
  }
}

/** When the form opens one of several packs: how much is in that pack, and how much in the sealed ones. */
export function splitOnOpening(
  before: ItemFormValues,
  after: ItemFormValues,
): { opened: number; sealed: number } | undefined {
  const [all = 0, pack = 0] = [after.remaining, after.packQty].map(typed => toParts(readAmount(typed) ?? 0))
  if (before.openedOn || !after.openedOn || !pack || all <= pack) return undefined
  // A remainder that already counts as low is the end of an earlier pack, and goes with the one being opened.
  const remainder = all % pack
  const opened = remainder > toParts(factsOf(after).lowStockAt) ? remainder : remainder + pack
  if (opened === all) return undefined
  return { opened: fromParts(opened), sealed: fromParts(all - opened) }
}

/** What a valid form adds to the cabinet. */
export function itemsFromForm(values: ItemFormValues): { item: TypedItem; sealed?: TypedItem } {
  const facts = factsOf(values)
  const split = splitOnOpening(itemFormValuesOf({}), values)
  if (!split) return { item: facts }
  return { item: { ...facts, counted: split.opened }, sealed: { ...facts, ...SEALED, counted: split.sealed } }
}

/** Two phones that open the same item make the same id, so its sealed packs are set aside once. */
const sealedIdOf = (item: CabinetItem) =>
  `sealed-${digestOf(item.id)}-${stampOfGroup('cabinet', item, 'openedOn').toString(36)}`

/** What a valid form changes in the item that it showed as `before`. */
export function itemEditsFromForm(
  item: CabinetItem,
  before: ItemFormValues,
  after: ItemFormValues,
): RecordEdit<'cabinet'>[] {
  const typed = factsOf(after)
  const { unit, packQty, lowStockAt, counted } = typed
  // A new count sets aside every earlier dose, those not yet synced too, so only a new quantity or unit makes one.
  const set: Partial<CabinetItem> = {
    ...changedFields({ ...factsOf(before), unit }, typed),
    ...(!isSameUnit(before.unit, unit) && { unit, packQty, lowStockAt, counted }),
  }
  const split = splitOnOpening(before, after)
  if (!split) return [{ edit: item, set }]

  const keptCount = set.counted === undefined && { countedAt: item.countedAt }
  const inOpened = keptCount ? fromParts(toParts(item.counted) - toParts(split.sealed)) : split.opened
  const sealed = { ...set, ...keptCount, ...SEALED, ...NOT_REMOVED, counted: split.sealed }
  const itemId = sealedIdOf(item)
  const setAside = [...(item.setAside ?? []), { itemId, amount: split.sealed, unit }].slice(-MAX_SET_ASIDE)
  const countedWithout = [...(item.countedWithout ?? []), itemId].slice(-MAX_SET_ASIDE)
  return [
    { edit: item, set: { ...set, ...keptCount, counted: inOpened, setAside, countedWithout } },
    { edit: { ...item, id: itemId }, set: sealed },
  ]
}

/** A schedule's amounts as the person has restated them in the item's new unit. Undefined unless they gave them all. */
export function restatedAmountsOf(
  amounts: ScheduleAmounts,
  doses: ItemFormValues['doses'],
): ScheduleAmounts | undefined {
  const restate = (amount: number) => readAmount(doses[doseFieldOf(amount)] ?? '') ?? 0
  return scheduledAmountsOf([amounts]).every(restate) ? mapAmounts(amounts, restate) : undefined
}

import { mapValues, uniq } from 'es-toolkit'
import { fromThousandths, isSameUnit, readAmount, toThousandths } from '../amounts'
import { readGtin } from '../products'
import type { CabinetItem, Schedule } from '../records'
import { doseFieldOf, type ItemFormValues, readTypedExpiry } from './item-form'
import { MAIN_PLACE_ID } from './listing'
import { defaultLowStockAt } from './supply'

/** Without `counted`, the item keeps its count. */
export type TypedItem = Omit<CabinetItem, 'id' | 'updatedAt' | 'source' | 'counted' | 'countedAt'> & {
  counted?: number
}

const given = (text: string) => text.trim() || undefined

function factsOf(values: ItemFormValues): TypedItem {
  const packQty = readAmount(values.packQty) || undefined
  return {
    customName: given(values.name) === given(values.productName) ? undefined : given(values.name),
    productId: given(values.productId),
    productName: given(values.productName),
    inn: given(values.inn),
    manufacturer: given(values.manufacturer),
    formName: given(values.formName),
    strength: given(values.strength),
    form: values.form,
    unit: values.unit,
    packQty,
    lowStockAt: readAmount(values.lowStockAt) ?? defaultLowStockAt(packQty ?? readAmount(values.remaining) ?? 0),
    gtin: readGtin(values.gtin),
    batch: given(values.batch),
    expiry: readTypedExpiry(values.expiry),
    placeId: values.placeId === MAIN_PLACE_ID ? undefined : values.placeId,
    openedOn: given(values.openedOn),
    daysAfterOpening: readAmount(values.daysAfterOpening),
    note: given(values.note),
    photoId: given(values.photoId),
  }
}

/** When the form opens one of several packs: how much is in that pack, and how much in the sealed ones. */
export function splitOnOpening(
  before: ItemFormValues,
  after: ItemFormValues,
): { opened: number; sealed: number } | undefined {
  const [all = 0, pack = 0] = [after.remaining, after.packQty].map(typed => toThousandths(readAmount(typed) ?? 0))
  if (before.openedOn || !after.openedOn || !pack || all <= pack) return undefined
  const opened = all % pack || pack
  return { opened: fromThousandths(opened), sealed: fromThousandths(all - opened) }
}

/**
 * What a valid form saves. Sealed packs keep their printed expiry, so they become an item of their own; the opened one
 * stays `item`, which its schedules draw on.
 */
export function itemsFromForm(before: ItemFormValues, after: ItemFormValues): { item: TypedItem; sealed?: TypedItem } {
  const facts = factsOf(after)
  const split = splitOnOpening(before, after)
  if (split)
    return {
      item: { ...facts, counted: split.opened },
      sealed: { ...facts, counted: split.sealed, openedOn: undefined, photoId: undefined },
    }
  // A new count sets aside every earlier dose, those not yet synced too, so only a changed quantity makes one.
  const counted = readAmount(after.remaining)
  const isRecounted = counted !== readAmount(before.remaining) || !isSameUnit(before.unit, after.unit)
  return { item: isRecounted ? { ...facts, counted } : facts }
}

type Amounts = Pick<Schedule, 'dose' | 'doseByTime' | 'steps'>

export const scheduledAmountsOf = (schedules: readonly Amounts[]): number[] =>
  uniq(
    schedules.flatMap(({ dose, doseByTime = {}, steps = [] }) => [
      dose,
      ...Object.values(doseByTime),
      ...steps.map(step => step.dose),
    ]),
  )

/** A schedule's amounts as the person has restated them in the item's new unit. */
export function restatedAmountsOf({ dose, doseByTime, steps }: Amounts, doses: ItemFormValues['doses']): Amounts {
  function restate(amount: number) {
    const restated = readAmount(doses[doseFieldOf(amount)] ?? '')
    if (!restated) throw new Error(`The dose of ${amount} has not been given in the new unit`)
    return restated
  }
  return {
    dose: restate(dose),
    doseByTime: doseByTime && mapValues(doseByTime, restate),
    steps: steps?.map(step => ({ ...step, dose: restate(step.dose) })),
  }
}

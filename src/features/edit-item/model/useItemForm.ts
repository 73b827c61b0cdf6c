import { zodResolver } from '@hookform/resolvers/zod'
import {
  type CabinetItem,
  countingOfProduct,
  itemFormSchema,
  type ItemFormValues,
  itemFormValuesOf,
  medicineOfProduct,
  placeIdOf,
  type Product,
  rememberedTagsOf,
  scheduledAmountsOf,
} from '@sklyanka/core'
import { useState } from 'react'
import { getFormerPacks } from '@/entities/cabinet-item'
import { saveWithPhotosOf } from '@/entities/photo'
import { logFailure } from '@/shared/events'
import { format, useT } from '@/shared/i18n'
import type { Routes } from '@/shared/navigation'
import { askNotificationPermission } from '@/shared/notifications'
import { type Household, newId, orIfDeleted, useHousehold, useRecords, useStock } from '@/shared/records'
import { trySaving, useEditForm } from '@/shared/ui'
import { addItem, changeItem, isInUnit, shareTags } from './save-item'
import { agreesToTreatmentChange } from './treatment-question'

export function formValuesOfProduct(household: Household, product: Product, rest: Partial<CabinetItem> = {}) {
  const packs = [...household.getRecords('cabinet'), ...getFormerPacks(household)]
  const [medicine, counting] = [medicineOfProduct(product), countingOfProduct(product, packs)]
  return itemFormValuesOf(
    { ...medicine, ...rememberedTagsOf(medicine, packs), ...counting, ...rest },
    counting.packQty,
    [],
    format.typed,
  )
}

export function useItemForm(item: CabinetItem | undefined, { pack, placeId }: Routes['ItemEdit'] = {}) {
  const t = useT()
  const household = useHousehold()
  const stock = useStock()
  const places = useRecords('places')
  const schedules = useRecords('schedules')
  const [id] = useState(() => item?.id ?? newId())
  const source = item?.source ?? (pack?.gtin ? 'scan' : 'manual')

  const [prefilled] = useState(() => {
    const { product, ...code } = pack ?? {}
    return product
      ? formValuesOfProduct(household, product, { ...code, placeId })
      : itemFormValuesOf({ ...code, placeId })
  })
  const stored = item &&
    stock.has(id) && {
      item,
      placeId: placeIdOf(item, places),
      remaining: stock.get(id),
      amounts: scheduledAmountsOf(schedules.filter(one => one.itemId === id && isInUnit(one, item.unit))),
    }
  const { form, shown, before, hasChanges } = useEditForm({
    stored: stored || undefined,
    valuesOf: state =>
      state
        ? itemFormValuesOf({ ...state.item, placeId: state.placeId }, state.remaining, state.amounts, format.typed)
        : prefilled,
    resolverOf: state => zodResolver(itemFormSchema(fault => t(`cabinet.item.faults.${fault}`), state?.item.unit)),
    // A dose taken meanwhile lowers the quantity, unless the person is changing that.
    follow: (state, now, changed) =>
      now.item.updatedAt !== state.item.updatedAt || 'remaining' in changed || 'unit' in changed
        ? state
        : { ...state, remaining: now.remaining },
  })

  function fill(values: Partial<ItemFormValues>) {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as keyof ItemFormValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      })
  }

  /** Gives the id that it is saved under. */
  function write(after: ItemFormValues) {
    const add = (itemId: string) => addItem(household, itemId, source, after)
    const saving = shown ? changeItem(household, shown.item, before, after) : add(id)
    const addAnew = () => saveWithPhotosOf(household, { kind: 'cabinet', recordId: id }, after.photoIds, add)
    return orIfDeleted(
      saving.then(() => id),
      addAnew,
    )
  }

  const saveThen = (onSaved: (id: string, values: ItemFormValues) => void) =>
    form.handleSubmit(async after => {
      if (!(await agreesToTreatmentChange(household, id, before, after))) return
      let savedId = id
      if (!(await trySaving(async () => (savedId = await write(after))))) return
      await trySaving(() => shareTags(household, before, after))
      if (!item) askNotificationPermission().catch(logFailure)
      onSaved(savedId, after)
    })

  return { id, form, before, source, hasChanges, isNew: !item, scheduledAmounts: shown?.amounts ?? [], fill, saveThen }
}

export type ItemEditor = ReturnType<typeof useItemForm>

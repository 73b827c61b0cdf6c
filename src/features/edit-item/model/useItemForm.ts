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
  scheduledAmountsOf,
} from '@sklyanka/core'
import { useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import type { Routes } from '@/shared/navigation'
import { askNotificationPermission } from '@/shared/notifications'
import { type Household, newId, useHousehold, useRecords, useStock } from '@/shared/records'
import { trySaving } from '@/shared/ui'
import { getFormerPacks } from './former-packs'
import { addItem, changeItem } from './save-item'

export function formValuesOfProduct(household: Household, product: Product, rest: Partial<CabinetItem> = {}) {
  const counting = countingOfProduct(product, [...household.getRecords('cabinet'), ...getFormerPacks(household)])
  return itemFormValuesOf({ ...medicineOfProduct(product), ...counting, ...rest }, counting.packQty)
}

export function useItemForm(item: CabinetItem | undefined, { pack, placeId }: Routes['ItemEdit'] = {}) {
  const t = useT()
  const household = useHousehold()
  const stock = useStock()
  const places = useRecords('places')
  const schedules = useRecords('schedules')
  const [id] = useState(() => item?.id ?? newId())
  const source = item?.source ?? (pack ? 'scan' : 'manual')
  const scheduledAmounts = useMemo(
    () => scheduledAmountsOf(schedules.filter(({ itemId }) => itemId === id)),
    [id, schedules],
  )

  const [prefilled] = useState(() => {
    const { product, ...code } = pack ?? {}
    return product
      ? formValuesOfProduct(household, product, { ...code, placeId })
      : itemFormValuesOf({ ...code, placeId })
  })
  const before = item
    ? itemFormValuesOf({ ...item, placeId: placeIdOf(item, places) }, stock.get(id), scheduledAmounts)
    : prefilled

  // A dose or another phone may change the item while its form is open: untouched fields follow.
  const form = useForm<ItemFormValues>({
    defaultValues: before,
    values: before,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(itemFormSchema(fault => t(`cabinet.item.faults.${fault}`), item?.unit)),
  })

  function fill(values: Partial<ItemFormValues>) {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as keyof ItemFormValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      })
  }

  const saveThen = (onSaved: (id: string, values: ItemFormValues) => void) =>
    form.handleSubmit(async after => {
      const write = () => (item ? changeItem(household, item, before, after) : addItem(household, id, source, after))
      if (!(await trySaving(write))) return
      if (!item) askNotificationPermission().catch(logFailure)
      onSaved(id, after)
    })

  // `keepDirtyValues` works only in a form that reads `dirtyFields`.
  const { isDirty, dirtyFields } = form.formState
  const hasChanges = isDirty && Object.keys(dirtyFields).length > 0

  return { id, form, before, source, hasChanges, isNew: !item, scheduledAmounts, fill, saveThen }
}

export type ItemEditor = ReturnType<typeof useItemForm>

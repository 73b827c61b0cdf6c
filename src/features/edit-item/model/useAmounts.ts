import { convertByPack, defaultLowStockAt, estimatePackQty, isSameUnit, readAmount } from '@sklyanka/core'
import { pick } from 'es-toolkit'
import { useRef, useState } from 'react'
import { format } from '@/shared/i18n'
import type { ItemEditor } from './useItemForm'

/** In a new item, and after a change of unit, the other amounts follow the pack's until the person types their own. */
export function useAmounts({ form: { getValues }, before, isNew, fill }: ItemEditor) {
  const [packQtyIs, setPackQtyIs] = useState<'estimated' | 'wanted'>()
  const remainingShare = useRef(isNew ? { remaining: 1, packQty: 1 } : undefined)
  const lowStockFollows = useRef(isNew)
  const isPackQtyTyped = useRef(false)

  function followPackQty(typed: string) {
    const to = readAmount(typed)
    const share = remainingShare.current
    if (share) fill({ remaining: to ? format.typed(convertByPack(share.remaining, { from: share.packQty, to })) : '' })
    if (lowStockFollows.current) fill({ lowStockAt: to ? String(defaultLowStockAt(to)) : '' })
  }

  function changeUnit(unit: string) {
    const values = getValues()
    if (isSameUnit(unit, values.unit)) return
    if (!isNew && isSameUnit(unit, before.unit)) {
      remainingShare.current = undefined
      lowStockFollows.current = false
      setPackQtyIs(undefined)
      return fill(pick(before, ['unit', 'packQty', 'remaining', 'lowStockAt']))
    }

    // Numbers that the person has just typed were meant in the unit that they are now choosing.
    if (isNew && (!values.productId || isPackQtyTyped.current)) return fill({ unit })

    const [packQty, remaining] = [readAmount(values.packQty), readAmount(values.remaining)]
    const inNewUnit = estimatePackQty({ ...values, packQty }, unit)
    const estimate = inNewUnit ? format.typed(inNewUnit) : ''
    if (packQty && remaining !== undefined) remainingShare.current = { remaining, packQty }
    lowStockFollows.current = true
    setPackQtyIs(estimate ? 'estimated' : 'wanted')
    fill({ unit, packQty: estimate, remaining: '' })
    followPackQty(estimate)
  }

  return {
    packQtyIs,
    changeUnit,
    followPackQty(typed: string) {
      isPackQtyTyped.current = true
      followPackQty(typed)
    },
    keepRemaining: () => (remainingShare.current = undefined),
    keepLowStock: () => (lowStockFollows.current = false),
  }
}

import type { Product } from '@sklyanka/core'
import type { ReactNode } from 'react'
import { MedicineLabel, useFacedMedicine } from '@/entities/cabinet-item'
import { DispensingBadge } from '@/entities/product-group'
import { Text, useLargeText } from '@/shared/ui'
import { packInWords } from '../model/wording'

interface PackLabelProps {
  product: Product
  brief?: boolean
  /** What to say in place of the size and maker. */
  pack?: string
  children?: ReactNode
}

/** A medicine with what its price depends on: the pack's size and its maker. It says if a prescription is needed. */
export function PackLabel({ product, brief, pack = packInWords(product), children }: PackLabelProps) {
  // Enlarged, a brief label would cut off the strength or the form.
  const isLargeText = useLargeText()
  return (
    <MedicineLabel medicine={useFacedMedicine(product)} brief={brief && !isLargeText}>
      {pack ? (
        <Text variant='small' tone='secondary'>
          {pack}
        </Text>
      ) : null}
      {children}
      <DispensingBadge productId={product.id} />
    </MedicineLabel>
  )
}

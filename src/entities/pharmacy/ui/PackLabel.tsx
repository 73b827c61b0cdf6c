import { medicineOfProduct, type Product } from '@sklyanka/core'
import { MedicineLabel } from '@/entities/cabinet-item'
import { DispensingBadge } from '@/entities/product-group'
import { Text } from '@/shared/ui'
import { packInWords } from '../model/wording'

interface PackLabelProps {
  product: Product
  brief?: boolean
  /** What to say in place of the size and maker. */
  pack?: string
}

/** A medicine with what its price depends on: the pack's size and its maker. It says if a prescription is needed. */
export function PackLabel({ product, brief, pack = packInWords(product) }: PackLabelProps) {
  return (
    <MedicineLabel medicine={medicineOfProduct(product)} brief={brief}>
      {pack ? (
        <Text variant='small' tone='secondary' numberOfLines={2}>
          {pack}
        </Text>
      ) : null}
      <DispensingBadge productId={product.id} />
    </MedicineLabel>
  )
}

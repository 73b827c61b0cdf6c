import { medicineOfProduct, type Product } from '@sklyanka/core'
import { MedicineLabel } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { DispensingBadge } from '@/entities/product-group'
import { useFormat } from '@/shared/i18n'
import { Text } from '@/shared/ui'

interface PackLabelProps {
  product: Product
  brief?: boolean
}

/** A medicine with what its price depends on: the pack's size and its maker. It says if a prescription is needed. */
export function PackLabel({ product, brief }: PackLabelProps) {
  const format = useFormat()
  return (
    <MedicineLabel medicine={medicineOfProduct(product)} brief={brief}>
      <Text variant='small' tone='secondary' numberOfLines={2}>
        {joinFacts(format.amount(product.packQty, product.unit), product.manufacturer)}
      </Text>
      <DispensingBadge productId={product.id} />
    </MedicineLabel>
  )
}

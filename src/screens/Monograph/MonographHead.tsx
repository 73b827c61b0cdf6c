import type { Product } from '@sklyanka/core'
import { MedicineLabel, spaceOutParts, useFacedMedicine } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { DispensingBadge, useProductGroup } from '@/entities/product-group'
import { AddToListChip, useMayReserve } from '@/features/plan-purchases'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { AlertCard, Chip, Row, Text } from '@/shared/ui'

interface MonographHeadProps {
  product: Product
  /** Set when a saved copy is shown in place of the server's. */
  savedAt: number | undefined
}

export function MonographHead({ product, savedAt }: MonographHeadProps) {
  const t = useT()
  const format = useFormat()
  const mayReserve = useMayReserve()
  const { atc, group } = useProductGroup(product.id) ?? {}
  return (
    <>
      <MedicineLabel medicine={useFacedMedicine(product)}>
        <Text variant='small' tone='secondary'>
          {joinFacts(spaceOutParts(product.inn), format.amount(product.packQty, product.unit))}
        </Text>
        {group && (
          <Text variant='small' tone='secondary'>
            {joinFacts(t(`reference.groups.${group}`), t('reference.atc', { atc }))}
          </Text>
        )}
        <DispensingBadge always productId={product.id} />
      </MedicineLabel>
      <Row wrap>
        {mayReserve && (
          <Chip
            icon='store-search-outline'
            label={t('reference.entry.findInPharmacies')}
            onPress={() => navigate('PharmacySearch', { productId: product.id })}
          />
        )}
        <AddToListChip product={product} />
      </Row>
      {savedAt !== undefined && (
        <AlertCard
          tone='grey'
          icon='wifi-off'
          message={t('reference.entry.savedCopy', { day: format.dateTime(savedAt, 'd MMMM yyyy') })}
        />
      )}
    </>
  )
}

import type { Product } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold, useRecords } from '@/shared/records'
import { useUser } from '@/shared/session'
import { Chip } from '@/shared/ui'
import { addToList, wantedProduct } from '../model/changes'

interface AddToListChipProps {
  product: Product
}

export function AddToListChip({ product }: AddToListChipProps) {
  const t = useT()
  const household = useHousehold()
  const user = useUser()
  const isListed = useRecords('purchases').some(line => line.productId === product.id && !line.bought)
  if (!useCanEdit() || !user) return null
  if (isListed) return <Chip icon='check' label={t('shopping.isListed')} onPress={() => navigate('Purchases')} />
  return (
    <Chip
      icon='playlist-plus'
      label={t('shopping.addToList')}
      onPress={() => void addToList(household, wantedProduct(product))}
    />
  )
}

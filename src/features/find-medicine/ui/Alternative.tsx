import type { Product } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { Card, Text } from '@/shared/ui'
import { summaryOfPack } from '../model/describe-range'
import { MedicineRow } from './MedicineRow'

interface AlternativeProps {
  product: Product
  /** It has the trade name of the medicine with no text. */
  isNamesake: boolean
  onOpen: (product: Product) => void
}

/** For a medicine with no text: another with the same ingredient, whose text opens under its own name. */
export function Alternative({ product, isNamesake, onOpen }: AlternativeProps) {
  const t = useT()
  const title = t(isNamesake ? 'reference.alternative.namesake' : 'reference.alternative.title')
  return (
    <Card role='group' aria-label={title}>
      <Text variant='strong'>{title}</Text>
      <Text variant='small' tone='secondary'>
        {t('reference.alternative.hint')}
      </Text>
      <MedicineRow ruled={false} medicine={summaryOfPack(product)} onPress={() => onOpen(product)} />
    </Card>
  )
}

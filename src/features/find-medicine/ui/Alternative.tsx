import type { Product } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { Card, Text } from '@/shared/ui'
import { summaryOfPack } from '../model/describe-range'
import { MedicineRow } from './MedicineRow'

interface AlternativeProps {
  product: Product
  onOpen: (product: Product) => void
}

/** For a medicine with no text: another with the same ingredient, whose text opens under its own name. */
export function Alternative({ product, onOpen }: AlternativeProps) {
  const t = useT()
  return (
    <Card role='group' aria-label={t('reference.alternative.title')}>
      <Text variant='strong'>{t('reference.alternative.title')}</Text>
      <Text variant='small' tone='secondary'>
        {t('reference.alternative.hint')}
      </Text>
      <MedicineRow ruled={false} medicine={summaryOfPack(product)} onPress={() => onOpen(product)} />
    </Card>
  )
}

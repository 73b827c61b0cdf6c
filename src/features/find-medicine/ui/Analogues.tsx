import type { Product } from '@sklyanka/core'
import { useState } from 'react'
import { apiErrorOf } from '@/shared/api'
import { useT } from '@/shared/i18n'
import { Button, SectionTitle, Stack, Text } from '@/shared/ui'
import { useAnalogues } from '../api/catalogue'
import { MedicineRow } from './MedicineRow'
import { usePackPicker } from './usePackPicker'

const SHOWN_AT_FIRST = 5

interface AnaloguesProps {
  product: Product
  onOpen: (product: Product) => void
}

export function Analogues({ product, onOpen }: AnaloguesProps) {
  const t = useT()
  const { data, error, refetch } = useAnalogues(product.id)
  const { choose, sheet } = usePackPicker(onOpen)
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  if (!product.inn) return null

  function note() {
    if (data) return t(data.length > 0 ? 'reference.analogues.hint' : 'reference.analogues.none')
    if (!error) return t('common.loading')
    return t(apiErrorOf(error) ? 'common.error.title' : 'reference.analogues.offline')
  }

  return (
    <Stack gap='xs' role='group' aria-label={t('reference.analogues.title')}>
      <SectionTitle
        title={t('reference.analogues.title')}
        action={error && !data ? { label: t('common.retry'), onPress: () => void refetch() } : undefined}
      />
      <Text variant='small' tone='secondary'>
        {note()}
      </Text>
      <Stack gap='none'>
        {data?.slice(0, limit).map(medicine => (
          <MedicineRow key={medicine.product.id} medicine={medicine} onPress={() => choose(medicine)} />
        ))}
      </Stack>
      {data && data.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(Infinity)} />
      )}
      {sheet}
    </Stack>
  )
}

import type { Product } from '@sklyanka/core'
import { useState } from 'react'
import { useT } from '@/shared/i18n'
import { type Action, Button, SectionTitle, Stack } from '@/shared/ui'
import { summaryOfPack } from '../model/describe-range'
import { MedicineRow } from './MedicineRow'

const SHOWN_AT_FIRST = 5
const SHOWN_NEXT = 25

interface SavedEntriesProps {
  title: string
  action?: Action
  products: Product[]
  onOpen: (product: Product) => void
}

export function SavedEntries({ title, action, products, onOpen }: SavedEntriesProps) {
  const t = useT()
  const [limit, setLimit] = useState(SHOWN_AT_FIRST)
  if (products.length === 0) return null
  return (
    <Stack gap='none' role='group' aria-label={title}>
      <SectionTitle title={title} action={action} />
      {products.slice(0, limit).map(product => (
        <MedicineRow key={product.id} medicine={summaryOfPack(product)} onPress={() => onOpen(product)} />
      ))}
      {products.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(limit + SHOWN_NEXT)} />
      )}
    </Stack>
  )
}

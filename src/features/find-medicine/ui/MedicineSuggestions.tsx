import type { Product } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { useT } from '@/shared/i18n'
import { Card, Text } from '@/shared/ui'
import { useMedicineSearch } from '../api/catalogue'
import { summaryOfPack } from '../model/describe-range'
import { MedicineRow } from './MedicineRow'
import { usePackPicker } from './usePackPicker'

const SUGGESTIONS_SHOWN = 5

interface MedicineSuggestionsProps {
  query: string
  /** Packs to offer first, such as those under a scanned barcode. */
  known?: Product[]
  /** For a form that needs no maker or pack size. */
  anyPack?: boolean
  onPick: (product: Product) => void
}

/** Catalogue entries for a name being typed into a form. Offline there are none, and the form works without them. */
export function MedicineSuggestions({ query, known = [], anyPack, onPick }: MedicineSuggestionsProps) {
  const t = useT()
  const found = useMedicineSearch(query).data?.medicines.slice(0, SUGGESTIONS_SHOWN) ?? []
  const medicines = uniqBy([...known.map(summaryOfPack), ...found], ({ product }) => product.id)
  const { choose, sheet } = usePackPicker(onPick, anyPack)
  return (
    <>
      {medicines.length > 0 && (
        <Card role='group' aria-label={t('cabinet.item.suggestions')}>
          <Text variant='label' tone='secondary'>
            {t('cabinet.item.suggestions')}
          </Text>
          {medicines.map(medicine => (
            <MedicineRow key={medicine.product.id} ruled={false} medicine={medicine} onPress={() => choose(medicine)} />
          ))}
        </Card>
      )}
      {sheet}
    </>
  )
}

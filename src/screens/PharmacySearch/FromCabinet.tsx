import { faceOf, itemName } from '@sklyanka/core'
import { sortBy, uniqBy } from 'es-toolkit'
import { describeMedicine, useItemStates } from '@/entities/cabinet-item'
import { FacedRow } from '@/features/find-medicine'
import { useT } from '@/shared/i18n'
import { EmptyState, SectionTitle, Stack } from '@/shared/ui'

const MOST_SHOWN = 8

interface FromCabinetProps {
  onPick: (productId: string) => void
}

/** Until something is typed: what the person has bought before, with what is running low first. */
export function FromCabinet({ onPick }: FromCabinetProps) {
  const t = useT()
  const known = sortBy(useItemStates(), [({ supply }) => supply === 'enough', ({ item }) => itemName(item)]).flatMap(
    ({ item }) => (item.productId ? { item, productId: item.productId } : []),
  )
  if (known.length === 0)
    return <EmptyState picture='pharmacy' title={t('pharmacy.search.title')} hint={t('pharmacy.search.hint')} />
  return (
    <Stack gap='none'>
      <SectionTitle title={t('pharmacy.search.fromCabinet')} />
      {uniqBy(known, pack => pack.productId)
        .slice(0, MOST_SHOWN)
        .map(({ item, productId }) => (
          <FacedRow
            key={productId}
            face={faceOf(item)}
            name={itemName(item)}
            details={describeMedicine(item)}
            onPress={() => onPick(productId)}
          />
        ))}
    </Stack>
  )
}

import type { Product } from '@sklyanka/core'
import { useState } from 'react'
import { MedicineSearch, ReferenceStart, SavedMatches } from '@/features/find-medicine'
import type { ScreenProps } from '@/shared/navigation'

export function ReferenceScreen({ navigation, route: { params } }: ScreenProps<'Reference'>) {
  const [query, setQuery] = useState(params?.query ?? '')
  const handleOpen = ({ id }: Product) => navigation.navigate('Monograph', { productId: id })
  return (
    <MedicineSearch
      query={query}
      onQueryChange={setQuery}
      onPick={handleOpen}
      idle={<ReferenceStart onOpen={handleOpen} />}
      fallback={<SavedMatches query={query} onOpen={handleOpen} />}
    />
  )
}

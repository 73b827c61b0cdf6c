import type { PackWithTwins } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { CityGate } from '@/entities/city'
import { LoadState, productQuery } from '@/entities/pharmacy'
import { MedicineSearch } from '@/features/find-medicine'
import { type ScreenProps, useAppNavigation } from '@/shared/navigation'
import { Screen } from '@/shared/ui'
import { FromCabinet } from './FromCabinet'
import { OfferList } from './OfferList'

export function PharmacySearchScreen({ route }: ScreenProps<'PharmacySearch'>) {
  const { productId, twinIds, query = '' } = route.params ?? {}
  return (
    <CityGate>
      {productId ? (
        <ProductOffers key={productId} productId={productId} twinIds={twinIds} />
      ) : (
        <Search key={query} firstQuery={query} />
      )}
    </CityGate>
  )
}

function Search({ firstQuery }: { firstQuery: string }) {
  const navigation = useAppNavigation()
  const [query, setQuery] = useState(firstQuery)
  const handlePick = (productId: string, twinIds?: string[]) =>
    navigation.push('PharmacySearch', { productId, twinIds })
  return (
    <MedicineSearch
      autoFocus={!firstQuery}
      query={query}
      onQueryChange={setQuery}
      onPick={({ id, twinIds }: PackWithTwins) => handlePick(id, twinIds)}
      idle={<FromCabinet onPick={handlePick} />}
    />
  )
}

function ProductOffers({ productId, twinIds }: { productId: string; twinIds?: string[] }) {
  const product = useQuery(productQuery(productId))
  if (product.data) return <OfferList product={product.data} twinIds={twinIds} />
  return (
    <Screen>
      <LoadState queries={[product]} />
    </Screen>
  )
}

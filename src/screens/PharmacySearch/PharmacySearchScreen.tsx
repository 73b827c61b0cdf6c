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
  const { productId, query = '' } = route.params ?? {}
  return (
    <CityGate>
      {productId ? <ProductOffers key={productId} productId={productId} /> : <Search key={query} firstQuery={query} />}
    </CityGate>
  )
}

function Search({ firstQuery }: { firstQuery: string }) {
  const navigation = useAppNavigation()
  const [query, setQuery] = useState(firstQuery)
  const handlePick = (productId: string) => navigation.push('PharmacySearch', { productId })
  return (
    <MedicineSearch
      autoFocus={!firstQuery}
      query={query}
      onQueryChange={setQuery}
      onPick={product => handlePick(product.id)}
      idle={<FromCabinet onPick={handlePick} />}
    />
  )
}

function ProductOffers({ productId }: { productId: string }) {
  const product = useQuery(productQuery(productId))
  if (product.data) return <OfferList product={product.data} />
  return (
    <Screen>
      <LoadState queries={[product]} />
    </Screen>
  )
}

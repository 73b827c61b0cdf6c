import type { Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { CityGate } from '@/entities/city'
import { LoadState, productQuery } from '@/entities/pharmacy'
import { MedicineSearch } from '@/features/find-medicine'
import { type ScreenProps, useAppNavigation } from '@/shared/navigation'
import { Screen } from '@/shared/ui'
import { FromCabinet } from './FromCabinet'
import { OfferList } from './OfferList'
import { VariantSheet } from './VariantSheet'

export function PharmacySearchScreen({ route }: ScreenProps<'PharmacySearch'>) {
  const { productId, query = '' } = route.params ?? {}
  return (
    <CityGate>
      {productId ? <MedicineOffers key={productId} productId={productId} /> : <Search key={query} firstQuery={query} />}
    </CityGate>
  )
}

function Search({ firstQuery }: { firstQuery: string }) {
  const navigation = useAppNavigation()
  const [query, setQuery] = useState(firstQuery)
  const [asked, setAsked] = useState<Product>()

  function handleSeveral(product: Product) {
    Keyboard.dismiss()
    setAsked(product)
  }

  function handlePick(productId: string) {
    setAsked(undefined)
    navigation.push('PharmacySearch', { productId })
  }

  return (
    <>
      <MedicineSearch
        autoFocus={!firstQuery}
        query={query}
        onQueryChange={setQuery}
        onPick={({ id }) => handlePick(id)}
        onSeveral={handleSeveral}
        idle={<FromCabinet onPick={handlePick} />}
      />
      {asked && <VariantSheet product={asked} onPick={handlePick} onClose={() => setAsked(undefined)} />}
    </>
  )
}

function MedicineOffers({ productId }: { productId: string }) {
  const product = useQuery(productQuery(productId))
  if (product.data) return <OfferList product={product.data} />
  return (
    <Screen>
      <LoadState queries={[product]} />
    </Screen>
  )
}

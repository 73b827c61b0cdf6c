import { allowsAnyMaker, listOffers, type NearbyOffer, OFFER_SORTS, type OfferSort, type Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { minBy, uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useWhereabouts } from '@/entities/city'
import { LoadState, OfferCard, offersQuery, PackLabel, PharmacySheet, useSellers } from '@/entities/pharmacy'
import { LandmarkSheet, PlaceFilters } from '@/features/choose-origin'
import { useOnline } from '@/shared/api'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Disclaimer, EmptyState, ListScreen, Segments, Text, useSheet } from '@/shared/ui'
import { usePackFilters } from './usePackFilters'

const keyOf = ({ offer }: NearbyOffer) => `${offer.pharmacyId} ${offer.productId}`

interface OfferListProps {
  product: Product
}

/** The offers of this product's medicine, from every maker and in every pack size. */
export function OfferList({ product }: OfferListProps) {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const isOnline = useOnline()
  const originSheet = useSheet()
  const { origin } = useWhereabouts()
  const [wantedSort, setSort] = useState<OfferSort>('price')
  const [only24h, setOnly24h] = useState(false)
  const [openedKey, setOpenedKey] = useState<string>()
  const { sellers, query: pharmacies } = useSellers(only24h)
  const offers = useQuery(offersQuery(product.id, 'medicine'))
  const packs = usePackFilters(offers.data?.products)

  const sort = origin ? wantedSort : 'price'
  const rows = useMemo(
    () =>
      isOnline && offers.data && sellers ? listOffers(offers.data.items, packs.chosen ?? [], sellers, sort) : undefined,
    [isOnline, offers.data, packs.chosen, sellers, sort],
  )
  const stocked = rows?.filter(row => row.offer.inStock > 0) ?? []
  const [first] = stocked
  const lowestPrice = minBy(stocked, row => row.offer.price)?.offer.price ?? 0
  const lowestPerUnit = minBy(stocked, row => row.kopecksPerUnit)?.kopecksPerUnit
  const opened = openedKey ? rows?.find(row => keyOf(row) === openedKey) : undefined

  function handleSort(next: OfferSort) {
    setSort(next)
    if (next === 'distance' && !origin) originSheet.open()
  }

  function addToCart(row: NearbyOffer, wish: { pharmacyId?: string; anyMaker?: boolean }) {
    setOpenedKey(undefined)
    navigation.navigate('Cart', { add: [{ productId: row.product.id, packs: 1, ...wish }], only24h }, { pop: true })
  }

  // Someone who has asked what is near or open means the pharmacy at the top of the list.
  const handleAddFirst = (row: NearbyOffer) =>
    addToCart(row, {
      pharmacyId: only24h || sort === 'distance' ? row.pharmacy.id : undefined,
      anyMaker: !packs.hasMaker && allowsAnyMaker(row.product),
    })

  function handleShowAll() {
    setOnly24h(false)
    packs.clear()
  }

  const header = (
    <>
      <PackLabel product={product} pack='' />
      {rows && !!offers.data?.items.length && (
        <>
          <PlaceFilters only24h={only24h} onOnly24hChange={setOnly24h} onChooseOrigin={originSheet.open} />
          {packs.filters}
        </>
      )}
      {first && (
        <>
          <Segments
            label={t('pharmacy.offers.sort')}
            options={OFFER_SORTS.map(value => ({ value, label: t(`pharmacy.offers.sorts.${value}`) }))}
            value={sort}
            onChange={handleSort}
          />
          <Text variant='label' tone='secondary'>
            {t('pharmacy.offers.summary', {
              count: uniqBy(stocked, row => row.pharmacy).length,
              price: format.money(lowestPrice),
            })}
          </Text>
        </>
      )}
    </>
  )
  const nothing =
    only24h || packs.isNarrowed ? (
      <EmptyState
        icon='store-search-outline'
        tone='grey'
        title={t(packs.isNarrowed ? 'pharmacy.offers.noneSuch' : 'pharmacy.offers.none24h')}
        action={{ label: t('pharmacy.offers.showAll'), onPress: handleShowAll }}
      />
    ) : (
      <EmptyState
        icon='store-search-outline'
        tone='grey'
        title={t('pharmacy.offers.none')}
        hint={t('pharmacy.offers.noneHint')}
        action={{
          label: t('pharmacy.offers.sameIngredient'),
          onPress: () => navigation.push('PharmacySearch', { query: product.inn || product.tradeName }),
        }}
      />
    )

  return (
    <>
      <ListScreen
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <OfferCard
            {...item}
            listName={product.tradeName}
            isCheapest={item.kopecksPerUnit === lowestPerUnit}
            onPress={() => setOpenedKey(keyOf(item))}
          />
        )}
        header={header}
        empty={rows ? nothing : <LoadState queries={[offers, pharmacies]} />}
        refreshing={false}
        onRefresh={() => [offers, pharmacies].forEach(query => query.refetch())}
        footer={
          <>
            <Disclaimer />
            {first && (
              <Button icon='cart-plus' label={t('pharmacy.offers.add')} onPress={() => handleAddFirst(first)} />
            )}
          </>
        }
      />
      <LandmarkSheet {...originSheet.props} />
      {opened && (
        <PharmacySheet
          {...opened}
          onClose={() => setOpenedKey(undefined)}
          lead={
            opened.offer.inStock > 0 && (
              <>
                <PackLabel brief product={opened.product} />
                <Button
                  size='large'
                  label={t('pharmacy.offers.addHere', { price: format.money(opened.offer.price) })}
                  onPress={() => addToCart(opened, { pharmacyId: opened.pharmacy.id })}
                />
              </>
            )
          }
        />
      )}
    </>
  )
}

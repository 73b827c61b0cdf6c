import { allowsAnyMaker, listOffers, type NearbyOffer, OFFER_SORTS, type OfferSort, type Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { groupBy, minBy, uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useWhereabouts } from '@/entities/city'
import { LoadState, offersQuery, PackLabel, useSellers } from '@/entities/pharmacy'
import { LandmarkSheet, PlaceFilters } from '@/features/choose-origin'
import { useOnline } from '@/shared/api'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { Button, Disclaimer, EmptyState, ListScreen, Segments, Stack, Text, useLargeText, useSheet } from '@/shared/ui'
import { OfferRow } from './OfferRow'
import { OfferSheet } from './OfferSheet'
import { usePackFilters } from './usePackFilters'

const pharmacyIdOf = ({ pharmacy }: NearbyOffer) => pharmacy.id

interface OfferListProps {
  product: Product
}

/** The pharmacies that sell this product's medicine, from any maker and in any pack size. */
export function OfferList({ product }: OfferListProps) {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const isOnline = useOnline()
  const isLargeText = useLargeText()
  const originSheet = useSheet()
  const { origin } = useWhereabouts()
  const [wantedSort, setSort] = useState<OfferSort>('price')
  const [only24h, setOnly24h] = useState(false)
  const [openedId, setOpenedId] = useState<string>()
  const { sellers, query: pharmacies } = useSellers(only24h)
  const offers = useQuery(offersQuery(product.id, 'medicine'))
  const packs = usePackFilters(offers.data?.products)

  const sort = origin ? wantedSort : 'price'
  const listed = useMemo(
    () =>
      isOnline && offers.data && sellers ? listOffers(offers.data.items, packs.chosen ?? [], sellers, sort) : undefined,
    [isOnline, offers.data, packs.chosen, sellers, sort],
  )
  const rows = listed && uniqBy(listed, pharmacyIdOf)
  const stocked = listed?.filter(row => row.offer.inStock > 0) ?? []
  const stockedByPharmacy = groupBy(stocked, pharmacyIdOf)
  const othersOf = (best: NearbyOffer) => stockedByPharmacy[best.pharmacy.id]?.slice(1) ?? []
  const [first] = stocked
  const lowestPrice = minBy(stocked, row => row.offer.price)?.offer.price ?? 0
  const lowestPerUnit = minBy(stocked, row => row.kopecksPerUnit)?.kopecksPerUnit
  const opened = rows?.find(row => row.pharmacy.id === openedId)
  // Enlarged and pinned over the button, it would take a third of a small phone.
  const pinsDisclaimer = !(isLargeText && first)

  function handleSort(next: OfferSort) {
    setSort(next)
    if (next === 'distance' && !origin) originSheet.open()
  }

  function addToCart(row: NearbyOffer, wish: { pharmacyId?: string; anyMaker?: boolean }) {
    setOpenedId(undefined)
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
    <Stack gap='sm'>
      <PackLabel product={product} pack=''>
        {first && (
          <Text variant='label'>
            {t('pharmacy.offers.summary', {
              count: Object.keys(stockedByPharmacy).length,
              price: format.money(lowestPrice),
            })}
          </Text>
        )}
      </PackLabel>
      {rows && !!offers.data?.items.length && (
        <PlaceFilters only24h={only24h} onOnly24hChange={setOnly24h} onChooseOrigin={originSheet.open}>
          {packs.filters}
        </PlaceFilters>
      )}
      {first && (
        <Segments
          label={t('pharmacy.offers.sort')}
          options={OFFER_SORTS.map(value => ({ value, label: t(`pharmacy.offers.sorts.${value}`) }))}
          value={sort}
          onChange={handleSort}
        />
      )}
    </Stack>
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
        gap={0}
        data={rows}
        keyExtractor={pharmacyIdOf}
        renderItem={({ item }) => (
          <OfferRow
            best={item}
            others={othersOf(item)}
            listName={product.tradeName}
            isCheapest={item.kopecksPerUnit === lowestPerUnit}
            onPress={() => setOpenedId(item.pharmacy.id)}
          />
        )}
        header={header}
        empty={rows ? nothing : <LoadState queries={[offers, pharmacies]} />}
        refreshing={false}
        onRefresh={() => [offers, pharmacies].forEach(query => query.refetch())}
        ListFooterComponent={pinsDisclaimer ? null : <Disclaimer />}
        ListFooterComponentStyle={styles.listEnd}
        footer={
          <>
            {pinsDisclaimer && <Disclaimer />}
            {first && (
              <Button icon='cart-plus' label={t('pharmacy.offers.add')} onPress={() => handleAddFirst(first)} />
            )}
          </>
        }
      />
      <LandmarkSheet {...originSheet.props} />
      {opened && (
        <OfferSheet
          best={opened}
          others={othersOf(opened)}
          onAdd={row => addToCart(row, { pharmacyId: row.pharmacy.id })}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ listEnd: { marginTop: spacing.md } })

import { listOffers, OFFER_SORTS, type OfferSort, type Product } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { minBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useWhereabouts } from '@/entities/city'
import { LoadState, OfferCard, offersQuery, PackLabel, PharmacySheet, useSellers } from '@/entities/pharmacy'
import { LandmarkSheet, PlaceFilters } from '@/features/choose-origin'
import { useOnline } from '@/shared/api'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Disclaimer, EmptyState, ListScreen, Segments, Text, useSheet } from '@/shared/ui'

interface OfferListProps {
  product: Product
  twinIds?: string[]
}

export function OfferList({ product, twinIds }: OfferListProps) {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const isOnline = useOnline()
  const originSheet = useSheet()
  const { origin } = useWhereabouts()
  const [wantedSort, setSort] = useState<OfferSort>('price')
  const [only24h, setOnly24h] = useState(false)
  const [openedId, setOpenedId] = useState<string>()
  const { sellers, query: pharmacies } = useSellers(only24h)
  const offers = useQuery(offersQuery(product.id, twinIds))

  const sort = origin ? wantedSort : 'price'
  const rows = useMemo(
    () => (isOnline && offers.data && sellers ? listOffers(offers.data, sellers, sort) : undefined),
    [isOnline, offers.data, sellers, sort],
  )
  const stocked = rows?.filter(row => row.offer.inStock > 0) ?? []
  const cheapest = minBy(stocked, row => row.offer.price)
  const lowest = cheapest?.offer.price
  const opened = rows?.find(row => row.pharmacy.id === openedId)

  function handleSort(next: OfferSort) {
    setSort(next)
    if (next === 'distance' && !origin) originSheet.open()
  }

  function handleAdd(pharmacyId?: string) {
    setOpenedId(undefined)
    const productId = (pharmacyId ? opened : cheapest)?.offer.productId ?? product.id
    navigation.navigate('Cart', { add: [{ productId, packs: 1, pharmacyId }] }, { pop: true })
  }

  const header = (
    <>
      <PackLabel product={product} />
      {rows && (only24h || rows.length > 0) && (
        <PlaceFilters only24h={only24h} onOnly24hChange={setOnly24h} onChooseOrigin={originSheet.open} />
      )}
      {lowest !== undefined && (
        <>
          <Segments
            label={t('pharmacy.offers.sort')}
            options={OFFER_SORTS.map(value => ({ value, label: t(`pharmacy.offers.sorts.${value}`) }))}
            value={sort}
            onChange={handleSort}
          />
          <Text variant='label' tone='secondary'>
            {t('pharmacy.offers.summary', { count: stocked.length, price: format.money(lowest) })}
          </Text>
        </>
      )}
    </>
  )
  const nothing = (
    <EmptyState
      icon='store-search-outline'
      tone='grey'
      title={t(only24h ? 'pharmacy.offers.none24h' : 'pharmacy.offers.none')}
      hint={only24h ? undefined : t('pharmacy.offers.noneHint')}
      action={
        only24h
          ? { label: t('pharmacy.list.showAll'), onPress: () => setOnly24h(false) }
          : {
              label: t('pharmacy.offers.otherPacks'),
              onPress: () => navigation.push('PharmacySearch', { query: product.inn || product.tradeName }),
            }
      }
    />
  )

  return (
    <>
      <ListScreen
        data={rows}
        keyExtractor={row => row.pharmacy.id}
        renderItem={({ item }) => (
          <OfferCard
            {...item}
            product={product}
            isCheapest={item.offer.price === lowest}
            onPress={() => setOpenedId(item.pharmacy.id)}
          />
        )}
        header={header}
        empty={rows ? nothing : <LoadState queries={[offers, pharmacies]} />}
        refreshing={false}
        onRefresh={() => [offers, pharmacies].forEach(query => query.refetch())}
        footer={
          <>
            <Disclaimer />
            {lowest !== undefined && <Button icon='cart-plus' label={t('pharmacy.offers.add')} onPress={handleAdd} />}
          </>
        }
      />
      <LandmarkSheet {...originSheet.props} />
      {opened && (
        <PharmacySheet
          {...opened}
          onClose={() => setOpenedId(undefined)}
          lead={
            opened.offer.inStock > 0 && (
              <Button
                size='large'
                label={t('pharmacy.offers.addHere', { price: format.money(opened.offer.price) })}
                onPress={() => handleAdd(openedId)}
              />
            )
          }
        />
      )}
    </>
  )
}

import { basketLines, type CartLine } from '@sklyanka/core'
import { cartOf, setCartPreference, useCart } from '@/entities/cart'
import { OrderDestination } from '@/entities/household'
import { LoadState } from '@/entities/pharmacy'
import {
  type BasketOption,
  ChangedQuoteSheet,
  PreferenceCards,
  ProposedBasket,
  ReserveButton,
  useBaskets,
  useReserving,
} from '@/features/assemble-basket'
import { LandmarkSheet, PlaceFilters } from '@/features/choose-origin'
import { CartLineCard } from '@/features/edit-cart'
import { useOnline } from '@/shared/api'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useAccount } from '@/shared/session'
import { AlertCard, Button, Disclaimer, EmptyState, LoadingState, Screen, SectionTitle, useSheet } from '@/shared/ui'

export function CartContent() {
  const t = useT()
  const account = useAccount()
  const navigation = useAppNavigation()
  const isOnline = useOnline()
  const originSheet = useSheet()
  const { lines, products, only24h, isInDoubt } = useCart()
  const { proposal, queries } = useBaskets()
  const { send, isSending, changed, dismissChange } = useReserving(
    () => navigation.isFocused() && navigation.popTo('Orders'),
  )

  const handleSearch = () => navigation.navigate('PharmacySearch')
  const openOrders = { label: t('orders.mine'), onPress: () => navigation.navigate('Orders', undefined, { pop: true }) }

  function handlePreference({ preference, basket }: BasketOption) {
    setCartPreference(account, preference)
    if (!basket) originSheet.open()
  }

  if (lines.length === 0) {
    const action = { label: t('pharmacy.findMedicine'), icon: 'magnify', onPress: handleSearch } as const
    return (
      <Screen>
        {isSending ? (
          <LoadingState />
        ) : (
          <EmptyState
            picture='bag'
            title={t('orders.cart.empty')}
            hint={t('orders.cart.emptyHint')}
            action={action}
            secondaryAction={openOrders}
          />
        )}
      </Screen>
    )
  }

  // Offline there is no basket and no button: its prices could not be checked, and an order is never queued.
  const shown = isOnline ? proposal : undefined
  function chosenFor({ productId }: CartLine) {
    const line = shown && basketLines(shown.basket).find(({ wantedId }) => wantedId === productId)
    const product = line && shown.products[line.productId]
    return product && { product, price: line.price, qty: line.qty }
  }
  const reserveButton = shown && shown.basket.stops.length > 0 && (
    <ReserveButton basket={shown.basket} isSending={isSending} onReserve={send} />
  )

  return (
    <>
      <Screen footer={reserveButton}>
        {isInDoubt && !isSending && (
          <AlertCard
            tone='amber'
            title={t('orders.doubt.title')}
            message={t('orders.doubt.text')}
            actions={[openOrders]}
          />
        )}
        {lines.map(line => (
          <CartLineCard key={line.productId} {...line} chosen={chosenFor(line)} />
        ))}
        <Button variant='tinted' icon='plus' label={t('orders.cart.add')} onPress={handleSearch} />
        {shown ? (
          <>
            <SectionTitle title={t('orders.preferences.title')} />
            <PlaceFilters
              only24h={only24h}
              onOnly24hChange={next => cartOf(account).setState({ only24h: next })}
              onChooseOrigin={originSheet.open}
            />
            <PreferenceCards proposal={shown} onChange={handlePreference} />
            <SectionTitle title={t('orders.basket.title')} />
            <ProposedBasket {...shown} />
            <OrderDestination />
          </>
        ) : (
          <LoadState queries={queries} offlineHint={t('orders.cart.offline')} />
        )}
        <Disclaimer />
      </Screen>
      <LandmarkSheet {...originSheet.props} />
      {changed && shown && (
        <ChangedQuoteSheet
          {...changed}
          products={{ ...products, ...shown.products }}
          footer={reserveButton}
          onClose={dismissChange}
        >
          <ProposedBasket {...shown} />
        </ChangedQuoteSheet>
      )}
    </>
  )
}

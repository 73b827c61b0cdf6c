import { MAX_ORDER_LINES } from '@sklyanka/core'
import { useLayoutEffect } from 'react'
import { addToCart } from '@/entities/cart'
import { CityGate } from '@/entities/city'
import { t } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { useAccount } from '@/shared/session'
import { showToast, trySaving } from '@/shared/ui'
import { CartContent } from './CartContent'

export function CartScreen({ navigation, route }: ScreenProps<'Cart'>) {
  const account = useAccount()
  const { add, only24h } = route.params ?? {}
  useLayoutEffect(() => {
    if (!add) return
    navigation.setParams({ add: undefined, only24h: undefined })
    void trySaving(async () => {
      const didFit = await addToCart(
        account,
        add.map(({ packs, ...line }) => ({ ...line, qty: packs })),
        only24h,
      )
      if (!didFit) showToast(t('orders.cart.full', { number: MAX_ORDER_LINES }), { kind: 'error' })
    })
  }, [account, add, only24h, navigation])

  return (
    <CityGate>
      <CartContent />
    </CityGate>
  )
}

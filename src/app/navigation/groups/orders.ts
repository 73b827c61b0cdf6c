import { CartScreen } from '@/screens/Cart'
import { OrdersScreen } from '@/screens/Orders'
import type { ScreenGroup } from '../screen-group'

export const orderScreens: ScreenGroup = {
  Cart: { component: CartScreen, title: 'orders.cart.title', needsAccount: true },
  Orders: { component: OrdersScreen, title: 'orders.title', needsAccount: true },
}

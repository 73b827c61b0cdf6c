import { startCityKeeping } from '@/entities/city'
import { onOrdersReceived } from '@/entities/order'
import { settleCart } from '@/features/assemble-basket'
import { startOrderWatch } from '@/features/track-orders'

export function startOrderServices() {
  startCityKeeping()
  startOrderWatch()
  onOrdersReceived(settleCart)
}

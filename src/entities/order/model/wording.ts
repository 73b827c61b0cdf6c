import { type Order, type OrderState, type Product, readableName } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { describeStrength } from '@/entities/cabinet-item'
import { format, t } from '@/shared/i18n'

export const productTitle = ({ tradeName, packQty, unit, ...product }: Product) =>
  `${compact([readableName(tradeName), describeStrength(product)]).join(' ')}, ${format.amount(packQty, unit)}`

/** What a state means for the person, and what to do about it. */
export function explainOrder(order: Order, state: OrderState = order.state): string {
  if (state === 'rejected' && order.unanswered) return t('orders.unanswered')
  if (state === 'rejected' && order.neverReadied) return t('orders.neverReadied')
  if (state === 'collected' && order.leftOut) return t('orders.collectedInPart')
  if (state === 'rejected' && order.reason) return t('orders.rejectedFor', { reason: order.reason })
  return t(`orders.explained.${state}`, { until: order.holdUntil ? format.dateTime(order.holdUntil) : '' })
}

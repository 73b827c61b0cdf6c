import { HOUR_MS, MINUTE_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { forgetBuyer, removeOrdersWithoutBuyer, settleOverdueOrders } from './lifecycle'
import { partnerOrderRoutes } from './partner-routes'
import { buyerRoutes } from './routes'

export const ordersDomain: Domain = {
  routes: [...buyerRoutes, ...partnerOrderRoutes],
  jobs: [
    { name: 'settle overdue orders', everyMs: MINUTE_MS, run: ({ db, now }) => settleOverdueOrders(db, now()) },
    { name: 'remove orders without a buyer', everyMs: HOUR_MS, run: removeOrdersWithoutBuyer },
  ],
  beforeAccountDeletion: forgetBuyer,
}

import { MINUTE_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { forgetBuyer, settleOverdueOrders } from './lifecycle'
import { partnerOrderRoutes } from './partner-routes'
import { buyerRoutes } from './routes'

export const ordersDomain: Domain = {
  routes: [...buyerRoutes, ...partnerOrderRoutes],
  jobs: [{ name: 'settle overdue orders', everyMs: MINUTE_MS, run: ({ db, now }) => settleOverdueOrders(db, now()) }],
  beforeAccountDeletion: forgetBuyer,
}

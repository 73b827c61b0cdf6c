import type { Domain } from '../domain'
import { sendEndingNotices } from './endings'
import { sendCareAlerts } from './judge'
import { careAlertRoutes } from './routes'

export const careAlertsDomain: Domain = {
  routes: careAlertRoutes,
  jobs: [
    { name: "send carers' alerts", everyMs: 5000, run: sendCareAlerts },
    { name: 'tell of ended alerts', everyMs: 5000, run: sendEndingNotices },
  ],
}

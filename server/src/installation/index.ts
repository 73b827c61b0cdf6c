import type { Domain } from '../domain'
import { healthRoute } from './routes'

export { readEpoch, renewEpoch } from './queries'

export const installationDomain: Domain = { routes: [healthRoute] }

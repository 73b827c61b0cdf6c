import type { Domain } from '../domain'
import { offerRoutes } from './routes'

export const offersDomain: Domain = { routes: offerRoutes }

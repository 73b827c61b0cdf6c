import type { Domain } from '../domain'
import { searchRoutes } from './routes'

export const searchDomain: Domain = { routes: searchRoutes }

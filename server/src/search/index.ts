import type { Domain } from '../domain'
import { searchRoutes } from './routes'

export { currentIndex } from './current-index'

export const searchDomain: Domain = { routes: searchRoutes }

import type { Domain } from '../domain'
import { currentIndex } from './current-index'
import { searchRoutes } from './routes'

export { currentIndex }

export const searchDomain: Domain = { routes: searchRoutes, beforeServing: currentIndex }

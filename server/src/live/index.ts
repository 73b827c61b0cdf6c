import type { Domain } from '../domain'
import { changesRoute } from './routes'
import { waitersOf } from './waiters'

export const liveDomain: Domain = { routes: [changesRoute], beforeStopping: context => waitersOf(context).stop() }

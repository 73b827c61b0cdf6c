import type { Domain } from '../domain'
import { leaveEveryHousehold } from './account-deletion'
import { householdRoutes } from './routes'

// Apart from the index, which the records import.
export const householdsDomain: Domain = { routes: householdRoutes, beforeAccountDeletion: leaveEveryHousehold }

import type { Domain } from '../domain'
import { leaveEveryHousehold } from './account-deletion'
import { endAccessAgain } from './after-restore'
import { householdRoutes } from './routes'

// Apart from the index, which the records import.
export const householdsDomain: Domain = {
  routes: householdRoutes,
  beforeAccountDeletion: leaveEveryHousehold,
  deleteAgain: endAccessAgain,
}

import type { Domain } from '../domain'
import { leaveEveryHousehold } from './account-deletion'
import { endAccessAgain } from './after-restore'
import { householdRoutes } from './routes'

// Not exported from the index: the records import that, which would make a cycle.
export const householdsDomain: Domain = {
  routes: householdRoutes,
  beforeAccountDeletion: leaveEveryHousehold,
  deleteAgain: endAccessAgain,
}

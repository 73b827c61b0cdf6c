import { onReconnect } from '../api'
import { onForeground } from '../clock'
import { oneAtATime } from '../events'
import type { HouseholdService } from '../records'
import { type Account, perAccount } from './account'

/**
 * The `start` of a service that saves something for each of an account's medicines. `refresh` runs at once, after a
 * change to the cabinet, on reconnecting and on return to the app. Its runs for one account never overlap.
 */
export function refreshWithCabinet(refresh: (account: Account) => Promise<void>): HouseholdService['start'] {
  const runnerOf = perAccount(account => oneAtATime(() => refresh(account)))
  return household => {
    const run = runnerOf(household.account)
    void run()
    return [
      household.onRecordsChange(kinds => void (kinds.includes('cabinet') && run())),
      onReconnect(run),
      onForeground(run),
    ]
  }
}

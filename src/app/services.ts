import { DAY_MS } from '@sklyanka/core'
import { cityKeeping, whereaboutsKeeping } from '@/entities/city'
import { cabinetMonographs, savedMonographs } from '@/entities/monograph'
import { cabinetQuotableTexts, savedQuotableTexts } from '@/entities/passage'
import { photoSync } from '@/entities/photo'
import { productGroups } from '@/entities/product-group'
import { cartSettling } from '@/features/assemble-basket'
import { pendingChecks } from '@/features/check-pack'
import { startReminders } from '@/features/reminders'
import { membershipWatch } from '@/features/share-household'
import { orderWatch } from '@/features/track-orders'
import { doubleDoseWatch } from '@/features/warn-double-dose'
import { recallWatch, verdictWatch } from '@/features/watch-recalls'
import { watchNetwork } from '@/shared/api'
import { startBackgroundRuns } from '@/shared/background'
import { logFailure } from '@/shared/events'
import { clearScratch } from '@/shared/files'
import { startNotifications } from '@/shared/notifications'
import { type AccountService, autoSync, currentAccount, liveUpdates, startSession } from '@/shared/session'
import { closeOverlays } from '@/shared/ui'

const scratchFiles: AccountService = { leave: () => clearScratch() }
const overlays: AccountService = { leave: closeOverlays }

/** Runs as the bundle loads: a notification or a background run can start the app with no screen. */
export function startServices() {
  watchNetwork()
  const reminders = startReminders()
  startSession({
    account: [
      reminders.account,
      pendingChecks,
      verdictWatch,
      savedMonographs,
      savedQuotableTexts,
      productGroups,
      cityKeeping,
      whereaboutsKeeping,
      orderWatch,
      cartSettling,
      scratchFiles,
      overlays,
    ],
    household: [
      autoSync,
      liveUpdates,
      membershipWatch,
      doubleDoseWatch,
      reminders.household,
      recallWatch,
      photoSync,
      cabinetMonographs,
      cabinetQuotableTexts,
    ],
  })
  startNotifications()
  startBackgroundRuns(currentAccount)
  // Another app may go on reading a shared export or report for a while.
  clearScratch(Date.now() - DAY_MS).catch(logFailure)
}

import { DAY_MS, HOUR_MS } from '@sklyanka/core'
import { and, isNull, lt } from 'drizzle-orm'
import { checks } from '../checks/tables'
import { inTransaction } from '../database'
import type { Job } from '../jobs'

export const GUEST_CHECK_LIFE_MS = 30 * DAY_MS

/** A user's checks go with the account. A guest has none to delete. */
export const forgetGuestChecksJob: Job = {
  name: "forget guests' checks",
  everyMs: HOUR_MS,
  run({ db, now }) {
    const isOld = and(isNull(checks.userId), lt(checks.checkedAt, new Date(now().getTime() - GUEST_CHECK_LIFE_MS)))
    return inTransaction(db, tx => tx.delete(checks).where(isOld), { long: true })
  },
}

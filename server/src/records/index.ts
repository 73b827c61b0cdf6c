import { HOUR_MS } from '@sklyanka/core'
import type { Domain } from '../domain'
import { forgetReplacedRevisions } from './revisions'
import { recordRoutes } from './routes'
import { finishDeletions } from './upkeep'

export { findRecord, listRecords, listRows } from './queries'
export { upgradeStoredRecords } from './upkeep'
export { addCabinetItems, type NewCabinetItem, writeLocked } from './write'

export const recordsDomain: Domain = {
  routes: recordRoutes,
  jobs: [
    { name: 'finish deletions', everyMs: HOUR_MS, run: finishDeletions },
    { name: 'forget replaced revisions', everyMs: 6 * HOUR_MS, run: forgetReplacedRevisions },
  ],
}

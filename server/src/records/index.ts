import type { Domain } from '../domain'
import { recordRoutes } from './routes'

export { findRecord, listRecords } from './queries'
export {
  addCabinetItems,
  lockRecords,
  type NewCabinetItem,
  onRecordsWritten,
  writeRecords,
  type WrittenRecords,
} from './write'

export const recordsDomain: Domain = { routes: recordRoutes }

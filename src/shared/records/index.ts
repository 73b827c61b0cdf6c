export { recordsReady, type SyncProblem } from './account'
export { startAutoSync } from './auto-sync'
export { DeletedRecordError, InvalidRecordError } from './engine'
export type { RecordChange, RecordDraft, RecordSet, RefusedChange, UnsentChange } from './engine'
export * from './reading'
export { getSyncStatus, onSynced, syncNow, type SyncStatus, useSyncStatus } from './syncing'
export {
  commitChanges,
  deleteRecord,
  dismissRefusals,
  dismissRepairNotice,
  mergeRecords,
  newId,
  saveRecord,
  stampNow,
} from './writing'

// Nothing here imports a native library, so a household and the functions that save to it also run in plain Node.

export { DeletedRecordError, InvalidRecordError } from './engine'
export type { RecordChange, RecordDraft, RecordSet, RefusedChange, Transport, UnsentChange } from './engine'
export * from './hooks'
export { Household, type HouseholdService, householdState, type ListedKind, perHousehold } from './household'
export { newId } from './new-id'
export { phoneReportOf, reportRinging } from './phone-report'
export { removeRecord, restoreRecord, saveEdit, wasRemovedWith } from './removal'
export { changesBy, changesForEach } from './schedule-changes'
export { orIfDeleted, saveFields } from './simple-forms'
export type { SyncEnding, SyncProblem, SyncStatus } from './syncing'

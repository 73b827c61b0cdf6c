export type SyncRoutes = {
  SyncStatus: undefined
}

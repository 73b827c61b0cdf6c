export { SyncStatusScreen } from './SyncStatusScreen'

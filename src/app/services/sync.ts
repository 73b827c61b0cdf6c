import { onBackgroundTurn } from '@/shared/background'
import { startAutoSync, syncNow } from '@/shared/records'

export function startSyncServices() {
  startAutoSync()
  onBackgroundTurn(syncNow)
}

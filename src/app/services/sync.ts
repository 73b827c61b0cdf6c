import { startAutoSync } from '@/shared/records'

export function startSyncServices() {
  startAutoSync()
}

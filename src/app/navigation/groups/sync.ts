import { SyncStatusScreen } from '@/screens/SyncStatus'
import type { ScreenGroup } from '../screen-group'

export const syncScreens: ScreenGroup = {
  SyncStatus: { component: SyncStatusScreen, title: 'sync.title', needsAccount: true },
}

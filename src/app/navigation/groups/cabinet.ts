import { CabinetScreen } from '@/screens/Cabinet'
import { CheckResultScreen } from '@/screens/CheckResult'
import { ItemEditScreen } from '@/screens/ItemEdit'
import { PackEntryScreen } from '@/screens/PackEntry'
import { PlacesScreen } from '@/screens/Places'
import { RecentChecksScreen } from '@/screens/RecentChecks'
import { ScannerScreen } from '@/screens/Scanner'
import type { ScreenGroup } from '../screen-group'

export const cabinetScreens: ScreenGroup = {
  Scanner: { component: ScannerScreen, title: 'scan.camera.check', options: { headerShown: false } },
  PackEntry: { component: PackEntryScreen, title: 'scan.entry.title' },
  CheckResult: { component: CheckResultScreen, title: 'scan.result.title' },
  RecentChecks: { component: RecentChecksScreen, title: 'scan.recent.title' },
  Cabinet: { component: CabinetScreen, title: 'cabinet.title', needsAccount: true },
  ItemEdit: { component: ItemEditScreen, title: 'cabinet.item.title', needsAccount: true },
  Places: { component: PlacesScreen, title: 'cabinet.places.title', needsAccount: true },
}

import { MonographScreen } from '@/screens/Monograph'
import { PurchasesScreen } from '@/screens/Purchases'
import { ReferenceScreen } from '@/screens/Reference'
import type { ScreenGroup } from '../screen-group'

export const referenceScreens: ScreenGroup = {
  Reference: { component: ReferenceScreen, title: 'reference.title' },
  Monograph: { component: MonographScreen, title: 'reference.entry.title' },
  Purchases: { component: PurchasesScreen, title: 'shopping.title', needsAccount: true },
}

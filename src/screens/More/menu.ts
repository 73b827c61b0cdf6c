import type { IconName } from '@/shared/ui'

const entry = <Route extends string>(route: Route, icon: IconName) => ({ route, icon })

export const MENU = [
  {
    section: 'treatment',
    entries: [
      entry('Schedules', 'calendar-clock-outline'),
      entry('History', 'chart-box-outline'),
      entry('People', 'account-multiple-outline'),
    ],
  },
  {
    section: 'medicines',
    entries: [
      entry('Reference', 'book-open-page-variant-outline'),
      entry('RecentChecks', 'history'),
      entry('Places', 'home-city-outline'),
    ],
  },
  {
    section: 'buying',
    entries: [
      entry('Purchases', 'format-list-checks'),
      entry('Cart', 'cart-outline'),
      entry('Orders', 'package-variant-closed'),
    ],
  },
  {
    section: 'app',
    entries: [
      entry('Settings', 'cog-outline'),
      entry('SyncStatus', 'cloud-sync-outline'),
      entry('Transfer', 'swap-vertical'),
    ],
  },
] as const

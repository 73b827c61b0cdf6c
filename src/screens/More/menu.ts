import type { IconName } from '@/shared/ui'

const entry = <Route extends string>(route: Route, icon: IconName) => ({ route, icon })

export const MENU = [
  {
    section: 'treatment',
    tone: 'green',
    entries: [
      entry('Schedules', 'calendar-clock-outline'),
      entry('Diary', 'notebook-heart-outline'),
      entry('PillBox', 'view-week-outline'),
      entry('History', 'chart-box-outline'),
      entry('Prescriptions', 'file-document-outline'),
      entry('People', 'account-multiple-outline'),
      entry('Sharing', 'account-group-outline'),
    ],
  },
  {
    section: 'medicines',
    tone: 'blue',
    entries: [
      entry('Reference', 'book-open-page-variant-outline'),
      entry('RecentChecks', 'history'),
      entry('Places', 'home-city-outline'),
    ],
  },
  {
    section: 'buying',
    tone: 'amber',
    entries: [
      entry('Pharmacies', 'store-marker-outline'),
      entry('Purchases', 'format-list-checks'),
      entry('Cart', 'cart-outline'),
      entry('Orders', 'package-variant-closed'),
    ],
  },
  {
    section: 'app',
    tone: 'grey',
    entries: [
      entry('Settings', 'cog-outline'),
      entry('SyncStatus', 'cloud-sync-outline'),
      entry('RecentlyDeleted', 'delete-restore'),
      entry('Transfer', 'swap-vertical'),
      entry('About', 'information-outline'),
    ],
  },
] as const

import type { NavigatorScreenParams } from '@react-navigation/native'
import type { CabinetFilter, PackCode, PhotoRef, Product, Reading, ReadingType } from '@sklyanka/core'
import type { PhotoSource } from '../images'

/** The cabinet that a scanned pack is offered to. */
type ForPlace = { placeId?: string }

export type TabRoutes = {
  Home: undefined
  Today: { confirmDoseIds?: string[] } | undefined
  Cabinet: ({ filter?: CabinetFilter; query?: string } & ForPlace) | undefined
  More: undefined
}

/** The params of every screen in the stack. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined

  // Checking a pack
  /** With `add`, each confirmed pack is saved and the camera goes on. */
  Scanner: ({ intent?: 'check' | 'add' } & ForPlace) | undefined
  ScanSummary: { packs: { itemId: string; wasAtHome: boolean }[] } & ForPlace
  PackEntry: ForPlace
  CheckResult: { checkId: string } & ForPlace
  RecentChecks: undefined

  // The cabinet
  /** `pack` prefills a new item. */
  ItemEdit: ({ itemId?: string; pack?: PackCode & { product?: Product; customName?: string } } & ForPlace) | undefined
  Places: undefined

  // Schedules and reminders
  Schedules: undefined
  ScheduleEditor: { scheduleId?: string; itemId?: string } | undefined
  QuickSetUp: undefined
  AsNeeded: { itemId?: string; personId?: string } | undefined
  /** A saved limit, or the one on an item. */
  LimitEdit: { limitId?: string; itemId?: string; personId?: string }
  PillBox: undefined
  ReminderSettings: undefined

  // History and reports
  History: undefined
  Diary: { personId?: string } | undefined
  /** A saved reading is given whole, since an old one is not in memory. */
  ReadingEdit: { reading?: Reading; type?: ReadingType; personId?: string } | undefined
  ReadingReminders: { personId?: string } | undefined
  ReadingReminderEdit: { reminderId?: string; personId?: string } | undefined
  DoctorReport: { personId?: string; days?: number } | undefined

  // People
  People: undefined
  PersonEdit: { personId?: string } | undefined
  Sharing: undefined
  Invite: { personId?: string } | undefined
  JoinHousehold: undefined
  NewHousehold: undefined
  BringRecords: undefined
  CareAlert: { personId: string }

  // Prescriptions
  Prescriptions: undefined
  Prescription: { prescriptionId: string }
  /** A new one may start at the camera or the gallery, with its person chosen, or as another's successor. */
  PrescriptionEdit: { prescriptionId?: string; renewedId?: string; source?: PhotoSource; personId?: string } | undefined
  PhotoViewer: { photos: PhotoRef[]; index: number }

  // The reference
  Reference: { query?: string } | undefined
  Monograph: { productId: string }

  // Buying
  Pharmacies: undefined
  /** With `productId`, the offers of that pack's medicine from every maker. */
  PharmacySearch: { productId?: string; query?: string } | undefined
  Purchases: undefined
  /** Makes sure that the cart holds these packs. `pharmacyId` says where to take them from, and `only24h` how it was found. */
  Cart:
    | { add?: { productId: string; packs: number; pharmacyId?: string; anyMaker?: boolean }[]; only24h?: boolean }
    | undefined
  Orders: undefined

  // The account
  SignIn: undefined
  About: undefined
  Privacy: undefined
  Licences: undefined
  Settings: undefined
  SyncStatus: undefined
  RecentlyDeleted: undefined
  Transfer: undefined
}

export type RouteName = keyof Routes

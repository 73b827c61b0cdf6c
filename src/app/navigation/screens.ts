import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { type ComponentType, createElement } from 'react'
import { CartButton } from '@/entities/cart'
import { AsNeededScreen } from '@/screens/AsNeeded'
import { CartScreen } from '@/screens/Cart'
import { CheckResultScreen } from '@/screens/CheckResult'
import { DoctorReportScreen } from '@/screens/DoctorReport'
import { HistoryScreen } from '@/screens/History'
import { ItemEditScreen } from '@/screens/ItemEdit'
import { MonographScreen } from '@/screens/Monograph'
import { OrdersScreen } from '@/screens/Orders'
import { PackEntryScreen } from '@/screens/PackEntry'
import { PeopleScreen } from '@/screens/People'
import { PersonEditScreen } from '@/screens/PersonEdit'
import { PharmaciesScreen } from '@/screens/Pharmacies'
import { PharmacySearchScreen } from '@/screens/PharmacySearch'
import { PhotoViewerScreen } from '@/screens/PhotoViewer'
import { PlacesScreen } from '@/screens/Places'
import { PrescriptionScreen } from '@/screens/Prescription'
import { PrescriptionEditScreen } from '@/screens/PrescriptionEdit'
import { PrescriptionsScreen } from '@/screens/Prescriptions'
import { PurchasesScreen } from '@/screens/Purchases'
import { RecentChecksScreen } from '@/screens/RecentChecks'
import { ReferenceScreen } from '@/screens/Reference'
import { ReminderSettingsScreen } from '@/screens/ReminderSettings'
import { ScannerScreen } from '@/screens/Scanner'
import { ScheduleEditorScreen } from '@/screens/ScheduleEditor'
import { SchedulesScreen } from '@/screens/Schedules'
import { SettingsScreen } from '@/screens/Settings'
import { SignInScreen } from '@/screens/SignIn'
import { SyncStatusScreen } from '@/screens/SyncStatus'
import { TransferScreen } from '@/screens/Transfer'
import type { TextKey } from '@/shared/i18n'
import type { RouteName, ScreenProps } from '@/shared/navigation'

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>
  title: TextKey
  /** A guest signs in first, and then gets this screen with its params. */
  needsAccount?: boolean
  options?: NativeStackNavigationOptions
}

const withCart = { headerRight: () => createElement(CartButton) }

/** Every screen that opens over the tabs. */
export const stackScreens: { [Name in Exclude<RouteName, 'Tabs'>]: ScreenEntry<Name> } = {
  // Checking a pack
  Scanner: { component: ScannerScreen, title: 'scan.camera.check', options: { headerShown: false } },
  PackEntry: { component: PackEntryScreen, title: 'scan.entry.title' },
  CheckResult: { component: CheckResultScreen, title: 'scan.result.title' },
  RecentChecks: { component: RecentChecksScreen, title: 'scan.recent.title' },

  // The cabinet
  ItemEdit: { component: ItemEditScreen, title: 'cabinet.item.title', needsAccount: true },
  Places: { component: PlacesScreen, title: 'cabinet.places.title', needsAccount: true },

  // Schedules and reminders
  Schedules: { component: SchedulesScreen, title: 'schedule.title', needsAccount: true },
  ScheduleEditor: { component: ScheduleEditorScreen, title: 'schedule.editorTitle', needsAccount: true },
  AsNeeded: { component: AsNeededScreen, title: 'today.asNeeded.title', needsAccount: true },
  ReminderSettings: { component: ReminderSettingsScreen, title: 'reminders.screen.title' },

  // History and reports
  History: { component: HistoryScreen, title: 'history.title', needsAccount: true },
  DoctorReport: { component: DoctorReportScreen, title: 'history.report.title', needsAccount: true },

  // People
  People: { component: PeopleScreen, title: 'people.title', needsAccount: true },
  PersonEdit: { component: PersonEditScreen, title: 'people.editTitle', needsAccount: true },

  // Prescriptions
  Prescriptions: { component: PrescriptionsScreen, title: 'prescriptions.title', needsAccount: true },
  Prescription: { component: PrescriptionScreen, title: 'prescriptions.single', needsAccount: true },
  PrescriptionEdit: { component: PrescriptionEditScreen, title: 'prescriptions.newTitle', needsAccount: true },
  PhotoViewer: {
    component: PhotoViewerScreen,
    title: 'photos.title',
    // A swipe here shows the next photo.
    options: { headerShown: false, animation: 'fade', gestureEnabled: false },
  },

  // The reference
  Reference: { component: ReferenceScreen, title: 'reference.title' },
  Monograph: { component: MonographScreen, title: 'reference.entry.title' },

  // Buying
  Pharmacies: { component: PharmaciesScreen, title: 'pharmacy.title', options: withCart },
  PharmacySearch: { component: PharmacySearchScreen, title: 'pharmacy.searchTitle', options: withCart },
  Purchases: { component: PurchasesScreen, title: 'shopping.title', needsAccount: true },
  Cart: { component: CartScreen, title: 'orders.cart.title', needsAccount: true },
  Orders: { component: OrdersScreen, title: 'orders.title', needsAccount: true },

  // The account
  SignIn: { component: SignInScreen, title: 'account.title' },
  Settings: { component: SettingsScreen, title: 'settings.title' },
  SyncStatus: { component: SyncStatusScreen, title: 'sync.title', needsAccount: true },
  Transfer: { component: TransferScreen, title: 'more.Transfer.title', needsAccount: true },
}

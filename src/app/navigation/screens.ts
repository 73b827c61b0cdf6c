import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { type ComponentType, createElement } from 'react'
import { CartButton } from '@/entities/cart'
import type { LockedArea } from '@/features/sign-in'
import { AboutScreen } from '@/screens/About'
import { AsNeededScreen } from '@/screens/AsNeeded'
import { BringRecordsScreen } from '@/screens/BringRecords'
import { CareAlertScreen } from '@/screens/CareAlert'
import { CartScreen } from '@/screens/Cart'
import { CheckResultScreen } from '@/screens/CheckResult'
import { DiaryScreen } from '@/screens/Diary'
import { DoctorReportScreen } from '@/screens/DoctorReport'
import { HistoryScreen } from '@/screens/History'
import { InviteScreen } from '@/screens/Invite'
import { ItemEditScreen } from '@/screens/ItemEdit'
import { JoinHouseholdScreen } from '@/screens/JoinHousehold'
import { LimitEditScreen } from '@/screens/LimitEdit'
import { MonographScreen } from '@/screens/Monograph'
import { LicencesScreen } from '@/screens/Licences'
import { NewHouseholdScreen } from '@/screens/NewHousehold'
import { OrdersScreen } from '@/screens/Orders'
import { PackEntryScreen } from '@/screens/PackEntry'
import { PeopleScreen } from '@/screens/People'
import { PersonEditScreen } from '@/screens/PersonEdit'
import { PharmaciesScreen } from '@/screens/Pharmacies'
import { PharmacySearchScreen } from '@/screens/PharmacySearch'
import { PhotoViewerScreen } from '@/screens/PhotoViewer'
import { PillBoxScreen } from '@/screens/PillBox'
import { PlacesScreen } from '@/screens/Places'
import { PrescriptionScreen } from '@/screens/Prescription'
import { PrescriptionEditScreen } from '@/screens/PrescriptionEdit'
import { PrescriptionsScreen } from '@/screens/Prescriptions'
import { PurchasesScreen } from '@/screens/Purchases'
import { PrivacyScreen } from '@/screens/Privacy'
import { QuickSetUpScreen } from '@/screens/QuickSetUp'
import { ReadingEditScreen } from '@/screens/ReadingEdit'
import { ReadingReminderEditScreen } from '@/screens/ReadingReminderEdit'
import { ReadingRemindersScreen } from '@/screens/ReadingReminders'
import { RecentChecksScreen } from '@/screens/RecentChecks'
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeleted'
import { ReferenceScreen } from '@/screens/Reference'
import { ReminderSettingsScreen } from '@/screens/ReminderSettings'
import { ScannerScreen } from '@/screens/Scanner'
import { ScanSummaryScreen } from '@/screens/ScanSummary'
import { ScheduleEditorScreen } from '@/screens/ScheduleEditor'
import { SchedulesScreen } from '@/screens/Schedules'
import { SettingsScreen } from '@/screens/Settings'
import { SharingScreen } from '@/screens/Sharing'
import { SignInScreen } from '@/screens/SignIn'
import { SyncStatusScreen } from '@/screens/SyncStatus'
import { TransferScreen } from '@/screens/Transfer'
import type { TextKey } from '@/shared/i18n'
import type { RouteName, ScreenProps } from '@/shared/navigation'

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>
  title: TextKey
  /** A guest sees what this area gives, signs in, and then gets this screen with its params. */
  needsAccount?: LockedArea
  options?: NativeStackNavigationOptions
}

const withCart = { headerRight: () => createElement(CartButton) }

/** Every screen that opens over the tabs. */
export const stackScreens: { [Name in Exclude<RouteName, 'Tabs'>]: ScreenEntry<Name> } = {
  // Checking a pack
  Scanner: { component: ScannerScreen, title: 'scan.camera.check', options: { headerShown: false } },
  ScanSummary: { component: ScanSummaryScreen, title: 'scan.summary.title', needsAccount: 'cabinet' },
  PackEntry: { component: PackEntryScreen, title: 'scan.entry.title' },
  CheckResult: { component: CheckResultScreen, title: 'scan.result.title' },
  RecentChecks: { component: RecentChecksScreen, title: 'scan.recent.title' },

  // The cabinet
  ItemEdit: { component: ItemEditScreen, title: 'cabinet.item.title', needsAccount: 'cabinet' },
  Places: { component: PlacesScreen, title: 'cabinet.places.title', needsAccount: 'cabinet' },

  // Schedules and reminders
  Schedules: { component: SchedulesScreen, title: 'schedule.title', needsAccount: 'doses' },
  ScheduleEditor: { component: ScheduleEditorScreen, title: 'schedule.editorTitle', needsAccount: 'doses' },
  QuickSetUp: { component: QuickSetUpScreen, title: 'schedule.quick.title', needsAccount: 'doses' },
  AsNeeded: { component: AsNeededScreen, title: 'today.asNeeded.title', needsAccount: 'doses' },
  LimitEdit: { component: LimitEditScreen, title: 'limits.title', needsAccount: 'doses' },
  PillBox: { component: PillBoxScreen, title: 'pillBox.title', needsAccount: 'doses' },
  ReminderSettings: { component: ReminderSettingsScreen, title: 'reminders.screen.title' },

  // History and reports
  History: { component: HistoryScreen, title: 'history.title', needsAccount: 'history' },
  Diary: { component: DiaryScreen, title: 'diary.title', needsAccount: 'history' },
  ReadingEdit: { component: ReadingEditScreen, title: 'diary.entry', needsAccount: 'history' },
  ReadingReminders: { component: ReadingRemindersScreen, title: 'diary.reminder.list', needsAccount: 'history' },
  ReadingReminderEdit: { component: ReadingReminderEditScreen, title: 'diary.reminder.title', needsAccount: 'history' },
  DoctorReport: { component: DoctorReportScreen, title: 'history.report.title', needsAccount: 'history' },

  // People
  People: { component: PeopleScreen, title: 'people.title', needsAccount: 'people' },
  PersonEdit: { component: PersonEditScreen, title: 'people.editTitle', needsAccount: 'people' },
  Sharing: { component: SharingScreen, title: 'more.Sharing.title', needsAccount: 'people' },
  Invite: { component: InviteScreen, title: 'sharing.invite.title', needsAccount: 'people' },
  JoinHousehold: { component: JoinHouseholdScreen, title: 'sharing.join.title', needsAccount: 'people' },
  NewHousehold: { component: NewHouseholdScreen, title: 'sharing.make.title', needsAccount: 'people' },
  BringRecords: { component: BringRecordsScreen, title: 'sharing.bring.title', needsAccount: 'people' },
  CareAlert: { component: CareAlertScreen, title: 'sharing.care.title', needsAccount: 'people' },

  // Prescriptions
  Prescriptions: { component: PrescriptionsScreen, title: 'prescriptions.title', needsAccount: 'prescriptions' },
  Prescription: { component: PrescriptionScreen, title: 'prescriptions.single', needsAccount: 'prescriptions' },
  PrescriptionEdit: {
    component: PrescriptionEditScreen,
    title: 'prescriptions.newTitle',
    needsAccount: 'prescriptions',
  },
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
  Purchases: { component: PurchasesScreen, title: 'shopping.title', needsAccount: 'purchases' },
  Cart: { component: CartScreen, title: 'orders.cart.title', needsAccount: 'orders' },
  Orders: { component: OrdersScreen, title: 'orders.title', needsAccount: 'orders' },

  // The account
  SignIn: { component: SignInScreen, title: 'account.title' },
  About: { component: AboutScreen, title: 'more.About.title' },
  Privacy: { component: PrivacyScreen, title: 'account.about.privacy.title' },
  Licences: { component: LicencesScreen, title: 'account.about.licences.title' },
  Settings: { component: SettingsScreen, title: 'settings.title' },
  SyncStatus: { component: SyncStatusScreen, title: 'sync.title', needsAccount: 'data' },
  RecentlyDeleted: { component: RecentlyDeletedScreen, title: 'deleted.title', needsAccount: 'data' },
  Transfer: { component: TransferScreen, title: 'more.Transfer.title', needsAccount: 'data' },
}

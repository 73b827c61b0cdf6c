export { onNotificationEvent, startNotifications } from './events'
export { chooseMedicineNames, onMedicineNamesChange, useMedicineNames, visibleText } from './medicine-names'
export {
  cancelNotice,
  forgetTimedNotices,
  type Notice,
  noticeContent,
  type NoticeText,
  onTimedNoticesChange,
  showNotice,
  type TimedNotice,
  timedNotices,
} from './notices'
export { notifier } from './notifee-notifier'
export * from './notifier'
export { askNotificationPermission, onPermissionAnswered, wasPermissionAsked } from './permission'
export type { PhoneMaker } from './phone-maker'
export { onSecureRequest, secureReminders } from './secure-reminders'

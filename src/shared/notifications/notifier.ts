import type { PhoneMaker } from './phone-maker'

export const REMINDER_ACTIONS = ['taken', 'snooze'] as const
export type ReminderAction = (typeof REMINDER_ACTIONS)[number]

export interface NotificationText {
  /** Plain text, like `body`: markup in a name is shown as written. */
  title: string
  body: string
}

export interface NotificationWording extends NotificationText {
  /** Shown instead where medicines are not to be named. `same` is for a text that names none. */
  withoutNames: NotificationText | 'same'
}

export interface NotificationContent extends NotificationWording {
  /** A person can silence each apart. Doses also break through a Focus on iOS. `unmarked` is silent, and Android's alone. */
  channel: 'doses' | 'unmarked' | 'notices'
  /** Comes back with every event and listing. */
  data: Record<string, string>
}

export interface NotificationTime {
  at: number
  /** For iOS only: Android would add a flat 24 hours, and so drift at a clock change. */
  repeat?: 'daily' | 'weekly'
  /** For Android, which never delays an alarm clock, but shows it as the phone's next alarm. */
  isAlarmClock: boolean
}

export interface KnownNotification {
  id: string
  data: Partial<Record<string, string>>
}
export type PendingNotification = KnownNotification & NotificationText & { at: number }
export type ShownNotification = KnownNotification & { shownAt: number }
export type NotificationEvent = KnownNotification & { type: 'delivered' | 'dismissed' | 'opened' | ReminderAction }

/** Each is true if the setting lets reminders through, or if the platform has no such setting. */
export interface NotifierPermission {
  notifications: boolean
  doseChannel: boolean
  noticeChannel: boolean
  sound: boolean
  /** Whether doses get through Do Not Disturb. Whether it is on cannot be read. */
  doNotDisturb: boolean
  exactAlarms: boolean
  battery: boolean
  /** Given if this maker's phones may have an autostart list. Whether the app is on it cannot be read. */
  maker?: PhoneMaker
}
export type PhoneSetting = Exclude<keyof NotifierPermission, 'maker'>

export interface Notifier {
  /** Replaces what was scheduled under the same id. */
  schedule(
    id: string,
    when: NotificationTime,
    actions: readonly ReminderAction[],
    content: NotificationContent,
  ): Promise<void>
  /** Cancels what is still to come, and leaves what is on show. */
  cancel(...ids: string[]): Promise<void>
  permission(): Promise<NotifierPermission>
  requestPermission(): Promise<boolean>
  openSettings(setting: PhoneSetting): Promise<void>
  show(id: string, actions: readonly ReminderAction[], content: NotificationContent): Promise<void>
  /** Takes down what is on show, and leaves a repeat armed. */
  dismiss(...ids: string[]): Promise<void>
  pending(): Promise<PendingNotification[]>
  shown(): Promise<ShownNotification[]>
  /** Called once, as the bundle loads. */
  listen(listener: (event: NotificationEvent) => Promise<void>): void
}

export const REMINDER_ACTIONS = ['taken', 'snooze'] as const
export type ReminderAction = (typeof REMINDER_ACTIONS)[number]

export interface NotificationContent {
  /** Plain text, like `body`: markup in a name is shown as written. */
  title: string
  body: string
  /** A person can silence the two apart. Doses also break through a Focus on iOS. */
  channel: 'doses' | 'notices'
  /** Comes back with every event and listing. */
  data: Record<string, string>
}

export interface NotificationTime {
  at: number
  /** For iOS only: Android would add a flat 24 hours, and so drift at a clock change. */
  repeat?: 'daily' | 'weekly'
  /** Must follow `permission().exactAlarms`: without it an exact trigger sets no alarm and reports no error. */
  exact: boolean
}

export interface KnownNotification {
  id: string
  data: Partial<Record<string, string>>
}
export type PendingNotification = KnownNotification & { at: number; title: string; body: string }
export type ShownNotification = KnownNotification & { shownAt: number }
export type NotificationEvent = KnownNotification & { type: 'delivered' | 'opened' | ReminderAction }

/** Each is true when the phone puts nothing in a reminder's way, as it is where the platform has no such setting. */
export interface NotifierPermission {
  notifications: boolean
  doseChannel: boolean
  noticeChannel: boolean
  sound: boolean
  exactAlarms: boolean
  battery: boolean
  /** False on a phone whose maker has an autostart list. Whether the app is on that list cannot be read. */
  autostart: boolean
}
export type PhoneSetting = keyof NotifierPermission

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
  /** Called once, as the bundle loads. The phone keeps the app awake until the listener's promise settles. */
  listen(listener: (event: NotificationEvent) => Promise<void>): void
}

import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from './library'
import { escape, unescape } from 'es-toolkit'
import { Platform } from 'react-native'
import { t } from '../i18n'
import { type NotificationContent, type NotificationTime, REMINDER_ACTIONS, type ReminderAction } from './notifier'

/** Notifee throws at a time that has just passed, and iOS, which counts in whole seconds, never fires one. */
const LEAST_LEAD_MS = 2000

const categoryOf = (actions: readonly ReminderAction[]) => actions.join('+')

// A channel is silent unless it names a sound, and that cannot be changed once it exists.
export const androidChannels = (): AndroidChannel[] =>
  (['doses', 'notices'] as const).map(id => ({
    id,
    name: t(`reminders.channels.${id}`),
    sound: 'default',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  }))

export const iosCategories = (): IOSNotificationCategory[] =>
  [REMINDER_ACTIONS, ...REMINDER_ACTIONS.map(action => [action])].map(actions => ({
    id: categoryOf(actions),
    hiddenPreviewsBodyPlaceholder: t('reminders.hiddenPreview'),
    actions: actions.map(id => ({ id, title: t(`reminders.actions.${id}`), foreground: true })),
  }))

/** Android reads every text as HTML. */
const asHtml = (text: string) => escape(text).replaceAll('\n', '<br>')

/** The text that a listed notification was given. */
export const plainTextOf = (stored = '') => (Platform.OS === 'ios' ? stored : unescape(stored.replaceAll('<br>', '\n')))

export function toNotification(
  id: string,
  actions: readonly ReminderAction[],
  { title, body, channel, data }: NotificationContent,
): Notification {
  if (Platform.OS === 'ios') {
    const interruptionLevel = channel === 'doses' ? 'timeSensitive' : 'active'
    const buttons = actions.length > 0 && { categoryId: categoryOf(actions) }
    return { id, data, title, body, ios: { sound: 'default', threadId: channel, interruptionLevel, ...buttons } }
  }
  const text = asHtml(body)
  return {
    id,
    data,
    title: asHtml(title),
    body: text,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      // Android 7 has no channels to take these from.
      sound: 'default',
      importance: AndroidImportance.HIGH,
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map(action => ({
        title: t(`reminders.actions.${action}`),
        pressAction: { id: action, launchActivity: 'default' },
      })),
    },
  }
}

export const toTrigger = ({ at, repeat, exact }: NotificationTime): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: repeat ? at : Math.max(at, Date.now() + LEAST_LEAD_MS),
  repeatFrequency: repeat && { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY }[repeat],
  // Every other type waits for Doze to end.
  alarmManager: { type: exact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
})

import { DAY_MS } from '@sklyanka/core'
import { escape, unescape } from 'es-toolkit'
import { Platform } from 'react-native'
import { t } from '../i18n'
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
import { visibleText } from './medicine-names'
import { type NotificationContent, type NotificationTime, REMINDER_ACTIONS, type ReminderAction } from './notifier'

/** Notifee throws at a time that has just passed, and iOS, which counts in whole seconds, never fires one. */
const LEAST_LEAD_MS = 2000

const categoryOf = (actions: readonly ReminderAction[]) => actions.join('+')

// A channel is silent unless it names a sound, and that cannot be changed once it exists.
const loudnessOf = (channel: NotificationContent['channel']) =>
  channel === 'unmarked'
    ? { importance: AndroidImportance.LOW }
    : { importance: AndroidImportance.HIGH, sound: 'default' }

export const androidChannels = (): AndroidChannel[] =>
  (['doses', 'unmarked', 'notices'] as const).map(id => ({
    id,
    name: t(`reminders.channels.${id}`),
    ...loudnessOf(id),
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
  content: NotificationContent,
): Notification {
  const { channel, data } = content
  const { title, body } = visibleText(content)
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
      // A full tray takes no more, and the app may never be woken to clear it.
      ...(actions.length > 0 && { timeoutAfter: DAY_MS }),
      // Android 7 has no channels to take these from.
      ...loudnessOf(channel),
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map(action => ({
        title: t(`reminders.actions.${action}`),
        pressAction: { id: action, launchActivity: 'default' },
      })),
    },
  }
}

export const toTrigger = ({ at, repeat, isAlarmClock }: NotificationTime): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: repeat ? at : Math.max(at, Date.now() + LEAST_LEAD_MS),
  repeatFrequency: repeat && { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY }[repeat],
  // Every other type waits for Doze to end. Without the permission for exact alarms, the library sets an inexact one.
  alarmManager: { type: isAlarmClock ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
})

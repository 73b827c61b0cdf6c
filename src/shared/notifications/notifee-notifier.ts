import { Linking, Platform } from 'react-native'
import { logFailure } from '../events'
import { currentLanguage, type Language } from '../i18n'
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  IOSNotificationSetting,
  type Notification,
  type NotificationSettings,
} from './library'
import { androidChannels, iosCategories, plainTextOf, toNotification, toTrigger } from './notifee-content'
import {
  type KnownNotification,
  type NotificationEvent,
  type Notifier,
  type PhoneSetting,
  REMINDER_ACTIONS,
} from './notifier'
import { makerWithAutostartList } from './phone-maker'

let declaredIn: Language | undefined

/** Channels and buttons carry their own labels, so they are declared again in each new language. */
async function declareChannels() {
  const language = currentLanguage()
  if (declaredIn === language) return
  await Promise.all([notifee.createChannels(androidChannels()), notifee.setNotificationCategories(iosCategories())])
  declaredIn = language
}

const known = ({ id = '', data = {} }: Notification) => ({ id, data }) as KnownNotification
const isAllowed = (settings: NotificationSettings) => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED

function eventOf({ type, detail: { notification, pressAction } }: Event): NotificationEvent | undefined {
  if (!notification) return undefined
  if (type === EventType.DELIVERED) return { ...known(notification), type: 'delivered' }
  if (type === EventType.DISMISSED) return { ...known(notification), type: 'dismissed' }
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return undefined
  return { ...known(notification), type: REMINDER_ACTIONS.find(action => action === pressAction?.id) ?? 'opened' }
}

const androidSettings: Record<PhoneSetting, () => Promise<void>> = {
  notifications: () => notifee.openNotificationSettings(),
  doseChannel: () => notifee.openNotificationSettings('doses'),
  noticeChannel: () => notifee.openNotificationSettings('notices'),
  sound: () => notifee.openNotificationSettings('doses'),
  doNotDisturb: () => notifee.openNotificationSettings('doses'),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
}

export const notifier: Notifier = {
  async schedule(id, when, actions, content) {
    await declareChannels()
    await notifee.createTriggerNotification(toNotification(id, actions, content), toTrigger(when))
  },

  async show(id, actions, content) {
    await declareChannels()
    await notifee.displayNotification(toNotification(id, actions, content))
  },

  async cancel(...ids) {
    if (ids.length > 0) await notifee.cancelTriggerNotifications(ids)
  },

  async dismiss(...ids) {
    if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids)
  },

  pending: async () =>
    (await notifee.getTriggerNotifications()).map(({ notification, trigger }) => ({
      ...known(notification),
      at: 'timestamp' in trigger ? trigger.timestamp : 0,
      title: plainTextOf(notification.title),
      body: plainTextOf(notification.body),
    })),

  // The date is a number on iOS, and that number as text on Android.
  shown: async () =>
    (await notifee.getDisplayedNotifications()).map(({ notification, date }) => ({
      ...known(notification),
      shownAt: Number(date),
    })),

  async permission() {
    const [settings, doses, notices, optimised, { manufacturer }] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.getChannel('doses'),
      notifee.getChannel('notices'),
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo(),
    ])
    const silenced = doses && (!doses.soundURI || Number(doses.importance) < AndroidImportance.DEFAULT)
    return {
      notifications: isAllowed(settings),
      doseChannel: !doses?.blocked,
      noticeChannel: !notices?.blocked,
      sound: !silenced && settings.ios.sound !== IOSNotificationSetting.DISABLED,
      doNotDisturb: Platform.OS === 'ios' || Boolean(doses?.bypassDnd),
      exactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      battery: !optimised,
      maker: Platform.OS === 'ios' ? undefined : makerWithAutostartList(manufacturer),
    }
  },

  requestPermission: async () => isAllowed(await notifee.requestPermission()),

  async openSettings(setting) {
    await declareChannels()
    // Notifee's own settings links do nothing on iOS.
    await (Platform.OS === 'ios' ? Linking.openSettings() : androidSettings[setting]())
  },

  listen(listener) {
    const forward = async (raw: Event) => {
      const event = eventOf(raw)
      if (event) await listener(event).catch(logFailure)
    }
    notifee.onBackgroundEvent(forward)
    notifee.onForegroundEvent(forward)
    // iOS keeps a press until it is listened for. Android drops one that comes before the bundle has loaded.
    if (Platform.OS === 'ios') return
    notifee
      .getInitialNotification()
      .then(detail => detail && forward({ type: EventType.PRESS, detail }))
      .catch(logFailure)
  },
}

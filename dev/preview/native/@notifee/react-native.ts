// Behaves as Notifee does on Android. Triggers outlive a reload, and fire by the page's clock.
import type {
  DisplayedNotification,
  Event,
  Notification,
  NotificationPressAction,
  TimestampTrigger,
} from '@notifee/react-native'
import { EventType } from '@notifee/react-native/dist/types/Notification'
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid'
import { isOn, openPhoneSettings } from '../../notifications/phone-settings'
import { drawShade } from '../../notifications/shade'

export { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification'
export {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native/dist/types/NotificationAndroid'
export { IOSNotificationSetting } from '@notifee/react-native/dist/types/NotificationIOS'
export { AlarmType, RepeatFrequency, TriggerType } from '@notifee/react-native/dist/types/Trigger'

const LONGEST_WAIT_MS = 60_000

/** A key for each entry, so that arming 400 triggers does not write the whole list 400 times. */
function storedById<Entry extends { notification: Notification }>(prefix: string) {
  const keys = Object.keys(localStorage).filter(key => key.startsWith(prefix))
  const entries = new Map(keys.map(key => [key, JSON.parse(localStorage[key]) as Entry]))
  return {
    all: () => [...entries.values()],
    put(entry: Entry) {
      entries.set(prefix + entry.notification.id, entry)
      localStorage.setItem(prefix + entry.notification.id, JSON.stringify(entry))
    },
    remove(id: string | undefined) {
      entries.delete(prefix + id)
      localStorage.removeItem(prefix + id)
    },
  }
}

const triggers = storedById<{ notification: Notification; trigger: TimestampTrigger }>('preview.trigger.')
const displayed = storedById<DisplayedNotification>('preview.notification.')
const observers = new Set<(event: Event) => void>()
let timer: ReturnType<typeof setTimeout> | undefined

function emit(type: EventType, notification: Notification, pressAction?: NotificationPressAction) {
  for (const observer of observers) observer({ type, detail: { notification, pressAction } })
}

function takeDown(...ids: (string | undefined)[]) {
  ids.forEach(displayed.remove)
  draw()
}

function draw() {
  const inOrder = displayed.all().sort((one, other) => Number(one.date) - Number(other.date))
  drawShade(
    inOrder.map(entry => entry.notification),
    {
      onDismiss(notification) {
        takeDown(notification.id)
        emit(EventType.DISMISSED, notification)
      },
      onPress(notification, id) {
        takeDown(notification.id)
        emit(id === 'default' ? EventType.PRESS : EventType.ACTION_PRESS, notification, { id })
      },
    },
  )
}

const isBlocked = (channelId?: string) => channelId === 'doses' && !isOn('doseChannel')

function display(notification: Notification, trigger?: TimestampTrigger) {
  if (isOn('notifications') && !isBlocked(notification.android?.channelId)) {
    displayed.put({ notification, trigger, date: String(Date.now()) } as DisplayedNotification)
    draw()
  }
  emit(EventType.DELIVERED, notification)
}

function waitForNext() {
  clearTimeout(timer)
  const soonest = Math.min(...triggers.all().map(({ trigger }) => trigger.timestamp))
  if (soonest < Infinity) timer = setTimeout(fireDue, Math.min(soonest - Date.now(), LONGEST_WAIT_MS))
}

function fireDue() {
  const due = triggers.all().filter(({ trigger }) => trigger.timestamp <= Date.now())
  for (const { notification, trigger } of due.sort((one, other) => one.trigger.timestamp - other.trigger.timestamp)) {
    triggers.remove(notification.id)
    display(notification, trigger)
  }
  waitForNext()
}

const settings = async () => ({
  authorizationStatus: Number(isOn('notifications')),
  android: { alarm: Number(isOn('exactAlarms')) },
  ios: { sound: 1 },
})

draw()
waitForNext()

export default {
  async createChannels() {},
  async setNotificationCategories() {},
  async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
    if (trigger.timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.")
    triggers.put({ notification, trigger })
    waitForNext()
  },
  displayNotification: async (notification: Notification) => display(notification),
  cancelTriggerNotifications: async (ids: string[]) => ids.forEach(triggers.remove),
  cancelDisplayedNotifications: async (ids: string[]) => takeDown(...ids),
  getTriggerNotifications: async () => triggers.all(),
  getDisplayedNotifications: async () => displayed.all(),
  getInitialNotification: async () => null,
  onBackgroundEvent() {},
  onForegroundEvent: (observer: (event: Event) => void) => void observers.add(observer),

  getNotificationSettings: settings,
  requestPermission: settings,
  getChannel: async (id: string) => ({
    blocked: isBlocked(id),
    bypassDnd: isOn('doNotDisturb'),
    importance: AndroidImportance.HIGH,
    soundURI: isOn('sound') ? 'default' : undefined,
  }),
  isBatteryOptimizationEnabled: async () => !isOn('battery'),
  getPowerManagerInfo: async () => ({ manufacturer: isOn('autostart') ? 'Google' : 'Xiaomi' }),
  openNotificationSettings: openPhoneSettings,
  openAlarmPermissionSettings: openPhoneSettings,
  openBatteryOptimizationSettings: openPhoneSettings,
}

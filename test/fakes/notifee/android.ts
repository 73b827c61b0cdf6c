import type { AndroidChannel, InitialNotification, TimestampTrigger } from '@notifee/react-native'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sklyanka/core'
import { unescape } from 'es-toolkit'
import { EVENT, FakePhone, type Press, REPEAT, type Request } from './phone'

const MOST_ALARMS = 500
const MOST_ON_SHOW = 24
const RESTRICTED_AFTER_MS = 8 * DAY_MS
const CANCEL = { displayed: 1, trigger: 2 }

/** By Notifee's `AlarmType`, with the lateness of each on a sleeping phone. */
const ALARM_TYPES = [
  { exact: false, lateness: HOUR_MS },
  { exact: false, lateness: 9 * MINUTE_MS },
  { exact: true, lateness: HOUR_MS },
  { exact: true, lateness: 9 * MINUTE_MS },
  { exact: true, lateness: 0 },
]
const WORK_MANAGER = { exact: false, lateness: HOUR_MS }

/** Alarms are told apart by Java's hash of the id, not by the id. */
const javaHash = (id: string) => [...id].reduce((hash, letter) => Math.imul(hash * 31 + letter.charCodeAt(0), 1), 0)

const fromHtml = (html = '') =>
  unescape(
    html
      .replace(/[ \n]+/g, ' ')
      .replaceAll('<br>', '\n')
      .replace(/<[^>]*>/g, ''),
  )

/** Android 14. */
export class FakeAndroid extends FakePhone {
  readonly os = 'android'
  allowsExactAlarms = true
  isBatteryOptimised = false
  sendsBootBroadcast = true
  lastUsedAt = Date.now()
  readonly channels = new Map<string, AndroidChannel>()
  readonly settingsOpened: string[] = []
  private readonly alarms = new Map<number, { id: string; at: number }>()
  /** Delivered, but listed for a moment longer: the event is posted before the row is deleted. */
  private spentRows: Request[] = []
  private lastAlarmAt = 0
  private launchIntent: InitialNotification | null = null

  readonly native = {
    ANDROID_API_LEVEL: 34,
    createChannels: async (channels: AndroidChannel[]) => {
      for (const channel of channels) {
        this.channels.set(channel.id, { ...(this.channels.get(channel.id) ?? channel), name: channel.name })
      }
    },
    getChannel: async (id: string) => {
      const channel = this.channels.get(id)
      return channel ? { ...channel, blocked: channel.importance === 0, soundURI: channel.sound } : null
    },
    createTriggerNotification: async (notification: Request['notification'], trigger: TimestampTrigger) => {
      this.keep({ notification, trigger })
      this.setAlarm({ notification, trigger })
    },
    displayNotification: async (notification: Request['notification']) => this.display(notification),
    cancelAllNotificationsWithIds: async (ids: string[], type: number) => {
      for (const id of ids) {
        if (type !== CANCEL.trigger) this.tray.delete(id)
        if (type === CANCEL.displayed) continue
        this.pending.delete(id)
        this.alarms.delete(javaHash(id))
      }
    },
    getTriggerNotifications: async () => [
      ...(Date.now() === this.lastAlarmAt ? this.spentRows.splice(0) : []),
      ...this.pending.values(),
    ],
    getDisplayedNotifications: async () =>
      [...this.tray.values()].map(({ notification, ring }) => ({ notification, date: String(ring.at) })),
    getInitialNotification: async () => this.launchIntent,
    getNotificationSettings: async () => this.settings(),
    requestPermission: async () => {
      this.prompt()
      return this.settings()
    },
    isBatteryOptimizationEnabled: async () => this.isBatteryOptimised,
    getPowerManagerInfo: async () => ({ activity: this.sendsBootBroadcast ? null : 'AutoStartManagementActivity' }),
    openNotificationSettings: async (channel: string | null) => void this.settingsOpened.push(channel ?? 'app'),
    openAlarmPermissionSettings: async () => void this.settingsOpened.push('alarms'),
  }

  nextDeliveryAt() {
    let soonest = Infinity
    for (const { at } of this.alarms.values()) if (at < soonest) soonest = at
    const isRestricted = this.isBatteryOptimised && soonest - this.lastUsedAt > RESTRICTED_AFTER_MS
    return isRestricted ? Math.max(soonest, this.lastAlarmAt + DAY_MS) : soonest
  }

  deliverDue() {
    const now = Date.now()
    this.lastAlarmAt = now
    this.spentRows = []
    const due = [...this.alarms].filter(([, { at }]) => at <= now)
    for (const [hash, { id }] of due.sort(([, one], [, other]) => one.at - other.at)) {
      const { notification, trigger } = this.pending.get(id)!
      this.alarms.delete(hash)
      this.display(notification)
      if (trigger.repeatFrequency === REPEAT.none) {
        this.pending.delete(id)
        this.spentRows.push({ notification, trigger })
      } else {
        trigger.timestamp += (trigger.repeatFrequency === REPEAT.weekly ? 7 : 1) * DAY_MS
        this.setAlarm({ notification, trigger })
      }
    }
  }

  press(id: string, button?: string): Press {
    const { notification } = this.tray.get(id)!
    const { actions, pressAction: onBody } = notification.android!
    const pressAction = button ? actions!.find(({ title }) => fromHtml(title) === button)!.pressAction : onBody
    if (!pressAction) return { opensApp: false }
    this.tray.delete(id)
    this.spentRows = []
    // The activity's intent names the notification but not the button.
    this.launchIntent = { notification, pressAction: button ? undefined : pressAction } as InitialNotification
    const event = { type: button ? EVENT.actionPress : EVENT.press, detail: { notification, pressAction } }
    return { opensApp: Boolean(pressAction.launchActivity), event }
  }

  finishActivity() {
    this.launchIntent = null
  }

  /** As a force stop, switching off, or taking away the exact-alarm permission does. Notifee's own list is untouched. */
  dropAlarms() {
    this.alarms.clear()
  }

  boot() {
    if (this.sendsBootBroadcast) for (const request of this.pending.values()) this.setAlarm(request)
  }

  private settings() {
    return { authorizationStatus: this.allowsNotifications ? 1 : 0, android: { alarm: this.allowsExactAlarms ? 1 : 0 } }
  }

  private setAlarm({ notification: { id }, trigger: { timestamp, alarmManager } }: Request) {
    const { exact, lateness } = typeof alarmManager === 'object' ? ALARM_TYPES[alarmManager.type!]! : WORK_MANAGER
    if (exact && !this.allowsExactAlarms) return
    if (this.alarms.size >= MOST_ALARMS) throw new Error('Maximum limit of concurrent alarms 500 reached')
    this.alarms.set(javaHash(id), { id, at: timestamp + lateness })
  }

  private display(notification: Request['notification']) {
    const { channelId = '', actions = [] } = notification.android!
    const channel = this.channels.get(channelId)
    const hasRoom = this.tray.size < MOST_ON_SHOW || this.tray.has(notification.id)
    if (this.allowsNotifications && channel?.importance && hasRoom) {
      this.present(notification, {
        title: fromHtml(notification.title),
        body: fromHtml(notification.body),
        sound: channel.sound === 'default' && channel.importance >= 3,
        buttons: actions.map(({ title }) => fromHtml(title)),
      })
    }
    this.post(EVENT.delivered, notification)
  }
}

import { readFileSync } from 'node:fs'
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
  { exact: true, lateness: 0 },
  { exact: true, lateness: 0, isAlarmClock: true },
]
const WITHOUT_EXACT_ALARMS = ALARM_TYPES[1]!
const WORK_MANAGER = ALARM_TYPES[0]!

const MANIFEST = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8')
const RECEIVER = readFileSync('android/app/src/main/java/ru/sklyanka/app/SystemChangeReceiver.kt', 'utf8')

/** Alarms are told apart by Java's hash of the id, not by the id. */
const javaHash = (id: string) => [...id].reduce((hash, letter) => Math.imul(hash * 31 + letter.charCodeAt(0), 1), 0)

const fromHtml = (html = '') =>
  unescape(
    html
      .replace(/[ \n]+/g, ' ')
      .replaceAll('<br>', '\n')
      .replace(/<[^>]*>/g, ''),
  )

/** Android 14, with react-native-notify-kit and the app's own broadcast receiver. */
export class FakeAndroid extends FakePhone {
  readonly os = 'android'
  allowsExactAlarms = true
  isBatteryOptimised = false
  manufacturer = 'Google'
  /** Without it, no broadcast starts the app. */
  allowsAutostart = true
  /** The library keeps the phone awake until a reminder is shown, but not until the app has heard of it. */
  sleepsOnceShown = false
  isDoNotDisturbOn = false
  lastUsedAt = Date.now()
  readonly channels = new Map<string, AndroidChannel>()
  readonly settingsOpened: string[] = []
  /** Headless tasks that the app's receiver is about to start. */
  readonly tasks: { name: string; data: object }[] = []
  private readonly alarms = new Map<number, { id: string; at: number; isAlarmClock?: boolean }>()
  private hasRestarted = false
  /** Delivered, but listed for a moment longer: the event is posted before the row is deleted. */
  private spentRows: Request[] = []
  private lastAlarmAt = 0
  private launchIntent: InitialNotification | null = null
  private unreadPress: InitialNotification | undefined

  readonly native = {
    getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
    createChannels: async (channels: AndroidChannel[]) => {
      for (const channel of channels) {
        // Only the person can let a channel through Do Not Disturb.
        const settings = this.channels.get(channel.id) ?? { ...channel, bypassDnd: false }
        this.channels.set(channel.id, { ...settings, name: channel.name })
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
    getInitialNotification: async () => {
      const initial = this.unreadPress ?? this.launchIntent
      this.unreadPress = undefined
      return initial
    },
    getNotificationSettings: async () => this.settings(),
    requestPermission: async () => {
      this.prompt()
      return this.settings()
    },
    isBatteryOptimizationEnabled: async () => this.isBatteryOptimised,
    // The library knows no screen for POCO, realme, Tecno or Infinix, and names one for others without looking for it.
    getPowerManagerInfo: async () => ({ manufacturer: this.manufacturer, activity: null }),
    openNotificationSettings: async (channel: string | null) => void this.settingsOpened.push(channel ?? 'app'),
    openAlarmPermissionSettings: async () => void this.settingsOpened.push('alarms'),
  }

  /** What the status bar and the lock screen give as the next alarm. */
  get nextAlarmClockAt() {
    return Math.min(...[...this.alarms.values()].flatMap(({ at, isAlarmClock }) => (isAlarmClock ? at : [])))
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
      if (this.sleepsOnceShown) this.events.pop()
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
    this.launchIntent = { notification } as InitialNotification
    this.unreadPress = { notification, pressAction }
    const event = { type: button ? EVENT.actionPress : EVENT.press, detail: { notification, pressAction } }
    return { opensApp: Boolean(pressAction.launchActivity), event }
  }

  swipeAway(id: string) {
    this.post(EVENT.dismissed, this.tray.get(id)!.notification)
    this.tray.delete(id)
  }

  /** The library notices a restart whenever the process starts, whether or not a broadcast told of it. */
  startProcess() {
    if (!this.hasRestarted) return
    this.hasRestarted = false
    for (const request of [...this.pending.values()]) {
      const overdueBy = Date.now() - request.trigger.timestamp
      if (overdueBy <= 0) this.setAlarm(request)
      else this.pending.delete(request.notification.id)
      if (overdueBy > 0 && overdueBy <= DAY_MS) this.display(request.notification)
    }
  }

  endProcess() {
    this.launchIntent = null
    this.unreadPress = undefined
    this.spentRows = []
  }

  /** Switching off does the same. The library's own list is untouched. */
  forceStop() {
    this.alarms.clear()
    this.tray.clear()
  }

  /** At the first unlock, before which no receiver of the app's runs. */
  boot() {
    this.hasRestarted = true
    this.broadcast('BOOT_COMPLETED')
  }

  updateApp() {
    this.tray.clear()
    this.broadcast('MY_PACKAGE_REPLACED')
  }

  travelTo(zone: string) {
    this.zone = zone
    this.broadcast('TIMEZONE_CHANGED')
  }

  setClock(at: number) {
    jest.setSystemTime(at)
    this.broadcast('TIME_SET')
  }

  private broadcast(name: string) {
    const action = `android.intent.action.${name}`
    if (!this.allowsAutostart || !MANIFEST.includes(`<action android:name="${action}" />`)) return
    this.tasks.push({ name: /val TASK = "(.+)"/.exec(RECEIVER)![1]!, data: { action } })
  }

  private settings() {
    const authorizationStatus = this.allowsNotifications === undefined ? -1 : Number(this.allowsNotifications)
    return { authorizationStatus, android: { alarm: Number(this.allowsExactAlarms) } }
  }

  private setAlarm({ notification: { id }, trigger: { timestamp, alarmManager } }: Request) {
    const asked = typeof alarmManager === 'object' ? ALARM_TYPES[alarmManager.type!]! : WORK_MANAGER
    const { lateness, isAlarmClock } = asked.exact && !this.allowsExactAlarms ? WITHOUT_EXACT_ALARMS : asked
    if (this.alarms.size >= MOST_ALARMS) throw new Error('Maximum limit of concurrent alarms 500 reached')
    this.alarms.set(javaHash(id), { id, at: timestamp + lateness, isAlarmClock })
  }

  private display(notification: Request['notification']) {
    const { channelId = '', actions = [] } = notification.android!
    for (const [id, shown] of this.tray) {
      if (Date.now() - shown.ring.at >= (shown.notification.android!.timeoutAfter ?? Infinity)) this.tray.delete(id)
    }
    const channel = this.channels.get(channelId)
    const hasRoom = this.tray.size < MOST_ON_SHOW || this.tray.has(notification.id)
    if (this.allowsNotifications && channel?.importance && hasRoom) {
      const alerts = channel.importance >= 3 && (!this.isDoNotDisturbOn || Boolean(channel.bypassDnd))
      const look = {
        title: fromHtml(notification.title),
        body: fromHtml(notification.body),
        sound: alerts && channel.sound === 'default',
        buttons: actions.map(({ title }) => fromHtml(title)),
      }
      this.present(notification, look, alerts)
    }
    this.post(EVENT.delivered, notification)
  }
}

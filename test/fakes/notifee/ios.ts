import type { IOSNotificationCategory, TimestampTrigger } from '@notifee/react-native'
import { addDays, type ClockTime, clockTimeAt, type Day, dayAt, instantOf, MINUTE_MS, weekdayOf } from '@sklyanka/core'
import { EVENT, FakePhone, type Press, REPEAT, type Request } from './phone'

const MOST_PENDING = 64

/** Notifee hands iOS calendar fields without a zone, so a request follows the wall clock wherever the phone goes. */
interface CalendarMatch {
  day: Day
  time: ClockTime
  second: number
  repeat: number | undefined
  /** It fires at the first match after this instant. */
  after: number
}

export class FakeIphone extends FakePhone {
  readonly os = 'ios'
  private categories: IOSNotificationCategory[] = []
  private readonly matches = new WeakMap<Request, CalendarMatch>()

  readonly native = {
    setNotificationCategories: async (categories: IOSNotificationCategory[]) => {
      this.categories = categories
    },
    createTriggerNotification: async (notification: Request['notification'], trigger: TimestampTrigger) => {
      this.checkAuthorised()
      const request = { notification, trigger }
      this.matches.set(request, {
        day: dayAt(trigger.timestamp, this.zone),
        time: clockTimeAt(trigger.timestamp, this.zone),
        second: Math.floor((trigger.timestamp % MINUTE_MS) / 1000),
        repeat: trigger.repeatFrequency,
        after: Date.now(),
      })
      this.keep(request)
      if (this.pending.size > MOST_PENDING) this.pending.delete([...this.pending.keys()][0]!)
    },
    displayNotification: async (notification: Request['notification']) => {
      this.checkAuthorised()
      // It is a request like any other, and so replaces a pending one with its id.
      this.pending.delete(notification.id)
      this.display(notification)
      this.post(EVENT.delivered, notification)
    },
    cancelTriggerNotificationsWithIds: async (ids: string[]) => ids.forEach(id => this.pending.delete(id)),
    cancelDisplayedNotificationsWithIds: async (ids: string[]) => ids.forEach(id => this.tray.delete(id)),
    cancelNotification: async (id: string) => [this.pending, this.tray].forEach(list => list.delete(id)),
    getTriggerNotifications: async () => [...this.pending.values()],
    getDisplayedNotifications: async () =>
      [...this.tray.values()].map(({ notification, ring }) => ({ notification, date: ring.at })),
    getNotificationSettings: async () => this.authorisation(),
    requestPermission: async () => {
      this.prompt()
      return this.authorisation()
    },
  }

  nextDeliveryAt() {
    return Math.min(...[...this.pending.values()].map(request => this.dueAt(request)))
  }

  /** What the wall clock skips on the way east never fires. What it passes twice on the way west fires twice. */
  travelTo(zone: string) {
    this.zone = zone
    for (const request of this.pending.values()) this.matches.get(request)!.after = Date.now()
  }

  deliverDue(isAppOpen: boolean) {
    for (const request of [...this.pending.values()].filter(one => this.dueAt(one) <= Date.now())) {
      const match = this.matches.get(request)!
      match.after = Date.now()
      if (match.repeat === REPEAT.none) this.pending.delete(request.notification.id)
      if (this.allowsNotifications) this.display(request.notification)
      if (isAppOpen) this.post(EVENT.delivered, request.notification)
    }
  }

  press(id: string, button?: string): Press {
    const { notification } = this.tray.get(id)!
    const action = button ? this.actionsOf(notification).find(({ title }) => title === button)! : undefined
    this.tray.delete(id)
    const detail = { notification, pressAction: { id: button ? action!.id : 'default' } }
    return {
      opensApp: !action || !!action.foreground,
      event: { type: action ? EVENT.actionPress : EVENT.press, detail },
    }
  }

  /** A repeat matches on the time, and weekday, alone: its date is no start, and it has no end. */
  private dueAt(request: Request) {
    const { day, time, second, repeat, after } = this.matches.get(request)!
    const on = (someDay: Day) => instantOf(someDay, time, this.zone) + second * 1000
    if (repeat === REPEAT.none) return on(day) > after ? on(day) : Infinity
    for (let next = dayAt(after, this.zone); ; next = addDays(next, 1)) {
      if (on(next) > after && (repeat === REPEAT.daily || weekdayOf(next) === weekdayOf(day))) return on(next)
    }
  }

  private authorisation() {
    const authorizationStatus = this.allowsNotifications === undefined ? -1 : Number(this.allowsNotifications)
    return { authorizationStatus, ios: { sound: authorizationStatus } }
  }

  private checkAuthorised() {
    if (!this.allowsNotifications) throw new Error('Source is not authorized')
  }

  private actionsOf({ ios }: Request['notification']) {
    return this.categories.find(({ id }) => id === ios?.categoryId)?.actions ?? []
  }

  private display(notification: Request['notification']) {
    const { title = '', body = '', ios } = notification
    const buttons = this.actionsOf(notification).map(action => action.title)
    this.present(notification, { title, body, buttons, sound: ios?.sound === 'default' })
  }
}

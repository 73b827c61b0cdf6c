import type { Event, Notification, TimestampTrigger } from '@notifee/react-native'
import { clockTimeAt, dayAt } from '@sklyanka/core'

export const EVENT = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 }
export const REPEAT = { none: -1, daily: 1, weekly: 2 }

export interface Request {
  notification: Notification & { id: string }
  trigger: TimestampTrigger
}

/** A notification as the person met it. */
export interface Ring {
  id: string
  at: number
  /** Like `2027-01-07 08:00`, in the zone where the phone then was. */
  localTime: string
  title: string
  body: string
  sound: boolean
  buttons: string[]
}

export interface Press {
  opensApp: boolean
  event?: Event
}

/**
 * The native half of Notifee and the system behind it. The library's own JavaScript, with its validation, runs on top.
 * Written from the library's source and the platforms' documentation, not from a phone.
 */
export abstract class FakePhone {
  abstract readonly os: 'android' | 'ios'
  /** What `NativeModules.NotifeeApiModule` offers. */
  abstract readonly native: object

  zone = 'Europe/Moscow'
  /** Undefined until the person has been asked. */
  allowsNotifications: boolean | undefined
  answerToPrompt = true
  prompts = 0
  mostPending = 0
  triggersCreated = 0
  /** Makes every attempt to arm a trigger fail. */
  isDiskFull = false
  /** What came up on the screen, as against straight into the tray. */
  readonly rings: Ring[] = []
  readonly pending = new Map<string, Request>()
  /** Events on their way to the app, which starts if it has to. */
  readonly events: Event[] = []
  protected readonly tray = new Map<string, { notification: Request['notification']; ring: Ring }>()

  abstract nextDeliveryAt(): number
  abstract travelTo(zone: string): void
  abstract deliverDue(isAppOpen: boolean): void
  /** A tap on a notification's body, or on the button with this label. */
  abstract press(id: string, button?: string): Press

  get onShow(): Ring[] {
    return [...this.tray.values()].map(({ ring }) => ring)
  }

  protected present(notification: Request['notification'], look: Omit<Ring, 'id' | 'at' | 'localTime'>, alerts = true) {
    const at = Date.now()
    const ring = {
      ...look,
      id: notification.id,
      at,
      localTime: `${dayAt(at, this.zone)} ${clockTimeAt(at, this.zone)}`,
    }
    this.tray.delete(ring.id)
    this.tray.set(ring.id, { notification, ring })
    if (alerts) this.rings.push(ring)
  }

  protected keep(request: Request) {
    if (this.isDiskFull) throw new Error('database or disk is full')
    this.pending.delete(request.notification.id)
    this.pending.set(request.notification.id, request)
    this.mostPending = Math.max(this.mostPending, this.pending.size)
    this.triggersCreated += 1
    this.post(EVENT.triggerCreated, request.notification)
  }

  protected post(type: number, notification: Notification) {
    this.events.push({ type, detail: { notification } })
  }

  protected prompt() {
    if (this.allowsNotifications !== undefined) return
    this.prompts += 1
    this.allowsNotifications = this.answerToPrompt
  }
}

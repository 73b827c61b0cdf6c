import { setImmediate } from 'node:timers/promises'
import { CONSENT_VERSION, type CabinetItem, dayAt, type Schedule, toInstant } from '@sklyanka/core'
import { FakeAndroid, FakeIphone, type FakePhone, type Ring } from '../../fakes/notifee'
import { editing, momentAt, MOSCOW, sampleItem, sampleSchedule } from '../../support/schedule-samples'
import { type AppProcess, type Screens, startAppProcess } from './app-process'

const { clearAllMockStorages } = require('@react-native-async-storage/async-storage')

export const PHONES = [
  ['Android', FakeAndroid],
  ['iOS', FakeIphone],
] as const

const SIGN_IN_REPLY = {
  accessToken: 'access',
  refreshToken: 'refresh',
  user: {
    id: 'owner',
    authId: 'owner@example.test',
    expiryWarnDays: 30,
    consentVersion: CONSENT_VERSION,
    createdAt: '2027-01-01T00:00:00.000Z',
  },
}

/** A person with a phone. Times read like `2027-01-07 08:00`, or `08:00` for today, on the phone's own clock. */
export class Owner<Phone extends FakePhone> implements Screens {
  visits: Screens['visits'] = []
  toasts: string[] = []
  questions: Screens['questions'] = []
  readonly phone: Phone
  private running: AppProcess | undefined

  private constructor(phone: Phone) {
    this.phone = phone
  }

  /** Signed in, with the app open and medicines named. */
  static async of<Phone extends FakePhone>(Model: new () => Phone, start = '2027-01-07 07:00', zone = MOSCOW) {
    jest.useFakeTimers({ now: momentAt(start, zone).now })
    clearAllMockStorages()
    const owner = new Owner(Object.assign(new Model(), { zone }))
    await owner.opensApp()
    const { defaults } = owner.app.api
    const offline = defaults.adapter
    defaults.adapter = async config => ({ data: SIGN_IN_REPLY, status: 200, statusText: '', headers: {}, config })
    await owner.does(app => app.signInWithCode('owner@example.test', '000000'))
    defaults.adapter = offline
    await owner.app.chooseMedicineNames('shown')
    return owner
  }

  get app() {
    return this.running ?? this.startProcess()
  }

  /** The dose reminders that have rung, as against notices. */
  get reminders() {
    return this.phone.rings.filter(({ buttons }) => buttons.length > 0)
  }

  get notices() {
    return this.phone.rings.filter(({ buttons }) => buttons.length === 0)
  }

  get reminderTimes() {
    return this.reminders.map(this.timeOf)
  }

  timeOf = ({ localTime }: Ring) => localTime

  /** Acts in the app, and looks at the screen for a second. */
  async does(action: (app: AppProcess) => unknown, { isLoaded = true } = {}) {
    if (this.phone instanceof FakeAndroid) this.phone.lastUsedAt = Date.now()
    if (isLoaded) await this.app.currentAccount()
    await action(this.app)
    await this.waitsUntil(Date.now() + 1000)
  }

  opensApp = () => this.does(app => app.setState('active'), { isLoaded: false })

  /** The system then ends its process. */
  async closesApp() {
    this.running?.setState('background')
    await this.settle()
    this.running = undefined
    const now = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(now)
    if (this.phone instanceof FakeAndroid) this.phone.endProcess()
  }

  schedules(schedule: Partial<Schedule> = {}, item: Partial<CabinetItem> = {}) {
    const pack = sampleItem(item)
    const plan = sampleSchedule({ itemId: pack.id, effectiveFrom: toInstant(Date.now()), ...schedule })
    return this.does(app =>
      app.household.commitChanges([
        { kind: 'cabinet', save: pack },
        { kind: 'schedules', save: plan },
      ]),
    )
  }

  edits = (change: Partial<Schedule>, id = 'plan') =>
    this.does(async app =>
      app.household.commitChanges(
        await app.changesBy(app.household, editing(change), app.household.getRecord('schedules', id)!),
      ),
    )

  /** The newest notification's body, or its button. `arrivals` is how many times the app hears of it. */
  async presses(button?: string, { arrivals = 1 } = {}) {
    const { opensApp, event } = this.phone.press(this.phone.onShow.at(-1)!.id, button)
    if (event) this.phone.events.push(...Array<typeof event>(arrivals).fill(event))
    await this.settle()
    if (opensApp) await this.opensApp()
  }

  async getsBackgroundRun({ timeout = false } = {}) {
    if (this.running) this.running.runs.running = 'run'
    else this.startProcess('run')
    this.app.startRun({ taskId: 'run', timeout })
    await this.settle()
  }

  async waitsUntil(time: string | number) {
    const end = this.instantOf(time)
    await this.settle()
    for (;;) {
      // Timers run only while the app is in sight.
      const timersAt = this.running?.isOpen() && jest.getTimerCount() > 0 ? Date.now() + 1000 : Infinity
      const next = Math.max(Date.now(), Math.min(this.phone.nextDeliveryAt(), timersAt, end))
      if (timersAt < Infinity) jest.advanceTimersByTime(next - Date.now())
      else jest.setSystemTime(next)
      if (this.phone.nextDeliveryAt() <= next) this.phone.deliverDue(this.running?.isOpen() ?? false)
      await this.settle()
      if (next >= end) return
    }
  }

  async keepsPhoneOffUntil(time: string) {
    await this.closesApp()
    if (this.phone instanceof FakeAndroid) this.phone.forceStop()
    jest.setSystemTime(this.instantOf(time))
    if (this.phone instanceof FakeAndroid) this.phone.boot()
    await this.waitsUntil(time)
  }

  async travelsTo(zone: string) {
    this.phone.travelTo(zone)
    await this.settle()
  }

  private startProcess(run?: string) {
    if (this.phone instanceof FakeAndroid) this.phone.startProcess()
    return (this.running = startAppProcess(this.phone, this, run))
  }

  private instantOf(time: string | number) {
    if (typeof time === 'number') return time
    const { zone } = this.phone
    return momentAt(time.length > 5 ? time : `${dayAt(Date.now(), zone)} ${time}`, zone).now
  }

  private async settle() {
    const tasks = this.phone instanceof FakeAndroid ? this.phone.tasks.splice(0) : []
    for (const task of tasks) {
      const { runTask } = this.app
      // The app's own first pass gets in before the task, as it may on a phone.
      await setImmediate()
      await runTask(task)
    }
    do {
      await Promise.all(this.phone.events.splice(0).map(event => this.app.receive(event)))
      await setImmediate()
    } while (this.phone.events.length > 0)
  }
}

import { type CheckResult, DAY_MS, toInstant } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { FakeAndroid, type FakePhone } from '../../fakes/notifee'
import { Owner, PHONES } from './owner'

const PACK = { gtin: '04600000000012', batch: 'A123' }
const RECALL: CheckResult = { ...PACK, verdict: 'recalled', products: [], cautions: [] }

describe.each(PHONES)('on %s', (_, Model) => {
  let owner: Owner<FakePhone>
  beforeEach(async () => {
    owner = await Owner.of<FakePhone>(Model)
  })
  const firstLines = () => owner.reminders.map(({ body }) => body.split('\n')[0]!.replaceAll('\u00a0', ' '))

  describe('a reminder’s text', () => {
    it.each(['<b>', '=1+1', 'A &amp; B <br> {{time}} $t(people.me)'])('keeps the name %s as written', async name => {
      await owner.schedules({}, { customName: name, counted: 4 })
      await owner.waitsUntil('08:00')
      await owner.presses('Taken')
      expect(firstLines()).toEqual([`${name} — 1 tablet`])
      expect(owner.notices[0]?.body).toBe(`${name}: 3\u00a0tablets left`)
    })

    it('says whose dose it is in a household, and follows a new name', async () => {
      await owner.does(app => app.household.saveRecord('people', { id: 'child', name: 'Child', tint: 'blue' }))
      await owner.schedules({ personId: 'child', note: 'after food' }, { strength: '200 mg' })
      await owner.schedules({ id: 'mine', times: ['09:00'] }, { id: 'other', customName: 'Zetalin' })
      await owner.does(app =>
        app.household.commitChanges([
          { kind: 'people', edit: app.household.getRecord('people', 'child'), set: { name: 'Daughter' } },
        ]),
      )
      await owner.waitsUntil('09:00')
      expect(firstLines()).toEqual(['Daughter: Testolin 200 mg — 1 tablet, after food', 'Me: Zetalin — 1 tablet'])
    })

    it('gives each day’s amount of a dose that steps down, and says when the pack has expired', async () => {
      const taper = { dose: 2, phases: [{ days: 1 }, { dose: 0.5, days: 2 }] }
      await owner.schedules(taper, { expiry: '2027-01-08' })
      await owner.closesApp()
      await owner.waitsUntil('2027-01-12 00:00')
      expect(firstLines()).toEqual([
        'Testolin — 2 tablets',
        'Testolin — 0.5 tablets',
        'Testolin — 0.5 tablets · This pack has expired',
      ])
    })

    it('opens with a recall that a background run has found', async () => {
      await owner.schedules({}, PACK)
      await owner.closesApp()
      owner.app.onBackgroundRun(() =>
        owner.app.rememberVerdicts(owner.app.household.account, [RECALL], toInstant(Date.now())),
      )
      await owner.getsBackgroundRun()
      expect(owner.app.runs.finished).toEqual(['run'])
      await owner.waitsUntil('08:00')
      expect(firstLines()).toEqual(['Batch recalled: Testolin. Ask your doctor or pharmacist.'])
    })

    it('and its buttons follow the language', async () => {
      await owner.schedules({ dose: 2 })
      await owner.does(app => app.useLanguageChoice.save({ choice: 'ru' }))
      await owner.closesApp()
      await owner.waitsUntil('2027-01-08 08:00')
      expect(firstLines()).toEqual(['Testolin — 2 таблетки', 'Testolin — 2 таблетки'])
      expect(owner.reminders[1]).toMatchObject({ buttons: ['Принято', 'Отложить на 10 мин'], sound: true })
    })
  })

  it('low stock is told once for each fall to the threshold', async () => {
    await owner.schedules({}, { counted: 5, lowStockAt: 3 })
    const takesOn = async (day: number) => {
      await owner.closesApp()
      await owner.waitsUntil(`2027-01-${day} 08:00`)
      await owner.presses('Taken')
    }
    for (const day of [10, 11, 12]) await takesOn(day)
    await owner.does(app =>
      app.household.commitChanges([
        { kind: 'cabinet', edit: app.household.getRecord('cabinet', 'pack'), set: { counted: 4 } },
      ]),
    )
    expect(owner.phone.onShow).toEqual([])
    await takesOn(13)
    expect(owner.notices.map(owner.timeOf)).toEqual(['2027-01-11 08:00', '2027-01-13 08:00'])
    expect(owner.notices[0]).toMatchObject({ title: 'Low stock', sound: true })
  })

  it('expiry is told by the person’s own warning period, and the notice opens the cabinet from a cold start', async () => {
    await owner.schedules({ remind: false }, { expiry: '2027-03-01' })
    await owner.does(app => app.updateProfile({ expiryWarnDays: 7 }))
    await owner.closesApp()
    await owner.waitsUntil('2027-04-01 00:00')
    expect(owner.phone.rings.map(ring => `${owner.timeOf(ring)} ${ring.title}`)).toEqual([
      '2027-02-22 10:00 Expiring on 1 March',
      '2027-03-02 10:00 Expired on 1 March',
    ])
    await owner.closesApp()
    await owner.presses()
    expect(owner.visits).toEqual([['Cabinet', { filter: 'expired' }]])
  })

  it('timed notices never crowd out a reminder, and can be called off', async () => {
    await owner.schedules({ pattern: 'every_n', everyN: 2 })
    const notice = (n: number) => ({ id: `order${n}`, title: `${n}`, body: 'Ready', at: Date.now() + n * DAY_MS })
    await owner.does(app => Promise.all(range(1, 100).map(n => app.showNotice({ ...notice(n), screen: 'Home' }))))
    await owner.does(app => app.cancelNotice('order1'))
    await owner.closesApp()
    await owner.waitsUntil('2027-01-10 12:00')
    expect(owner.reminders).toHaveLength(2)
    expect(owner.notices.map(({ title }) => title)).toEqual(['2', '3'])
  })

  describe('permission', () => {
    it('is asked for once, when a reminder is first wanted', async () => {
      expect(owner.phone.prompts).toBe(0)
      await owner.schedules()
      expect(owner.phone.prompts).toBe(1)
      expect(owner.phone.pending.size).toBeGreaterThan(0)
    })

    it('given later in the phone’s settings starts the reminders', async () => {
      owner.phone.answerToPrompt = false
      await owner.schedules()
      await owner.waitsUntil('12:00')
      owner.phone.allowsNotifications = true
      await owner.opensApp()
      await owner.waitsUntil('2027-01-08 12:00')
      expect(owner.phone.rings.map(owner.timeOf)).toEqual(['2027-01-08 08:00'])
    })
  })

  it('signing out clears all that is armed or on show', async () => {
    await owner.schedules({}, { expiry: '2027-06-01' })
    await owner.does(app => app.showNotice({ id: 'now', title: 'A', body: 'B', screen: 'Home' }))
    await owner.does(app =>
      app.showNotice({ id: 'later', title: 'A', body: 'B', screen: 'Home', at: Date.now() + DAY_MS }),
    )
    await owner.waitsUntil('08:00')
    await owner.does(app => app.endLogin())
    expect([...owner.phone.pending.keys(), ...owner.phone.onShow]).toEqual([])
  })

  it('a login that has lapsed keeps its reminders, and Taken still counts', async () => {
    await owner.schedules()
    await owner.does(() => require('@/shared/session/state').useSession.save({ lapsed: true }))
    await owner.closesApp()
    await owner.waitsUntil('2027-01-08 08:00')
    await owner.presses('Taken')
    expect(owner.app.isLoginLapsed()).toBe(true)
    expect(owner.app.household.getStock().get('pack')).toBe(19)
  })

  it('a background run that runs out of time is finished at once', async () => {
    await owner.closesApp()
    owner.app.onBackgroundRun(() => new Promise(() => {}))
    await owner.getsBackgroundRun()
    expect(owner.app.runs.finished).toEqual([])
    await owner.getsBackgroundRun({ timeout: true })
    expect(owner.app.runs.finished).toEqual(['run'])
  })

  describe('a failure', () => {
    beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}))
    afterEach(() => jest.mocked(console.warn).mockRestore())

    it('to arm is told once, and made good later', async () => {
      owner.phone.isDiskFull = true
      await owner.schedules()
      await owner.closesApp()
      await owner.getsBackgroundRun()
      await owner.getsBackgroundRun()
      expect(owner.notices).toMatchObject([{ title: 'Reminders could not be set' }])
      owner.phone.isDiskFull = false
      await owner.getsBackgroundRun()
      await owner.waitsUntil('08:00')
      expect(owner.phone.onShow).toMatchObject([{ buttons: ['Taken', 'Snooze 10 min'] }])
    })

    it('to read the records cancels nothing', async () => {
      await owner.schedules()
      await owner.closesApp()
      const disk = require('@react-native-async-storage/async-storage').createAsyncStorage('sklyanka-records-owner')
      for (const read of ['getItem', 'getMany', 'getAllKeys']) disk[read] = () => Promise.reject(new Error('I/O error'))
      await owner.opensApp()
      await owner.waitsUntil('2027-01-09 08:00')
      expect(console.warn).toHaveBeenCalled()
      expect(owner.reminders).toHaveLength(3)
      await owner.presses('Taken')
      expect(owner.toasts).toEqual([expect.stringContaining('Could not save')])
    })
  })
})

it('on Android, a press that came before the bundle had loaded still opens its screen', async () => {
  const owner = await Owner.of(FakeAndroid)
  await owner.schedules()
  await owner.waitsUntil('08:00')
  await owner.closesApp()
  await owner.presses(undefined, { arrivals: 0 })
  expect(owner.visits).toEqual([['Today']])
})

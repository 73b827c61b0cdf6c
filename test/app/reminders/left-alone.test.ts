import { addDays, DAY_MS, dayAt, slotsOn, toInstant } from '@sklyanka/core'
import { compact, range } from 'es-toolkit'
import fc from 'fast-check'
import { FakeAndroid, FakeIphone, type FakePhone } from '../../fakes/notifee'
import { anySchedule } from '../../support/schedule-samples'
import { Owner, PHONES } from './owner'

const BERLIN = 'Europe/Berlin'
const RESTART_DAY = 2
const OPEN_THE_APP = 'Open Sklyanka to keep reminders coming'

it.each([
  ['Android', 365, FakeAndroid],
  ['iOS', 120, FakeIphone],
])(
  '%s rings for every dose, on time and with sound, for %i days of flights and restarts without the app being opened',
  async (os, days, Model) => {
    const times = ['08:00', '12:00', '16:00', '20:00']
    const names = range(8).map(n => `Medicine ${n}`)
    const owner = await Owner.of<FakePhone>(Model, '2027-01-07 07:00', BERLIN)
    for (const name of names) await owner.schedules({ id: name, times }, { id: name, customName: name })
    await owner.schedules({ times: ['10:00'], pattern: 'every_n', everyN: 3 })

    for (let passed = 0; passed < days; passed += 30) {
      const dayOfMonth = (count: number) => addDays('2027-01-07', passed + count)
      await owner.closesApp()
      await owner.waitsUntil(`${dayOfMonth(0)} 21:00`)
      await owner.travelsTo('Asia/Vladivostok')
      await owner.waitsUntil(`${dayOfMonth(RESTART_DAY)} 08:02`)
      await owner.keepsPhoneOffUntil('08:05')
      await owner.waitsUntil(`${dayOfMonth(4)} 06:30`)
      await owner.travelsTo(BERLIN)
      await owner.waitsUntil(`${addDays('2027-01-07', Math.min(passed + 30, days))} 00:00`)
    }

    const due = range(days).flatMap(count =>
      // A restart empties Android's tray, so the 08:00 reminder comes once more.
      compact([...times, count % 3 === 0 && '10:00', os === 'Android' && count % 30 === RESTART_DAY && '08:05'])
        .sort()
        .map(time => `${addDays('2027-01-07', count)} ${time}`),
    )
    expect(owner.reminderTimes).toEqual(due)
    const faulty = owner.reminders.filter(
      ({ at, title, body, sound, buttons }) =>
        at % 60_000 !== 0 ||
        !sound ||
        buttons.join() !== 'Taken,Snooze 10 min' ||
        !(title.startsWith('10:00') ? ['Testolin'] : names).every(name => body.includes(name)),
    )
    expect(faulty).toEqual([])
    expect(owner.notices).toEqual([])
  },
)

it.each(PHONES)('%s stays within its cap for any schedules, and says so before one is not rung', async (os, Model) => {
  // Android's run is the shorter one only because each of its deliveries plans afresh.
  const [cap, days] = os === 'iOS' ? [64, 90] : [470, 6]
  const anyStorable = anySchedule.filter(({ startDate, endDate = startDate }) => endDate >= startDate)
  const anyFollowUp = fc.constantFrom(undefined, 20)
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(anyStorable, anyFollowUp), { minLength: 1, maxLength: 6 }), async drawn => {
      const owner = await Owner.of<FakePhone>(Model, '2027-03-25 07:10', BERLIN)
      const start = Date.now()
      const schedules = drawn.map(([schedule, followUpMinutes], n) => ({
        ...schedule,
        followUpMinutes,
        id: `Medicine ${n}`,
        itemId: `Medicine ${n}`,
        effectiveFrom: toInstant(start),
      }))
      for (const one of schedules) await owner.schedules(one, { id: one.id, customName: one.id, expiry: '2027-04-28' })
      await owner.closesApp()
      await owner.waitsUntil(start + days * DAY_MS)

      const rung = new Set(owner.reminders.flatMap(({ at, body }) => body.match(/Medicine \d/g)!.map(id => id + at)))
      const unrung = schedules
        .flatMap(one => range(days).flatMap(count => slotsOn(one, addDays(dayAt(start, BERLIN), count), BERLIN)))
        .flatMap(({ scheduleId, at }) => (rung.has(scheduleId + at) ? [] : at))
      const warning = owner.notices.findLast(({ title, sound }) => title === OPEN_THE_APP && sound)
      expect(unrung.filter(at => at <= (warning?.at ?? Infinity))).toEqual([])
      expect(owner.phone.mostPending).toBeLessThanOrEqual(cap)
    }),
    { numRuns: os === 'iOS' ? 15 : 5, endOnFailure: true },
  )
})

it('iOS goes on past its one-shots when it grants a background run now and then', async () => {
  const owner = await Owner.of(FakeIphone)
  await owner.schedules({ times: ['08:00', '14:00', '20:00'], pattern: 'cycle', cycle: { daysOn: 21, daysOff: 7 } })
  for (const fortnight of range(1, 7)) {
    await owner.closesApp()
    await owner.waitsUntil(`${addDays('2027-01-07', fortnight * 14)} 03:00`)
    await owner.getsBackgroundRun()
  }
  expect(owner.reminders).toHaveLength(3 * 21 * 3)
  expect(owner.notices).toEqual([])
})

it('iOS says when a course that it repeats has ended, and stops once the app is opened', async () => {
  const owner = await Owner.of(FakeIphone)
  await owner.schedules({ times: ['08:00', '20:00'], endDate: '2027-03-07' })
  await owner.closesApp()
  await owner.waitsUntil('2027-03-07 21:00')
  expect(owner.reminders.at(-1)?.body).toContain('last day 7 March 2027')
  expect(owner.notices).toMatchObject([{ title: 'The course ends today' }])
  await owner.presses()
  expect(owner.phone.pending.size).toBe(0)
})

describe('Android', () => {
  it('warns on the seventh day without use while battery use is restricted, and each use puts that off', async () => {
    const owner = await Owner.of(FakeAndroid)
    owner.phone.isBatteryOptimised = true
    await owner.schedules()
    await owner.closesApp()
    await owner.waitsUntil('2027-01-10 12:00')
    await owner.opensApp()
    await owner.closesApp()
    await owner.waitsUntil('2027-01-17 23:00')
    expect(owner.notices).toMatchObject([{ title: OPEN_THE_APP, sound: true }])
    expect(owner.notices.map(owner.timeOf)).toEqual(['2027-01-17 10:00'])
  })

  it('still rings without the exact-alarm permission, and on the minute once it is given', async () => {
    const owner = await Owner.of(FakeAndroid)
    owner.phone.allowsExactAlarms = false
    await owner.schedules()
    await owner.waitsUntil('12:00')
    owner.phone.allowsExactAlarms = true
    await owner.opensApp()
    await owner.waitsUntil('2027-01-08 12:00')
    expect(owner.reminderTimes).toEqual(['2027-01-07 08:09', '2027-01-08 08:00'])
  })

  it('shows a reminder that is due but not yet delivered, and shows it once', async () => {
    const owner = await Owner.of(FakeAndroid)
    owner.phone.allowsExactAlarms = false
    await owner.schedules()
    await owner.waitsUntil('08:03')
    await owner.opensApp()
    await owner.waitsUntil('12:00')
    expect(owner.reminderTimes).toEqual(['2027-01-07 08:03'])
  })

  it.each(['opensApp', 'getsBackgroundRun'] as const)(
    'sets the alarms that a force stop removed, though they are still listed, when the owner %s',
    async wakesApp => {
      const owner = await Owner.of(FakeAndroid)
      await owner.schedules()
      await owner.closesApp()
      owner.phone.forceStop()
      await owner[wakesApp]()
      await owner.closesApp()
      await owner.waitsUntil('2027-02-06 00:00')
      expect(owner.reminders).toHaveLength(30)
    },
  )

  it('goes on ringing on a phone that sleeps as soon as each reminder is shown', async () => {
    const owner = await Owner.of(FakeAndroid)
    owner.phone.sleepsOnceShown = true
    await owner.schedules()
    await owner.closesApp()
    await owner.waitsUntil('2028-01-07 07:00')
    expect(owner.reminders).toHaveLength(365)
  })

  it('lets a background run that has started the app run to its end, and asks for runs once opened', async () => {
    const owner = await Owner.of(FakeAndroid)
    await owner.closesApp()
    await owner.getsBackgroundRun()
    expect(owner.app.runs).toMatchObject({ finished: ['run'], timesConfigured: 0 })
    await owner.opensApp()
    await owner.opensApp()
    expect(owner.app.runs.timesConfigured).toBe(1)
  })

  it('keeps room on show for reminders, however many notices pile up', async () => {
    const owner = await Owner.of(FakeAndroid)
    await owner.schedules()
    for (const n of range(30))
      await owner.does(app => app.showNotice({ id: `${n}`, title: 'News', body: '', screen: 'Home' }))
    await owner.waitsUntil('08:00')
    expect(owner.reminders).toHaveLength(1)
  })

  it('arms only what has changed when a dose is taken', async () => {
    const owner = await Owner.of(FakeAndroid)
    await owner.schedules()
    const before = owner.phone.triggersCreated
    await owner.app.takeDoses(owner.app.household, ['plan_2027-01-07T08:00'])
    expect(owner.phone.triggersCreated).toBe(before)
    await owner.closesApp()
    expect(owner.phone.triggersCreated - before).toBe(3)
    await owner.waitsUntil('12:00')
    expect(owner.reminders).toEqual([])
  })
})

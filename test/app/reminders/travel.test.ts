import { MINUTE_MS } from '@sklyanka/core'
import fc from 'fast-check'
import { FakeAndroid, FakeIphone, type FakePhone } from '../../fakes/notifee'
import { MOSCOW } from '../../support/schedule-samples'
import { Owner, PHONES } from './owner'

const VLADIVOSTOK = 'Asia/Vladivostok'
const IN_DOUBT = 'That reminder may be for another day. Mark the dose in this list.'

async function traveller<Phone extends FakePhone>(Model: new () => Phone, zone: string, time: string) {
  const owner = await Owner.of(Model, '2027-01-06 07:00', zone)
  await owner.schedules({ times: [time], startDate: '2027-01-06' })
  await owner.closesApp()
  return owner
}

async function addsSecondMedicine(owner: Owner<FakePhone>) {
  await owner.schedules({ id: 'second', times: ['20:00'] }, { id: 'second', customName: 'Second' })
  await owner.closesApp()
}

const takenIds = (owner: Owner<FakePhone>) =>
  owner.app.household.getRecentDoses().flatMap(({ id, status }) => (status === 'taken' ? id : []))

describe.each(PHONES)('on %s, with the app closed,', (_, Model) => {
  it.each([
    [VLADIVOSTOK, MOSCOW, '20:00', '2027-01-07 19:00'],
    [MOSCOW, VLADIVOSTOK, '09:00', '2027-01-07 01:00'],
  ])('after a flight from %s to %s a dose rings once, at %s', async (from, to, time, landing) => {
    const owner = await traveller<FakePhone>(Model, from, time)
    await owner.waitsUntil(landing)
    await owner.closesApp()
    await owner.travelsTo(to)
    await owner.waitsUntil('2027-01-07 23:00')
    expect(owner.reminderTimes).toEqual([`2027-01-06 ${time}`, `2027-01-07 ${time}`])
  })

  it('Taken records the day that the reminder rang for, or says why not, wherever and whenever it is pressed', async () => {
    const anyZone = fc.constantFrom(MOSCOW, VLADIVOSTOK, 'Asia/Kolkata', 'America/Los_Angeles')
    const anyTime = fc.constantFrom('08:00', '20:00', '23:30')
    await fc.assert(
      fc.asyncProperty(anyZone, anyZone, anyTime, fc.nat(23), async (from, to, time, hours) => {
        const owner = await traveller<FakePhone>(Model, from, time)
        await owner.waitsUntil(`2027-01-07 ${time}`)
        await owner.waitsUntil(Date.now() + (hours * 60 + 5) * MINUTE_MS)
        const { event } = owner.phone.press(owner.phone.onShow.at(-1)!.id, 'Taken')
        owner.phone.travelTo(to)
        owner.phone.events.push(event!)
        await owner.opensApp()
        expect(takenIds(owner)).toEqual(owner.toasts.length > 0 ? [] : [`plan_2027-01-07T${time}`])
      }),
      { numRuns: 12, endOnFailure: true },
    )
  })
})

it('Android rings on landing for a dose whose time the flight has just skipped', async () => {
  const owner = await traveller(FakeAndroid, MOSCOW, '09:00')
  await owner.waitsUntil('2027-01-07 03:00')
  await owner.travelsTo(VLADIVOSTOK)
  await owner.waitsUntil('23:00')
  expect(owner.reminderTimes.slice(1)).toEqual(['2027-01-07 10:00'])
})

describe.each(PHONES)('on %s, once the app has run after a flight west,', (_, Model) => {
  let owner: Owner<FakePhone>
  async function bodiesRungInMoscow() {
    await owner.closesApp()
    await owner.waitsUntil('2027-01-07 23:00')
    const rungBefore = owner.reminders.length
    await owner.travelsTo(MOSCOW)
    await owner.getsBackgroundRun()
    await owner.closesApp()
    await owner.waitsUntil('2027-01-07 23:00')
    return owner.reminders.slice(rungBefore).map(({ body }) => body)
  }
  async function takesOneDose() {
    await owner.waitsUntil('2027-01-07 20:00')
    await owner.opensApp()
    await owner.does(app => app.takeDoses(app.household, ['plan_2027-01-07T20:00']))
  }
  beforeEach(async () => void (owner = await traveller<FakePhone>(Model, VLADIVOSTOK, '20:00')))

  it('a taken dose does not ring again, and the next day’s rings', async () => {
    await takesOneDose()
    expect(await bodiesRungInMoscow()).toEqual([])
    await owner.waitsUntil('2027-01-08 23:00')
    expect(owner.reminderTimes.at(-1)).toBe('2027-01-08 20:00')
  })

  it('a taken dose is left out of the reminder of one that shares its time', async () => {
    await addsSecondMedicine(owner)
    await takesOneDose()
    const [body, ...more] = await bodiesRungInMoscow()
    expect([body.match(/^.*(?= — )/gm), more]).toEqual([[expect.stringContaining('Second')], []])
  })

  it('an unmarked dose rings again, and says that it may have been taken', async () => {
    expect(await bodiesRungInMoscow()).toEqual([expect.stringContaining('already took the dose of 7 January')])
    await owner.presses('Taken')
    await owner.closesApp()
    await owner.waitsUntil('2027-01-08 20:00')
    expect(owner.reminders.at(-1).body).not.toContain('time zone')
  })
})

describe('Taken on an iOS repeat', () => {
  it.each([
    [MOSCOW, '2027-01-07 20:00'],
    ['America/Los_Angeles', '2027-01-08 03:00'],
  ])('that rang again in %s records no second dose, and says when the first was taken', async (zone, pressedAt) => {
    const owner = await traveller(FakeIphone, VLADIVOSTOK, '20:00')
    await owner.waitsUntil('2027-01-07 20:00')
    await owner.presses('Taken')
    await owner.closesApp()
    await owner.travelsTo(zone)
    await owner.waitsUntil(pressedAt)
    await owner.presses('Taken')
    expect(takenIds(owner)).toEqual(['plan_2027-01-07T20:00'])
    expect(owner.toasts).toEqual([expect.stringMatching(/Already taken: .*(today at 13:00|yesterday at 02:00)/)])
  })

  it('for two medicines, one of them taken, says so and has the other confirmed', async () => {
    const owner = await traveller(FakeIphone, VLADIVOSTOK, '20:00')
    await addsSecondMedicine(owner)
    await owner.waitsUntil('2027-01-07 20:00')
    await owner.does(app => app.takeDoses(app.household, ['plan_2027-01-07T20:00']))
    await owner.closesApp()
    await owner.travelsTo(MOSCOW)
    await owner.waitsUntil('2027-01-07 20:00')
    await owner.presses('Taken')
    expect(owner.toasts).toEqual([expect.stringContaining('Already taken')])
    expect(owner.visits.at(-1)).toEqual(['Today', { confirmDoseIds: ['second_2027-01-07T20:00'] }])
  })

  it.each([
    ['yesterday’s', VLADIVOSTOK, MOSCOW, '2027-01-07 22:00'],
    ['tomorrow’s', MOSCOW, VLADIVOSTOK, '2027-01-08 14:00'],
  ])('that rang before a flight does not record %s dose', async (_, from, to, landing) => {
    const owner = await traveller(FakeIphone, from, '20:00')
    await owner.waitsUntil(landing)
    await owner.travelsTo(to)
    await owner.presses('Taken')
    expect([takenIds(owner), owner.toasts, owner.visits]).toEqual([[], [IN_DOUBT], [['Today']]])
  })

  it('that rang on a trip east, with the app closed throughout, does not record yesterday’s dose', async () => {
    const owner = await traveller(FakeIphone, MOSCOW, '20:00')
    await owner.travelsTo(VLADIVOSTOK)
    await owner.waitsUntil('2027-01-07 22:00')
    await owner.travelsTo(MOSCOW)
    await owner.presses('Taken')
    expect([takenIds(owner), owner.toasts]).toEqual([[], [IN_DOUBT]])
  })
})

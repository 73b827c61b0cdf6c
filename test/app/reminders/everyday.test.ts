import type { FakePhone } from '../../fakes/notifee'
import { Owner, PHONES } from './owner'

const AT_NINE = { times: ['09:00'] }
const TODAYS_DOSE = 'plan_2027-01-07T09:00'

describe.each(PHONES)('on %s', (os, Model) => {
  const ownerAt = (start?: string, zone?: string) => Owner.of<FakePhone>(Model, start, zone)

  async function remindedAtNine(...args: Parameters<Owner<FakePhone>['schedules']>) {
    const owner = await ownerAt()
    await owner.schedules({ ...AT_NINE, ...args[0] }, args[1])
    await owner.closesApp()
    await owner.waitsUntil('09:00')
    await owner.closesApp()
    return owner
  }

  describe('a reminder', () => {
    it('keeps to the wall clock when the clocks go forward', async () => {
      const owner = await ownerAt('2027-03-26 12:00', 'Europe/Berlin')
      await owner.schedules()
      await owner.closesApp()
      await owner.waitsUntil('2027-03-28 12:00')
      expect(owner.reminders.map(({ at }) => at)).toEqual(['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map(Date.parse))
    })

    it.each([
      ['2027-03-27', '2027-03-28 03:30', '2027-03-29 02:30'],
      ['2027-10-30', '2027-10-31 02:30', '2027-11-01 02:30'],
    ])('for 02:30 rings once in the night after %s', async (eve, ...rings) => {
      const owner = await ownerAt(`${eve} 12:00`, 'Europe/Berlin')
      await owner.schedules({ times: ['02:30'] })
      await owner.closesApp()
      await owner.waitsUntil(rings[1]!)
      expect(owner.reminderTimes).toEqual(rings)
    })

    it('comes next at 08:00 local after a dose in Moscow and a flight to Vladivostok', async () => {
      const owner = await ownerAt()
      await owner.schedules()
      await owner.waitsUntil('08:00')
      await owner.presses('Taken')
      owner.phone.zone = 'Asia/Vladivostok'
      await owner.opensApp()
      await owner.waitsUntil('2027-01-08 23:00')
      expect(owner.reminderTimes.slice(1)).toEqual(['2027-01-08 08:00'])
      expect(owner.app.household.getRecentDoses()).toMatchObject([{ status: 'taken' }])
    })

    it('waits for the start date', async () => {
      const owner = await remindedAtNine({ startDate: '2027-01-15' })
      await owner.waitsUntil('2027-01-15 12:00')
      expect(owner.phone.rings.map(owner.timeOf)).toEqual(['2027-01-15 09:00'])
    })

    it('rings on the fifteenth day with the app closed', async () => {
      const owner = await remindedAtNine({
        times: ['01:00', '04:00', '09:00', '11:00', '13:00', '16:00', '19:00', '22:00'],
      })
      await owner.waitsUntil('2027-01-22 23:00')
      expect(owner.reminderTimes.filter(time => time.startsWith('2027-01-22'))).toHaveLength(8)
    })

    it('is shown once after a restart that spans its time', async () => {
      const owner = await ownerAt('2027-01-07 08:50')
      await owner.schedules(AT_NINE)
      await owner.keepsPhoneOffUntil('09:10')
      await owner.opensApp()
      await owner.waitsUntil('12:00')
      expect(owner.phone.rings.map(owner.timeOf)).toEqual(['2027-01-07 09:10'])
    })

    it('is withdrawn when it comes hours late', async () => {
      const owner = await ownerAt()
      await owner.schedules({ ...AT_NINE, endDate: '2027-01-20' })
      await owner.keepsPhoneOffUntil('2027-01-09 15:00')
      if (os === 'iOS') await owner.opensApp()
      expect(owner.phone.onShow).toMatchObject([{ title: 'Some reminders could not ring on time' }])
    })

    it('stays on show for hours when it came on time, until the dose is marked', async () => {
      const owner = await remindedAtNine()
      await owner.waitsUntil('15:00')
      await owner.opensApp()
      expect(owner.phone.onShow).toEqual(owner.reminders)
      await owner.does(app => app.takeDoses(app.household, [TODAYS_DOSE]))
      expect(owner.phone.onShow).toEqual([])
    })

    it('rings only at its new time once moved', async () => {
      const owner = await ownerAt()
      await owner.schedules({ times: ['16:00'] })
      await owner.edits({ times: ['17:50'] })
      await owner.waitsUntil('2027-01-08 23:00')
      expect(owner.reminderTimes).toEqual(['2027-01-07 17:50', '2027-01-08 17:50'])
    })

    it('is followed by a second only while the dose is not marked', async () => {
      const owner = await remindedAtNine({ followUpMinutes: 30 })
      await owner.waitsUntil('2027-01-08 09:05')
      await owner.presses('Taken')
      await owner.waitsUntil('12:00')
      expect(owner.reminderTimes).toEqual(['2027-01-07 09:00', '2027-01-07 09:30', '2027-01-08 09:00'])
    })
  })

  describe('Snooze', () => {
    it('rings once, ten minutes on, through a second arrival, an edit and a restart of the app', async () => {
      const owner = await remindedAtNine()
      await owner.presses('Snooze 10 min', { arrivals: 2 })
      expect(owner.app.isOpen()).toBe(true)
      expect(owner).toMatchObject({ visits: [['Today']], toasts: ['We will remind you again at 09:10'] })
      await owner.closesApp()
      await owner.waitsUntil('09:03')
      await owner.opensApp()
      await owner.edits({ note: 'after food' })
      await owner.waitsUntil('2027-01-08 12:00')
      expect(owner.reminderTimes).toEqual(['2027-01-07 09:00', '2027-01-07 09:10', '2027-01-08 09:00'])
    })

    it('can be snoozed again, and then taken', async () => {
      const owner = await remindedAtNine()
      await owner.presses('Snooze 10 min')
      await owner.waitsUntil('09:11')
      await owner.presses('Snooze 10 min')
      await owner.waitsUntil('09:30')
      await owner.presses('Taken')
      expect(owner.reminderTimes.at(-1)).toBe('2027-01-07 09:21')
      expect(owner.app.household.getStock().get('pack')).toBe(19)
    })

    it('goes with every other trigger on a pause', async () => {
      const owner = await remindedAtNine({ followUpMinutes: 30 })
      await owner.presses('Snooze 10 min')
      await owner.does(app => app.setPaused(app.household, app.household.getRecord('schedules', 'plan')!, true))
      expect(owner.phone.pending.size).toBe(0)
    })

    it('is called off when the dose is marked in the app', async () => {
      const owner = await remindedAtNine()
      await owner.presses('Snooze 10 min')
      await owner.does(app => app.skipDoses(app.household, [TODAYS_DOSE]))
      await owner.waitsUntil('12:00')
      expect(owner.reminders).toHaveLength(1)
    })
  })

  describe('Taken', () => {
    it('counts once from a cold start, however often it arrives, and leaves tomorrow armed', async () => {
      const owner = await remindedAtNine({ dose: 2 })
      await owner.presses('Taken', { arrivals: 2 })
      expect(owner.app.isOpen()).toBe(true)
      expect(owner.visits).toEqual([['Today']])
      await owner.closesApp()
      await owner.waitsUntil('2027-01-08 09:00')
      await owner.opensApp()
      expect(owner.app.household.getStock().get('pack')).toBe(18)
      expect(owner.reminders).toHaveLength(2)
    })

    it('is recorded from an empty pack, which goes on reminding as "Out of stock"', async () => {
      const owner = await remindedAtNine({}, { counted: 0 })
      await owner.presses('Taken')
      await owner.waitsUntil('2027-01-08 09:00')
      expect(owner.app.household.getRecentDoses()).toMatchObject([{ id: TODAYS_DOSE, status: 'taken' }])
      expect(owner.app.household.getStock().get('pack')).toBe(0)
      expect(owner.reminders[1]?.body).toContain('Out of stock')
    })

    it('after midnight is for the evening before', async () => {
      const owner = await remindedAtNine({ times: ['23:00'] })
      await owner.waitsUntil('2027-01-08 00:20')
      await owner.presses('Taken')
      await owner.waitsUntil('23:00')
      expect(owner.app.household.getRecentDoses()).toMatchObject([{ id: 'plan_2027-01-07T23:00', status: 'taken' }])
      expect(owner.reminderTimes.at(-1)).toBe('2027-01-08 23:00')
    })

    it('asks which, for several medicines', async () => {
      const owner = await ownerAt()
      await owner.schedules(AT_NINE)
      await owner.schedules({ ...AT_NINE, id: 'second' }, { id: 'other', customName: 'Zetalin' })
      await owner.waitsUntil('09:00')
      await owner.closesApp()
      await owner.presses('Taken')
      expect(owner.visits.at(-1)).toEqual(['Today', { confirmDoseIds: [TODAYS_DOSE, 'second_2027-01-07T09:00'] }])
      expect(owner.app.household.getRecentDoses()).toEqual([])
    })

    it('on a reminder left for days records nothing, and says so', async () => {
      const owner = await remindedAtNine({ pattern: 'every_n', everyN: 5 })
      await owner.waitsUntil('2027-01-10 09:00')
      await owner.presses('Taken')
      expect(owner.app.household.getRecentDoses()).toEqual([])
      expect(owner.toasts).toEqual(['That dose is already marked, or can no longer be changed'])
    })
  })

  it('a tap on the body opens Today and marks nothing', async () => {
    const owner = await remindedAtNine()
    await owner.presses()
    expect(owner.visits).toEqual([['Today']])
    expect(owner.app.household.getRecentDoses()).toEqual([])
  })
})

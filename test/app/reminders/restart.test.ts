import { HOUR_MS } from '@sklyanka/core'
import { FakeAndroid } from '../../fakes/notifee'
import { Owner } from './owner'

const NOT_MARKED = { title: '7 January, 09:00 · Dose not marked', buttons: ['Taken', 'Snooze 10 min'] }

describe('on Android, a reminder that rang at 09:00', () => {
  let owner: Owner<FakeAndroid>
  beforeEach(async () => {
    owner = await Owner.of(FakeAndroid)
    await owner.schedules({ times: ['09:00'], endDate: '2027-01-09' })
    await owner.closesApp()
    await owner.waitsUntil('09:01')
    await owner.closesApp()
  })

  it('rings once more after a restart, and can then be taken', async () => {
    await owner.keepsPhoneOffUntil('09:05')
    await owner.getsBackgroundRun()
    expect(owner.reminderTimes).toEqual(['2027-01-07 09:00', '2027-01-07 09:05'])
    expect(owner.phone.onShow).toMatchObject([NOT_MARKED])
    await owner.presses('Taken')
    expect(owner.app.household.getStock().get('pack')).toBe(19)
    expect(owner.phone.onShow).toEqual([])
  })

  it('comes back without a sound after a restart in the night, until a day has passed', async () => {
    await owner.keepsPhoneOffUntil('2027-01-08 03:00')
    expect(owner.phone.rings).toHaveLength(1)
    expect(owner.phone.onShow).toMatchObject([NOT_MARKED])
    await owner.waitsUntil('09:00')
    expect(owner.phone.onShow).toMatchObject([{ id: 'dose/2027-01-08/09:00' }])
  })

  it('comes back without a sound after an update of the app', async () => {
    owner.phone.updateApp()
    await owner.waitsUntil('09:05')
    expect(owner.phone.onShow).toMatchObject([{ ...NOT_MARKED, sound: false }])
  })

  it('comes back at the next pass on a phone that withholds autostart', async () => {
    owner.phone.allowsAutostart = false
    await owner.keepsPhoneOffUntil('09:05')
    expect(owner.phone.onShow).toEqual([])
    await owner.getsBackgroundRun()
    expect(owner.phone.onShow).toMatchObject([NOT_MARKED])
  })

  it('comes back after a restart once its snooze has rung, and not before', async () => {
    await owner.presses('Snooze 10 min')
    await owner.keepsPhoneOffUntil('09:05')
    expect(owner.phone.onShow).toEqual([])
    await owner.waitsUntil('09:12')
    await owner.keepsPhoneOffUntil('09:15')
    expect(owner.reminderTimes.map(time => time.slice(11))).toEqual(['09:00', '09:11', '09:15'])
  })

  it.each([
    ['swiped away', () => owner.phone.swipeAway('dose/2027-01-07/09:00')],
    ['tapped', () => owner.presses()],
    [
      'marked in the app and undone',
      async () => {
        await owner.opensApp()
        await owner.does(app => app.takeDoses(app.household, ['plan_2027-01-07T09:00']))
        await owner.does(app => app.undoDoses(app.household, ['plan_2027-01-07T09:00']))
      },
    ],
  ])('does not come back once %s', async (_, act) => {
    await act()
    await owner.keepsPhoneOffUntil('09:05')
    expect([owner.phone.onShow, owner.phone.rings.length]).toEqual([[], 1])
  })

  it('opens no screen by being swiped away', async () => {
    owner.phone.swipeAway('dose/2027-01-07/09:00')
    await owner.waitsUntil('09:05')
    expect(owner.visits).toEqual([])
  })

  it('is not offered over and over to a phone that blocks it', async () => {
    owner.phone.channels.get('unmarked')!.importance = 0
    owner.phone.forceStop()
    const display = jest.spyOn(owner.phone.native, 'displayNotification')
    await owner.opensApp()
    expect(display).toHaveBeenCalledTimes(1)
  })

  it('rings again at 09:00 when the clock turns out to have been two hours fast', async () => {
    owner.phone.setClock(Date.now() - 2 * HOUR_MS)
    await owner.waitsUntil('08:00')
    expect(owner.phone.onShow).toEqual([])
    await owner.waitsUntil('12:00')
    expect(owner.reminderTimes).toEqual(['2027-01-07 09:00', '2027-01-07 09:00'])
  })
})

it('a phone that joins a household shows no reminder for the doses due before it did', async () => {
  const owner = await Owner.of(FakeAndroid, '2027-01-07 12:00')
  await owner.schedules({ effectiveFrom: '2027-01-01T00:00:00.000Z' })
  await owner.keepsPhoneOffUntil('12:05')
  expect(owner.phone.onShow).toEqual([])
})

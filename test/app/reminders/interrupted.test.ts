import { editSchedule, type Schedule } from '@sklyanka/core'
import { FakeAndroid, FakeIphone, type FakePhone } from '../../fakes/notifee'
import { editing, sampleItem, sampleSchedule } from '../../support/schedule-samples'
import type { AppProcess } from './app-process'
import { Owner, PHONES } from './owner'

const TODAYS_DOSE = 'plan_2027-01-07T08:00'

const savesInEditor = async (app: AppProcess, change: Partial<Schedule>) =>
  app.commitSchedule(
    app.household,
    await app.changesBy(app.household, editing(change), app.household.getRecord('schedules', 'plan')!),
  )

describe.each(PHONES)('on %s', (_, Model) => {
  let owner: Owner<FakePhone>
  beforeEach(async () => {
    owner = await Owner.of<FakePhone>(Model)
    await owner.schedules()
  })

  it('killing the app the moment a schedule is saved loses no reminder', async () => {
    await savesInEditor(owner.app, { times: ['09:00'] })
    owner.app.diesAfter(0)
    await owner.closesApp()
    await owner.waitsUntil('2027-02-16 00:00')
    expect(owner.reminderTimes.map(time => time.slice(11))).toEqual(Array(40).fill('09:00'))
  })

  it('an undo that reaches the disk after the app has left the screen arms its reminder again', async () => {
    await owner.does(app => app.takeDoses(app.household, [TODAYS_DOSE]))
    const undoing = owner.app.undoDoses(owner.app.household, [TODAYS_DOSE])
    owner.app.setState('background')
    await undoing
    await owner.waitsUntil('12:00')
    expect(owner.reminderTimes).toEqual(['2027-01-07 08:00'])
  })

  it('a schedule that reaches a process with no screen is armed, though no timer runs there', async () => {
    await owner.closesApp()
    await owner.app.currentAccount()
    await owner.app.household.mergeRecords({ schedules: [sampleSchedule({ id: 'synced', times: ['07:30'] })] })
    await owner.waitsUntil('07:45')
    expect(owner.reminderTimes).toEqual(['2027-01-07 07:30'])
  })

  it('a dose moved to a time that has passed rings once more at its old time', async () => {
    await owner.edits({ times: ['06:00'] })
    await owner.closesApp()
    await owner.waitsUntil('2027-01-08 23:00')
    expect(owner.reminderTimes).toEqual(['2027-01-07 08:00', '2027-01-08 06:00'])
  })

  it('Taken counts when a sync that moves the time gets in before the press', async () => {
    const schedule = owner.app.household.getRecord('schedules', 'plan')!
    const moment = { now: Date.now(), zone: owner.phone.zone }
    const theirs = editSchedule({ schedule, doses: [] }, { ...schedule, times: ['09:00'] }, moment)
    await owner.waitsUntil('08:00')
    const { event } = owner.phone.press(owner.phone.onShow[0]!.id, 'Taken')
    await owner.does(app => app.household.commitChanges([{ kind: 'schedules', edit: schedule, set: theirs }]))
    owner.phone.events.push(event!)
    await owner.waitsUntil('12:00')
    expect(owner.app.household.getStock().get('pack')).toBe(19)
    expect(owner.reminders).toHaveLength(1)
  })

  it('a snoozed dose keeps its medicine and unit when the schedule changes to another', async () => {
    await owner.waitsUntil('08:00')
    await owner.presses('Snooze 10 min')
    await owner.does(app =>
      app.household.saveRecord('cabinet', sampleItem({ id: 'drops', customName: 'Probazol', unit: 'drop' })),
    )
    await owner.edits({ itemId: 'drops', dose: 20, medicineChangedAt: new Date().toISOString() })
    await owner.waitsUntil('08:15')
    expect(owner.reminders[1]?.body).toBe('Testolin — 1\u00a0tablet')
  })

  it('a snooze that comes hours late is withdrawn', async () => {
    await owner.waitsUntil('08:00')
    await owner.presses('Snooze 10 min')
    await owner.keepsPhoneOffUntil('19:00')
    await owner.opensApp()
    expect(owner.phone.onShow).toMatchObject([{ title: 'Some reminders could not ring on time' }])
  })

  it('a reminder that a flight east brings close to the last dose says so', async () => {
    await owner.edits({ times: ['08:00', '20:00'], pattern: 'cycle', cycle: { daysOn: 21, daysOff: 7 } })
    await owner.waitsUntil('08:00')
    await owner.presses('Taken')
    owner.phone.zone = 'Asia/Vladivostok'
    await owner.getsBackgroundRun()
    await owner.waitsUntil('2027-01-08 08:00')
    expect(owner.reminders.map(({ body }) => body.split(' · ')[1])).toEqual([
      undefined,
      'Sooner than usual: previous dose 7 January, 15:00',
      undefined,
    ])
  })
})

it.each([0, 8, 9, 20, 29])('Android, killed after %i native calls of a save, goes on ringing', async calls => {
  const owner = await Owner.of(FakeAndroid)
  await owner.schedules()
  owner.app.diesAfter(calls)
  void savesInEditor(owner.app, { times: ['09:00'] })
  await owner.closesApp()
  await owner.waitsUntil('2027-02-01 00:00')
  expect(owner.reminderTimes.filter(time => time.endsWith('09:00'))).toHaveLength(25)
})

it('iOS rings again when notifications are switched back on, with the app still closed', async () => {
  const owner = await Owner.of(FakeIphone)
  await owner.schedules()
  await owner.closesApp()
  owner.phone.allowsNotifications = false
  await owner.getsBackgroundRun()
  await owner.closesApp()
  owner.phone.allowsNotifications = true
  await owner.waitsUntil('08:00')
  expect(owner.reminders).toHaveLength(1)
})

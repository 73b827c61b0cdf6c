import { addDays, pauseSchedule, resumeSchedule, weekdayOf } from '@sklyanka/core'
import { range } from 'es-toolkit'
import type { FakePhone } from '../../fakes/notifee'
import { Owner, PHONES } from './owner'

describe.each(PHONES)('on %s', (_os, Model) => {
  let owner: Owner<FakePhone>
  const heard = () =>
    owner.reminders.map(({ localTime, body }) => `${localTime} ${body.split('\n')[0]}`.replace(/\s/g, ' '))

  async function leavesItUntil(time: string) {
    await owner.closesApp()
    await owner.waitsUntil(time)
  }

  beforeEach(async () => {
    owner = await Owner.of<FakePhone>(Model)
  })

  it('each weekday is told its own amount, for longer than iOS has one-shots', async () => {
    await owner.schedules({ dose: 1.5, doseByWeekday: { 1: 2, 5: 1 / 3 }, meal: 'with' })
    await leavesItUntil(`${addDays('2027-01-07', 70)} 00:00`)
    const days = range(70).map(count => addDays('2027-01-07', count))
    expect(heard()).toEqual(
      days.map(day => `${day} 08:00 Testolin — ${{ 1: 2, 5: '⅓' }[weekdayOf(day)] ?? 1.5} tablets, with food`),
    )
  })

  it('a dose on the 31st rings on the last day of a shorter month', async () => {
    await owner.schedules({ pattern: 'monthly', monthly: { day: 31, every: 1 } })
    await leavesItUntil('2027-05-01 00:00')
    expect(owner.reminderTimes).toEqual(['01-31', '02-28', '03-31', '04-30'].map(day => `2027-${day} 08:00`))
  })

  it('a paused taper rings again where it stopped, and then ends', async () => {
    const applies = rule =>
      owner.does(async ({ household, changesBy }) =>
        household.commitChanges(await changesBy(household, rule, household.getRecord('schedules', 'plan')!)),
      )
    await owner.schedules({ dose: 4, phases: [{ days: 2 }, { dose: 3, days: 1 }, { dose: 2, days: 1 }] })
    for (const [time, rule] of [
      ['2027-01-07 12:00', pauseSchedule],
      ['2027-01-12 12:00', resumeSchedule],
    ]) {
      await leavesItUntil(time)
      await owner.opensApp()
      await applies(rule)
    }
    await leavesItUntil('2027-01-20 00:00')
    expect(heard()).toEqual(
      [
        ['07', 4],
        ['13', 4],
        ['14', 3],
        ['15', 2],
      ].map(([day, dose]) => `2027-01-${day} 08:00 Testolin — ${dose} tablets`),
    )
  })

  it('Taken on a snoozed reminder hours later means now, and the next one warns of the gap', async () => {
    await owner.schedules({ times: ['08:00', '14:00', '20:00'] })
    await leavesItUntil('08:00')
    await owner.presses('Snooze 10 min')
    await leavesItUntil('13:41')
    await owner.presses('Taken')
    await leavesItUntil('14:00')
    expect(owner.reminders.at(-1)?.body).toContain('Sooner than usual: previous dose 7 January, 13:41')
  })

  it('a pack added two days before its expiry is warned of ahead', async () => {
    await owner.schedules({ remind: false }, { expiry: '2027-01-09', countedAt: undefined })
    await leavesItUntil('2027-01-09 00:00')
    expect(owner.notices).toMatchObject([{ localTime: '2027-01-08 10:00', body: 'Testolin' }])
  })
})

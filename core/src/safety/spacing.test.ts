import fc from 'fast-check'
import { Diary } from '../../../test/support/diary'
import { anyMoment, anySchedule, momentAt, sampleItem } from '../../../test/support/schedule-samples'
import type { Schedule } from '../records'
import { asNeededDose, editSchedule } from '../schedules'
import { toInstant } from '../time'
import { dosesCrowdedBy, lastIntakeOf } from './spacing'

const inJanuary = (time: string) => momentAt(`2027-01-${time}`).now

function crowdedBy(diary: Diary, fields: Partial<Schedule>) {
  const { schedule, doses, moment } = diary
  return dosesCrowdedBy(schedule, editSchedule(diary, { ...schedule, ...fields }, moment), doses, moment)
}

const takenAt = (time: string, fields: Partial<Schedule> = {}) =>
  new Diary({ times: [time], ...fields }).at(`07 ${time}`).answer(`07 ${time}`)

describe('an edit crowds two doses', () => {
  it('when an evening dose, marked or just due, moves to the morning', () => {
    const pair = ['07 22:00', '08 06:00'].map(inJanuary)
    expect(crowdedBy(takenAt('22:00'), { times: ['06:00'] })).toEqual(pair)
    expect(crowdedBy(new Diary({ times: ['22:00'] }).at('07 22:05'), { times: ['06:00'] })).toEqual(pair)
    expect(crowdedBy(new Diary({ times: ['22:00'] }).at('07 12:00'), { times: ['06:00'] })).toEqual(pair)
  })

  it('when a weekly dose moves to the next weekday', () => {
    const diary = takenAt('08:00', { pattern: 'weekdays', weekdays: [4] })
    expect(crowdedBy(diary, { weekdays: [5] })).toEqual(['07 08:00', '08 08:00'].map(inJanuary))
    expect(crowdedBy(diary, { weekdays: [3] })).toBeUndefined()
  })

  it('but not when a due dose is put off, or a night dose moves past midnight', () => {
    expect(crowdedBy(new Diary().at('07 08:05'), { times: ['09:00'] })).toBeUndefined()
    expect(crowdedBy(takenAt('23:00'), { times: ['00:30'] })).toBeUndefined()
  })

  it('and never when it leaves days and times alone', () => {
    fc.assert(
      fc.property(anySchedule, anyMoment, (schedule, moment) => {
        const diary = Object.assign(new Diary(schedule), { moment })
        diary.store(asNeededDose({ id: 'extra', item: sampleItem(), amount: 1 }, toInstant(moment.now)))
        expect(crowdedBy(diary, { note: 'after food' })).toBeUndefined()
      }),
    )
  })
})

it('a dose taken as needed counts as the last intake only for its own person', () => {
  const diary = new Diary({ times: ['08:00', '20:00'] }).at('07 07:00')
  diary.store(asNeededDose({ id: 'extra', item: sampleItem(), amount: 1 }, toInstant(diary.moment.now)))
  expect(lastIntakeOf(diary.schedule, diary.doses)).toEqual({
    at: inJanuary('07 07:00'),
    closeUntil: inJanuary('07 13:00'),
  })
  expect(lastIntakeOf({ ...diary.schedule, personId: 'child' }, diary.doses)).toBeUndefined()
})

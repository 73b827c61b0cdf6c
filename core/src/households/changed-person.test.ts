import { doseTakenAt } from '../../../test/support/record-samples'
import { sampleSchedule } from '../../../test/support/schedule-samples'
import { changedFrom } from '../schedules/versions'
import { judgeDoses } from './care-alerts'
import { erasureOf } from './erase-person'
import { FOUNDER } from './members'

const at = (time: string) => ({ now: Date.parse(`2027-01-07T${time}:00+03:00`), zone: 'Europe/Moscow' })

describe("a schedule that was the founder's until 08:10", () => {
  const before = sampleSchedule({ startDate: '2027-01-07', times: ['08:00', '09:00'] })
  const schedule = changedFrom(before, { ...before, personId: 'mum' }, at('08:10'))

  it.each([
    [FOUNDER, '08:00'],
    ['mum', '09:00'],
  ])('alerts the carer of "%s" to the dose at %s alone', (personId, time) => {
    const { unconfirmed } = judgeDoses(
      { schedules: [schedule], doses: [] },
      { personId, delayMinutes: 30 },
      at('10:00'),
    )
    expect(unconfirmed).toMatchObject([{ time }])
  })

  it.each([
    [FOUNDER, 'dose-1'],
    ['mum', 'plan'],
  ])('loses, with the account of "%s", only %s', (personId, erasedId) => {
    const dose = doseTakenAt(1, { dueAt: new Date(at('08:00').now).toISOString() })
    const stored = [
      { kind: 'schedules', record: schedule },
      { kind: 'doses', record: dose },
    ]
    const erasure = erasureOf({ userId: 'user', personIds: [personId] }, stored, '2027-01-08T00:00:00.000Z')
    expect(erasure.map(({ record }) => record.id)).toEqual([erasedId])
  })
})

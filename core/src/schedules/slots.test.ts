import fc from 'fast-check'
import { anyMoment, anySchedule, momentAt, MOSCOW, sampleSchedule } from '../../../test/support/schedule-samples'
import { recordIdSchema, type Schedule } from '../records'
import { addDays, toInstant } from '../time'
import { doseIdOf, readDoseId } from './dose-id'
import { slotsFrom, slotsOn } from './slots'

const januaryOf = (fields: Partial<Schedule>) => [
  ...slotsFrom(sampleSchedule({ endDate: '2027-01-31', ...fields }), momentAt('2027-01-07 00:00').now, MOSCOW),
]
const datesOf = (fields: Partial<Schedule>) => januaryOf(fields).map(slot => Number(slot.day.slice(8)))

describe('the days of a schedule', () => {
  it('has nothing before its start, and includes its end date', () => {
    expect(datesOf({ startDate: '2027-01-15', endDate: '2027-01-17' })).toEqual([15, 16, 17])
  })

  it('counts every N days from the start date, not from today', () => {
    expect(datesOf({ pattern: 'every_n', everyN: 10, startDate: '2026-12-30' })).toEqual([9, 19, 29])
  })

  it('keeps to the chosen weekdays, and ends at once with none', () => {
    expect(datesOf({ pattern: 'weekdays', weekdays: [7, 1] })).toEqual([10, 11, 17, 18, 24, 25, 31])
    expect(datesOf({ pattern: 'weekdays', weekdays: [], endDate: undefined })).toEqual([])
  })

  it('rests for 7 days after 21', () => {
    const cycle = { daysOn: 21, daysOff: 7 }
    expect(datesOf({ pattern: 'cycle', cycle, startDate: '2026-12-20', endDate: '2027-01-18' })).toEqual([
      7, 8, 9, 17, 18,
    ])
  })

  it.each([
    ['2027-02-01', 1, 1, '02-01 03-01 04-01 05-01 06-01 07-01 08-01'],
    ['2027-01-07', 31, 1, '01-31 02-28 03-31 04-30 05-31 06-30 07-31'],
    ['2027-01-07', 5, 3, '02-05 05-05'],
  ])('from %s on day %i of every %i months has %s', (startDate, day, every, days) => {
    const slots = januaryOf({ startDate, pattern: 'monthly', monthly: { day, every }, endDate: '2027-08-01' })
    expect(slots.map(slot => slot.day.slice(5)).join(' ')).toBe(days)
  })

  it.each(['paused', 'ended'] as const)('has none while %s', state => {
    expect(datesOf({ state })).toEqual([])
  })
})

describe('the doses of a day', () => {
  it('gives each time its own amount until a phase replaces them', () => {
    const phases = [{ days: 1 }, { dose: 0.5, days: 1 }, { dose: 0.25, days: 1 }]
    const slots = januaryOf({ times: ['20:00', '08:00'], doseByTime: { '20:00': 2 }, phases })
    expect(slots.map(slot => slot.amount)).toEqual([1, 2, 0.5, 0.5, 0.25, 0.25])
  })

  it('gives each weekday its own amount', () => {
    const slots = januaryOf({ dose: 1.5, doseByWeekday: { 1: 1, 5: 0.75 }, endDate: '2027-01-13' })
    expect(slots.map(slot => slot.amount)).toEqual([1.5, 0.75, 1.5, 1.5, 1, 1.5, 1.5])
  })

  it('starts at effectiveFrom and ignores a repeated time', () => {
    const effectiveFrom = toInstant(momentAt('2027-01-07 15:00').now)
    const slots = januaryOf({
      times: ['08:00', '20:00', '08:00'],
      effectiveFrom,
      endDate: '2027-01-07',
    })
    expect(slots.map(slot => slot.id)).toEqual(['plan_2027-01-07T20:00'])
  })

  it('reads the same lazily as day by day, in order and without repeats', () => {
    fc.assert(
      fc.property(anySchedule, anyMoment, (endless, { now, zone }) => {
        const schedule = { ...endless, endDate: '2027-04-10' }
        const byDay = Array.from({ length: 80 }, (_, count) => slotsOn(schedule, addDays('2027-02-01', count), zone))
        const lazily = [...slotsFrom(schedule, now, zone)]
        expect(lazily).toEqual(
          byDay
            .flat()
            .filter(slot => slot.at >= now)
            .sort((one, other) => one.at - other.at),
        )
        expect(new Set(lazily.map(slot => slot.id)).size).toBe(lazily.length)
      }),
    )
  })
})

describe('a clock change in Berlin', () => {
  const dueOn = (day: string, time: string) =>
    slotsOn(sampleSchedule({ times: [time] }), day, 'Europe/Berlin').map(slot => toInstant(slot.at))

  it('leaves 08:00 at 08:00', () => {
    expect(dueOn('2027-03-27', '08:00')).toEqual(['2027-03-27T07:00:00.000Z'])
    expect(dueOn('2027-03-28', '08:00')).toEqual(['2027-03-28T06:00:00.000Z'])
  })

  it.each(['2027-03-28', '2027-10-31'])('gives one 02:30 dose on %s', day => {
    expect(dueOn(day, '02:30')).toHaveLength(1)
  })
})

describe('a dose id', () => {
  it('is storable, tells schedules apart and names its slot, however long the id of the schedule', () => {
    fc.assert(
      fc.property(fc.constantFrom('a', 'я', '💊'), fc.integer({ min: 0, max: 127 }), (letter, length) => {
        const stem = letter.repeat(length / letter.length)
        const id = doseIdOf(`${stem}1`, '2027-01-07', '08:00')
        expect(recordIdSchema.safeParse(id).success).toBe(true)
        expect(id).not.toBe(doseIdOf(`${stem}2`, '2027-01-07', '08:00'))
        expect(readDoseId(id)).toEqual({ day: '2027-01-07', time: '08:00' })
      }),
    )
  })

  it.each(['3f2a', 'plan_2027-13-40T08:00', 'plan_2027-02-30T08:00', 'plan_2027-01-07T24:00'])(
    'is not read from %s',
    id => {
      expect(readDoseId(id)).toBeUndefined()
    },
  )
})

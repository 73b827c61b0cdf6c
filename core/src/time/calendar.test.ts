import fc from 'fast-check'
import { addDays, dayFromParts, daysBetween, lastDayOfMonth, minutesOfDay, weekdayOf } from './calendar'

describe('the calendar', () => {
  it('crosses months, years and leap days', () => {
    expect([addDays('2026-12-31', 1), addDays('2028-02-28', 1), addDays('2027-03-01', -1)]).toEqual([
      '2027-01-01',
      '2028-02-29',
      '2027-02-28',
    ])
    expect([lastDayOfMonth(2028, 2), lastDayOfMonth(2100, 2), lastDayOfMonth(2027, 12)]).toEqual([
      '2028-02-29',
      '2100-02-28',
      '2027-12-31',
    ])
  })

  it('counts days and weekdays consistently, from a known Thursday', () => {
    fc.assert(
      fc.property(fc.integer({ min: -40_000, max: 40_000 }), count => {
        const day = addDays('2027-01-07', count)
        expect(daysBetween('2027-01-07', day)).toBe(count)
        expect(weekdayOf(day)).toBe(((((3 + count) % 7) + 7) % 7) + 1)
      }),
    )
  })

  it('refuses a day that does not exist', () => {
    expect(dayFromParts(2027, 4, 30)).toBe('2027-04-30')
    expect([dayFromParts(2027, 4, 31), dayFromParts(2027, 2, 29), dayFromParts(2027, 13, 1)]).toEqual([
      undefined,
      undefined,
      undefined,
    ])
  })

  it('counts minutes from midnight', () => {
    expect(['00:00', '08:05', '23:59'].map(minutesOfDay)).toEqual([0, 485, 1439])
  })
})

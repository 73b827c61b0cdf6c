import fc from 'fast-check'
import { addDays, weekdayOf } from '../time'
import { chartUnitOf, daysEndingOn, monthAround, monthGrid, periodBefore, periodLength, splitPeriod } from './period'

const anyDay = fc.integer({ min: 0, max: 3000 }).map(count => addDays('2023-01-01', count))
const anyPeriod = fc.tuple(anyDay, fc.integer({ min: 1, max: 366 })).map(([last, count]) => daysEndingOn(last, count))

it('counts both ends of a period', () => {
  const week = daysEndingOn('2027-01-07', 7)
  expect(week).toEqual({ first: '2027-01-01', last: '2027-01-07' })
  expect(periodBefore(week)).toEqual({ first: '2026-12-25', last: '2026-12-31' })
  expect(periodLength(monthAround('2028-02-10'))).toBe(29)
})

it('keeps the week of New Year whole, and cuts the outer weeks to the period', () => {
  expect(splitPeriod({ first: '2026-12-26', last: '2027-01-07' }, 'week')).toEqual([
    { first: '2026-12-26', last: '2026-12-27' },
    { first: '2026-12-28', last: '2027-01-03' },
    { first: '2027-01-04', last: '2027-01-07' },
  ])
})

it('splits any period into at most 15 parts, with no gap or overlap', () => {
  fc.assert(
    fc.property(anyPeriod, period => {
      const parts = splitPeriod(period, chartUnitOf(period))
      expect([...parts.map(({ first }) => first), addDays(period.last, 1)]).toEqual([
        period.first,
        ...parts.map(({ last }) => addDays(last, 1)),
      ])
      expect(parts.length).toBeLessThanOrEqual(15)
    }),
  )
})

it('puts every day of a month once under its weekday', () => {
  fc.assert(
    fc.property(anyDay.map(monthAround), month => {
      const grid = monthGrid(month)
      for (const week of grid) {
        expect(week.map((day, column) => (day ? weekdayOf(day) : column + 1))).toEqual([1, 2, 3, 4, 5, 6, 7])
        expect(week.some(Boolean)).toBe(true)
      }
      expect(new Set(grid.flat().filter(Boolean)).size).toBe(periodLength(month))
    }),
  )
})

import fc from 'fast-check'
import { anyTimes } from '../../../test/support/schedule-samples'
import { timesForCount } from './usual-times'

it('spreads untouched times over the day, at every count', () => {
  let times = timesForCount([], 1)
  for (const count of [2, 3, 4, 5, 6, 7, 8, 7, 6, 5, 4, 3]) {
    times = timesForCount(times, count)
    expect(new Set(times).size).toBe(count)
  }
  expect(times).toEqual(['08:00', '14:00', '20:00'])
})

it('keeps the times that the person chose, and adds a different one', () => {
  fc.assert(
    fc.property(anyTimes, others => {
      const chosen = ['06:45', ...others.slice(0, 6)]
      const times = timesForCount(chosen, chosen.length + 1)
      expect(times).toEqual(expect.arrayContaining(chosen))
      expect(new Set(times).size).toBe(chosen.length + 1)
    }),
  )
})

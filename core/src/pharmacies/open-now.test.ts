import fc from 'fast-check'
import { addDays, clockTimeAt, dayAt, instantOf, MINUTE_MS, weekdayOf } from '../time'
import { MOSCOW_ZONE, openStateAt } from './open-now'

const MONDAY = '2027-01-04'
const stateOn = (hours: string, weekday: number, time: string) =>
  openStateAt({ hours, is24h: false }, instantOf(addDays(MONDAY, weekday - 1), time, MOSCOW_ZONE))

describe('openStateAt', () => {
  const office = 'пн-пт 9-18, обед 13-14'

  it('opens on the minute and closes on the minute, by the clock in Moscow', () => {
    expect(stateOn(office, 1, '08:59')).toEqual({ state: 'closed', opensAt: '09:00', opensInDays: 0, opensOn: 1 })
    expect(stateOn(office, 1, '09:00')).toEqual({ state: 'open', closesAt: '13:00', minutesLeft: 240 })
    expect(stateOn(office, 1, '13:00')).toMatchObject({ state: 'closed', opensAt: '14:00' })
    expect(stateOn(office, 5, '18:00')).toEqual({ state: 'closed', opensAt: '09:00', opensInDays: 3, opensOn: 1 })
  })

  it("carries Sunday's night into Monday", () => {
    expect(stateOn('вс 20:00-08:00', 1, '07:30')).toEqual({ state: 'open', closesAt: '08:00', minutesLeft: 30 })
    expect(stateOn('вс 20:00-08:00', 7, '07:30')).toMatchObject({ state: 'closed', opensInDays: 0 })
  })

  it('does not close at a midnight between two whole days', () => {
    expect(stateOn('пн-пт круглосуточно', 4, '23:00')).toEqual({ state: 'open', closesAt: '00:00', minutesLeft: 1500 })
    expect(stateOn('24/7', 7, '23:59')).toEqual({ state: 'always' })
    expect(openStateAt({ hours: '', is24h: true }, 0)).toEqual({ state: 'always' })
  })

  it.each(['', 'уточняйте по телефону'])('calls %j unknown and not closed', hours => {
    expect(stateOn(hours, 3, '03:00')).toEqual({ state: 'unknown' })
  })

  it('agrees with the time-zone database at any moment', () => {
    const minutes = fc.integer({ min: Date.UTC(2020, 0) / MINUTE_MS, max: Date.UTC(2040, 0) / MINUTE_MS })
    fc.assert(
      fc.property(minutes, minute => {
        const now = minute * MINUTE_MS
        const [weekday, time] = [weekdayOf(dayAt(now, MOSCOW_ZONE)), clockTimeAt(now, MOSCOW_ZONE)]
        const open = (weekday <= 5 && time >= '21:30') || (weekday >= 2 && weekday <= 6 && time < '07:00')
        expect(openStateAt({ hours: 'пн-пт 21:30-07:00', is24h: false }, now).state).toBe(open ? 'open' : 'closed')
      }),
      { numRuns: 500 },
    )
  })
})

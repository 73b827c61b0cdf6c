import fc from 'fast-check'
import { DAY_MS, HOUR_MS } from './calendar'
import { clockTimeAt, dayAt, instantOf, toInstant } from './zone'

const ZONES = [
  'UTC',
  'Europe/Moscow',
  'Europe/Berlin',
  'Asia/Vladivostok',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'America/Santiago',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]
const anyZone = fc.constantFrom(...ZONES)
const anyTime = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2040, 0) })
const wallClock = (time: number, zone: string) => `${dayAt(time, zone)} ${clockTimeAt(time, zone)}`

describe('the wall clock', () => {
  it.each(ZONES)('agrees with Intl at every half hour of a year in %s', timeZone => {
    const reference = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
    const times = Array.from({ length: 365 * 48 }, (_, index) => Date.UTC(2027, 0) + (index * HOUR_MS) / 2)
    expect(times.filter(time => wallClock(time, timeZone) !== reference.format(time))).toEqual([])
  })

  it('asks Intl about once a week, however many instants are converted', () => {
    const format = vi.spyOn(Intl.DateTimeFormat.prototype as { format: unknown }, 'format', 'get')
    for (let time = 0; time < 70 * DAY_MS; time += HOUR_MS) dayAt(Date.UTC(2027, 0) + time, 'Asia/Omsk')
    expect(format).toHaveBeenCalledTimes(12)
    format.mockRestore()
  })

  it("uses the phone's own offset for a zone whose name Intl refuses", () => {
    expect(wallClock(new Date(2027, 0, 7, 8, 30).getTime(), 'Asia/Unlisted')).toBe('2027-01-07 08:30')
  })
})

describe('instantOf', () => {
  it('gives back the wall-clock time that it was given', () => {
    fc.assert(
      fc.property(anyTime, anyZone, (time, zone) => {
        const found = instantOf(dayAt(time, zone), clockTimeAt(time, zone), zone)
        expect(wallClock(found, zone)).toBe(wallClock(time, zone))
      }),
    )
  })

  it('moves a skipped time forward, and takes a repeated time the first time round', () => {
    expect(toInstant(instantOf('2027-03-28', '02:30', 'Europe/Berlin'))).toBe('2027-03-28T01:30:00.000Z')
    expect(toInstant(instantOf('2027-10-31', '02:30', 'Europe/Berlin'))).toBe('2027-10-31T00:30:00.000Z')
  })
})

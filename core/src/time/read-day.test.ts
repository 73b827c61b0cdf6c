import fc from 'fast-check'
import { addDays, daysBetween, lastDayOfMonth } from './calendar'
import { readDay, readExpiry } from './read-day'
import { daySchema } from './schemas'

const anyDay = fc.integer({ min: 0, max: 25_000 }).map(offset => addDays('1990-01-01', offset))

it('reads any day in each numeric spelling', () =>
  fc.assert(
    fc.property(anyDay, day => {
      const [y = '', m = '', d = ''] = day.split('-')
      const spellings = [
        ` ${day} `,
        `${day}T23:30:00+03:00`,
        `${y}/${m}/${d}`,
        `${y}${m}${d}`,
        `${d}${m}${y}`,
        `${d}.${m}.${y} 0:00:00`,
        `${Number(d)}/${Number(m)}/${y.slice(2)}`,
        `${d}-${m}-${y}`,
        `${d}.${m}.${y}г.`,
        String(daysBetween('1899-12-30', day)),
      ]
      expect(spellings.map(readDay)).toEqual(spellings.map(() => day))
    }),
  ))

it.each(['7 августа 2026 г.', '07.авг.26', '7-Aug-26', 'August 7th, 2026', '7 VIII 2026', '7/8/2026 12:00 AM'])(
  'reads %s',
  text => expect(readDay(text)).toBe('2026-08-07'),
)

it.each(['', 'вчера', '31.04.2026', '29.02.2027', '12/31/2026', '2026', '05.2027', '120325', '1.1.202'])(
  'refuses "%s" as a day',
  text => expect(readDay(text)).toBeUndefined(),
)

it('takes a month alone for its last day', () => {
  for (const text of ['V 2027', 'май 2027', 'May-27']) expect(readExpiry(text)).toBe('2027-05-31')
  expect(readExpiry('13.2027')).toBeUndefined()
  fc.assert(
    fc.property(anyDay, day => {
      const [y = '', m = ''] = day.split('-')
      for (const text of [`${m}.${y}`, `${m}/${y.slice(2)}`, `${y}-${m}`])
        expect(readExpiry(text)).toBe(lastDayOfMonth(Number(y), Number(m)))
    }),
  )
})

it('gives a real day or nothing, whatever is typed', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,5}[./ -]?\d{0,3}[./ -]?\d{0,5}$/), text => {
      expect(daySchema.optional().safeParse(readExpiry(text)).success).toBe(true)
    }),
    { numRuns: 2000 },
  ))

import fc from 'fast-check'
import {
  anyMoment,
  anySchedule,
  momentAt,
  sampleItem,
  sampleSchedule,
  stampedDose,
} from '../../../test/support/schedule-samples'
import { toThousandths } from '../amounts'
import type { CabinetItem, Schedule } from '../records'
import { type DoseSources, takenDose, timelineOn } from '../schedules'
import { addDays, dayAt, laterDay, type Moment, toInstant } from '../time'
import { expiryDuringCourse, forecastRunOutDays } from './forecast'
import { findShortages, type CabinetState, sparePacksOf } from './spare-pack'

const noon = momentAt('2027-01-07 12:00')
const pack = sampleItem({ packQty: 10, strength: '5 mg', form: 'tablet' })

const cabinetStateOf = (items: CabinetItem[]): CabinetState => ({
  items,
  stock: new Map(items.map(item => [item.id, item.counted])),
  today: '2027-01-07',
  isWithdrawn: item => item.batch === 'recalled',
})

/** Opens each day's timeline and takes every pending dose, until one cannot be taken. */
function simulate(sources: DoseSources, itemId: string, stock: number, moment: Moment, days: number) {
  const today = dayAt(moment.now, moment.zone)
  let left = toThousandths(stock)
  for (let count = -1; count <= days; count++) {
    for (const { day, dose } of timelineOn(sources, addDays(today, count), moment)) {
      if (dose.status === 'pending' && dose.itemId === itemId) left -= toThousandths(dose.amount)
      if (left < 0) return laterDay(day, today)
    }
  }
}

describe('the day an item runs out', () => {
  it('equals a day-by-day simulation', () => {
    const anyUse = fc.tuple(
      anySchedule,
      fc.constantFrom('pack', 'other'),
      fc.constantFrom('active', 'active', 'paused'),
    )
    fc.assert(
      fc.property(
        fc.array(anyUse, { minLength: 1, maxLength: 4 }),
        anyMoment,
        fc.nat(1200),
        fc.nat(4),
        (uses, moment, tenths, answered) => {
          const schedules = uses.map(([schedule, itemId, state], index): Schedule => ({
            ...schedule,
            id: `plan${index}`,
            itemId,
            state,
          }))
          const planned = { schedules, items: [], doses: [] }
          const doses = timelineOn(planned, dayAt(moment.now, moment.zone), moment)
            .slice(0, answered)
            .map(({ dose }) => stampedDose(takenDose(dose, toInstant(moment.now)), moment))
          const stock = new Map([
            ['pack', tenths / 10],
            ['other', 7],
          ])
          const forecast = forecastRunOutDays({ ...planned, doses }, stock, moment, 120)
          for (const [itemId, amount] of stock)
            expect(forecast.get(itemId)).toBe(simulate({ ...planned, doses }, itemId, amount, moment, 120))
        },
      ),
      { numRuns: 300 },
    )
  })

  it('is absent when the course uses the pack up exactly', () => {
    const sources = { schedules: [sampleSchedule({ dose: 0.1, endDate: '2027-01-17' })], items: [pack], doses: [] }
    expect(forecastRunOutDays(sources, new Map([['pack', 1]]), noon).get('pack')).toBeUndefined()
    expect(forecastRunOutDays(sources, new Map([['pack', 0.9]]), noon).get('pack')).toBe('2027-01-17')
  })
})

describe('a shortage', () => {
  const shortagesOf = (counted: number, fields: Partial<Schedule> = {}, others: CabinetItem[] = []) => {
    const items = [{ ...pack, counted }, ...others]
    return findShortages({ schedules: [sampleSchedule(fields)], items, doses: [] }, cabinetStateOf(items), noon)
  }

  it('shows a week ahead, with the packs for a month', () => {
    expect(shortagesOf(7)).toEqual([])
    expect(shortagesOf(6)).toMatchObject([{ runsOutOn: '2027-01-14', packs: 3, through: '2027-02-06' }])
  })

  it('asks only for what the course still needs', () => {
    expect(shortagesOf(6, { endDate: '2027-01-23' })).toMatchObject([{ packs: 1, through: '2027-01-23' }])
    expect(shortagesOf(6, { endDate: '2027-01-24' })).toMatchObject([{ packs: 2 }])
  })

  it('shows ahead when the spare expires before it is needed, or the pack before it is used up', () => {
    expect(shortagesOf(3, {}, [{ ...pack, id: 'spare', counted: 30, expiry: '2027-01-09' }])).toMatchObject([
      { runsOutOn: '2027-01-11', expiresOn: '2027-01-09' },
    ])
    const items = [{ ...pack, counted: 30, expiry: '2027-01-09' }]
    expect(
      findShortages({ schedules: [sampleSchedule()], items, doses: [] }, cabinetStateOf(items), noon),
    ).toMatchObject([{ runsOutOn: '2027-01-10', expiresOn: '2027-01-09' }])
  })

  it('counts a spare pack at home', () => {
    expect(shortagesOf(2, {}, [{ ...pack, id: 'spare', counted: 10 }])).toEqual([])
    expect(shortagesOf(2, {}, [{ ...pack, id: 'spare', counted: 1 }])).toMatchObject([{ runsOutOn: '2027-01-11' }])
  })
})

it('offers only sound packs of the same medicine, strength, form and unit as spares', () => {
  const others: Partial<CabinetItem>[] = [
    { id: 'at the dacha', placeId: 'dacha', expiry: '2027-02-01' },
    { id: 'later', expiry: '2029-01-01' },
    { id: 'sooner', expiry: '2028-01-01' },
    { id: 'expired', expiry: '2027-01-06' },
    { id: 'recalled', batch: 'recalled' },
    { id: 'empty', counted: 0 },
    { id: 'stronger', strength: '10 mg' },
    { id: 'other form', form: 'capsule' },
    { id: 'other unit', unit: 'g' },
  ]
  const cabinetState = cabinetStateOf([pack, ...others.map(fields => ({ ...pack, ...fields }))])
  expect(sparePacksOf(pack, cabinetState).map(({ id }) => id)).toEqual(['sooner', 'later', 'at the dacha'])
})

it('tells whether a pack expires before the course ends, or before it is used up', () => {
  const item = { ...pack, expiry: '2027-01-20' }
  expect(expiryDuringCourse(item, '2027-01-21', undefined, '2027-01-07')).toBe('2027-01-20')
  expect(expiryDuringCourse(item, '2027-01-20', undefined, '2027-01-07')).toBeUndefined()
  expect(expiryDuringCourse(item, undefined, '2027-02-01', '2027-01-07')).toBe('2027-01-20')
  expect(expiryDuringCourse(item, undefined, '2027-01-15', '2027-01-07')).toBeUndefined()
})

import fc from 'fast-check'
import { doseTakenAt, minutesLater } from '../../../test/support/record-samples'
import { sampleItem } from '../../../test/support/schedule-samples'
import type { Dose } from '../records'
import { readRecord } from '../sync'
import { addUsed, remainingStock, usedSinceCount } from './stock'

const item = sampleItem()
const left = (...doses: Dose[]) => remainingStock(item, usedSinceCount(item, doses))

it('subtracts only what was taken from this item after its count', () => {
  expect(left(doseTakenAt(1), doseTakenAt(2))).toBe(16)
  expect(left(doseTakenAt(0), doseTakenAt(-1), doseTakenAt(1, { itemId: 'other' }))).toBe(20)
  expect(left(...(['pending', 'skipped', 'missed'] as const).map(status => doseTakenAt(1, { status })))).toBe(20)
})

it('times a dose by when it was taken, and failing that by when it was marked', () => {
  expect(left(doseTakenAt(1, { takenAt: minutesLater(-1) }))).toBe(20)
  expect(left(doseTakenAt(-1, { takenAt: minutesLater(1) }))).toBe(18)
  expect(left(doseTakenAt(1, { actedAt: minutesLater(-1) }))).toBe(20)
})

it('is exact and never negative, however the history is split', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5000 })), fc.nat(10), (thousandths, cut) => {
      const doses = thousandths.map(amount => doseTakenAt(1, { amount: amount / 1000 }))
      const used = addUsed(usedSinceCount(item, doses.slice(0, cut)), usedSinceCount(item, doses.slice(cut)))
      const expected = thousandths.reduce((rest, amount) => Math.max(0, rest - amount), 20_000)
      expect(remainingStock(item, used)).toBe(expected / 1000)
    }),
  )
})

it('makes exactly one of three stored thirds, and not of three times 0.333', () => {
  const stored = (amount: number) =>
    readRecord('doses', JSON.parse(JSON.stringify(doseTakenAt(1, { amount }))), '').record
  expect([1 / 3, 0.333].map(amount => left(...Array(3).fill(stored(amount))))).toEqual([19, 19.001])
})

it('takes each part of a split dose from its own pack', () => {
  const dose = doseTakenAt(1, { secondItemId: 'spare', secondAmount: 0.5 })
  const spare = sampleItem({ id: 'spare' })
  expect([left(dose), remainingStock(spare, usedSinceCount(spare, [dose]))]).toEqual([18.5, 19.5])
})

it('converts a former unit by what a pack held in it, and leaves out one that it cannot convert', () => {
  const bottle = sampleItem({ unit: 'ml', packQty: 20, otherUnits: [{ unit: 'drop', packQty: 700 }, { unit: 'dose' }] })
  const leftAfter = (doses: Dose[]) => remainingStock(bottle, usedSinceCount(bottle, doses))
  expect(leftAfter(Array(35).fill(doseTakenAt(1, { amount: 1, unit: 'капля' })))).toBe(19)
  expect(leftAfter(['dose', 'tablet'].map(unit => doseTakenAt(1, { unit })))).toBe(20)
})

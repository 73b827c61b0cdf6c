import { GENERICS } from '../../../test/support/generics'
import { momentAt, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import type { CabinetItem, Purchase, Schedule } from '../records'
import { purchasesAfterCollecting, suggestPurchases } from './purchases'

const line = (fields: Partial<Purchase>): Purchase => ({
  id: 'line',
  updatedAt: '2027-01-06T10:00:00.000Z',
  name: 'Testolin',
  packs: 1,
  bought: false,
  ...fields,
})

function suggest(fields: Partial<CabinetItem>[], plans: Partial<Schedule>[] = [], list: Purchase[] = []) {
  const items = fields.map(sampleItem)
  const stock = new Map(items.map(item => [item.id, item.counted]))
  const cabinetState = {
    items,
    stock,
    today: '2027-01-07',
    isWithdrawn: (item: CabinetItem) => item.batch === 'recalled',
  }
  const suggestions = suggestPurchases(
    { items, schedules: plans.map(sampleSchedule), doses: [] },
    cabinetState,
    momentAt('2027-01-07 07:00'),
    list,
  )
  return suggestions.map(({ item, ...rest }) => ({ id: item.id, ...rest }))
}

describe('suggestions', () => {
  it('lead with what a schedule uses up, with packs for a month, and go on to low stock', () => {
    const items = [
      { id: 'low', customName: 'Lowin', counted: 2 },
      { counted: 5, packQty: 10 },
      { id: 'full', customName: 'Fullin' },
    ]
    expect(suggest(items, [{}])).toEqual([
      { id: 'pack', packs: 3, available: 5, runsOutOn: '2027-01-12' },
      { id: 'low', packs: 1, available: 2 },
    ])
  })

  it('count a sound spare pack, and not an expired or recalled one', () => {
    const withSpare = (spare: Partial<CabinetItem>) => suggest([{ counted: 1 }, { id: 'spare', ...spare }]).length
    expect([{}, { expiry: '2026-12-31' }, { batch: 'recalled' }, { strength: '5 mg' }].map(withSpare)).toEqual([
      0, 1, 1, 1,
    ])
  })

  it("name a medicine once, with everyone's packs", () => {
    const items = ['pack', 'second'].map(id => ({ id, counted: 1, packQty: 30 }))
    expect(suggest(items)).toEqual([{ id: 'pack', packs: 1, available: 2 }])
    expect(suggest(items, [{}, { id: 'other', itemId: 'second' }])).toMatchObject([{ packs: 2 }])
  })

  it('leave out what is on the list or was just bought, but not what was ticked long ago', () => {
    const given = (fields: Partial<Purchase>) => suggest([{ counted: 0, productId: 'p' }], [], [line(fields)]).length
    expect([given({ itemId: 'pack' }), given({ productId: 'p', bought: true }), given({ name: 'Plasters' })]).toEqual([
      0, 0, 1,
    ])
    expect(given({ itemId: 'pack', bought: true, updatedAt: '2026-12-01T10:00:00.000Z' })).toBe(1)
  })
})

describe('a collected order', () => {
  const { twenty, twin, ten, brand } = GENERICS
  const after = (wish: Partial<Purchase>, product, qty: number) =>
    purchasesAfterCollecting(
      [line({ productId: twenty.id, packs: 3, ...wish })],
      { [twenty.id]: twenty },
      [{ product, qty }],
      0,
    )

  it.each([
    ['1 of 3 packs', {}, twenty, 1, [{ packs: 2, bought: false }]],
    ['more than was listed, under another barcode', {}, twin, 4, [{ packs: 3, bought: true }]],
    ["another maker's", {}, ten, 6, []],
    ['as many tablets from any maker', { anyMaker: true }, ten, 6, [{ bought: true }]],
    ['half as many from any maker', { anyMaker: true }, ten, 3, [{ packs: 2, bought: false }]],
    ['a brand with the same ingredient', { anyMaker: true }, brand, 3, []],
    ['what is ticked already', { bought: true }, twenty, 1, []],
  ])('that brings %s', (_what, wish, product, qty, changed) => {
    expect(after(wish, product, qty)).toMatchObject(changed)
  })
})

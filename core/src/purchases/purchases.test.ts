import { momentAt, sampleItem, sampleSchedule } from '../../../test/support/schedule-samples'
import type { CabinetItem, Purchase, Schedule } from '../records'
import { purchasesCollected, suggestPurchases } from './purchases'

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
  const shelf = { items, stock, today: '2027-01-07', isWithdrawn: (item: CabinetItem) => item.batch === 'recalled' }
  const suggestions = suggestPurchases(
    { items, schedules: plans.map(sampleSchedule), doses: [] },
    shelf,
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

it('takes a line as bought only when a later order has brought a whole pack of its product', () => {
  const ordered = { source: 'order', productId: 'p', packQty: 20, countedAt: '2027-01-07T10:00:00.000Z' } as const
  const changes: Partial<CabinetItem>[] = [
    {},
    { counted: 2 },
    { productId: 'q' },
    { countedAt: '2027-01-01T10:00:00.000Z' },
  ]
  const collected = changes.map(change =>
    purchasesCollected([line({ productId: 'p' })], [sampleItem({ ...ordered, ...change })]),
  )
  expect(collected.map(lines => lines.length)).toEqual([1, 0, 0, 0])
})

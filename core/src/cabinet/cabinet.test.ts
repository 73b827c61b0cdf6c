import fc from 'fast-check'
import type { Product } from '../products'
import { type CabinetItem, cabinetItemSchema } from '../records'
import {
  CABINET_FILTERS,
  defaultLowStockAt,
  effectiveExpiry,
  estimatePackQty,
  expiryStateOf,
  isSameMedicine,
  itemDraftFromProduct,
  MAIN_PLACE_ID,
  matchesCabinetFilter,
  matchesCabinetSearch,
  medicineOfProduct,
  placeIdOf,
  sortCabinet,
  itemStateOf,
  supplyStateOf,
} from '.'

const today = '2027-01-07'
const countedAt = '2027-01-07T09:00:00.000Z'
const bottle: Product = {
  id: 'bottle',
  gtin: '04600000000015',
  tradeName: 'Зелёнка®',
  inn: 'Бриллиантовый зелёный',
  form: 'drops',
  formName: 'капли глазные',
  strength: '0,5 %',
  packQty: 10,
  unit: 'ml',
  manufacturer: 'Завод',
  country: '',
}
const itemWith = (change: Partial<CabinetItem> = {}): CabinetItem => ({
  ...itemDraftFromProduct(bottle, { source: 'scan', countedAt }),
  id: 'item',
  updatedAt: countedAt,
  ...change,
})

describe('expiry', () => {
  it.each([
    ['2027-01-06', 'expired'],
    ['2027-01-07', 'expiring'],
    ['2027-02-06', 'expiring'],
    ['2027-02-07', 'good'],
    [undefined, 'unknown'],
  ])('%s is %s', (expiry, state) => {
    expect(expiryStateOf({ expiry }, today, 30)).toBe(state)
  })

  it('comes forward on opening, and never goes back', () => {
    const opened = { openedOn: today, daysAfterOpening: 28 }
    expect(effectiveExpiry({ ...opened, expiry: '2029-01-01' })).toBe('2027-02-04')
    expect(effectiveExpiry({ ...opened, expiry: '2027-01-20' })).toBe('2027-01-20')
    expect(effectiveExpiry(opened)).toBe('2027-02-04')
    expect(effectiveExpiry({ daysAfterOpening: 28, expiry: '2029-01-01' })).toBe('2029-01-01')
  })
})

describe('a new item', () => {
  it('holds the millilitres of its bottles', () => {
    expect(itemDraftFromProduct(bottle, { source: 'order', countedAt, packs: 3 })).toMatchObject({
      counted: 30,
      unit: 'ml',
      lowStockAt: 2,
    })
  })

  it('is counted as the latest pack of that product is', () => {
    const inDrops = itemWith({ unit: 'drop', packQty: 250, lowStockAt: 30, daysAfterOpening: 28, openedOn: today })
    const cabinet = [itemWith({ updatedAt: '2026-01-01T00:00:00.000Z' }), inDrops]
    const draft = itemDraftFromProduct(bottle, { source: 'order', countedAt, packs: 2 }, cabinet)
    expect(draft).toMatchObject({ unit: 'drop', counted: 500, lowStockAt: 30, daysAfterOpening: 28 })
    expect(draft.openedOn).toBeUndefined()
  })

  it('can be stored whatever the catalogue says', () => {
    const odd = { ...bottle, tradeName: 'я'.repeat(900), unit: '', packQty: 0 }
    const draft = itemDraftFromProduct(odd, { source: 'scan', countedAt })
    expect(cabinetItemSchema.safeParse(itemWith(draft)).success).toBe(true)
  })

  it('is never low while its pack is full', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.001, max: 1e6, noNaN: true }), packQty => {
        expect(supplyStateOf({ lowStockAt: defaultLowStockAt(packQty) }, packQty)).toBe('enough')
      }),
    )
  })
})

it('estimates a pack in drops and insulin units, and nothing else', () => {
  expect(estimatePackQty({ unit: 'мл', packQty: 10 }, 'drop')).toBe(200)
  expect(estimatePackQty({ unit: 'drop', packQty: 200 }, 'ml')).toBe(10)
  expect(estimatePackQty({ unit: 'ml', packQty: 15, strength: '100 МЕ/мл' }, 'unit')).toBe(1500)
  expect(estimatePackQty({ unit: 'ml', packQty: 15, strength: '5 мг/мл' }, 'unit')).toBeUndefined()
  expect(estimatePackQty({ unit: 'ml', packQty: 15 }, 'puff')).toBeUndefined()
})

it('takes the same medicine to mean the same name, strength and form', () => {
  const isSameAs = (change: Partial<Product>) =>
    isSameMedicine(itemWith(), medicineOfProduct({ ...bottle, id: 'other', ...change }))
  expect(isSameAs({ tradeName: 'ЗЕЛЕНКА', strength: '0.5%', packQty: 20 })).toBe(true)
  expect(isSameAs({ strength: '5 %' })).toBe(false)
  expect(isSameAs({ form: 'spray' })).toBe(false)
  expect(isSameAs({ formName: 'капли назальные' })).toBe(false)
  expect(isSameMedicine({}, {})).toBe(false)
})

describe('the list', () => {
  const itemStates = [
    itemStateOf(itemWith({ id: 'fine', customName: 'Ёж' }), 10, today),
    itemStateOf(itemWith({ id: 'soon', customName: 'жук', expiry: '2027-01-17' }), 2, today),
    itemStateOf(itemWith({ id: 'past', customName: 'Аист', expiry: '2026-12-31' }), 5, today),
    itemStateOf(itemWith({ id: 'empty', customName: 'Як', expiry: '2030-01-01' }), 0, today),
  ]
  const idsOf = (list: typeof itemStates) => list.map(({ item }) => item.id).join(' ')

  it('filters, counting expired apart from expiring', () => {
    const found = CABINET_FILTERS.map(filter => idsOf(itemStates.filter(one => matchesCabinetFilter(one, filter))))
    expect(found).toEqual(['fine soon past empty', 'soon', 'past', 'soon empty'])
  })

  it('sorts', () => {
    expect(idsOf(sortCabinet(itemStates, 'name'))).toBe('past fine soon empty')
    expect(idsOf(sortCabinet(itemStates, 'expiry'))).toBe('past soon empty fine')
    expect(idsOf(sortCabinet(itemStates, 'remaining'))).toBe('empty soon past fine')
  })

  it('finds every word, without case or ё', () => {
    expect(matchesCabinetSearch(itemWith(), ' брил  ЗЕЛЕНКА')).toBe(true)
    expect(matchesCabinetSearch(itemWith(), 'зеленка йод')).toBe(false)
    expect(matchesCabinetSearch(itemWith(), 'undefined')).toBe(false)
  })

  it('keeps the items of a deleted place in the main cabinet', () => {
    expect(placeIdOf({ placeId: 'car' }, [{ id: 'car' }])).toBe('car')
    expect(placeIdOf({ placeId: 'car' }, [])).toBe(MAIN_PLACE_ID)
  })
})

it('sorts 25 before 100, in a name or in a strength', () => {
  const items = [
    { customName: 'Эутирокс 100' },
    { customName: 'Эутирокс', strength: '50 мкг' },
    { customName: 'Эутирокс 25' },
  ]
  const sorted = sortCabinet(
    items.map(item => itemStateOf(itemWith(item), 1, today)),
    'name',
  )
  expect(sorted.map(({ item }) => item)).toMatchObject(items.reverse())
})

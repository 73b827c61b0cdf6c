import { isMatch } from 'es-toolkit/compat'
import fc from 'fast-check'
import { GENERICS } from '../../../test/support/generics'
import { orderRequestSchema, orderTotal } from '../orders'
import { assembleBasket, BASKET_PREFERENCES, basketAsPicked, basketLines, mostInStock, offeredLine } from './assemble'
import { metresBetween, withDistances } from './distance'
import { listOffers, sellersAmong } from './offer-list'

const HOME = { lat: 55.75, lon: 37.6 }
const pharmacyAt = (id, blocks, rest = {}) => ({
  id,
  ...HOME,
  lat: HOME.lat + blocks / 100,
  city: 'moscow',
  is24h: false,
  ...rest,
})
const offer = (pharmacyId, price, inStock = 9) => ({ pharmacyId, price, inStock })
const sellersOf = (pharmacies, origin, only24h = false) => sellersAmong(withDistances(pharmacies, origin), { only24h })
const picksOf = basket => Object.fromEntries(basketLines(basket).map(line => [line.wantedId, line.pharmacyId]))

const { twenty, twin, ten, suffixed, weaker, brand } = GENERICS
/** The first is asked for. Its twin will always do, the next two if any maker will, and the last two never. */
const PACKS = [twenty, twin, ten, suffixed, weaker, brand]
const idOf = (line, pack) => `${line}/${pack}`

// Few distinct prices and places, so that ties are common. Pharmacy 5 sends offers but is not in the list.
const scenes = fc.record({
  pharmacies: fc
    .array(
      fc.tuple(
        fc.nat(3),
        fc.record({ is24h: fc.boolean(), city: fc.constantFrom('moscow', 'moscow', 'moscow', 'kazan') }),
      ),
      { maxLength: 5, size: 'max' },
    )
    .map(all => all.map(([blocks, rest], id) => pharmacyAt(String(id), blocks, rest))),
  lines: fc
    .array(
      fc.record({
        qty: fc.integer({ min: 1, max: 3 }),
        anyMaker: fc.boolean(),
        offers: fc.uniqueArray(
          fc.record({
            pharmacyId: fc.nat(5).map(String),
            pack: fc.nat(PACKS.length - 1),
            price: fc.constantFrom(0.1, 0.2, 0.3, 99.9, 100),
            inStock: fc.nat(7),
          }),
          { selector: one => `${one.pharmacyId} ${one.pack}`, maxLength: 16, size: 'max' },
        ),
      }),
      { maxLength: 4 },
    )
    .map(all =>
      all.map((line, index) => ({
        ...line,
        productId: idOf(index, 0),
        offers: line.offers.map(one => ({ ...one, productId: idOf(index, one.pack) })),
        products: PACKS.map((pack, place) => ({ ...pack, id: idOf(index, place) })),
      })),
    ),
  origin: fc.option(fc.constant(HOME), { nil: undefined }),
  only24h: fc.boolean(),
})

/** Tries every way to give each line an offer or none, and keeps the one whose score is least. */
function bruteForce({ pharmacies, lines, origin, only24h }, preference) {
  let ways = [[]]
  for (const { productId, qty: wanted, anyMaker, offers } of lines) {
    const picks = offers.flatMap(({ pharmacyId, pack, price, inStock }) => {
      if (pack >= (anyMaker ? 4 : 2)) return []
      const qty = Math.ceil((wanted * 20) / PACKS[pack].packQty)
      const pharmacy = pharmacies.find(({ id }) => id === pharmacyId)
      if (pharmacy?.city !== 'moscow' || inStock < qty || (only24h && !pharmacy.is24h)) return []
      const metres = origin ? metresBetween(origin, pharmacy) : 0
      return { productId, id: Number(pharmacyId), kopecks: Math.round(price * 100) * qty, metres }
    })
    ways = ways.flatMap(way => [way, ...picks.map(pick => [...way, pick])])
  }
  if (preference === 'single') ways = ways.filter(way => way.every(pick => pick.id === way[0].id))

  const sum = (way, key) => way.reduce((total, pick) => total + pick[key], 0)
  const keys = preference === 'nearest' ? ['metres', 'kopecks', 'id'] : ['kopecks', 'metres', 'id']
  const [best] = ways.sort(
    (a, b) => b.length - a.length || (keys.map(key => sum(a, key) - sum(b, key)).find(Boolean) ?? 0),
  )
  return {
    picks: Object.fromEntries(best.map(pick => [pick.productId, String(pick.id)])),
    total: sum(best, 'kopecks') / 100,
  }
}

it.each(BASKET_PREFERENCES)('%s equals a brute-force search, with and without the 24h filter', preference => {
  fc.assert(
    fc.property(scenes, scene => {
      const lines = scene.lines.map(line => offeredLine(line, line.offers, line.products))
      const basket = assembleBasket(lines, sellersOf(scene.pharmacies, scene.origin, scene.only24h), preference)
      const expected = bruteForce(scene, preference)
      expect({ picks: picksOf(basket), total: basket.total }).toEqual(expected)
      expect(basket.unavailable).toEqual(lines.filter(line => !expected.picks[line.productId]))
      expect(orderTotal(basketLines(basket))).toBe(basket.total)
      for (const { wantedId, qty, ...chosen } of basketLines(basket)) {
        const line = lines.find(({ productId }) => productId === wantedId)
        const { pack, inStock } = line.offers.find(one => isMatch(one, chosen))
        expect(qty <= inStock && qty * PACKS[pack].packQty >= line.qty * 20).toBe(true)
      }
      expect(basket.stops).toHaveLength(new Set(Object.values(expected.picks)).size)
      expect(orderRequestSchema.safeParse({ id: 'a', lines: basketLines(basket) }).success).toBe(
        basket.stops.length > 0,
      )
    }),
    { numRuns: 1000 },
  )
})

describe('with a near, dear pharmacy and a far, cheap one', () => {
  const sellers = sellersOf([pharmacyAt('far', 5), pharmacyAt('near', 1), pharmacyAt('empty', 0)], HOME)
  const lines = [
    { productId: 'both', qty: 3, offers: [offer('empty', 0.01, 0), offer('near', 0.2), offer('far', 0.1)] },
    { productId: 'tie', qty: 1, offers: [offer('far', 50), offer('near', 50)] },
    { productId: 'near only', qty: 2, offers: [offer('far', 1, 1), offer('near', 70)] },
    { productId: 'too few', qty: 5, offers: [offer('far', 1, 4), offer('unlisted', 1)] },
  ].map(line =>
    offeredLine(
      line,
      line.offers.map(one => ({ ...one, productId: line.productId })),
      [],
    ),
  )

  it('gives a tie to the nearer, and visits it first', () => {
    const basket = assembleBasket(lines, sellers, 'cheapest')
    expect(picksOf(basket)).toEqual({ both: 'far', tie: 'near', 'near only': 'near' })
    expect(basket.stops.map(stop => stop.metres)).toEqual([1112, 5560])
    expect(basket.total).toBe(190.3)
  })

  it('takes the widest cover when no pharmacy has everything', () => {
    const basket = assembleBasket(lines, sellers, 'single')
    expect(picksOf(basket)).toEqual({ both: 'near', tie: 'near', 'near only': 'near' })
    expect(basket.unavailable.map(line => mostInStock(line, sellers, { 'too few': twenty }))).toEqual([4])
  })

  it('keeps a line at the pharmacy picked for it, and gathers the others there where it can', () => {
    const picking = picks => picksOf(basketAsPicked(lines, sellers, picks))
    expect(picking({ both: 'far' })).toEqual({ both: 'far', tie: 'far', 'near only': 'near' })
    expect(picking({ both: 'near', 'near only': 'far' })).toEqual({ both: 'near', tie: 'near' })
  })

  it.each([
    ['price', ['far', 'near', 'empty']],
    ['distance', ['near', 'far', 'empty']],
  ])('lists offers by %s, the sold-out last', (sort, ids) => {
    expect(listOffers(lines[0].offers, [{ ...twenty, id: 'both' }], sellers, sort).map(row => row.pharmacy.id)).toEqual(
      ids,
    )
  })
})

it('lists offers by the price of a unit and not of a pack', () => {
  const offers = [
    { ...offer('a', 15), productId: ten.id },
    { ...offer('a', 20), productId: twenty.id },
  ]
  const rows = listOffers(offers, [ten, twenty], sellersOf([pharmacyAt('a', 1)], HOME), 'price')
  expect(rows.map(row => row.product)).toEqual([twenty, ten])
})

import fc from 'fast-check'
import { GENERICS } from '../../../test/support/generics'
import { MAX_ORDER_LINES, MAX_PACKS_PER_LINE } from '../orders'
import { cartLess, cartWith, joinLines, offersAsQuoted } from './cart'
import { cheaperPerUnit, packsToMatch, pricePerUnit } from './unit-price'

const { twenty, ten, smallSyringes, largeSyringes } = GENERICS
const products = Object.fromEntries(Object.values(GENERICS).map(product => [product.id, product]))
const anyMaker = ({ id }, qty) => ({ productId: id, qty, anyMaker: true })
const line = (productId, qty) => ({ productId, qty })

describe('the cart', () => {
  it('sums one request, and keeps a larger quantity that was already there', () => {
    expect(cartWith([line('a', 5)], [line('b', 1), line('a', 2), line('b', 2)])).toEqual([line('a', 5), line('b', 3)])
  })

  it('is unchanged by a repeated request, and always fits an order', () => {
    const lines = fc.array(fc.record({ productId: fc.nat(300).map(String), qty: fc.nat(200) }), {
      maxLength: 120,
      size: 'max',
    })
    fc.assert(
      fc.property(lines, lines, (first, second) => {
        const cart = cartWith(cartWith([], first), second)
        expect(cartWith(cart, second)).toEqual(cart)
        expect(cart.length).toBeLessThanOrEqual(MAX_ORDER_LINES)
        expect(cart.filter(({ qty }) => qty < 1 || qty > MAX_PACKS_PER_LINE)).toEqual([])
      }),
    )
  })

  it('keeps what was not reserved', () => {
    const cart = [line('a', 2), line('b', 3), line('c', 1)]
    expect(
      cartLess(
        cart,
        {},
        ['a', 'a', 'b'].map(id => ({ product: { ...twenty, id, tradeName: id }, qty: 1 })),
      ),
    ).toEqual([line('b', 2), line('c', 1)])
  })

  it("takes another maker's packs off a line that allows them", () => {
    expect(cartLess([anyMaker(twenty, 3)], products, [{ product: ten, qty: 4 }])).toEqual([anyMaker(twenty, 1)])
  })

  it('joins a line for any maker to a chosen pack of that medicine, and never two volumes', () => {
    const syringes = [anyMaker(smallSyringes, 1), anyMaker(largeSyringes, 1)]
    const picks = { [ten.id]: 'chosen' }
    expect(joinLines([line(ten.id, 1), anyMaker(twenty, 2), ...syringes], products, picks)).toEqual({
      lines: [line(ten.id, 4), ...syringes],
      picks,
    })
  })

  it('takes new prices and stock from a quote, and drops an offer that is gone', () => {
    const at = (pharmacyId, price, inStock) => ({ pharmacyId, productId: 'a', price, inStock })
    const quote = [at('1', 12, 1), at('2', undefined, 0), { ...at('3', 1, 1), productId: 'b' }]
    expect(offersAsQuoted([at('1', 10, 5), at('2', 10, 5), at('3', 10, 5)], quote)).toEqual([
      at('1', 12, 1),
      at('3', 10, 5),
    ])
  })
})

describe('price per unit', () => {
  const priced = (id, price, packQty, unit = 'tablet') => ({ price, product: { id, packQty, unit } })

  it.each([
    [120.5, 20, 6.03],
    [99, 2.5, 39.6],
    [1, 1000, 0.01],
    [50, 0, undefined],
  ])('%d for %d is %s', (price, packQty, expected) => {
    expect(pricePerUnit(price, { packQty })).toBe(expected)
  })

  it('finds the cheaper by unit and not by pack, among packs that can be compared', () => {
    const others = [
      priced('small cheap pack', 60, 10),
      priced('equal', 50, 10),
      priced('big dear pack', 200, 50, 'табл.'),
      priced('cheapest', 30, 10),
      priced('other unit', 1, 100, 'ml'),
      priced('no size', 1, 0),
      priced('own', 1, 20),
    ]
    expect(cheaperPerUnit(priced('own', 100, 20), others).map(one => one.product.id)).toEqual([
      'cheapest',
      'big dear pack',
    ])
  })

  it('swaps for the fewest packs that hold as much', () => {
    const size = fc.integer({ min: 1, max: 500 })
    fc.assert(
      fc.property(size, size, size, (qty, own, other) => {
        const packs = packsToMatch(qty, { packQty: own / 10 }, { packQty: other / 10 })
        expect(packs * other).toBeGreaterThanOrEqual(qty * own)
        expect((packs - 1) * other).toBeLessThan(qty * own)
      }),
    )
  })
})

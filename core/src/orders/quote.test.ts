import { changedQuote, orderTotal } from './quote'

const line = { pharmacyId: '1', productId: 'a', qty: 2, price: 0.3 }
const offer = { pharmacyId: '1', productId: 'a', inStock: 2, price: 0.1 + 0.2 }

it('totals an order to the kopeck', () => {
  expect(
    orderTotal([
      { qty: 3, price: 0.1 },
      { qty: 7, price: 19.99 },
    ]),
  ).toBe(140.23)
})

describe('changedQuote', () => {
  it('has nothing to say when price and stock hold', () => {
    expect(changedQuote([line], [offer])).toBeUndefined()
  })

  it.each([{ price: 0.31 }, { price: 0.29 }, { inStock: 1 }])('quotes %j', change => {
    expect(changedQuote([line], [{ ...offer, ...change }])).toMatchObject([{ qty: 2, ...change }])
  })

  it("does not take another pharmacy's offer for one that is gone", () => {
    expect(changedQuote([line], [{ ...offer, pharmacyId: '2' }])).toEqual([{ ...line, price: undefined, inStock: 0 }])
  })
})

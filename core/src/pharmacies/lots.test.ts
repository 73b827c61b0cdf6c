import fc from 'fast-check'
import { addLots, wholePacksOf } from './lots'

describe('wholePacksOf', () => {
  it('leaves out an opened pack', () => {
    expect(wholePacksOf({ quantity: 2.5, price: 99.9, numerator: 1, denominator: 1 })).toEqual({
      packs: 2,
      kopecks: 9990,
    })
  })

  it('turns blisters and their price into packs and theirs', () => {
    expect(wholePacksOf({ quantity: 7, price: 33.33, numerator: 1, denominator: 3 })).toEqual({
      packs: 2,
      kopecks: 9999,
    })
    expect(wholePacksOf({ quantity: 49, price: 1, numerator: 1, denominator: 49 }).packs).toBe(1)
  })
})

describe('addLots', () => {
  it('sums the packs at the highest price of a lot that has any', () => {
    const lot = fc.record({ packs: fc.nat(3), kopecks: fc.integer({ min: 1, max: 100_000 }) })
    fc.assert(
      fc.property(fc.array(lot), lots => {
        const stocked = lots.filter(({ packs }) => packs > 0)
        fc.pre(stocked.length > 0)
        expect(lots.reduce(addLots)).toEqual({
          packs: stocked.reduce((sum, { packs }) => sum + packs, 0),
          kopecks: Math.max(...stocked.map(({ kopecks }) => kopecks)),
        })
      }),
    )
  })
})

import fc from 'fast-check'
import { listingOf } from '../../../test/support/product-listings'
import { type ListedProduct, settleBarcode } from './listing'

const other = listingOf({ tradeName: 'Кардовель', inn: 'Дорвеприл' })
const summary = (products: ListedProduct[]) =>
  products.map(it => `${it.id.slice(-1)} ${it.tradeName} ${it.strength}`).sort()

it('makes one product of rows that differ only in wording, and remembers every maker', () => {
  const rows = [
    listingOf({ packQty: 400 }),
    listingOf({ tradeName: 'Велоран Ладо', strength: '0,2 г', manufacturer: 'Ладомед' }),
  ]
  const [product, ...others] = settleBarcode(rows, [])
  expect(others).toEqual([])
  expect(product).toMatchObject({ tradeName: 'Велоран', packQty: 20, aliases: { makers: ['Ладомед', 'Ясеньфарм АО'] } })
})

it('keeps different medicines apart, each with its id in whatever order they come again', () => {
  const rows = [listingOf(), listingOf({ strength: '400 мг' }), other]
  const stored = settleBarcode(rows, [])
  expect(summary(stored)).toEqual(['1 Велоран 200 мг', '2 Велоран 400 мг', '3 Кардовель 200 мг'])
  fc.assert(
    fc.property(fc.shuffledSubarray(rows), again => {
      expect(summary(stored)).toEqual(expect.arrayContaining(summary(settleBarcode(again, stored))))
    }),
  )
})

it('takes a later file as a correction, unless it names a wholly different medicine', () => {
  const stored = settleBarcode([listingOf({ country: 'Россия' })], [])
  expect(settleBarcode([listingOf({ tradeName: 'Долнефен' })], stored)).toMatchObject([
    { id: stored[0]?.id, tradeName: 'Долнефен', country: 'Россия', aliases: { tradeNames: ['Велоран', 'Долнефен'] } },
  ])
  expect(summary(settleBarcode([listingOf({ strength: '400 мг' })], stored))).toEqual(['1 Велоран 400 мг'])
  expect(summary(settleBarcode([other], stored))).toEqual(['2 Кардовель 200 мг'])
})

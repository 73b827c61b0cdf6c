import { shortAddress, shortName } from '@/entities/pharmacy'
import { describeVariants } from '@/screens/PharmacySearch/describe-variants'
import { SAMPLE_PACKS, sampleProduct } from '../../dev/sample-data/packs'

const hintsOf = (...variants) =>
  describeVariants(
    variants.map(({ lowestPrice, packCount = 1, ...change }, index) => ({
      product: sampleProduct(900 + index, { ...SAMPLE_PACKS.bottle.product, ...change }),
      packCount,
      lowestPrice,
    })),
  ).map(row => row.hint)

it('tells apart a suspension sold by the gram and by the millilitre', () => {
  expect(new Set(hintsOf({ unit: 'g', packCount: 9 }, { unit: 'ml', packCount: 9 })).size).toBe(2)
})

it('lists barcodes that read alike only while they are in stock, and then names them', () => {
  expect(hintsOf({}, { lowestPrice: 50 }, {})).toEqual([expect.stringMatching(/50.*\d{13}$/)])
  expect(new Set(hintsOf({ lowestPrice: 50 }, { lowestPrice: 50 })).size).toBe(2)
})

it('keeps a house number on the line of its street', () => {
  expect(shortAddress({ address: 'г. Москва, ул. 2-я Брестская, д. 5' })).toBe('ул. 2-я Брестская, д.\u00a05')
})

it("abbreviates a clinic's legal form", () => {
  const name = 'Филиал Государственного бюджетного учреждения здравоохранения города Москвы «Поликлиника»'
  expect(shortName({ name })).toBe('Филиал ГБУЗ «Поликлиника»')
})

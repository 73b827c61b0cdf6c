import { SAMPLE_PACKS } from '../../../dev/sample-data/packs'
import { medicineOfProduct } from '../cabinet'
import { homeSupplyOf } from './at-home'

const { approved, secondBrand, combination } = SAMPLE_PACKS
const pack = ({ product }, left, change = {}) => ({
  ...medicineOfProduct(product),
  unit: product.unit,
  left,
  ...change,
})

function supplyAmong(...packs) {
  const items = packs.map((item, index) => ({ ...item, id: String(index) }))
  const stock = new Map(items.map(item => [item.id, item.left]))
  const cabinetState = { items, stock, today: '2027-01-07', isWithdrawn: item => item.batch === 'BAD' }
  const { usable, trouble } = homeSupplyOf(approved.product, cabinetState)
  return { usable: usable.map(({ item, amount, isSame }) => [item.productName, amount, isSame]), trouble }
}

it('sums the same medicine, and lists another brand after it', () => {
  const packs = [pack(secondBrand, 50), pack(approved, 0.1), pack(approved, 0.2, { unit: 'табл.' })]
  expect(supplyAmong(...packs)).toEqual({
    usable: [
      ['Велоран', 0.3, true],
      ['Долнефен', 50, false],
    ],
  })
})

it('takes neither a combination nor another form for the same thing', () => {
  expect(supplyAmong(pack(combination, 12), pack(secondBrand, 30, { form: 'ointment' }))).toEqual({ usable: [] })
})

it.each([
  ['withdrawn', pack(approved, 20, { batch: 'BAD' })],
  ['expired', pack(approved, 20, { expiry: '2027-01-06' })],
  [undefined, pack(approved, 0)],
])('does not count a pack that cannot be used: %s', (trouble, item) => {
  expect(supplyAmong(item)).toEqual({ usable: [], trouble })
})

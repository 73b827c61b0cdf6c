import { findPackAtHome } from './same-pack'

const medicine = { gtin: '09520000000011', productName: 'Велоран', strength: '200 мг', form: 'tablet' } as const
const pack = { ...medicine, batch: 'AB12', expiry: '2028-05-31' }

it.each([
  ['its batch in another spelling', { batch: 'ав 12' }],
  ['another barcode of the medicine', { gtin: '09520000000028' }],
  ['no batch', { batch: undefined, expiry: '2028-05-01' }],
  ['no batch or expiry', { batch: undefined, expiry: undefined }],
])('a pack may be the item with %s', (_, change) => {
  expect(findPackAtHome(pack, [{ ...pack, ...change }])).toBeDefined()
})

it.each([
  ['another batch', { batch: 'AB13' }],
  ['another strength', { gtin: '09520000000028', strength: '400 мг' }],
  ['no batch and another expiry', { batch: undefined, expiry: '2027-05-31' }],
])('a pack is not the item with %s', (_, change) => {
  expect(findPackAtHome(pack, [{ ...pack, ...change }])).toBeUndefined()
})

it('prefers an item with the batch, and then one from an order', () => {
  const ordered = { ...pack, source: 'order' }
  expect(findPackAtHome(pack, [{ ...medicine, source: 'order' }, { ...pack, source: 'scan' }, ordered])).toBe(ordered)
})

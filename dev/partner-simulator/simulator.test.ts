import { readPharmacyPhones } from '@sklyanka/core'
import { isValidPhoneNumber } from 'libphonenumber-js/max'
import { addPartner, placeOrder, signInBuyer, startServerWithProducts } from '../../test/support/pharmacies'
import type { TestServer } from '../../test/support/server'
import { SAMPLE_PACKS, SPARE_BATCH } from '../sample-data/packs'
import { copyWithoutPhones, INVENTED_PHARMACIES, startSimulator } from '.'

let server: TestServer
beforeAll(async () => void (server = await startServerWithProducts()))
afterAll(() => server.stop())

it('gives its pharmacies phones that the app will dial and that nobody can have', () => {
  const numbers = INVENTED_PHARMACIES.map(({ phone }) => readPharmacyPhones(phone ?? '')[0]?.dial)
  expect(numbers.filter(number => !number || isValidPhoneNumber(number))).toEqual([])
})

it('imports real pharmacies without their phones', async () => {
  const file = await server.writeFile(
    'real.csv',
    'name,address,lat,lon,phone,hours\nOld,"Street, 1",55.7,37.6,8-495-000-11-22,9-18\n',
  )
  await server.cli('import', 'pharmacies', await copyWithoutPhones(file, `${file}.copy`))
  const { items } = (await server.guest.get('/pharmacies')).body
  expect(items).toContainEqual(expect.objectContaining({ name: 'Old', address: 'Street, 1', phone: '', hours: '9-18' }))
})

it('prepares an order by itself, and hands it over for the code that the buyer shows', async () => {
  const simulator = await startSimulator(await addPartner(server), { stepMs: 0 })
  onTestFinished(simulator.stop)
  expect(simulator.pharmacies).toHaveLength(INVENTED_PHARMACIES.length)
  expect(simulator.pharmacies[0]?.is24h).toBe(true)

  const buyer = await signInBuyer(server)
  const [offer] = (await buyer.get(`/offers?productId=${SAMPLE_PACKS.approved.product.id}`)).body.items.filter(
    ({ inStock }: { inStock: number }) => inStock > 0,
  )
  const { id, pickupCode } = await placeOrder(buyer, { ...offer, qty: 1 })
  const counterPage = async () => (await fetch(simulator.counterUrl)).text()
  await expect.poll(counterPage, { timeout: 120_000, interval: 200 }).toContain('Hand over')

  async function show(code: string) {
    const body = new URLSearchParams({ orderId: id, pickupCode: code })
    return (await fetch(simulator.counterUrl, { method: 'POST', body })).text()
  }
  expect(await show('1')).toContain('Ask the buyer to show it')
  expect(await show(pickupCode)).toContain('is handed over')
  expect((await buyer.get('/cabinet')).body.items).toMatchObject([{ batch: SPARE_BATCH, remaining: 20 }])
})

import type { Page } from '@playwright/test'
import { MOSCOW, type Order } from '@sklyanka/core'
import { INVENTED_PHARMACIES } from '../../../dev/partner-simulator'
import { SAMPLE_PACKS, type SamplePack, sampleDay, SPARE_BATCH } from '../../../dev/sample-data/packs'
import { addPartner } from '../../support/pharmacies'
import type { Backend } from './backend'
import { importSamplePacks } from './packs'
import type { Phone } from './phone'

const { approved, bottle, secondBrand, combination } = SAMPLE_PACKS

/** 110 m from the pharmacy on the Arbat. */
export const ON_THE_ARBAT = {
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 55.7507, longitude: 37.5916 },
}
export const SOLD_EXPIRY = sampleDay(500)

export const selling = ({ gtin }: { gtin: string }, price: number, inStock = 9) => ({ gtin, price, inStock })

/** Three pharmacies. Tverskaya's never closes, the Arbat's is dear, and Myasnitskaya's is cheap but has no syrup. */
export async function openPharmacies(backend: Backend) {
  await importSamplePacks(backend)
  const partner = await addPartner(backend)
  const { items } = await partner.sendPharmacies(INVENTED_PHARMACIES.slice(0, 3))
  const [tverskaya = '', arbat = '', myasnitskaya = ''] = items.map(({ id }) => id)
  await partner.sendOffers(tverskaya, [selling(approved, 120.5), selling(bottle, 200), selling(combination, 10)])
  await partner.sendOffers(arbat, [selling(approved, 140), selling(bottle, 260)])
  await partner.sendOffers(myasnitskaya, [selling(approved, 100, 2), selling(secondBrand, 150)])

  return {
    ...partner,
    ids: { tverskaya, arbat, myasnitskaya },
    async prepare(orderId: string) {
      await partner.confirm(orderId)
      await partner.makeReady(orderId)
    },
    sell: (
      { id, lines }: { id: string; lines: Pick<Order['lines'][number], 'productId' | 'qty'>[] },
      pickupCode: string,
    ) =>
      partner.handOver(
        id,
        pickupCode,
        lines.map(({ productId, qty }) => ({ productId, qty, batch: SPARE_BATCH, expiry: SOLD_EXPIRY })),
      ),
  }
}
export type Chain = Awaited<ReturnType<typeof openPharmacies>>

/** A square about 2 km across, which is then all of Moscow's outline. */
export async function importDistrict(backend: Backend, name: string, { lat, lon }: { lat: number; lon: number }) {
  const [west, south, east, north] = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01]
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
  const features = [{ type: 'Feature', properties: { name }, geometry: { type: 'Polygon', coordinates: [corners] } }]
  const file = await backend.writeFile('districts.geojson', JSON.stringify({ type: 'FeatureCollection', features }))
  await backend.cli('import', 'districts', file)
}

export async function signInFromMoscow(phone: Phone) {
  await phone.signIn()
  await phone.call('updateProfile', { city: MOSCOW })
  await phone.call('syncProfile')
}

export const fillCart = (phone: Phone, ...packs: SamplePack[]) =>
  phone.go('Cart', { add: packs.map(({ product }) => ({ productId: product.id, packs: 1 })) })

export const groupOn = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true })

export const pickupCodeOn = (page: Page) => groupOn(page, /^Order \d+$/).getByText(/^\d{6}$/)

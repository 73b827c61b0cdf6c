import { randomUUID } from 'node:crypto'
import { type Moment, MOSCOW, type Offer, type Order } from '@sklyanka/core'
import axios from 'axios'
import { handOverAll, type PartnerClient } from '../partner-simulator'
import { householdRecords } from './household-records'
import { SAMPLE_PACKS, type SamplePack } from './packs'
import { drawPrescription } from './prescription-photo'
import { seededRandom } from './random'

interface Account {
  serverUrl: string
  accessToken: string
}

/** Gives an account the sample household, through the public API. The partner's pharmacies must be stocked. */
export async function settleHousehold(
  { serverUrl, accessToken }: Account,
  partner: PartnerClient,
  moment: Moment,
  packs = SAMPLE_PACKS,
) {
  const api = axios.create({ baseURL: serverUrl, proxy: false, headers: { Authorization: `Bearer ${accessToken}` } })
  const records = householdRecords(moment, packs)
  await api.put('/me', { city: MOSCOW })
  for (const [kind, items] of Object.entries(records)) await api.put(`/${kind}`, { items })

  const random = seededRandom(2)
  for (const { id, photoPaths } of records.prescriptions)
    for (const photoId of photoPaths) {
      const form = new FormData()
      form.append('id', photoId)
      form.append('photo', new Blob([Uint8Array.from(await drawPrescription(random))]), 'photo.jpg')
      await api.post(`/prescriptions/${id}/photos`, form)
    }

  async function reserve({ product: { id: productId } }: SamplePack) {
    const offers = await api.get<{ items: Offer[] }>('/offers', { params: { productId } })
    const { pharmacyId, price } = offers.data.items.find(({ inStock }) => inStock > 0)!
    const lines = [{ pharmacyId, productId, price, qty: 1 }]
    return (await api.post<{ items: [Order] }>('/orders', { id: randomUUID(), lines })).data.items[0]
  }
  async function prepare(order: Order) {
    await partner.confirm(order.id)
    await partner.makeReady(order.id)
    return order
  }
  await api.delete(`/orders/${(await reserve(packs.bottle)).id}`)
  await handOverAll(partner, await prepare(await reserve(packs.combination)))
  await prepare(await reserve(packs.expiring))
  await reserve(packs.caution)
}

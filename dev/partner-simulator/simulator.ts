import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { setTimeout as pause } from 'node:timers/promises'
import { HOUR_MS, OPEN_ORDER_STATES, type PartnerOrder, type Product } from '@sklyanka/core'
import express from 'express'
import { sampleDay, SPARE_BATCH } from '../sample-data/packs'
import { renderCounter } from './counter-page'
import type { PartnerClient } from './partner-client'
import { seedPharmacies } from './seed'

const POLL_MS = 1000

/** Takes every order one step towards ready, if it has waited for `waitMs`. */
export async function advanceOrders(partner: PartnerClient, waitMs?: number) {
  for (const { id, state, updatedAt } of await partner.orders('pending', 'confirmed')) {
    if (waitMs && Date.now() - Date.parse(updatedAt) < waitMs) continue
    await (state === 'pending' ? partner.confirm(id) : partner.makeReady(id))
  }
}

/** Sells a whole ready order from one batch, which the sample registry approves for every sample pack. */
export function handOverAll(
  partner: PartnerClient,
  { id, lines, pickupCode }: { id: string; pickupCode: string; lines: { productId: string; qty: number }[] },
  lot = { batch: SPARE_BATCH, expiry: sampleDay(1000) },
) {
  const sold = lines.map(({ productId, qty }) => ({ productId, qty, ...lot }))
  return partner.handOver(id, pickupCode, sold)
}

// A partner is never told the pickup code, so here too it has to come from the buyer.
function createCounter(partner: PartnerClient) {
  const openOrders = () => partner.orders(...OPEN_ORDER_STATES)

  const sell = (order: PartnerOrder, pickupCode: string) =>
    handOverAll(partner, { ...order, pickupCode }).then(
      () => `Order ${order.number} is handed over. Its packs are now in the buyer's cabinet.`,
      (refusal: Error) => refusal.message,
    )

  return express()
    .get('/', async (_request, response) => response.send(renderCounter(await openOrders())))
    .post('/', express.urlencoded(), async ({ body }, response) => {
      const order = (await openOrders()).find(({ id }) => id === body?.orderId)
      const outcome = order ? await sell(order, String(body.pickupCode)) : 'That order is no longer open.'
      response.send(renderCounter(await openOrders(), outcome))
    })
}

interface SimulatorOptions {
  products?: Pick<Product, 'gtin'>[]
  /** How long an order stays pending, and then confirmed. */
  stepMs?: number
  port?: number
}

/** Stocks the invented pharmacies, keeps their feeds fresh, prepares orders, and serves a counter page on loopback. */
export async function startSimulator(
  partner: PartnerClient,
  { products, stepMs = 15_000, port = 0 }: SimulatorOptions = {},
) {
  const pharmacies = await seedPharmacies(partner, products)
  const counter = createCounter(partner).listen(port, '127.0.0.1')
  await once(counter, 'listening')

  const stopping = new AbortController()
  async function every(periodMs: number, work: () => Promise<unknown>) {
    while (await pause(periodMs, true, { signal: stopping.signal }).catch(() => false)) {
      await work().catch((error: Error) => console.warn(`Partner simulator: ${error.message}`))
    }
  }
  const loops = [
    every(POLL_MS, () => advanceOrders(partner, stepMs)),
    every(HOUR_MS, () => seedPharmacies(partner, products)),
  ]

  return {
    pharmacies,
    counterUrl: `http://127.0.0.1:${(counter.address() as AddressInfo).port}/`,
    async stop() {
      stopping.abort()
      counter.close().closeAllConnections()
      await Promise.all(loops)
    },
  }
}

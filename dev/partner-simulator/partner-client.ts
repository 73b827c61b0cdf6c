import type {
  CollectedLine,
  FeedReport,
  OfferEntry,
  OrderState,
  OrderStep,
  PartnerOrder,
  PharmacyEntry,
  PharmacyFeedReply,
} from '@sklyanka/core'

/** A pharmacy's side of the partner interface. Every call throws if the server refuses it. */
export function createPartnerClient(serverUrl: string, key: string) {
  async function send<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const response = await fetch(`${serverUrl}/partner${path}`, {
      method,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    })
    const reply = await response.json()
    if (!response.ok) throw new Error(reply.error.message)
    return reply
  }

  const step = (orderId: string, body: OrderStep) => send<PartnerOrder>('POST', `/orders/${orderId}/state`, body)

  return {
    sendPharmacies: (items: PharmacyEntry[]) => send<PharmacyFeedReply>('PUT', '/pharmacies', { items }),
    sendOffers: (pharmacyId: string, items: OfferEntry[]) =>
      send<FeedReport>('PUT', `/pharmacies/${pharmacyId}/offers`, { items }),
    orders: async (...states: OrderState[]) =>
      (await send<{ items: PartnerOrder[] }>('GET', `/orders?state=${states.join()}`)).items,
    confirm: (orderId: string) => step(orderId, { state: 'confirmed' }),
    reject: (orderId: string, reason?: string) => step(orderId, { state: 'rejected', reason }),
    makeReady: (orderId: string, holdUntil?: string) => step(orderId, { state: 'ready', holdUntil }),
    handOver: (orderId: string, pickupCode: string, lines: CollectedLine[]) =>
      step(orderId, { state: 'collected', pickupCode, lines }),
  }
}

export type PartnerClient = ReturnType<typeof createPartnerClient>

/** The key in what `partner add` printed. */
export const keyFromOutput = (stdout: string) => stdout.trim().split('\n').at(-1) ?? ''

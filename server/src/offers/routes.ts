import { MIMEType } from 'node:util'
import {
  feedReportSchema,
  lowestPriceSchema,
  lowestPricesRequestSchema,
  MAX_FEED_ROWS,
  offerEntrySchema,
  offerListSchema,
  offersQuerySchema,
  variantSchema,
} from '@sklyanka/core'
import { Mutex } from 'es-toolkit'
import type { Request, Response } from 'express'
import { z } from 'zod'
import { perContext, type Context } from '../context'
import { ApiError, defineRoute, guest } from '../http'
import { limitedParser } from '../http/read-request'
import { ImportReport, MEBIBYTE, UnreadableFile } from '../imports'
import { inChunks, partnerKey } from '../partners'
import { requireOwnPharmacy } from '../pharmacies/queries'
import { aboutProduct, requireProduct } from '../products'
import { lowestPricesOf, offerSourceOf } from './available'
import { searchOffers, variantsOf } from './medicines'
import { readFeed, type Feed } from './read-feed'
import { storeFeed } from './store-feed'

const BYTES_PER_CHUNK = 4096
const CHARSET_HINT = 'Name its encoding in Content-Type, such as text/csv; charset=windows-1251.'
const readBytes = limitedParser('raw', 32 * MEBIBYTE)

// One feed at a time, so that a chain which sends hundreds at once slows other requests no more than one does.
const feedLockOf = perContext(() => new Mutex())

async function uploadedTable(request: Request, response: Response): Promise<Feed> {
  await readBytes(request, response)
  const encoding = new MIMEType(request.headers['content-type'] ?? '').params.get('charset') ?? undefined
  return { bytes: inChunks<Buffer>(request.body, BYTES_PER_CHUNK), encoding, encodingHint: CHARSET_HINT }
}

async function replaceOffers(context: Context, pharmacyId: number, feed: Feed) {
  const report = new ImportReport()
  await feedLockOf(context).acquire()
  try {
    const isLatest = await storeFeed(context, pharmacyId, await readFeed(context, feed, report))
    if (!isLatest) report.warn('This feed was overtaken by a newer one, or the offers were withdrawn meanwhile')
    return report.toJSON()
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error
    throw new ApiError(400, 'unreadable_feed', `${error.message} Nothing was changed.`)
  } finally {
    feedLockOf(context).release()
  }
}

export const offerRoutes = [
  defineRoute({
    method: 'get',
    path: '/offers',
    summary: "A product's offers from pharmacies whose feed is under 48 hours old, in no particular order",
    access: guest,
    query: offersQuerySchema,
    reply: offerListSchema,
    handle: ({ context, query }) => searchOffers(context, query.productId, query.scope),
  }),
  defineRoute({
    ...aboutProduct,
    path: '/products/:id/variants',
    summary: 'Each strength, volume and form under this trade name, with its lowest price',
    reply: z.object({ items: z.array(variantSchema) }),
    handle: async ({ context, params }) => ({
      items: await variantsOf(context, await requireProduct(context, params.id)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/lowest',
    summary: 'The lowest price at which each product can be reserved now. A product with none is left out',
    access: guest,
    body: lowestPricesRequestSchema,
    reply: z.object({ items: z.array(lowestPriceSchema) }),
    async handle({ context, body }) {
      const prices = await lowestPricesOf(await offerSourceOf(context), body.productIds)
      return { items: Array.from(prices, ([productId, price]) => ({ productId, price })) }
    },
  }),
  defineRoute({
    method: 'put',
    path: '/partner/pharmacies/:id/offers',
    summary: "Replace a pharmacy's offers. A bad row is reported and the rest are kept",
    access: partnerKey,
    params: z.object({ id: z.string() }),
    body: z.object({ items: z.custom<unknown[]>(Array.isArray, 'Expected an array') }),
    documentedBody: z.object({ items: z.array(offerEntrySchema).max(MAX_FEED_ROWS) }),
    bodyLimit: 10 * MEBIBYTE,
    uploads: { 'text/csv': z.string().describe("Our columns or a till's. Name the charset unless it is UTF-8") },
    reply: feedReportSchema,
    refusals: { 400: '`unreadable_feed`: the earlier offers stay', 404: 'No such pharmacy of yours' },
    async handle({ context, caller, params, body, request, response }) {
      const pharmacyId = await requireOwnPharmacy(context.db, caller.partnerId, params.id)
      return replaceOffers(context, pharmacyId, body ?? (await uploadedTable(request, response)))
    },
  }),
]

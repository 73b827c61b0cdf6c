import {
  MAX_FEED_PHARMACIES,
  partnerPharmacySchema,
  pharmacyEntrySchema,
  pharmacyFeedReplySchema,
} from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { inTransaction } from '../database'
import { defineRoute } from '../http'
import { ImportReport, MEBIBYTE } from '../imports'
import { withdrawOffers } from '../offers/stock'
import { partnerKey, readItems } from '../partners'
import { createPharmacyReader, type CheckedPharmacy } from './feed'
import { beginMapChange } from './map-cache'
import { listPharmacies, requireOwnPharmacy, storePharmacies, toPartnerPharmacy } from './queries'
import { pharmacies } from './tables'

export const partnerPharmacyRoutes = [
  defineRoute({
    method: 'put',
    path: '/partner/pharmacies',
    summary: 'Add or update pharmacies by your own code. A bad item is reported and the rest are kept',
    access: partnerKey,
    body: z.object({ items: z.array(z.unknown()).max(MAX_FEED_PHARMACIES) }),
    documentedBody: z.object({ items: z.array(pharmacyEntrySchema).max(MAX_FEED_PHARMACIES) }),
    bodyLimit: 5 * MEBIBYTE,
    reply: pharmacyFeedReplySchema,
    async handle({ context, caller, body }) {
      const report = new ImportReport()
      const entries: CheckedPharmacy[] = []
      for await (const some of readItems(body.items, createPharmacyReader(report), report)) entries.push(...some)
      const rows = await inTransaction(context.db, tx => storePharmacies(tx, caller.partnerId, entries))
      return { items: rows.map(toPartnerPharmacy), ...report.toJSON(), stored: rows.length }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/partner/pharmacies',
    summary: 'Your pharmacies',
    access: partnerKey,
    reply: z.object({ items: z.array(partnerPharmacySchema) }),
    handle: async ({ context, caller }) => ({
      items: (await listPharmacies(context.db, caller.partnerId)).map(toPartnerPharmacy),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/partner/pharmacies/:id',
    summary: 'Take a pharmacy and its offers off the map. Its orders stay',
    access: partnerKey,
    params: z.object({ id: z.string() }),
    refusals: { 404: 'No such pharmacy of yours' },
    handle: ({ context, caller, params }) =>
      inTransaction(context.db, async tx => {
        await beginMapChange(tx)
        const removed = eq(pharmacies.id, await requireOwnPharmacy(tx, caller.partnerId, params.id))
        await tx.update(pharmacies).set({ listed: false }).where(removed)
        await withdrawOffers(tx, removed)
      }),
  }),
]

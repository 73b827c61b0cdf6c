import { barcodeLookupSchema, readGtin, typedGtinSchema } from '@sklyanka/core'
import { z } from 'zod'
import { lookUpBarcode } from '../checks'
import { defineRoute, guest } from '../http'

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    summary: 'The medicines under a barcode, with their withdrawn batches',
    access: guest,
    query: z.object({ gtin: typedGtinSchema }),
    reply: barcodeLookupSchema,
    handle: ({ context, query }) => lookUpBarcode(context, readGtin(query.gtin) ?? query.gtin),
  }),
]

import { checkResultSchema, packListSchema, packQuerySchema, readGtin } from '@sklyanka/core'
import { z } from 'zod'
import { optionalUser } from '../accounts'
import { defineRoute } from '../http'
import { recordCheck } from './check-log'
import { checkPacks } from './check-packs'
import { checkPack } from './check-queue'

export const checkRoutes = [
  defineRoute({
    method: 'get',
    path: '/checks',
    summary: "The regulator's verdict on a pack's batch",
    access: optionalUser,
    query: packQuerySchema,
    reply: checkResultSchema,
    async handle({ context, caller, query }) {
      const result = await checkPack(context, query)
      recordCheck(context, {
        userId: caller?.userId,
        gtin: readGtin(query.gtin) ?? query.gtin,
        batch: query.batch,
        verdict: result.verdict,
        at: context.now().getTime(),
      })
      return result
    },
  }),
  defineRoute({
    method: 'post',
    path: '/checks',
    summary: 'The verdicts on many packs, in order. They are not recorded as checks',
    access: optionalUser,
    body: packListSchema,
    reply: z.object({ items: z.array(checkResultSchema) }),
    handle: async ({ context, body }) => ({ items: await checkPacks(context, body.items) }),
  }),
]

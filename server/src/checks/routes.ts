import {
  batchKey,
  checkResultSchema,
  checkResultsSchema,
  letterListSchema,
  lettersByName,
  lettersQuerySchema,
  packListSchema,
  packQuerySchema,
  readGtin,
  warningListSchema,
} from '@sklyanka/core'
import { invariant } from 'es-toolkit'
import { optionalUser } from '../accounts'
import { defineRoute, guest } from '../http'
import { recordCheck } from './check-log'
import { checkPacks } from './check-packs'
import { currentKnowledge, verdictsVersion } from './knowledge'
import { warningListOf } from './warning-list'

export const checkRoutes = [
  defineRoute({
    method: 'get',
    path: '/checks',
    summary: "The regulator's verdict on a pack's batch",
    access: optionalUser,
    query: packQuerySchema,
    reply: checkResultSchema,
    async handle({ context, caller, query }) {
      const [result] = await checkPacks(context, [query])
      invariant(result, 'Every pack gets a verdict')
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
    reply: checkResultsSchema,
    // The version is read first, so that the answers are never older than it says.
    handle: async ({ context, body }) => ({
      version: await verdictsVersion(context),
      items: await checkPacks(context, body.items),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/letters',
    summary: "The regulator's letters that cover a batch of a medicine so named, for a pack with no known barcode",
    access: guest,
    query: lettersQuerySchema,
    reply: letterListSchema,
    async handle({ context, query }) {
      const { letters } = (await currentKnowledge(context)).matcher
      return { items: lettersByName(letters, query.name, batchKey(query.batch)), lettersAsOf: letters.newestDate }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/warnings',
    summary: 'Every withdrawal and serious caution by barcode, for a phone to check against with no connection',
    access: guest,
    cacheable: true,
    reply: warningListSchema,
    async handle({ context, response }) {
      const knowledge = await currentKnowledge(context)
      // Express would hash the whole list for every request.
      response.set('ETag', `W/"${knowledge.version}"`)
      return warningListOf(knowledge)
    },
  }),
]

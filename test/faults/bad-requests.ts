import { errorReplySchema } from '@sklyanka/core'
import { memoize, range } from 'es-toolkit'
import { z } from 'zod'
import { startInbox } from '../../dev/inbox'
import { seededRandom } from '../../dev/sample-data/random'
import { allRoutes } from '../../server/src/domains'
import type { Route } from '../../server/src/http'
import { describeApi } from '../../server/src/http/openapi'
import type { Environment } from '../../server/src/settings'
import { importSampleProducts } from '../support/pharmacies'
import { gatherCast, type Server, signInWithRecords, UNLIMITED_RATE, whileServing } from './cast'
import { draftRequest, type Flaw, flawsOf, JSON_TYPE } from './drafts'
import { Findings, shown } from './findings'
import type { JsonSchema } from './values'

const BYSTANDERS_WORD = 'Bystandrin'
const VALID_TRIES = 60
const TRIES_PER_CAST = 15

type Responses = Record<string, { content?: Record<string, { schema?: JsonSchema }> }>

const patternOf = ({ method, path }: Route) => `${method.toUpperCase()} ${path}`
const usesUpCast = ({ method, path }: Route) => method === 'delete' || path === '/auth/sign-out'

/** Read back from the OpenAPI document, as a generated client would. */
const documentedReplyOf = memoize((route: Route) => {
  const [operations] = Object.values(describeApi([route]).paths)
  const schema = (operations?.[route.method]?.responses as Responses)[route.status ?? 200]?.content?.[JSON_TYPE]?.schema
  return schema ? z.fromJSONSchema(schema) : z.undefined()
})

function auditLog(lines: string[], findings: Findings) {
  const patterns = ['unknown', ...allRoutes.map(patternOf)]
  for (const line of lines) {
    const { level, time, status, ms, route, ...rest } = JSON.parse(line)
    findings.require(patterns.includes(route) && Object.keys(rest).length === 0, `The log holds ${line}`)
  }
}

async function pester(server: Server, count: number, seed: number) {
  const findings = new Findings()
  const random = seededRandom(seed)
  await importSampleProducts(server)
  // The ids of this user's records are the same as the cast's.
  const bystander = await signInWithRecords(server, BYSTANDERS_WORD)
  const bystandersCursors = async () => (await bystander.get('/sync')).body.cursors
  const cursorsBefore = await bystandersCursors()
  let cast = await gatherCast(server)

  async function send(route: Route, flaw?: Flaw) {
    const { url, bytes, headers } = await draftRequest(route, cast, random, flaw)
    const reply = await server.guest.request(route.method.toUpperCase(), url, bytes, { headers })
    const isAccepted = reply.status < 300
    const { error } = (isAccepted ? documentedReplyOf(route) : errorReplySchema).safeParse(reply.body)
    const fault =
      (reply.status >= 500 && 'failed') ||
      (reply.bytes.includes(BYSTANDERS_WORD) && "showed another user's record") ||
      // An empty id leaves the address of another route.
      (error && !(isAccepted && flaw === 'path') && `strayed from the document, ${shown(error.issues)},`)
    findings.require(!fault, `${patternOf(route)} ${fault} with ${reply.status} on ${shown([flaw, url, `${bytes}`])}`)
    if (isAccepted && usesUpCast(route)) cast = await gatherCast(server)
    return reply.status
  }

  /** Unless valid requests succeed, the bad ones made from them prove nothing about the handler. */
  async function isReached(route: Route) {
    for (const tries of range(1, VALID_TRIES)) {
      if ((await send(route)) < 300) return true
      if (tries % TRIES_PER_CAST === 0) cast = await gatherCast(server)
    }
    return false
  }

  for (const route of allRoutes) {
    findings.require(await isReached(route), `${patternOf(route)} accepts nothing: add what it needs to gatherCast`)
    findings.count('routes')
  }
  const cases = allRoutes.flatMap(route => flawsOf(route).map(flaw => ({ route, flaw })))
  // A flaw may leave a request valid, such as an odd text in a note. Only those that are refused count.
  for (let sent = 0; findings.countOf('bad requests') < count; sent++) {
    const route = allRoutes[sent]
    const picked = route ? { route, flaw: random.pick(flawsOf(route)) } : random.pick(cases)
    const status = await send(picked.route, picked.flaw)
    findings.count(`answered ${status}`)
    if (status >= 400) findings.count('bad requests')
  }

  findings.requireSame("Another user's records", await bystandersCursors(), cursorsBefore)
  auditLog(server.logLines, findings)
  return findings
}

/** Sends every declared route generated requests that each have one flaw, to a server on this empty database. */
export async function runBadRequests(database: Environment, count: number, seed: number) {
  const inbox = await startInbox()
  const couriers = { SMTP_URL: inbox.smtpUrl, SMS_GATEWAY_URL: inbox.smsGatewayUrl }
  const settings = { ...database, ...couriers, ...UNLIMITED_RATE, TRUST_PROXY: '1' }
  return whileServing(settings, server => pester(server, count, seed)).finally(inbox.close)
}

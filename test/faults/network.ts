import { setTimeout as pause } from 'node:timers/promises'
import type { Random } from '../../dev/sample-data/random'
import { createHttpClient, type HttpClient, outcomeOf } from '../support/http-client'
import type { Findings } from './findings'

const RETRY_MS = 50
const GIVE_UP_MS = 150_000

type Reply = Awaited<ReturnType<HttpClient['get']>>
export type Call = (client: HttpClient) => Promise<Reply>

/** Spreads calls over whichever servers are up, as a balancer does. */
export function createNetwork(findings: Findings, random: Random) {
  const urls = new Set<string>()
  let isOpen = true

  /** Gives nothing if the reply was lost or was a 503. The call may then have taken effect or not. */
  async function tryOnce(token: string, call: Call, ...fairRefusals: string[]) {
    if (urls.size === 0) return undefined
    const reply = await call(createHttpClient(random.pick([...urls]), () => token)).catch(() => undefined)
    if (!reply || reply.status === 503) {
      findings.count(reply ? 'requests answered 503' : 'requests cut off')
      return undefined
    }
    if (!['ok', ...fairRefusals].includes(outcomeOf(reply))) throw new Error(`${call} was answered ${reply.bytes}`)
    return reply
  }

  async function insist(token: string, call: Call, ...fairRefusals: string[]) {
    for (const deadline = Date.now() + GIVE_UP_MS; isOpen && Date.now() < deadline; await pause(RETRY_MS)) {
      const reply = await tryOnce(token, call, ...fairRefusals)
      if (reply) return reply
    }
    throw new Error(`No server answered ${call}`)
  }

  function close() {
    isOpen = false
    urls.clear()
  }

  return { urls, tryOnce, insist, close, findings, random }
}

export type Network = ReturnType<typeof createNetwork>

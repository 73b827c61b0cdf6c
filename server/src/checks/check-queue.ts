import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import type { CheckResult, PackQuery } from '@sklyanka/core'
import { type Context, perContext } from '../context'
import { checkPacks } from './check-packs'

interface Round {
  packs: PackQuery[]
  results: Promise<CheckResult[]>
}

const queueOf = perContext((): { open?: Round } => ({}))

/** Checks that arrive in one turn of the event loop share a query. None joins one that has started, so none is stale. */
export async function checkPack(context: Context, pack: PackQuery): Promise<CheckResult> {
  const queue = queueOf(context)
  if (!queue.open) {
    const packs: PackQuery[] = []
    const results = afterPendingRequests().then(() => {
      queue.open = undefined
      return checkPacks(context, packs)
    })
    queue.open = { packs, results }
  }
  const place = queue.open.packs.push(pack) - 1
  return (await queue.open.results)[place] as CheckResult
}

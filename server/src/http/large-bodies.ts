import { Semaphore } from 'es-toolkit'
import type { Request } from 'express'
import { perContext, type Context } from '../context'
import { DEFAULT_BODY_LIMIT } from './read-request'
import type { Route } from './route'

export const LARGE_BODIES_PER_CALLER = 4

const queuesOf = perContext(() => new Map<string, { turns: Semaphore; length: number }>())

export function mayBeLarge({ bodyLimit = 0 }: Route, { headers }: Request) {
  if (bodyLimit <= DEFAULT_BODY_LIMIT) return false
  return 'content-encoding' in headers || Number(headers['content-length'] ?? Infinity) > DEFAULT_BODY_LIMIT
}

/** A body that waits for its turn is not read yet, so a chain that sends hundreds of feeds at once fills no memory. */
export async function inCallersTurn(context: Context, callerKey: string, readAndHandle: () => Promise<unknown>) {
  const queues = queuesOf(context)
  const queue = queues.get(callerKey) ?? { turns: new Semaphore(LARGE_BODIES_PER_CALLER), length: 0 }
  queues.set(callerKey, queue)
  queue.length++
  await queue.turns.acquire()
  try {
    return await readAndHandle()
  } finally {
    queue.turns.release()
    if (--queue.length === 0) queues.delete(callerKey)
  }
}

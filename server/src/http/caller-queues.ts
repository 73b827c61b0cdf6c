import { Semaphore } from 'es-toolkit'
import type { Request } from 'express'
import { perContext, type Context } from '../context'
import { unavailable } from './api-error'
import { DEFAULT_BODY_LIMIT } from './read-request'
import type { Route } from './route'

export const LARGE_BODIES_PER_CALLER = 4

type Work<Result> = () => Result | Promise<Result>

/** Runs only so much work at once for one key. The rest waits in order. */
function createQueues(atOnce: number) {
  const queues = new Map<string, { places: Semaphore; length: number }>()
  return async <Result>(key: string, work: Work<Result>) => {
    const queue = queues.get(key) ?? { places: new Semaphore(atOnce), length: 0 }
    queues.set(key, queue)
    queue.length++
    await queue.places.acquire()
    try {
      return await work()
    } finally {
      queue.places.release()
      if (--queue.length === 0) queues.delete(key)
    }
  }
}

export function mayBeLarge({ bodyLimit = 0 }: Route, { headers }: Request) {
  if (bodyLimit <= DEFAULT_BODY_LIMIT) return false
  return 'content-encoding' in headers || Number(headers['content-length'] ?? Infinity) > DEFAULT_BODY_LIMIT
}

const largeBodiesOf = perContext(() => createQueues(LARGE_BODIES_PER_CALLER))

/** A waiting body is not read yet, so a chain that sends hundreds of feeds at once fills no memory. */
export const limitLargeBodies = <Result>(context: Context, callerKey: string, work: Work<Result>) =>
  largeBodiesOf(context)(callerKey, work)

/** An upload arrives as slowly as the phone sends it, so its handler calls `limitWrites` once it has it. */
export const isUsersWrite = ({ method, access, uploads }: Route) =>
  method !== 'get' && access.scheme === 'accessToken' && !access.optional && !uploads

const writesOf = perContext(({ settings }) => createQueues(Math.ceil(settings.DATABASE_POOL_SIZE / 5)))

/** A write that waits for a lock holds a connection, so one user's retries could take them all. */
export function limitWrites<Result>(context: Context, userId: string, work: Work<Result>) {
  const deadline = performance.now() + context.settings.DATABASE_TIMEOUT_SECONDS * 1000
  return writesOf(context)(userId, () => {
    if (performance.now() > deadline) throw unavailable()
    return work()
  })
}

import { Semaphore } from 'es-toolkit'
import type { Request } from 'express'
import type { Settings } from '../settings'
import { unavailable } from './api-error'
import { DEFAULT_BODY_LIMIT } from './read-request'
import type { Route } from './route'

export const LARGE_BODIES_PER_CALLER = 4

type Work = () => unknown

/** Runs only so much work at once for one key. The rest waits in order. */
function createQueues(atOnce: number) {
  const queues = new Map<string, { places: Semaphore; length: number }>()
  return async (key: string, work: Work) => {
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

function mayBeLarge({ bodyLimit = 0 }: Route, { headers }: Request) {
  if (bodyLimit <= DEFAULT_BODY_LIMIT) return false
  return 'content-encoding' in headers || Number(headers['content-length'] ?? Infinity) > DEFAULT_BODY_LIMIT
}

const isUsersWrite = ({ method, access }: Route) =>
  method !== 'get' && access.scheme === 'accessToken' && !access.optional

/** Keeps one caller from using up what all of them share. */
export function createCallerQueues({ DATABASE_POOL_SIZE, DATABASE_TIMEOUT_SECONDS }: Settings) {
  const largeBodies = createQueues(LARGE_BODIES_PER_CALLER)
  const writes = createQueues(Math.ceil(DATABASE_POOL_SIZE / 5))

  return {
    /** A waiting body is not read yet, so a chain that sends hundreds of feeds at once fills no memory. */
    limitBodies: (route: Route, request: Request, callerKey: string, work: Work) =>
      mayBeLarge(route, request) ? largeBodies(callerKey, work) : work(),

    /** A write that waits for a lock holds a connection, so one user's retries could take them all. */
    limitWrites(route: Route, callerKey: string, work: Work) {
      if (!isUsersWrite(route)) return work()
      const deadline = performance.now() + DATABASE_TIMEOUT_SECONDS * 1000
      // An upload is read by its handler, as slowly as the phone sends it, and must not hold up a dose.
      return writes(route.uploads ? `${callerKey} uploads` : callerKey, () => {
        if (performance.now() > deadline && !route.uploads) throw unavailable()
        return work()
      })
    },
  }
}
export type CallerQueues = ReturnType<typeof createCallerQueues>

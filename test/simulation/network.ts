import assert from 'node:assert/strict'
import { CLOCK_TOLERANCE_MS, latestTimeOf, type StoredRecord } from '@sklyanka/core'
import type { Random } from '../../dev/sample-data/random'
import type { SyncReply, SyncRequest, Transport } from '../../src/shared/records/engine'

export interface SimulatedServer {
  handle(request: SyncRequest): SyncReply | Promise<SyncReply>
  /** Gives the function that restores this moment. */
  backUp(): Promise<(options: { renewsEpoch: boolean }) => unknown>
}

interface Flight {
  request: SyncRequest
  reply?: SyncReply
  /** Absent once the phone has given up waiting. */
  caller?: { resolve(reply: SyncReply): void; reject(error: Error): void }
}

const recordsIn = ({ body }: SyncRequest) =>
  Object.values((body as { changes?: Record<string, StoredRecord[]> }).changes ?? {}).flat()

/** Some of these name the records sent, as a refusal would, and still are none. */
function impostorsFor(request: SyncRequest): SyncReply[] {
  const items = recordsIn(request)
  const error = { code: 'failed', message: 'No', refused: items.map(({ id }) => ({ id, message: 'No' })) }
  return [
    ...[401, 408, 429, 500, 503].map(status => ({ status, body: { error } })),
    ...[200, 403, 413, 502].map(status => ({ status, body: '<html>Free Wi-Fi</html>' })),
    { status: 400, body: { error: 'Blocked by policy' } },
  ]
}

/** Holds every request and reply until a step moves it on, loses it, repeats it or answers in the server's place. */
export function createNetwork(
  server: SimulatedServer,
  serverTime: () => number,
  random: Random,
  note: (event: string) => void,
) {
  const flights: Flight[] = []
  let applied = new Set<SyncRequest>()
  let calm = false
  // A request stamped by a clock that ran ahead, and then delayed for longer than that, would pass for a later edit.
  const ahead = new WeakSet<SyncRequest>()
  const noteIfAhead = (request: SyncRequest) =>
    latestTimeOf(recordsIn(request)) > serverTime() + CLOCK_TOLERANCE_MS && ahead.add(request)

  const cursors = async () =>
    ((await server.handle({ method: 'GET', url: '/sync' })).body as { cursors: object }).cursors

  async function deliverAlone(request: SyncRequest) {
    const before = applied.has(request) && (await cursors())
    const reply = await server.handle(request)
    if (before) {
      note('repeated write')
      assert.deepEqual(await cursors(), before, 'A repeated write was applied twice')
    }
    if ((reply.body as { answers?: object }).answers && !(reply.body as { refused?: object }).refused)
      applied.add(request)
    return reply
  }

  // One at a time, or another phone's write would look like the effect of a repeat.
  let lastDelivery: Promise<unknown> = Promise.resolve()
  function deliver(request: SyncRequest) {
    const delivery = lastDelivery.then(() => deliverAlone(request))
    lastDelivery = delivery
    return delivery
  }

  async function step() {
    const [flight] = flights.splice(random.between(0, flights.length - 1), 1)
    if (!flight) return
    const { request, reply, caller } = flight
    if (!caller && ahead.has(request)) return
    if (!caller && !calm && random.chance(0.8)) return void flights.push(flight)

    if (caller && !calm && random.chance(0.06)) {
      note(reply ? 'dropped reply' : 'late request')
      caller.reject(new Error('Timed out'))
      if (!reply) flights.push({ request })
    } else if (caller && !calm && random.chance(0.04)) {
      note('failure status')
      caller.resolve(random.pick(impostorsFor(request)))
    } else if (reply) {
      caller?.resolve(reply)
    } else {
      const answer = await deliver(request)
      if (caller) flights.push({ ...flight, reply: answer })
      if (!calm && random.chance(0.15)) flights.push({ request })
    }
  }

  const transport: Transport = request => {
    noteIfAhead(request)
    return calm
      ? deliver(request)
      : new Promise((resolve, reject) => flights.push({ request, caller: { resolve, reject } }))
  }

  return {
    transport,
    step,
    isIdle: () => flights.length === 0,
    /** After a restore, a repeated write may rightly be stored again. */
    forgetWrites: () => void (applied = new Set()),
    noteClockStep: () => flights.forEach(({ request }) => noteIfAhead(request)),
    calmDown: () => void (calm = true),
  }
}

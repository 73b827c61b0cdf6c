import assert from 'node:assert/strict'
import { setImmediate as settle } from 'node:timers/promises'
import { DAY_MS, HOUR_MS, isTombstone, mapRecordKinds, MINUTE_MS, RECORD_KINDS } from '@sklyanka/core'
import { omit, sortBy } from 'es-toolkit'
import { seededRandom } from '../../dev/sample-data/random'
import { DeletedRecordError, LinkError, type RecordSet } from '../../src/shared/records/engine'
import { createHousehold, liveOf } from './household'
import { createNetwork, type SimulatedServer } from './network'
import { checkStock, createOracle } from './oracle'
import { createSimulatedPhone, InjectedFault, type Mishap, type SimulatedPhone } from './phone'

const STEPS = 120
const SKEWS = [0, 0, 40_000, -5 * MINUTE_MS, 3 * HOUR_MS, -DAY_MS, 30 * DAY_MS, -400 * DAY_MS, 400 * DAY_MS]
const MISHAPS: Mishap[] = ['killed before writing', 'killed after writing', 'disk full']

export type StartServer = (trueTime: () => number) => Promise<SimulatedServer>
/** How often each kind of event happened, which shows that a run exercised what it claims to. */
export type Tally = Record<string, number>

function expectedFailure(error: unknown) {
  if (![InjectedFault, LinkError, DeletedRecordError].some(kind => error instanceof kind)) throw error
}

const byId = (records: RecordSet) => mapRecordKinds(kind => sortBy<{ id: string }>(records[kind], ['id']))

async function readServer(server: SimulatedServer) {
  const records = {} as RecordSet
  const stock = new Map<string, number>()
  for (const kind of RECORD_KINDS) {
    const { body } = await server.handle({ method: 'GET', url: `/${kind}?since=0` })
    const { items } = body as { items: { id: string; remaining?: number }[] }
    for (const { id, remaining } of items) if (remaining !== undefined) stock.set(id, remaining)
    Object.assign(records, { [kind]: items.map(item => omit(item, ['remaining'])) })
  }
  return { records, stock }
}

/** Three phones of one account live through a seeded run of faults, and must then agree with what people did. */
export async function runHistory(seed: number, startServer: StartServer, tally: Tally = {}) {
  const random = seededRandom(seed)
  const note = (event: string) => void (tally[event] = (tally[event] ?? 0) + 1)
  let time = Date.UTC(2027, 0, 7) + random.between(0, DAY_MS)
  const trueTime = () => time
  const server = await startServer(trueTime)
  const network = createNetwork(server, random, note)
  const steadyClocks = seed % 2 === 0
  const oracle = createOracle(steadyClocks)
  const nextChanges = createHousehold(random, trueTime)
  const unexpected: unknown[] = []
  let restore: (() => unknown) | undefined

  // A phone's first sync follows its sign-in, when it is online. With unsteady clocks even that one may fail.
  let signingIn = true
  const phones = [1, 2, 3].map(() =>
    createSimulatedPhone(trueTime, async request => (signingIn ? server.handle : network.transport)(request), note),
  )
  const seenDeleted = new Map(phones.map(phone => [phone, new Set<string>()]))
  for (const phone of phones) {
    phone.clock.skew = random.pick(SKEWS)
    if (steadyClocks) await phone.app().sync()
  }
  signingIn = false

  async function look(phone: SimulatedPhone) {
    const { store } = phone.app()
    const records = await store.readAll()
    const tombstones = new Set(Object.values(records).flatMap(list => list.filter(isTombstone).map(({ id }) => id)))
    for (const id of seenDeleted.get(phone) ?? []) assert(tombstones.has(id), `The deleted ${id} came back`)
    seenDeleted.set(phone, tombstones)
    checkStock(store.view.stock, liveOf(records))
    return records
  }

  const startSync = (phone: SimulatedPhone) =>
    void phone
      .app()
      .sync()
      .catch(expectedFailure)
      .catch(error => unexpected.push(error))

  async function act(phone: SimulatedPhone) {
    const shown = liveOf(await look(phone))
    const changes = nextChanges(shown, phone.now())
    const { writes } = phone.disk.traffic
    const saved = await phone.app().store.commit(changes).catch(expectedFailure)
    if (!saved && phone.disk.traffic.writes === writes) return
    for (const change of changes) {
      oracle.accept(change, shown, time)
      note('delete' in change ? 'deletion' : change.kind)
    }
    if (random.chance(0.5)) startSync(phone)
  }

  async function carryTraffic(steps: number) {
    for (let left = steps; left > 0 && !network.isIdle(); left--) {
      time += random.between(1, 80)
      await network.step()
      await settle()
    }
  }

  async function backUpOrRestore() {
    if (!restore) return void (restore = await server.backUp())
    await restore()
    network.forgetWrites()
    note('server restore')
  }

  for (let step = 0; step < STEPS; step++) {
    time += random.chance(0.85) ? random.between(1, 2000) : random.pick([MINUTE_MS, MINUTE_MS, HOUR_MS, 9 * DAY_MS])
    const phone = random.pick(phones)
    const roll = random.fraction()
    if (roll < 0.45) await act(phone).catch(expectedFailure)
    else if (roll < 0.75) await carryTraffic(random.pick([1, 3, 10, 40]))
    else if (roll < 0.87) startSync(phone)
    else if (roll < 0.93) phone.plan(random.pick(MISHAPS), random.between(0, 6))
    else if (roll < 0.95) phone.kill()
    else if (roll < 0.967) await backUpOrRestore()
    else if (!steadyClocks) {
      phone.clock.skew = random.pick(SKEWS)
      note('clock change')
    }
    await settle()
  }

  for (const phone of phones) phone.plan(undefined)
  network.calmDown()
  await carryTraffic(Infinity)
  for (const phone of [...phones, ...phones]) {
    time += 1000
    await phone.app().sync()
  }
  assert.deepEqual(unexpected, [])

  const { records, stock } = await readServer(server)
  oracle.checkOutcome(records)
  checkStock(stock, liveOf(records))
  for (const phone of phones) {
    if (random.chance(0.5)) phone.kill()
    assert.deepEqual(byId(await look(phone)), byId(records), 'A phone differs from the server')
    const { unsent, refused } = phone.app().store.view
    assert.deepEqual({ unsent, refused }, { unsent: [], refused: [] })
  }
}

export async function runHistories(seeds: readonly number[], startServer: StartServer) {
  const tally: Tally = {}
  for (const seed of seeds) {
    await runHistory(seed, startServer, tally).catch(cause => {
      throw new Error(`The history with seed ${seed} failed`, { cause })
    })
  }
  return tally
}

import assert from 'node:assert/strict'
import { setImmediate as settle } from 'node:timers/promises'
import {
  DAY_MS,
  HOUR_MS,
  isListed,
  isTombstone,
  mapRecordKinds,
  MINUTE_MS,
  RECORD_KINDS,
  type RemovableKind,
  type SyncReplyBody,
} from '@sklyanka/core'
import { difference, omit, sortBy } from 'es-toolkit'
import { seededRandom } from '../../dev/sample-data/random'
import { restoreRecord } from '../../src/shared/records'
import { DeletedRecordError, LinkError, type RecordSet } from '../../src/shared/records/engine'
import { type Action, FORMS, type Scene } from './forms'
import { createNetwork, type SimulatedServer } from './network'
import { checkStock, checkValidity, createOracle } from './oracle'
import { createSimulatedPhone, InjectedFault, type Mishap, type SimulatedPhone } from './phone'
import { listedOf, withContent } from './subjects'
import { acknowledge, answerDose, deleteOrRestore, deletionsBetween, pauseOrResume, takeAsNeeded } from './taps'
import { createTypist } from './typing'

const STEPS = 130
const SKEWS = [0, 0, 0, 40_000, -5 * MINUTE_MS, 3 * HOUR_MS, -DAY_MS, -20 * DAY_MS, 20 * DAY_MS]
const PAUSES = [MINUTE_MS, MINUTE_MS, MINUTE_MS, MINUTE_MS, HOUR_MS, HOUR_MS, 7 * HOUR_MS, 5 * DAY_MS]
const MISHAPS: Mishap[] = ['killed before writing', 'killed after writing', 'disk full']
const TAPS = [
  answerDose,
  answerDose,
  answerDose,
  answerDose,
  takeAsNeeded,
  pauseOrResume,
  deleteOrRestore,
  deleteOrRestore,
]
const DIARY_KINDS = ['limits', 'readings', 'readings', 'readingReminders']
const OTHER_KINDS = [
  ...difference(Object.keys(FORMS), DIARY_KINDS),
  'cabinet',
  'cabinet',
  'schedules',
  'schedules',
  'prescriptions',
]

export type StartServer = (serverTime: () => number) => Promise<SimulatedServer>
/** How often each kind of event happened and each field was set, which shows that a run exercised what it claims to. */
export type Tally = Record<string, number>

export function expectedFailure(error: unknown) {
  if (![InjectedFault, LinkError, DeletedRecordError].some(kind => error instanceof kind)) throw error
}

export const comparable = (records: RecordSet) =>
  JSON.parse(JSON.stringify(mapRecordKinds(kind => sortBy<{ id: string }>(records[kind], ['id']))))

export async function readServer(server: Pick<SimulatedServer, 'handle'>) {
  const found = mapRecordKinds(() => new Map())
  const stock = new Map<string, number>()
  let reply: SyncReplyBody | undefined
  while (!reply || reply.more || reply.position.history !== undefined) {
    const request = { method: 'POST', url: '/sync', body: { position: reply?.position } } as const
    reply = (await server.handle(request)).body as SyncReplyBody
    for (const kind of RECORD_KINDS)
      for (const record of reply.news?.[kind] ?? []) found[kind].set(record.id, omit(record, ['remaining']))
    for (const { id, remaining } of reply.news?.cabinet ?? []) stock.set(id, remaining as number)
  }
  return { records: mapRecordKinds(kind => [...found[kind].values()]) as RecordSet, stock }
}

/**
 * Three phones of one account live through a seeded run of faults, and must then agree with what people did. With an
 * odd seed their clocks change, and with every fourth the server's clock does, in place of being restored.
 */
export async function runHistory(seed: number, startServer: StartServer, tally: Tally = {}) {
  const random = seededRandom(seed)
  const note = (event: string) => void (tally[event] = (tally[event] ?? 0) + 1)
  let time = Date.UTC(2027, 0, 7) + random.between(0, DAY_MS)
  let serverSkew = 0
  const serverTime = () => time + serverSkew
  const server = await startServer(serverTime)
  const network = createNetwork(server, serverTime, random, note)
  const [steadyClocks, steadyServer] = [seed % 2 === 0, seed % 4 !== 3]
  const oracle = createOracle(steadyClocks)
  // Each history keeps to a few kinds, so that its phones often meet on one record.
  const formKinds = seed % 7 === 6 ? [...DIARY_KINDS, 'people'] : OTHER_KINDS
  const typist = createTypist(random)
  const unexpected: unknown[] = []
  let restore: Awaited<ReturnType<SimulatedServer['backUp']>> | undefined

  // A phone's first sync follows its sign-in, when it is online. With unsteady clocks even that one may fail.
  let signingIn = true
  const phones = [1, 2, 3].map(() =>
    createSimulatedPhone(
      () => time,
      async request => (signingIn ? server.handle : network.transport)(request),
      note,
    ),
  )
  const seenErased = new Map(phones.map(phone => [phone, new Set<string>()]))
  const openForms = new Map<
    SimulatedPhone,
    { kind: RemovableKind; id?: string; fillIn(scene: Scene): Action | undefined }
  >()
  for (const phone of phones) {
    phone.clock.skew = random.pick(SKEWS)
    if (steadyClocks) await phone.app().sync()
  }
  signingIn = false

  async function look(phone: SimulatedPhone) {
    const { household } = phone.app()
    const records = await household.readAllRecords()
    const tombstones = new Set(Object.values(records).flatMap(list => list.filter(isTombstone).map(({ id }) => id)))
    for (const id of seenErased.get(phone) ?? []) assert(tombstones.has(id), `The deleted ${id} came back`)
    seenErased.set(phone, tombstones)
    for (const { kind, record } of checkValidity(records))
      for (const [field, value] of Object.entries(record)) if (value !== undefined) note(`${kind}.${field}`)
    if (!household.view.getState().lacksHistory) checkStock(household.getStock(), listedOf(records))
    return records
  }

  async function perform(phone: SimulatedPhone, choose: (scene: Scene, held: Scene['records']) => Action | undefined) {
    const all = await look(phone)
    const action = choose(
      { household: phone.app().household, records: listedOf(all), random, typist },
      withContent(all),
    )
    if (!action) return
    await action.save().catch(error => {
      if (error.message !== 'killed after writing') throw error
    })
    const saved = withContent(await phone.app().household.readAllRecords())
    for (const entry of action.entries(saved)) {
      oracle.accept(entry, withContent(all), phone, time)
      note(entry.kind)
    }
  }

  function openForm(phone: SimulatedPhone, scene: Scene) {
    const kind = (scene.records.cabinet.length > 0 ? random.pick(formKinds) : 'cabinet') as RemovableKind
    // Most edits go to the first record, so that phones often meet on one.
    const [first, ...others] = sortBy<{ id: string }>(scene.records[kind], ['id'])
    const shown = random.chance(0.75) ? first : typist.someOf([undefined, ...others])
    openForms.set(phone, { kind, id: shown?.id, fillIn: FORMS[kind](scene, shown) })
  }

  async function fillInForm(phone: SimulatedPhone) {
    if (!openForms.has(phone)) {
      await perform(phone, scene => void openForm(phone, scene))
      if (random.chance(0.25)) return note('form left open')
    }
    const { kind, id = '', fillIn } = openForms.get(phone)!
    openForms.delete(phone)
    // Saving would do this too, in a write of its own.
    await perform(phone, ({ household }, held) => ({
      save: () => restoreRecord(household, kind, id),
      entries: saved => deletionsBetween(held, saved),
    }))
    await perform(phone, fillIn)
  }

  const startSync = (phone: SimulatedPhone) =>
    void phone
      .app()
      .sync()
      .catch(expectedFailure)
      .catch(error => unexpected.push(error))

  async function act(phone: SimulatedPhone) {
    if (random.chance(0.62)) await fillInForm(phone)
    else await perform(phone, random.chance(0.03) ? acknowledge : random.pick(TAPS))
    if (random.chance(0.5)) startSync(phone)
  }

  /** As the server does after thirty days, and another client at any time. */
  async function deleteForGood(phone: SimulatedPhone) {
    const kind = random.pick(formKinds) as RemovableKind
    const record = typist.someOf<{ id: string }>(withContent(await look(phone))[kind])
    if (!record) return
    oracle.allowErasing(kind, record.id)
    const items = [{ id: record.id, deletedAt: new Date(serverTime()).toISOString() }]
    await server.handle({ method: 'PUT', url: `/${kind}`, body: { items } })
    note('deletion for good')
  }

  async function carryTraffic(steps: number) {
    for (let left = steps; left > 0 && !network.isIdle(); left--) {
      time += random.between(1, 80)
      await network.step()
      await settle()
    }
  }

  async function upsetServer() {
    if (!steadyServer) {
      serverSkew += random.pick([HOUR_MS, -HOUR_MS])
      network.noteClockStep()
      return note('server clock step')
    }
    if (!restore) return void (restore = await server.backUp())
    const renewsEpoch = random.chance(0.3)
    await restore({ renewsEpoch })
    network.forgetWrites()
    note(renewsEpoch ? 'server restore' : 'unannounced restore')
  }

  for (let step = 0; step < STEPS; step++) {
    time += random.chance(0.85) ? random.between(20, 2000) : random.pick(PAUSES)
    const phone = random.pick(phones)
    const roll = random.fraction()
    if (roll < 0.55) await act(phone).catch(expectedFailure)
    else if (roll < 0.76) await carryTraffic(random.pick([1, 3, 10, 40]))
    else if (roll < 0.875) startSync(phone)
    else if (roll < 0.88) await deleteForGood(phone).catch(expectedFailure)
    else if (roll < 0.93) phone.plan(random.pick(MISHAPS), random.between(0, 6))
    else if (roll < 0.945) phone.kill()
    else if (roll < 0.967) await upsetServer()
    else if (!steadyClocks) {
      phone.clock.skew = random.pick(SKEWS)
      note('clock change')
    }
    await settle()
  }

  for (const phone of phones) phone.plan(undefined)
  network.calmDown()
  await carryTraffic(Infinity)
  // The first phone may learn of a restore only through the last.
  for (const phone of [...phones, ...phones, ...phones]) {
    time += 1000
    await phone.app().sync()
  }
  assert.deepEqual(unexpected, [])

  const { records, stock } = await readServer(server)
  oracle.checkOutcome(records)
  checkStock(stock, listedOf(records))
  for (const phone of phones) {
    if (random.chance(0.5)) phone.kill()
    assert.deepEqual(comparable(await look(phone)), comparable(records))
    const { unsent, refused } = phone.app().household.syncStatus
    assert.deepEqual(
      [unsent, refused.filter(({ reason, record }) => reason !== 'deleted' || !isListed(record))],
      [[], []],
    )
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

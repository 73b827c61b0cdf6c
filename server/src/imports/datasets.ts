// How serving processes follow imports. An import gives its dataset a new revision and a short grace period, in which
// processes answer from what they hold. One that is still loading extends the grace, and the command returns once it
// has run out. After that a process that is behind makes its requests wait, so none can show the old data.
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { type Day, MINUTE_MS } from '@sklyanka/core'
import { and, eq, gt, type SQL, sql } from 'drizzle-orm'
import { clamp, noop } from 'es-toolkit'
import { type Context, perContext } from '../context'
import { type Database, preparedSql, type Transaction } from '../database'
import { isDatabaseUnavailable } from '../database/failures'
import type { Job } from '../jobs'
import type { Importer } from './importer'
import { datasets } from './tables'

const POLL_MS = 150
/** How long a reading of the revisions is relied on. A command waits this long, so every server then sees its import. */
const TRUSTED_MS = 300
/** Set within the transaction, and cut down once that has committed, so that a slow commit does not use the grace up. */
const COMMIT_GRACE_MS = MINUTE_MS
const FIRST_GRACE_MS = 400
const EXTENDED_GRACE_MS = 1000
/** Those two grow with the work, up to this: if a hiccup lets the grace lapse, requests wait for the whole load. */
const LONGEST_GRACE_MS = 3000
const QUICK_LOAD_MS = 50

const fromNow = (ms: number) => sql`clock_timestamp() + ${`${ms} ms`}::interval`
const isInGrace = gt(datasets.graceUntil, sql`clock_timestamp()`)

/** It does not wait for the disk, which is busiest just after an import. */
const setGrace = (db: Database, graceUntil: SQL, which?: SQL) =>
  db
    .update(datasets)
    .set({ graceUntil })
    .where(and(isInGrace, which))
    .returning({ commit: sql`set_config('synchronous_commit', 'off', true)` })

interface DatasetState {
  kind: string
  revision: string
  asOf: Day | null
  graceMs: number | null
}

const selectStates = preparedSql<DatasetState>(
  'dataset_states',
  sql`
    select kind, revision, as_of::text as "asOf", date_part('epoch', grace_until - clock_timestamp()) * 1000 as "graceMs"
    from ${datasets}`,
)

interface Reading {
  askedAt: number
  states: Promise<DatasetState[]>
}

const followerOf = perContext((): { reading?: Reading; reloads: (() => Promise<unknown>)[] } => ({ reloads: [] }))

function readAnew(context: Context): Reading {
  return (followerOf(context).reading = { askedAt: performance.now(), states: selectStates(context.db) })
}

function recentReading(context: Context): Reading {
  const { reading } = followerOf(context)
  return reading && performance.now() - reading.askedAt < TRUSTED_MS ? reading : readAnew(context)
}

/** The date of the newest row of this kind. */
export const newestDateOf = async (db: Database, kind: string) =>
  (await selectStates(db)).find(state => state.kind === kind)?.asOf ?? undefined

export async function markChanged(tx: Transaction, { kind, appendOnly }: Pick<Importer, 'kind' | 'appendOnly'>) {
  const state = { revision: randomUUID(), graceUntil: fromNow(COMMIT_GRACE_MS) }
  const asOf = appendOnly ? sql`(select max(${appendOnly.day}) from ${appendOnly.table})` : null
  await tx
    .insert(datasets)
    .values({ kind, asOf, ...state })
    .onConflictDoUpdate({ target: datasets.kind, set: { ...state, asOf: sql`excluded.as_of` } })
}

type Load<Value> = (db: Database, facts: { context: Context; revision: string }) => Promise<Value>

/**
 * Keeps what `load` gives until any process imports or undoes a file of these kinds. All callers share one load, and
 * asking costs no query. Ask before opening a transaction: the load needs a connection too.
 */
export function cachedUntilImport<Value>(kindOrKinds: string | string[], load: Load<Value>) {
  const kinds = [kindOrKinds].flat()
  const revisionIn = (states: DatasetState[]) => kinds.map(kind => states.find(it => it.kind === kind)?.revision).join()

  type Entry = { askedAt: number; revision: string; value: Promise<Value> }
  const cacheOf = perContext((context): { loaded?: Entry; newest?: Entry } => {
    followerOf(context).reloads.push(() => newest(context))
    return {}
  })

  function entryFor(context: Context, askedAt: number, states: DatasetState[]): Entry {
    const cache = cacheOf(context)
    if (cache.newest && (askedAt <= cache.newest.askedAt || revisionIn(states) === cache.newest.revision)) {
      cache.newest.askedAt = Math.max(askedAt, cache.newest.askedAt)
      return cache.newest
    }
    const revision = revisionIn(states)
    const entry = { askedAt, revision, value: load(context.db, { context, revision }) }
    entry.value.then(
      () => cache.newest === entry && (cache.loaded = entry),
      () => cache.newest === entry && (cache.newest = undefined),
    )
    return (cache.newest = entry)
  }

  /** Waits for a load that is under way. A cache that is built from this one must call this, and not `current`. */
  async function newest(context: Context): Promise<Value> {
    const { askedAt, states } = recentReading(context)
    return entryFor(context, askedAt, await states).value
  }

  async function current(context: Context): Promise<Value> {
    const reading = recentReading(context)
    const states = await reading.states
    const [entry, { loaded }] = [entryFor(context, reading.askedAt, states), cacheOf(context)]
    if (!loaded || loaded === entry) return entry.value
    const mayLag = ({ kind, revision, graceMs }: DatasetState) =>
      !kinds.includes(kind) ||
      loaded.revision.includes(revision) ||
      performance.now() < reading.askedAt + (graceMs ?? 0)
    return (states.length > 0 && states.every(mayLag) ? loaded : entry).value
  }

  return Object.assign(current, { newest })
}

async function reloadCaches(context: Context) {
  await readAnew(context).states
  await Promise.all(followerOf(context).reloads.map(reload => reload()))
}

export const followImportsJob: Job = {
  name: 'follow imports',
  everyMs: POLL_MS,
  async run(context) {
    const startedAt = performance.now()
    const reloaded = reloadCaches(context).then(() => true)
    reloaded.catch(noop)
    try {
      for (let pause = QUICK_LOAD_MS; !(await Promise.race([reloaded, sleep(pause)])); pause = POLL_MS) {
        const graceMs = clamp(performance.now() - startedAt, EXTENDED_GRACE_MS, LONGEST_GRACE_MS)
        await setGrace(context.db, sql`greatest(grace_until, ${fromNow(graceMs)})`)
        await readAnew(context).states
      }
    } catch (error) {
      // Requests report a lost database. This job would do so several times a second.
      if (!isDatabaseUnavailable(error)) throw error
    }
  },
}

/** Resolves once no serving process can answer from the data as it was before the import of this kind. */
export async function waitUntilServed(context: Context, kind: string, importMs = 0) {
  // The embedded database has no process but this one.
  if (context.embedded) return reloadCaches(context)
  const isKind = eq(datasets.kind, kind)
  await setGrace(context.db, fromNow(clamp(importMs / 4, FIRST_GRACE_MS, LONGEST_GRACE_MS)), isKind)
  await sleep(TRUSTED_MS)
  // The lock waits out an extension that is being written.
  const inGrace = () => context.db.select().from(datasets).where(and(isKind, isInGrace)).for('share')
  while ((await inGrace()).length > 0) await sleep(QUICK_LOAD_MS)
}

import { dayAt } from '@sklyanka/core'
import { eq, max, sql } from 'drizzle-orm'
import { Mutex } from 'es-toolkit'
import { CommandError } from '../command-error'
import { type Context, perContext } from '../context'
import { type Database, inTransaction, type Transaction } from '../database'
import { markChanged, waitUntilServed } from './datasets'
import type { Importer, ImportJob } from './importer'
import { withdrawRows } from './append-only'
import { imports } from './tables'

type Transact = <Result>(write: (tx: Transaction) => Promise<Result>) => Promise<Result>

const mutexOf = perContext(() => new Mutex())

/**
 * Imports and undos run one at a time. On PostgreSQL the lock needs a transaction from the start, which holds up nobody.
 * The embedded database has one process and one connection, so there the transaction begins with the first write.
 */
async function runAlone<Result>(context: Context, work: (db: Database, transact: Transact) => Promise<Result>) {
  const { db, embedded } = context
  if (embedded) {
    await mutexOf(context).acquire()
    return work(db, write => inTransaction(db, write)).finally(() => mutexOf(context).release())
  }
  const lockAndWork = async (tx: Transaction) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sklyanka imports'))`)
    return work(tx, write => write(tx))
  }
  return inTransaction(db, lockAndWork, { long: true })
}

type ImportRequest = Pick<ImportJob, 'source' | 'fileName' | 'options' | 'report' | 'isDryRun'>

/** Gives the import's id once every serving process shows it, or undefined after a dry run. */
export async function runImport(context: Context, importer: Importer, request: ImportRequest, signal: AbortSignal) {
  const { fileName, report, isDryRun } = request
  const startedAt = performance.now()

  async function enter(tx: Transaction, id: number) {
    const counts = { read: report.read, stored: report.stored, skipped: report.skipped.length }
    await tx.insert(imports).values({ id, kind: importer.kind, fileName, ...counts, importedAt: context.now() })
    await markChanged(tx, importer)
  }

  const id = await runAlone(context, async (db, transact) => {
    const [last] = await db.select({ id: max(imports.id) }).from(imports)
    const importId = (last?.id ?? 0) + 1
    const store: ImportJob['store'] = write =>
      transact(async tx => {
        if (isDryRun) await tx.execute(sql`savepoint dry_run`)
        await write(tx)
        signal.throwIfAborted()
        await (isDryRun ? tx.execute(sql`rollback to dry_run`) : enter(tx, importId))
      })
    await importer.run({ ...request, db, store, importId, today: dayAt(context.now().getTime(), 'Europe/Moscow') })
    return importId
  })
  if (isDryRun) return undefined
  await waitUntilServed(context, importer.kind, performance.now() - startedAt)
  return id
}

/** Gives how many rows went. */
export async function undoImport(context: Context, importers: Importer[], id: number) {
  async function undo(tx: Transaction) {
    const [entry] = await tx.select().from(imports).where(eq(imports.id, id))
    if (!entry) throw new CommandError(`There is no import ${id}. "import list" shows them all.`)
    if (entry.undoneAt) throw new CommandError(`Import ${id} is undone already.`)
    const importer = importers.find(it => it.kind === entry.kind)
    if (!importer?.appendOnly)
      throw new CommandError(`An import of ${entry.kind} cannot be undone. Import a corrected file.`)

    await tx.update(imports).set({ undoneAt: context.now() }).where(eq(imports.id, id))
    const count = await withdrawRows(tx, importer.appendOnly)
    await markChanged(tx, importer)
    return { kind: entry.kind, removed: count }
  }

  const { kind, removed } = await runAlone(context, (_db, transact) => transact(undo))
  await waitUntilServed(context, kind)
  return removed
}

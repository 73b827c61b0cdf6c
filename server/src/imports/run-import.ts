import { dayAt } from '@sklyanka/core'
import { eq, max, sql, TransactionRollbackError } from 'drizzle-orm'
import { CommandError } from '../command-error'
import type { Context } from '../context'
import { inTransaction, type Transaction } from '../database'
import { markChanged, waitUntilServed } from './datasets'
import type { Importer, ImportJob } from './importer'
import { withdrawRows } from './append-only'
import { imports } from './tables'

/** Imports and undos run one at a time, across processes too. */
const aloneInTransaction = <Result>({ db }: Context, work: (tx: Transaction) => Promise<Result>) =>
  inTransaction(
    db,
    async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sklyanka imports'))`)
      return work(tx)
    },
    { long: true },
  )

type ImportRequest = Pick<ImportJob, 'source' | 'fileName' | 'options' | 'report' | 'isDryRun'>

/** Gives the import's id once every serving process shows it, or undefined after a dry run. */
export async function runImport(context: Context, importer: Importer, request: ImportRequest, signal: AbortSignal) {
  async function store(tx: Transaction) {
    const [last] = await tx.select({ id: max(imports.id) }).from(imports)
    const importId = (last?.id ?? 0) + 1
    await importer.run({ ...request, tx, context, importId, today: dayAt(context.now().getTime(), 'Europe/Moscow') })
    signal.throwIfAborted()
    if (request.isDryRun) throw new TransactionRollbackError()

    const { read, stored, skipped } = request.report
    await tx.insert(imports).values({
      id: importId,
      kind: importer.kind,
      fileName: request.fileName,
      read,
      stored,
      skipped: skipped.length,
      importedAt: context.now(),
    })
    await markChanged(tx, importer)
    return importId
  }

  try {
    const importId = await aloneInTransaction(context, store)
    await waitUntilServed(context, importer.kind)
    return importId
  } catch (error) {
    if (error instanceof TransactionRollbackError) return undefined
    throw error
  }
}

/** Gives how many rows went. */
export async function undoImport(context: Context, importers: Importer[], id: number) {
  const { kind, removed } = await aloneInTransaction(context, async tx => {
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
  })
  await waitUntilServed(context, kind)
  return removed
}

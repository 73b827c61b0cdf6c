import { omit } from 'es-toolkit'
import type { Terminal } from '../cli'
import type { Context } from '../context'
import { findKeepers, type Keeper } from './append-only'
import { imports } from './tables'

const keepersOf = (id: number, keepers: Keeper[]) =>
  keepers.filter(({ undoneId }) => undoneId === id).map(keeper => omit(keeper, ['undoneId']))

export async function printImports({ db }: Context, terminal: Terminal, asJson?: boolean) {
  const [entries, keepers] = [await db.select().from(imports).orderBy(imports.id), await findKeepers(db)]
  const items = entries.map(entry => ({ ...entry, keptBy: keepersOf(entry.id, keepers) }))
  if (asJson) return terminal.print(JSON.stringify({ items }))
  if (items.length === 0) terminal.print('Nothing has been imported yet.')
  for (const { id, kind, importedAt, stored, skipped, fileName, undoneAt, keptBy } of items) {
    const when = `${importedAt.toISOString().slice(0, 16)}Z`
    const proviso = keptBy.length
      ? `, but rows are still in force through import ${keptBy.map(it => it.id).join(', ')}`
      : ''
    const outcome = `${stored} stored, ${skipped} skipped${undoneAt ? `, undone${proviso}` : ''}`
    terminal.print(`${String(id).padEnd(4)} ${kind.padEnd(11)} ${when}  ${fileName}  ${outcome}`)
  }
}

/** The other imports are named, not undone too: an operator may only be tidying away a second copy of a right file. */
export async function printUndo({ db }: Context, terminal: Terminal, id: number, removed: number, asJson?: boolean) {
  const keptBy = keepersOf(id, await findKeepers(db))
  if (asJson) return terminal.print(JSON.stringify({ id, removed, keptBy }))
  if (keptBy.length === 0) return terminal.print(`Import ${id} is undone. Rows removed: ${removed}.`)
  terminal.print(
    `Warning: rows of import ${id} are STILL IN FORCE, because other imports hold them too. Rows removed: ${removed}.`,
  )
  for (const keeper of keptBy)
    terminal.print(
      `Import ${keeper.id} (${keeper.fileName}) holds ${keeper.rows}. If it is wrong too, run "import undo ${keeper.id}".`,
    )
}

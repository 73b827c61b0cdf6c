import { attempt, chunk } from 'es-toolkit'
import { isWellFormedRow, type PageKey } from './layout'
import type { RecordStorage } from './types'

/** SQLite on older Android binds at most 999 values in a statement. */
export const MAX_KEYS_PER_CALL = 950

type Rows = Map<string, unknown>

export class UnreadablePageError extends Error {}

// JSON with a row on each line, so that damage to one row spares its neighbours.
const toText = (rows: Rows) => `[\n${Array.from(rows, row => JSON.stringify(row)).join(',\n')}\n]`
const parse = (text: string) => attempt((): unknown => JSON.parse(text))[1]
const isRowOf = (key: string, row: unknown): row is [string, unknown] =>
  Array.isArray(row) && typeof row[0] === 'string' && isWellFormedRow(key, row[1])

function readWhole(key: string, text: string): Rows | undefined {
  const rows = parse(text)
  return Array.isArray(rows) && rows.every(row => isRowOf(key, row)) ? new Map(rows) : undefined
}

const readWhatIsLeft = (key: string, text: string): Rows =>
  new Map(
    text
      .split(/,?\n/)
      .map(parse)
      .filter(row => isRowOf(key, row)),
  )

/** A cache of pages with one open transaction. Memory changes for good only once the disk has. */
export class Pages {
  private readonly stored = new Map<string, Rows>()
  private readonly edited = new Map<string, Rows>()

  constructor(private readonly storage: RecordStorage) {}

  async load(keys: readonly string[]) {
    const [damaged] = await this.fetch(keys)
    if (damaged) throw new UnreadablePageError(`The stored value ${damaged.key} cannot be read`)
  }

  /** Like `load`, but keeps a copy of each damaged page and goes on with its readable rows. */
  async salvage(keys: readonly string[]) {
    for (const { key, text } of await this.fetch(keys)) {
      await this.storage.setMany({ [`damaged/${key}`]: text })
      this.edited.set(key, readWhatIsLeft(key, text))
    }
  }

  private async fetch(keys: readonly string[]) {
    const damaged: { key: string; text: string }[] = []
    const missing = keys.filter(key => !this.stored.has(key) && !this.edited.has(key))
    for (const part of chunk(missing, MAX_KEYS_PER_CALL)) {
      const texts = await this.storage.getMany(part)
      for (const key of part) {
        const text = texts[key] ?? undefined
        const rows = text === undefined ? new Map() : readWhole(key, text)
        if (rows) this.stored.set(key, rows)
        else damaged.push({ key, text: text ?? '' })
      }
    }
    return damaged
  }

  loadedKeys() {
    return [...this.stored.keys()]
  }

  get editedCount() {
    return this.edited.size
  }

  editedKeys() {
    return [...this.edited.keys()]
  }

  read<Row>(key: PageKey<Row>): ReadonlyMap<string, Row> {
    const rows = this.edited.get(key) ?? this.stored.get(key)
    if (!rows) throw new Error(`The page ${key} is not loaded`)
    return rows as Map<string, Row>
  }

  rowsOf<Row>(keys: readonly PageKey<Row>[]): Row[] {
    const rows: Row[] = []
    for (const key of keys) this.read(key).forEach(row => rows.push(row))
    return rows
  }

  /** Undefined removes the row. A page that this leaves as it was is not written. */
  set<Row>(key: PageKey<Row>, name: string, row: Row | undefined) {
    if (this.read(key).get(name) === row) return
    const rows = this.edited.get(key) ?? new Map<string, unknown>(this.read(key))
    this.edited.set(key, rows)
    if (row === undefined) rows.delete(name)
    else rows.set(name, row)
  }

  async commit(keys = this.editedKeys()) {
    if (keys.length === 0) return
    const pages = keys.map(key => [key, this.read(key) as Rows] as const)
    await this.storage.setMany(Object.fromEntries(pages.map(([key, rows]) => [key, toText(rows)])))
    for (const [key, rows] of pages) {
      this.stored.set(key, rows)
      this.edited.delete(key)
    }
  }

  rollBack() {
    this.edited.clear()
  }

  release(keys: readonly string[]) {
    for (const key of keys) this.stored.delete(key)
  }
}

import { LetterIndex, type RegulatorLetter } from '@sklyanka/core'
import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Database } from '../database'
import { cachedUntilImport, createTextPool, forEachRow } from '../imports'
import { imports } from '../imports/tables'
import { letterRetractions, letters } from './tables'

type LetterRow = typeof letters.$inferSelect

export interface StoredLetter extends LetterRow {
  /** The entry in the list of imports that took this row back. */
  retractedBy?: number
}

/** What an operator calls a row. */
export const rowIdOf = ({ importId, position }: Pick<LetterRow, 'importId' | 'position'>) => `${importId}:${position}`

export async function forEachLetter(db: Database, each: (letter: StoredLetter) => void) {
  const retractions = await db
    .select({ importId: letterRetractions.importId, position: letterRetractions.position, by: imports.id })
    .from(letterRetractions)
    .innerJoin(imports, and(eq(imports.id, letterRetractions.retractedBy), isNull(imports.undoneAt)))
  const retractedBy = new Map(retractions.map(it => [rowIdOf(it), it.by]))
  const after = (last: LetterRow) => sql`(import_id, position) > (${last.importId}, ${last.position})`
  await forEachRow<LetterRow>(
    (last, size) =>
      db
        .select()
        .from(letters)
        .where(last && after(last))
        .orderBy(letters.importId, letters.position)
        .limit(size),
    row => each(retractedBy.size > 0 ? { ...row, retractedBy: retractedBy.get(rowIdOf(row)) } : row),
  )
}

export async function loadLetters(db: Database) {
  const index = new LetterIndex()
  const pooled = createTextPool()
  const kept = (row: StoredLetter): RegulatorLetter => ({
    tradeName: pooled(row.tradeName),
    form: pooled(row.form),
    batches: pooled(row.batches),
    manufacturer: pooled(row.manufacturer),
    regNumber: pooled(row.regNumber),
    status: pooled(row.status),
    type: pooled(row.type),
    defect: pooled(row.defect),
    number: pooled(row.number),
    date: pooled(row.date),
    link: pooled(row.link),
  })
  await forEachLetter(db, row => row.retractedBy ?? index.add(kept(row)))
  return index
}

export const currentLetters = cachedUntilImport('letters', loadLetters)

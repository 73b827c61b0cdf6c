import { hash } from 'node:crypto'
import { batchKey, readBatchScope, type RegulatorLetter, wordingKey } from '@sklyanka/core'
import { groupBy, uniqBy } from 'es-toolkit'
import { CommandError } from '../command-error'
import type { Database } from '../database'
import { type ImportJob, quoted } from '../imports'
import { forEachLetter, rowIdOf, type StoredLetter } from './stored-letters'
import { letterRetractions } from './tables'

const ROWS_NAMED = 3

/** Without the link, which some layouts lack. */
const contentOf = ({
  tradeName,
  form,
  batches,
  manufacturer,
  regNumber,
  status,
  type,
  defect,
  date,
}: RegulatorLetter) =>
  hash('sha1', [tradeName, form, batches, manufacturer, regNumber, status, type, defect, date].join('\t'), 'base64')

export const describeRow = (row: StoredLetter) =>
  `${quoted(row.tradeName)}, batch ${quoted(row.batches)}, ${[row.manufacturer, row.form, row.type].filter(Boolean).map(quoted).join(', ')}, ${row.date}`

const offerRetraction = (row: StoredLetter) => `"import retract ${rowIdOf(row)}" takes back ${describeRow(row)}`

/** Compares a file with what earlier files said under the same letter numbers. */
export function createCorrectionWatch() {
  const inFile = new Map<string, { line: number; contents: Set<string> }>()

  function notice(row: RegulatorLetter, line: number) {
    if (!row.number) return
    const letter = inFile.get(row.number) ?? { line, contents: new Set() }
    inFile.set(row.number, letter)
    letter.contents.add(contentOf(row))
  }

  async function warn({ db, report }: ImportJob) {
    const earlier = new Map<string, { repeated: Set<string>; dropped: StoredLetter[] }>()
    await forEachLetter(db, row => {
      const letter = inFile.get(row.number)
      if (!letter) return
      const found = earlier.get(row.number) ?? { repeated: new Set(), dropped: [] }
      earlier.set(row.number, found)
      const isRepeated = letter.contents.has(contentOf(row))
      if (isRepeated) found.repeated.add(contentOf(row))
      else if (!row.retractedBy) found.dropped.push(row)
      if (isRepeated && row.retractedBy)
        report.warn(`A retracted row stays so until "import undo ${row.retractedBy}": ${describeRow(row)}`, letter.line)
    })

    for (const [number, found] of earlier) {
      const dropped = uniqBy(found.dropped, contentOf)
      const letter = inFile.get(number)
      const added = (letter?.contents.size ?? 0) - found.repeated.size
      if (added + dropped.length === 0) continue
      const difference = `Letter ${number} differs from its earlier rows: ${added} added, ${dropped.length} missing here but still in force`
      report.warn([difference, ...dropped.slice(0, ROWS_NAMED).map(offerRetraction)].join('. '), letter?.line)
    }
  }

  return { notice, warn }
}

/** `target` is a row's id or a letter's number. Gives every copy of the one row that is meant. */
async function findRowToRetract(db: Database, target: string, batch: string | undefined) {
  const inForce: StoredLetter[] = []
  await forEachLetter(db, row => row.retractedBy ?? inForce.push(row))
  const hasBatch = (row: StoredLetter) => !batch || readBatchScope(row.batches).keys.includes(batchKey(batch))
  const isTarget = (row: StoredLetter) =>
    /^\d+:\d+$/.test(target)
      ? rowIdOf(row) === target
      : row.number !== '' && wordingKey(row.number) === wordingKey(target)
  const named = inForce.filter(row => isTarget(row) && hasBatch(row))
  const [meant, ...others] = Object.values(groupBy(named, contentOf)).flatMap(copies => copies.slice(0, 1))
  if (!meant)
    throw new CommandError(`No letter in force has the row ${target}${batch ? ` with the batch ${batch}` : ''}.`)
  if (others.length > 0)
    throw new CommandError(
      ['Several rows fit, so none was retracted. Choose one:', ...[meant, ...others].map(offerRetraction)].join('\n'),
    )
  return { meant, copies: inForce.filter(row => row.number === meant.number && contentOf(row) === contentOf(meant)) }
}

/** The row stays in the table, so that a file which still holds it does not bring it back. */
export async function retractRow({ db, store, importId }: ImportJob, target: string, batch: string | undefined) {
  const { meant, copies } = await findRowToRetract(db, target, batch)
  const retractions = copies.map(row => ({ importId: row.importId, position: row.position, retractedBy: importId }))
  await store(async tx => void (await tx.insert(letterRetractions).values(retractions)))
  return meant
}

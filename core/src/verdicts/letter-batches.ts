import { range, uniqBy } from 'es-toolkit'
import { foldToCyrillic } from '../products/look-alikes'
import { batchKey } from './batch'

/** The batches that a letter is about: those listed or, with `isEveryBatch`, all but those listed. */
export interface BatchScope {
  isEveryBatch: boolean
  batches: string[]
}

// Only adjectives may come between: "все выпущенные серии" is every batch, but "все упаковки серии 17" is one.
const EVERY_BATCH = /(^|\P{L})(вс[её]х?|любы[ех])[\s_]*(\p{L}+[ыие][ех](ся)?\s+)*сери[ий]|^вс[её]$/iu
const EXCEPTION = /кроме|за исключением/i
const SEPARATOR = /[,;\n()]|\s[и/+]\s/
const LABEL = /^(?:(?:вс[её]х?\s\S+|сери[яий]|сер\.|парти[яий]|с\.|растворител[ья]|р-л[ья]|№)[\s:]*)+/i
const SHELF_LIFE = /(?:годен|срок годности|год\.|дата \p{L}+)[^,;\n()]*/giu
const RANGE = /^(?:с\s*)?(\d{3,15})\s*(по|[-–—])\s*(\d{3,15})$/i
const LONGEST_RANGE = 500

/** Russian batch numbers are a counter and then the month and year, so 010120–030120 is 010120, 020120 and 030120. */
function batchesInRange(text: string): string[] {
  const [, first = '', joint, last = ''] = RANGE.exec(text) ?? []
  const month = first.length > 4 && last.length > 4 && first.slice(-4) === last.slice(-4) ? first.slice(-4) : ''
  // Without a shared month a hyphen is part of one batch, as in 243-11219.
  if (!month && joint?.toLowerCase() !== 'по') return []
  const width = first.length - month.length
  const [from, to] = [Number(first.slice(0, width)), Number(last.slice(0, last.length - month.length))]
  const between = to - from <= LONGEST_RANGE ? range(from + 1, Math.max(to, from + 1)) : []
  return [first, ...between.map(counter => String(counter).padStart(width, '0') + month), last]
}

/** "010120 020120" is two batches, while "B 2201307" and "22/0001" are one each. */
function batchesSideBySide(text: string): string[] {
  const looksWhole = (piece: string) => piece.length >= 5 && /\d/.test(piece)
  const pieces = text.split(/[\s/]+/).filter(piece => !/^[а-яё]{3,}[.:]?$/.test(piece))
  return pieces.every(looksWhole) ? pieces : []
}

function batchesIn(text: string): string[] {
  const entries = text
    .replace(SHELF_LIFE, '')
    .split(SEPARATOR)
    .map(entry =>
      entry
        .trim()
        .replace(LABEL, '')
        .replace(/^["«]|["».]+$/g, ''),
    )
  // A reading that may be wrong is kept beside the literal one: an extra batch number is safer than a lost one.
  const readings = entries.flatMap(entry => [entry, ...batchesInRange(entry), ...batchesSideBySide(entry)])
  return uniqBy([text, ...readings], batchKey).filter(batchKey)
}

/** Reads a letter's batch cell, which may hold one batch, a list, a range or "все серии". */
export function readBatchScope(cell: string): BatchScope {
  const text = cell.trim()
  if (/^[\dA-Z]+$/.test(text)) return { isEveryBatch: false, batches: [text] }
  if (!EVERY_BATCH.test(foldToCyrillic(text))) return { isEveryBatch: false, batches: batchesIn(text) }
  return { isEveryBatch: true, batches: batchesIn(text.split(EXCEPTION)[1] ?? '') }
}

/** The batches of a scope that are worth showing: not a whole list or range that was also read piece by piece. */
export function singleBatchesOf({ batches }: BatchScope): string[] {
  const readings = new Set(batches)
  const wasSplit = (batch: string) =>
    /[,;\n]/.test(batch) || batch.split(/[^\p{L}\d]+/u).some(piece => piece !== batch && readings.has(piece))
  return batches.filter(batch => !wasSplit(batch))
}

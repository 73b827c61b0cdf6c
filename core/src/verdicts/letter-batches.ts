import { uniq, uniqBy } from 'es-toolkit'
import { foldToCyrillic } from '../products/look-alikes'
import { batchKey, looseBatchKey, MAX_BATCH_LENGTH } from './batch'
import { type BatchRange, isInRange, isNearlyInRange, isRange } from './batch-ranges'

/** The batches that a letter is about. */
export interface BatchScope {
  /** As a person would read them out. */
  batches: string[]
  /** The keys of `batches`, and of doubtful readings of the cell: an extra batch number is safer than a lost one. */
  keys: string[]
  ranges?: BatchRange[]
  isEveryBatch?: boolean
  except?: BatchScope
  /** The cell names no batch, or says something about its batches that is not understood. */
  isUnread?: boolean
}

// Only adjectives may come between: "все выпущенные серии" is every batch, but "все упаковки серии 17" is one.
const EVERY_BATCH =
  /(^|\P{L})(вс[её]х?|люб(ы[ех]|ая|ой))[\s_]*(без исключения\s+|\p{L}+[ыие][ехе](ся)?\s+)*(сери|парти)[ийя]|^вс[её]$/iu
/** "Все серии с 010120 по 050120" is only those. Shorter numbers there may be years. */
const BOUNDED = /сери[ий] (с|от) \p{L}*\d{5,} (по|до) \p{L}*\d{5}/iu
const EXCEPTION = /кроме|за исключением|исключая/i
const OPEN_END = /начиная|далее|последующ|выше|ниже|и др|\.\.\.|…|(^|\s)(с|по|до)\s|\/(\d+) ?[-–—] ?\d+\/\3/i

const DATE = String.raw`(?:(?:\d\d?[./]){1,2}(?:\d{4}|\d\d)|\d{4}-\d\d-\d\d|(?:\d\d? )?(?:янв|фев|мар|апр|ма[йя]|июн|июл|авг|сен|окт|ноя|дек)[а-я]{0,5} \d{4}|\d{4}(?= ?г))(?!\d)`
const DATE_LABEL = String.raw`от|до|дата(?: \p{L}+\.?)?|изг\p{L}*|год\p{L}*|exp\p{L}*|mf[gd]`
const LABELLED_DATE = new RegExp(String.raw`(^|\P{L})(?:${DATE_LABEL})[\s.:]{0,3}${DATE}(?: ?г(?!\p{L})\.?)?`, 'giu')
const LONE_DATE = /^(\d\d\.){1,2}(19|20)\d\d ?г?$/
const QUANTITY = /(^|[\s(])\d{1,6}(?:[.,]\d+)? ?(?:мл|мк?г|шт|уп\p{L}*|доз\p{L}*)(?![\p{L}\d])/gu

const END = String.raw`[\p{L}\d]{0,20}\d\p{L}{0,3}`
const LONG_END = String.raw`(?:[\p{L}\d]{1,10}[-/])?${END}`
const WORDED_RANGE = new RegExp(
  String.raw`(^|[\s,;(№:])(?:(?:[сc]|от) (?:серии )?(?:№ ?)?)?(${LONG_END})(?: (?:по|до) (?:сери[юи] )?(?:№ ?)?| ?(?:\.{2,3}|…) ?)(${LONG_END})(?![\p{L}\d])`,
  'giu',
)
const DASHED_RANGE = new RegExp(String.raw`(^|[\s,;(№:])(${LONG_END})( ?[-‐‑‒–—−] ?)(${LONG_END})(?![\p{L}\d/-])`, 'gu')

const SOLVENT = /р-л[ьяе]м?|р-р/giu
/** A Russian word, as against the capitals in АМЕ-19/05 or the ending of 190812а. */
const WORD =
  /(^|[^\p{L}\d])(?:[А-ЯЁа-яё]{5,}|[А-ЯЁа-яё]{4}(?![\p{L}\d])|[А-ЯЁа-яё][а-яё]{1,2}\.|[а-яё]{2,3}(?![\p{L}\d-])|[висок]\.?(?= ))/gu
const LATIN_WORD = /\b(?:lots?|batch(?:es)?|cartons?|box|blisters?|vials?|solvent|diluent|and)\b/gi
const SEPARATOR = /[,;:\n()[\]№|+\\]| [И/] /
const EDGES = /^[^\p{L}\d]+|[^\p{L}\d]{1,20}$/gu

/** Takes the ranges out of a cell's text, leaving whatever may also be a batch in its own right. */
function takeRanges(text: string) {
  const ranges: BatchRange[] = []
  const literals: string[] = []
  function take(first: string, last: string) {
    const range: BatchRange = [batchKey(first), batchKey(last)]
    if (isRange(range)) ranges.push(range)
    return isRange(range)
  }
  const rest = text
    .replace(WORDED_RANGE, (whole, lead, first, last) =>
      take(first, last) || take(first.replace(/^с/i, ''), last) ? `${lead},` : whole,
    )
    .replace(DASHED_RANGE, (whole, lead, first, dash, last) => {
      // A bare hyphen between unlike numbers is part of one batch, as in 243-11219.
      const mayBeRange =
        dash !== '-' || first === '1' || Math.abs(first.length - last.length) <= 1 || first.slice(-4) === last.slice(-4)
      literals.push(first + dash + last)
      const isShortened = () => dash !== '-' && take(first, first.replace(/\d+$/, last))
      if (mayBeRange && (take(first, last) || isShortened())) return `${lead},`
      const areTwo = looksWhole(first) && looksWhole(last) && (dash !== '-' || shapeOf(first) === shapeOf(last))
      return areTwo ? `${lead}${first} … ${last}` : whole
    })
  return { ranges, literals, rest }
}

const fitsBatch = (text: string) => text.length <= MAX_BATCH_LENGTH
const hasDigit = (text: string) => /\d/.test(text)
const shapeOf = (text: string) => text.replace(/\d/g, '0').replace(/\p{L}/gu, 'A')
const looksWhole = (piece: string) => piece.length >= 5 && hasDigit(piece)

/** "010120 020120" is two batches, while "B 2201307" and "22/0001" are one each. */
function batchesSideBySide(entry: string): string[] {
  const pieces = entry.split(/[\s/…]+/).filter(piece => /[\p{L}\d]/u.test(piece))
  if (pieces.every(looksWhole) || pieces.every(piece => /^[A-Z]{4,}$/.test(piece))) return pieces
  return entry.split(' ').every(looksWhole) ? entry.split(' ') : [entry]
}

/** "143/144" and "17 18" may be one batch or two. */
function doubtfulPiecesOf(entry: string): string[] {
  const [, one, next] = /^(\d+)\/(\d+)$/.exec(entry) ?? []
  if (one && next) return Math.abs(Number(next) - Number(one)) <= 1 ? [one, next] : []
  const pieces = entry.split(' ')
  const numbered = pieces.filter(hasDigit)
  if (numbered.length !== 1) return numbered.length > 1 ? numbered : pieces
  // Capitals beside a number are part of the batch, as in "B 2201307", but not the N that stands for №.
  return pieces.some(piece => !hasDigit(piece) && /^(?!No?$)\p{Lu}/u.test(piece)) ? [] : numbered
}

function readList(text: string): BatchScope {
  const { ranges, literals, rest } = takeRanges(text.replace(LABELLED_DATE, '$1,').replace(QUANTITY, '$1,'))
  const entries = rest
    .replace(SOLVENT, ',')
    .replace(LATIN_WORD, ',')
    .replace(WORD, '$1,')
    .split(SEPARATOR)
    .map(entry => entry.replace(EDGES, ''))
    .filter(entry => hasDigit(entry) || /^[A-ZА-Я][A-ZА-Я /-]{2,}$|^[a-z]{3,}$/.test(entry))
  const pieces = uniqBy(entries.flatMap(batchesSideBySide).filter(fitsBatch), batchKey)
  // A date alone in its cell is the batch: some makers number them so.
  const batches = pieces.every(piece => LONE_DATE.test(piece)) ? pieces : pieces.filter(piece => !LONE_DATE.test(piece))
  const readings = [
    ...batches,
    ...entries,
    ...entries.flatMap(doubtfulPiecesOf),
    ...literals,
    ...text.split(/[,;\n]/),
    text,
  ]
  return {
    batches,
    keys: uniq(readings.filter(fitsBatch).map(batchKey)).filter(Boolean),
    ranges: ranges.length > 0 ? ranges : undefined,
    isUnread:
      batches.length + ranges.length === 0 || OPEN_END.test(rest.replace(/(^|\s)с\s(?=\p{L}[\p{L}-]{3})/giu, ' ')),
  }
}

/** Reads a letter's batch cell: one batch, a list, ranges or "все серии", among any dates and remarks. */
export function readBatchScope(cell: string): BatchScope {
  if (/^[\dA-Z]+$/.test(cell) && hasDigit(cell)) return { batches: [cell], keys: [batchKey(cell)] }
  const text = cell.trim().replace(/[^\S\n]+/g, ' ')
  const [covered = '', excepted] = text.split(EXCEPTION)
  const isEveryBatch = EVERY_BATCH.test(foldToCyrillic(covered.replace(EDGES, ''))) && !BOUNDED.test(covered)
  const except = excepted ? readList(excepted) : undefined
  return {
    ...(isEveryBatch ? { batches: [], keys: [], isEveryBatch } : readList(covered)),
    // Only what is surely excepted: here a wrong reading would lose a recall.
    except: except && { ...except, keys: except.batches.map(batchKey) },
  }
}

export function coversBatch(scope: BatchScope, key: string): boolean {
  if (scope.except && coversBatch(scope.except, key)) return false
  return !!scope.isEveryBatch || scope.keys.includes(key) || !!scope.ranges?.some(range => isInRange(key, range))
}

/** The batches of the scope that the key may be a misreading of. A range is given by its first batch. */
export function batchesResembling({ batches, ranges = [] }: BatchScope, key: string): string[] {
  const loose = looseBatchKey(key)
  return [
    ...batches.filter(batch => batchKey(batch) !== key && looseBatchKey(batchKey(batch)) === loose),
    ...ranges.filter(range => !isInRange(key, range) && isNearlyInRange(key, range)).map(([first]) => first),
  ]
}

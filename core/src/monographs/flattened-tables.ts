import type { Block } from './blocks'
import { type Signs, signsOf } from './table-signs'

const FEWEST_BARE_CELLS = 5
/** A cell may hold whole sentences, so the search for a table's end goes on until the score has fallen by this much. */
const MAX_SCORE_DROP = 9
const LONGEST_LAST_CELL = 8

function fragmentsFrom(blocks: Signs[], start: number) {
  const next = blocks.slice(start, start + FEWEST_BARE_CELLS)
  const end = next.findIndex(({ isFragment, isCaption }) => !isFragment || isCaption)
  return end < 0 ? next : next.slice(0, end)
}

function beginsHeader(blocks: Signs[], start: number) {
  const [block, next] = [blocks[start], blocks[start + 1]]
  if (!block?.isColumn || !next) return false
  if (next.joins >= 2 || (block.isCriterionColumn && next.mayBeColumn)) return true
  const run = fragmentsFrom(blocks, start)
  if (block.isCriterionColumn && run.slice(1).some(({ isDoseCell }) => isDoseCell)) return true
  return (
    run.slice(1, 3).some(({ isColumn }) => isColumn) &&
    run.some(({ isCriterionColumn, text }) => isCriterionColumn || /\d/.test(text))
  )
}

function beginsTable(blocks: Signs[], start: number) {
  const [previous, block] = [blocks[start - 1], blocks[start] as Signs]
  if (block.isCaption || block.joins >= 2 || beginsHeader(blocks, start)) return true
  if (!block.isFragment) return false
  const run = fragmentsFrom(blocks, start)
  const hasFigures = /\d/.test(block.text)
  if (previous?.isAnnouncement && (run.length > 1 || hasFigures || previous.text.endsWith(':'))) return true
  if (/^[\d<>≤≥˂˃]/.test(block.text) && (block.joins > 0 || /^\S+ ?\S* мл\/мин/.test(block.text))) return true
  // The first of the run may be the subheading that the table stands under.
  if (!block.isColumn && !hasFigures && !previous?.isOpen) return false
  const doses = run.filter(({ isDoseCell }) => isDoseCell).length
  if (doses >= 2 && (run.length > 2 || run.some(({ joins, text }) => joins > 0 || /^\d/.test(text)))) return true
  return run.length === FEWEST_BARE_CELLS && run.some(({ text, isColumn }) => isColumn || /\d/.test(text))
}

/** Above zero for what looks like cells, below for what looks like the text. */
function evidenceAt(blocks: Signs[], place: number) {
  const [previous, block, next] = [blocks[place - 1], blocks[place] as Signs, blocks[place + 1]]
  if (block.joins >= (block.isOpen ? 1 : 2) || block.isDoseCell || block.endsInFigures) return 3
  if (block.isNewSubject) {
    const namesRow = next && (next.joins > 0 || next.isDoseCell)
    return namesRow || (previous?.isFragment && next?.isFragment && blocks[place + 2]?.isOpen) ? 0 : -4
  }
  if (block.isOrder) return 2
  const beginsMidway = /^[^\p{Lu}*†•«]/u.test(block.text) && !block.isItem && !/[:;]$/.test(previous?.text ?? '')
  if (block.isFragment)
    return beginsMidway || !next || next.isOpen || next.isAfterGap || /\d|\*$/.test(block.text) ? 2 : 0
  const runsIntoFootnote = / \*+ ?\p{Lu}/u.test(block.text)
  if (beginsMidway || runsIntoFootnote || (block.isOpen && block.hasDose) || (previous?.isOpen && block.joins > 0))
    return 1
  return -Math.min(3, 0.2 + block.text.length / 200)
}

function endOfTable(blocks: Signs[], start: number) {
  let [end, total, best] = [start + 1, 0, 0]
  // The longer a table has gone on, the longer its cells may be.
  for (let place = start + 1; place < blocks.length && best - total < MAX_SCORE_DROP + best / 5; place++) {
    const [previous, block] = [blocks[place - 1] as Signs, blocks[place] as Signs]
    if (block.isCaption || (best > 0 && !previous.isOpen && beginsHeader(blocks, place))) break
    total += evidenceAt(blocks, place)
    if (total > best) [end, best] = [place + 1, total]
  }
  const last = blocks[end - 1] as Signs
  const hasSentences = blocks.slice(start + 2, end - 1).filter(({ isOpen }) => !isOpen).length > 1
  const hasRows = blocks
    .slice(Math.max(start, end - 3), end)
    .some(it => it.isDoseCell || it.endsInFigures || it.joins > 0)
  return hasRows && (!hasSentences || last.joins > 0) ? end : endOfLastCell(blocks, end)
}

/** The sentences of a last cell, such as "Препарат отменяют.", must not be left without their condition. */
function endOfLastCell(blocks: Signs[], start: number) {
  const next = blocks.slice(start, start + LONGEST_LAST_CELL)
  const length = next.findIndex(it => it.isAfterGap || it.isNewSubject || it.isCaption || /^[*†]|таблиц/.test(it.text))
  return start + (length < 0 ? next.length : length)
}

export interface TableSpan {
  start: number
  /** The first block after it. */
  end: number
  hasCaption: boolean
}

/** Where a PDF seems to have poured a table's cells into lines, so that one row's dose stands beside the next row's age. */
export function findFlattenedTables(blocks: Block[]): TableSpan[] {
  const signs = blocks.map(signsOf)
  const spans: TableSpan[] = []
  for (let start = 0; start < blocks.length; start++) {
    if (!beginsTable(signs, start)) continue
    const end = endOfTable(signs, start)
    spans.push({ start, end, hasCaption: signs[start]?.isCaption ?? false })
    start = end - 1
  }
  return spans
}

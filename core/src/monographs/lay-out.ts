import { type Block, blocksOf, endsSentence, type IsCommonWord, isListItem, isUsualSubheading } from './blocks'
import { findFlattenedTables } from './flattened-tables'
import { MIXED_TABLE_NOTICE, type Paragraph, TABLE_NOTICE } from './paragraphs'

const LONGEST_SUBHEADING = 160
const DEEPEST_SUBHEADINGS = 4
/**
 * Sections that are mostly unmarked lists, which look like table cells. They are never left out as tables, since that
 * could hide an allergen or a contraindication.
 */
const LISTS = ['2', '2.1', '2.2', '3', '4.1', '4.3', '6.1', '6.3', '6.4', '6.5']
/** Its tables hold no doses, and without them a medicine would seem to have no side effects. */
const SIDE_EFFECTS = '4.8'

export interface LaidOutParagraph extends Paragraph {
  /** What a table's notice stands for. */
  cells?: string
}

const mayBeSubheading = (block?: Block) =>
  !!block &&
  block.text.length <= LONGEST_SUBHEADING &&
  /^(\d\.\d\.\d\.? )?[«\p{Lu}]/u.test(block.text) &&
  !endsSentence(block.text) &&
  !/\p{Ll}{3}\. \p{Lu}|: |\p{L} [-–—] |\d раза? в |по \d/u.test(block.text)

function isSubheading(blocks: Block[], place: number, deepest: number) {
  if (place === blocks.length - 1) return false
  if (isUsualSubheading(blocks[place]?.text.replace(/:$/, '') ?? '') && deepest > 1) return true
  let [first, last] = [place, place]
  while (place - first <= deepest && mayBeSubheading(blocks[first - 1])) first--
  while (last - place <= deepest && mayBeSubheading(blocks[last + 1])) last++
  return mayBeSubheading(blocks[place]) && last - first < deepest && last < blocks.length - 1
}

/** A numbered section's text as subheadings, paragraphs and items, with a notice in the place of each flattened table. */
export function layOutSection(number: string, text: string, isCommon: IsCommonWord): LaidOutParagraph[] {
  const isList = LISTS.includes(number)
  const keepsCells = isList || number === SIDE_EFFECTS
  const blocks: (Block & { notice?: LaidOutParagraph })[] = blocksOf(text, isCommon)
  const tables = findFlattenedTables(blocks).filter(({ hasCaption }) => hasCaption || !isList)

  for (const { start, end } of (keepsCells ? tables.slice(0, 1) : tables).reverse()) {
    const cells = blocks.slice(start, end).map(block => block.text)
    const notice: LaidOutParagraph = keepsCells
      ? { kind: 'mixedTable', text: MIXED_TABLE_NOTICE }
      : { kind: 'table', text: TABLE_NOTICE, cells: cells.join('\n') }
    const following = keepsCells ? undefined : blocks[end]?.notice?.cells
    if (following) notice.cells += `\n${following}`
    blocks.splice(start, keepsCells ? 0 : cells.length + (following ? 1 : 0), { text: '.', isAfterGap: false, notice })
  }

  return blocks.map(({ text: words, notice }, place): LaidOutParagraph => {
    if (notice) return notice
    if (isListItem(words)) return { kind: 'item', text: words }
    const isHeading = number !== '6.1' && isSubheading(blocks, place, isList ? 1 : DEEPEST_SUBHEADINGS)
    return { kind: isHeading ? 'subheading' : 'text', text: words }
  })
}

import { groupBy, uniqBy } from 'es-toolkit'

/** A PDF gives the letters of the Symbol font as private-use characters, which a phone draws as nothing: 1–2 would read 12. */
// prettier-ignore
const SYMBOL_FONT: Record<number, string> = {
  0x61: 'α', 0x62: 'β', 0x64: 'δ', 0x67: 'γ', 0x6b: 'κ', 0x6c: 'λ', 0x6d: 'μ', 0x74: 'τ', 0x9e: '·', 0xa2: '′', 0xa3: '≤',
  0xa5: '∞', 0xab: '↔', 0xad: '↑', 0xae: '→', 0xaf: '↓', 0xb0: '°', 0xb1: '±', 0xb3: '≥', 0xb4: '×', 0xb7: '•', 0xbb: '≈',
  0xbe: '—', 0xd2: '®', 0xd7: '·', 0x2d: '–', 0x9f: '•', 0xa7: '•', 0xd8: '•', 0xfb: '•', 0xfc: '•',
}
const SYMBOL_FONT_START = 0xf000

function readSymbol(symbol: string, place: number) {
  const code = symbol.charCodeAt(0) - SYMBOL_FONT_START
  const isAsInAscii = code >= 0x20 && code < 0x40
  return SYMBOL_FONT[code] ?? (isAsInAscii ? String.fromCharCode(code) : place === 0 ? '• ' : '□')
}

const DATED_NUMBER = String.raw`от ?\d\d\.\d\d\.\d{4} № ?\d+`
const STAMP = new RegExp(
  [
    String.raw`\d{6} ${DATED_NUMBER} \d{4}`,
    `СООТВЕТСТВУЕТ ЭКСПЕРТНОМУ ОТЧ[ЕЁ]ТУ( ${DATED_NUMBER})?`,
    // The same words in a font that maps them to Latin letters.
    String.raw`CDOTB ?ETCTBYET[^а-яА-Я]*`,
    String.raw`\(?ПОСЛЕДОВАТЕЛЬНОСТЬ \d{4}\)?`,
    `^${DATED_NUMBER}`,
    String.raw`(Страница|[Сс]тр\.|Page|(^| )[СC]\.) ?\d+ (из|of) \d+`,
    String.raw`^[СC]\. \d{1,3}(?= |$)`,
    'ОБЩАЯ ХАРАКТЕРИСТИКА ЛЕКАРСТВЕННОГО ПРЕПАРАТА',
    String.raw`^.{0,40}, ОХЛП ЕАЭС, версия \S+ от [\d.]+`,
    String.raw`SPC\.\d\S+|Global Version ID: \S+|КМФК МЗ РК \S+ УТВЕРЖДЕНО [\d.]+`,
  ].join('|'),
  'g',
)
const PAGE_COUNT = /^(\d+) из (\d+)(?= |$)| (\d+) из (\d+)$|^(\d+) ?\/ ?(\d+)(?= |$)/
const FEWEST_PAGES = 5

function pageCountIn(line: string) {
  const [page, pages] = (PAGE_COUNT.exec(line) ?? []).slice(1).filter(Boolean).map(Number)
  return page && pages && page <= pages ? [{ page, pages }] : []
}

/** "3 из 10" may count patients. It numbers pages only where most of the other nine are there too. */
function withoutPageCounts(lines: string[]) {
  const series = Object.values(groupBy(lines.flatMap(pageCountIn), ({ pages }) => pages))
  const total = series.find(
    counts => uniqBy(counts, ({ page }) => page).length >= Math.max(FEWEST_PAGES, (counts[0]?.pages ?? 0) / 2),
  )?.[0]?.pages
  const seen = new Set<number>()
  return lines.map(line => {
    const [count] = pageCountIn(line)
    if (!count || count.pages !== total || seen.has(count.page)) return line
    seen.add(count.page)
    return line.replace(PAGE_COUNT, '')
  })
}

/** A document's code or its owner's name, printed on every page. */
function runningHeadsOf(lines: string[]) {
  const suspects = lines.filter(line => /ОХЛП|SmPC/.test(line) || /^[^а-я]*\p{Lu}{2}[^а-я]*$/u.test(line.slice(0, 80)))
  return Object.entries(groupBy(suspects, line => line))
    .filter(([, copies]) => copies.length >= FEWEST_PAGES)
    .map(([line]) => line)
    .filter(line => lines.lastIndexOf(line) - lines.indexOf(line) > lines.length * 0.7)
}

/** The lines of a PDF's text, single-spaced, without what was stamped on its pages. A line of nothing else becomes empty. */
export function linesWithoutPageMarks(text: string): string[] {
  const lines = text
    .normalize()
    .replace(/^ *\d{1,3} *(?=[\r\n]{0,6}\f)/gm, '')
    .replace(/(\d)\u00ad(?=\d)/g, '$1-')
    .replace(/\p{Cf}/gu, '')
    .split(/\r\n?|\n/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .map(line =>
      line
        .replace(STAMP, '')
        .trim()
        .replace(/\p{Co}/gu, readSymbol),
    )
  const heads = new Set(runningHeadsOf(lines))
  return withoutPageCounts(lines).map(line => (heads.has(line) ? '' : line.replace(/ {2,}/g, ' ').trim()))
}

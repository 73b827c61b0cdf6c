import { range, sumBy } from 'es-toolkit'
import { DAY_MINUTES, type HoursWord, hoursWordsOf, type OpeningSpan } from './hours-words'

export type { OpeningSpan }

/** Seven days from Monday, each with its spans in order. A day off has none. */
export type OpeningWeek = OpeningSpan[][]

/** A clause with no days applies to every day that the others leave out. */
interface Clause {
  days: number[]
  spans: OpeningSpan[]
  breaks: OpeningSpan[]
}

// D is days, S a span, B a break and C "closed".
const SENTENCES = [
  { whole: /^(S+B*)?(D+(S+|C)B*)*(CD+B*)?$/, clause: /^S+B*|D+(S+|C)B*|CD+B*/g },
  { whole: /^(S+B*D+)+$/, clause: /S+B*D+/g },
]

// In "9-21 пн-пт, вс выходной" the first days belong to the span before them, so they are no exceptions to it.
const MAX_EXCEPTED_DAYS = 2

const minutesIn = (spans: OpeningSpan[]) => sumBy(spans, ({ from, to }) => to - from)

function clausesOf(words: HoursWord[]): Clause[] | undefined {
  const shape = words.map(word => word.kind).join('')
  const clauseShapes = SENTENCES.filter(({ whole }) => whole.test(shape)).map(({ clause }) => shape.match(clause))[0]
  if (!clauseShapes) return undefined

  const rest = [...words]
  const clauses: Clause[] = []
  for (const { length } of clauseShapes) {
    const clause: Clause = { days: [], spans: [], breaks: [] }
    clauses.push(clause)
    for (const word of rest.splice(0, length)) {
      if (word.kind === 'D') clause.days.push(...word.days)
      if (word.kind === 'S') clause.spans.push(word.span)
      if (word.kind === 'B') {
        const owner = ownerOfBreak(clauses, word.bracketed || rest.some(({ kind }) => kind === 'S'))
        if (!owner) return undefined
        owner.breaks.push(word.span)
      }
    }
  }
  return clauses
}

/** A lone break at the end of several clauses may be meant for the last of them or for all. */
function ownerOfBreak(clauses: Clause[], tiedToLast: boolean): Clause | undefined {
  const open = clauses.filter(clause => clause.spans.length > 0)
  const isClear = tiedToLast || open.length === 1 || open.some(clause => clause.breaks.length > 0)
  return isClear ? open[open.length - 1] : undefined
}

function spansLessBreaks({ spans, breaks }: Clause): OpeningSpan[] | undefined {
  if (spans.some((span, index) => span.from < (spans[index - 1]?.to ?? 0))) return undefined
  const pieces = breaks.reduce((left, pause) => left.flatMap(span => cutOut(pause, span)), spans)
  return minutesIn(pieces) === minutesIn(spans) - minutesIn(breaks) ? pieces : undefined
}

function cutOut(pause: OpeningSpan, span: OpeningSpan): OpeningSpan[] {
  const shift = pause.from < span.from ? DAY_MINUTES : 0
  if (pause.to + shift > span.to) return [span]
  return [
    { from: span.from, to: pause.from + shift },
    { from: pause.to + shift, to: span.to },
  ].filter(({ from, to }) => from < to)
}

/** Undefined for hours that are absent, contradict themselves or can be read in two ways. An unnamed day is a day off. */
export function readOpeningHours(text: string): OpeningWeek | undefined {
  const clauses = clausesOf(hoursWordsOf(text) ?? [])
  if (!clauses) return undefined

  const namedDays = clauses.flatMap(clause => clause.days)
  const otherDays = clauses.find(clause => clause.days.length === 0)
  if (new Set(namedDays).size < namedDays.length) return undefined
  if (otherDays && namedDays.length > MAX_EXCEPTED_DAYS) return undefined

  const week: OpeningWeek = []
  for (const day of range(7)) {
    const clause = clauses.find(({ days }) => days.includes(day)) ?? otherDays
    const spans = clause ? spansLessBreaks(clause) : []
    if (!spans) return undefined
    week.push(spans)
  }

  const openDays = week.filter(spans => spans.length > 0).length
  return openDays >= (/выходных/.test(text.toLowerCase()) ? 7 : 1) ? week : undefined
}

/** Round-the-clock pharmacies close for up to an hour a day to cash up. */
export const isRoundTheClock = (week: OpeningWeek): boolean => week.every(spans => minutesIn(spans) >= DAY_MINUTES - 60)

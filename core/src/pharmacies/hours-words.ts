import { range } from 'es-toolkit'

export const DAY_MINUTES = 24 * 60

/** Minutes from a day's midnight. A span that runs overnight ends past `DAY_MINUTES`. */
export interface OpeningSpan {
  from: number
  to: number
}

/** Each kind is one letter, so that a sentence's shape can be matched as text. Monday is day 0. */
export type HoursWord =
  | { kind: 'D'; days: number[] }
  | { kind: 'S'; span: OpeningSpan }
  | { kind: 'B'; span: OpeningSpan; bracketed: boolean }
  | { kind: 'C' }

const DAY_NAMES = [
  'понедельник[а-я]*|пнд?|пон|monday|mon?',
  'вторник[а-я]*|втр?|tuesday|tue?',
  'сред[а-я]+|срд?|wednesday|wed?',
  'четверг[а-я]*|чтв?|чет|thursday|thu?',
  'пятниц[а-я]+|птн?|пят|friday|fri?',
  'суббот[а-я]+|сбт?|субб?|saturday|sat?',
  'воскресень[а-я]+|вск?|вос(?:кр?)?|sunday|sun?',
]
const dayPatterns = DAY_NAMES.map(names => new RegExp(`^(?:${names})$`))

const WORD_END = '(?![a-zа-я])'
const DAY = `(?:${DAY_NAMES.join('|')})${WORD_END}`
// Opening times have round minutes, which tells them from a date such as 08.01.
const TIME = `(\\d{1,2})(?:[:.-]([0-5][05]|59)(?::00)?)?(?!\\d)(?: ?(?:час(?:а|ов)?|ч)${WORD_END}\\.?)?`
const SPAN = `(?:(?:с|c|from) ?)?${TIME} ?(?:-|до|по|to) ?${TIME}`

function daysFrom(firstName = '', lastName = firstName): number[] {
  const [first = 0, last = 0] = [firstName, lastName].map(name => dayPatterns.findIndex(day => day.test(name)))
  return range(((last - first + 7) % 7) + 1).map(offset => (first + offset) % 7)
}

function spanOf([text, fromHour, fromMinute, toHour = '', toMinute]: RegExpExecArray): OpeningSpan | undefined {
  const from = Number(fromHour) * 60 + Number(fromMinute ?? 0)
  const to = Number(toHour) * 60 + Number(toMinute ?? 0)
  if (from >= DAY_MINUTES || to > DAY_MINUTES) return undefined

  // "00:00-00:00" is always or never, "9-00" is a single time, and "8-15-20" splits in two ways.
  if (from === to || /^\D*\d+-(00|\d+-\d+)\D*$/.test(text)) return undefined
  if (to > from) return { from, to: to === DAY_MINUTES - 1 ? DAY_MINUTES : to }

  // "С 9 до 6" ends in the evening, not at dawn.
  const surelyAtNight = from >= 13 * 60 || toHour.startsWith('0') || (toMinute !== undefined && to <= 3 * 60)
  return surelyAtNight ? { from, to: to + DAY_MINUTES } : undefined
}

/** Gives no words for filler, and undefined for a phrase that makes no sense. */
type PhraseReader = (match: RegExpExecArray) => HoursWord[] | undefined

const phrase = (pattern: string, read: PhraseReader) => ({ pattern: new RegExp(`^(?:${pattern})`), read })

const PHRASES = [
  phrase(`(?:тех[а-я]*\\.? ?|обеденный )?(?:перерыв(?: на обед)?|обед|break|lunch)[ :-]*${SPAN}( ?\\))?`, match => {
    const span = spanOf(match)
    return span && [{ kind: 'B', span, bracketed: match[5] !== undefined }]
  }),
  phrase(SPAN, match => {
    const span = spanOf(match)
    return span && [{ kind: 'S', span }]
  }),
  phrase(`(?:круглосут[а-я]*|24 ?[/xх] ?7|24 ?(?:часа|ч|hours|h))${WORD_END}`, () => [
    { kind: 'S', span: { from: 0, to: DAY_MINUTES } },
  ]),
  // "Пн-ср-пт" is a list and not a range, so no day may follow after another dash.
  phrase(`(?:со? |по )?(${DAY})(?:\\.? ?(?:-|по|до|to) ?(${DAY}))?(?!\\.? ?- ?${DAY})`, ([, first, last]) => [
    { kind: 'D', days: daysFrom(first, last) },
  ]),
  phrase('(?:будние|рабочие) дни|будни|по будням|weekdays', () => [{ kind: 'D', days: range(5) }]),
  phrase('по выходным|weekends?|в выходные(?: дни)?|выходные(?: дни)?(?=[ :-]*(?:с ?)?\\d)', () => [
    { kind: 'D', days: [5, 6] },
  ]),
  phrase(`(?:выходн(?:ой(?: день)?|ые(?: дни)?)|вых|закрыт[ао]?|не работает|кроме|closed|off)${WORD_END}`, () => [
    { kind: 'C' },
  ]),
  phrase('без (?:перерыв(?:а|ов)(?: на обед)?|обеда|выходных)(?: и (?:перерыв(?:а|ов)|обеда|выходных))?', () => []),
  phrase(`(?:ежедневно|ежедн|каждый день|daily|(?:режим|часы|график) работы|и|во?)${WORD_END}|[ ,;:.()|/-]`, () => []),
]

function firstPhraseOf(text: string) {
  for (const { pattern, read } of PHRASES) {
    const match = pattern.exec(text)
    if (match) return { words: read(match), length: match[0].length }
  }
  return undefined
}

/** Undefined if any part of the text is not understood, since that part may change the meaning of the rest. */
export function hoursWordsOf(text: string): HoursWord[] | undefined {
  const words: HoursWord[] = []
  let rest = text
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
  while (rest) {
    const next = firstPhraseOf(rest)
    if (!next?.words) return undefined
    words.push(...next.words)
    rest = rest.slice(next.length)
  }
  return words
}

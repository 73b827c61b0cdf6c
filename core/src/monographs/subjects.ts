import { uniqBy } from 'es-toolkit'
import { splitTradeName } from '../products'

/** One medicine that a summary is for, as its section 1 words it. */
export interface Subject {
  name: string
  /** Empty for herbs and many combinations. */
  strength: string
  form: string
}

const LONGEST_SECTION = 5000
const FIGURE = String.raw`\d+(?: \d{3})*(?:[.,]\d+)?`
const UNIT = String.raw`(?:(?:тыс|млн|млрд)\.? ?)?(?:анти-[ХX][аa] )?(?:мкг|мг|г|мл|л|ме|me|ед|ле|пе|кое|pnu|ир|ммоль|[мг]бк|атре|кие|%)(?!\p{L})(?: йода)?`
const PER = String.raw`(?:(?: ?/ ?| на )(?:${FIGURE} ?)?\p{L}+\d?)*`
const STRENGTH = new RegExp(
  String.raw`\(?(?:${FIGURE} ?(?:${UNIT}${PER})? ?\+ ?)*${FIGURE}\)? ?${UNIT}\)?${PER}`,
  'giu',
)

function readSubject(line: string): Subject[] {
  const [beforeComma = ''] = line.split(/,(?!\d)(?![^(]*\))/)
  const head = splitTradeName(beforeComma).name
  const isFormAfterComma = /^[\s,]*\p{L}{3}/u.test(
    line
      .slice(beforeComma.length)
      .replace(STRENGTH, '')
      .replace(/,? покрыт.*/, ''),
  )
  // "Женьшеня настойка, настойка" has a form in its name; "Реамберин раствор для инфузий" has no comma.
  const name = isFormAfterComma ? beforeComma.replace(STRENGTH, '').trim() : head
  const description = line.slice(name.length)
  const form = description
    .replace(STRENGTH, '')
    .replace(/^(?:[\s,;]|и )+|[\s,;.]+$/g, '')
    .replace(/ {2,}/g, ' ')
  return (description.match(STRENGTH) ?? ['']).map(strength => ({ name, strength, form }))
}

/** Reads lines such as "Конкор, 5 мг, таблетки". They may be wrapped or run together, so each begins where the name recurs. */
export function readSubjects(section: string): Subject[] {
  const text = section
    .slice(0, LONGEST_SECTION)
    .replace(/[®™«»"]/g, '')
    .trim()
  const [firstWord = ''] = /^[\p{L}\d-]+/u.exec(text) ?? []
  if (!firstWord) return []
  const lines = text
    .replace(/([^.\n])\n+(?=[\p{Ll}\d([])|(,)\n+/gu, '$1$2 ')
    .split(new RegExp(String.raw`\n+| (?=${firstWord}[ ,])`))
  const subjects = lines.flatMap(readSubject)
  // A further line with neither the name nor a strength describes the medicine.
  const named = subjects.filter(({ name, strength, form }) =>
    name.startsWith(firstWord) ? form || subjects.length === 1 : name && strength && form,
  )
  return uniqBy(named, subject => Object.values(subject).join('|'))
}

const COUNTRY =
  /^(Российская Федерация|Россия|РФ|Соедин[её]нн\S+ (Королевство|Штаты Америки)|(\S+ская )?Республика( (Беларусь|Корея|\S+(ия|стан)))?|США|Нидерланды|Беларусь|Польша|Китай|Израиль|Кипр|Канада|Мальта|Казахстан|Люксембург|Корея|[А-Я][а-я]+[^н]ия|(Герма|Да|Испа|Слове|Япо|Румы|Великобрита|Арме|Эсто)ния)(?!\p{L})( ?\/ ?[A-Z][a-z]+)?[\s.,:]*/u
const AFTER_COMPANY = /\d{3}|,? (юридический )?адрес|,? (ул|г|тел)\./i

/** The company at the head of section 7, without its country and address. */
export function readHolder(section: string): string {
  const [first = '', second = ''] = section
    .slice(0, LONGEST_SECTION)
    .replace(/^\/[^а-я]*\n/, '')
    .replace(COUNTRY, '')
    .split(/\n+/)
  const isWrapped = /^[«(]/.test(second) || /[«(][^»)]*$|(общество|ответственностью|предприятие)$/i.test(first)
  const [company = ''] = (isWrapped ? `${first} ${second}` : first).split(AFTER_COMPANY)
  return company.replace(/,(?![^«]*»).*/, '').trim()
}

/** What section 2 calls the active substances, joined as a catalogue joins them. */
export function readIngredients(section: string, [subject]: Subject[]): string {
  const [whole = '', listed = ''] =
    /(?:действующ|активн)\S+ (?:веществ|компонент)\S*?(?::| [-–—]| явля\S+)\s*([^.:\n]{3,300})/i.exec(
      section.slice(0, LONGEST_SECTION),
    ) ?? []
  // The next line, which begins with the medicine's name, may have run into this one.
  const nameStart = subject ? listed.indexOf(` ${subject.name},`) : -1
  const names = listed
    .slice(0, nameStart > 0 ? nameStart : undefined)
    .replace(/ (Кажд|Од[ин]|В \d|\d+ [а-я]{4}).*/, '')
    .replace(/, | и /g, '+')
    .trim()
  // A list that goes on below is not known whole.
  return /[,;+]$/.test(names) || (/^\S+е /.test(whole) && /вещества|компоненты/.test(whole) && !names.includes('+'))
    ? ''
    : names
}

import { memoize } from 'es-toolkit'
import { inNameCase, inSentenceCase } from './letter-case'
import type { Product } from './schema'

// Catalogues are written for machines. These functions give the same facts as a pack prints them, and leave text that
// already reads well unchanged. They are memoised because a catalogue repeats each wording many times.

const ENTITIES = { laquo: '«', raquo: '»', quot: '"', amp: '&', nbsp: ' ', reg: '®', ndash: '–', mdash: '—' }
/** The regulator's export has a comma for every semicolon, the one that ends an entity included. */
const ENTITY = new RegExp(`&(?:amp[;,])*(${Object.keys(ENTITIES).join('|')})[;,]`, 'g')
/** "10.000 ЕД" may mean ten thousand, so it is left as written. */
const DECIMAL = /(?<![\d.])(?![1-9]\d{0,2}\.000 ?(?:ЕД|МЕ|мк?г))(\d+)\.(\d+)(?!\.?\d)/g

function withDecimalCommas(text: string) {
  if (!/[а-я%]/i.test(text)) return text
  return text.replace(DECIMAL, (_, whole: string, fraction: string) => `${whole},${fraction}`.replace(/,?0*$/, ''))
}

const punctuated = (text: string) =>
  withDecimalCommas(text)
    .replace(ENTITY, (_, name: keyof typeof ENTITIES) => ENTITIES[name])
    // After a plus, brackets only mark the substances that help the main one.
    .replace(/(\+ ?)\[([^[\]]*)\]/g, '$1$2')
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    // Nested names share one closing mark: «Фирма «Ясень».
    .replace(/(?<=^|[\s(])"(?=[А-ЯЁа-яё\d].*")/g, '«')
    .replace(/"(?<=«[^"]*[^\s"]")/g, '»')
    .replace(/`с/gi, '’с')
    .replace(/(?<=[а-яё]{2}|Ко|(?:^|[\s(,])г)\.(?=[А-ЯЁа-яё])/g, '. ')
    .replace(/(?<=[а-яё])\*+$/, '')

/** For a trade name, a maker or a country. The registry may write "NULL" where a maker has no legal form. */
export const readableName = memoize((name: string): string =>
  punctuated(inNameCase(punctuated(name.replace(/^NULL(?=[А-ЯЁ])/, '')))),
)

const LEGAL_FORM =
  /^(?:(?:(?:(?:от|за)крыт|(?:не)?публичн|акционерн|федеральн|областн|государственн|бюджетн|каз[её]нн|унитарн)ое )+(?:общество|предприятие|учреждение(?: здравоохранения)?)|(?:общество|товарищество) с ограниченной ответственностью) ?/i
const WITH_SHORT_NAME = /^([^()]+") ?\(([А-Я]{2,5} [^()]*"([^"()]+)") ?\)/
const initialsOf = (words: string) =>
  words.replace(/ с /i, ' ').replace(/(\S)\S* ?/g, (_, first) => first.toUpperCase())

/** Letters give a maker's full legal name and then its short one. The short one is shown, unless it is only initials. */
export function readableMaker(maker: string): string {
  const [, full = maker, short, ownName = ''] = WITH_SHORT_NAME.exec(maker) ?? []
  const isInitials = /^[А-Я]{2,5}$/.test(ownName) && !full.includes(ownName)
  return readableName(short && !isInitials ? short : full.replace(LEGAL_FORM, form => `${initialsOf(form)} `))
}

export const readableIngredients = memoize((inn: string): string => punctuated(inSentenceCase(punctuated(inn))))

export const readableForm = memoize((formName: string): string =>
  punctuated(formName === formName.toUpperCase() ? formName.toLowerCase() : formName),
)

const superscript = (digits: string) => digits.replace(/\d/g, digit => '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)))

export const readableStrength = memoize((strength: string): string =>
  punctuated(
    strength
      // Release 1.0 stored "2000 МЕ/0.2 мл" as "2000 МЕ/0.2000 МЕ".
      .replace(/^(\d[^/]+)\/0\.\1$/, '$1')
      .replace(/(\d)[xх]10\^(\d+)/g, (_, figure: string, power: string) => `${figure}×10${superscript(power)}`)
      .replace(/(\d)(?=мк?г|мл|МЕ|ЕД)/g, '$1 ')
      .replace(/\/ (?=\d)/g, '/'),
  ),
)

type ProductTexts = Pick<Product, 'tradeName' | 'inn' | 'formName' | 'strength' | 'manufacturer' | 'country'>

export const readableTextsOf = (product: ProductTexts): ProductTexts => ({
  tradeName: readableName(product.tradeName),
  inn: readableIngredients(product.inn),
  formName: product.formName && readableForm(product.formName),
  strength: readableStrength(product.strength),
  manufacturer: readableName(product.manufacturer),
  country: readableName(product.country),
})

/** "50 мг/мл, ампула 2 мл". Wherever a product is named or compared, this stands for its strength. */
export function fullStrengthOf({ strength = '', container }: Partial<Pick<Product, 'strength' | 'container'>>): string {
  const readable = readableStrength(strength)
  if (!container) return readable
  return !readable || container.endsWith(` ${readable}`) ? container : `${readable}, ${container}`
}

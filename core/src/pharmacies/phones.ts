import { uniqBy } from 'es-toolkit'

export interface PharmacyPhone {
  label: string
  /** E.164, for a `tel:` link. Absent unless the number is complete: Moscow has two area codes, and a guess rings a stranger. */
  dial?: string
}

// A comma starts another number only if one follows: "доб. 126, 212" lists extensions.
const BETWEEN_NUMBERS = /[,;\n](?=[\s(+]*(?:\d[\s()-]*){7})/
const WITH_PREFIX = /^(?:\+?7|8|\()[\s(-]*([3489]\d\d(?:[\s)-]*\d){7})(?![\s-]*\d)[\s,]*(.*)$/
// With no prefix only the usual grouping shows that the first digits are an area code, and not "345-6789 123".
const WITHOUT_PREFIX = /^([3489]\d\d[\s)-]*\d{3}[\s-]*\d\d[\s-]*\d\d)(?![\s-]*\d)[\s,]*(.*)$/

function readPhone(written: string): PharmacyPhone {
  const text = written.replace(/^тел[а-я]*[.:\s]*/i, '').replace(/[‐-―−]/g, '-')
  const [, number, remark] = WITH_PREFIX.exec(text) ?? WITHOUT_PREFIX.exec(text) ?? []
  if (!number) return { label: written }
  const digits = number.replace(/\D/g, '')
  return { label: `${digits.replace(/(...)(...)(..)(..)/, '+7 ($1) $2-$3-$4')} ${remark}`.trim(), dial: `+7${digits}` }
}

/** The numbers in a pharmacy's phone field. An extension or other remark stays in the label. */
export function readPharmacyPhones(text: string): PharmacyPhone[] {
  const numbers = text.split(BETWEEN_NUMBERS).map(part => part.trim().replace(/[,;]$/, ''))
  return uniqBy(numbers.filter(part => /\d/.test(part)).map(readPhone), phone => phone.label)
}

import { uniqBy } from 'es-toolkit'
import { parsePhoneNumberFromString } from 'libphonenumber-js'

export interface PharmacyPhone {
  label: string
  /** E.164, for a `tel:` link. Absent unless the number is complete: Moscow has two area codes, and a guess rings a stranger. */
  dial?: string
}

// A comma starts another number only if one follows: "доб. 126, 212" lists extensions.
const BETWEEN_NUMBERS = /[,;\n](?=[\s(+]*(?:\d[\s()-]*){7})/
const NUMBER_AND_REMARK = /^(?:тел[а-я]*[.:\s]*)?(?:\+?7|8)?[\s(-]*(\d{3}(?:[\s)-]*\d){7})(?![\s-]*\d)[\s,]*(.*)$/i

function readPhone(written: string): PharmacyPhone {
  const [, digits, remark] = NUMBER_AND_REMARK.exec(written.replace(/[‐-―−]/g, '-')) ?? []
  const number = digits ? parsePhoneNumberFromString(`+7${digits.replace(/\D/g, '')}`) : undefined
  if (!number?.isValid()) return { label: written }
  return { label: `${number.formatNational().replace(/^8/, '+7')} ${remark}`.trim(), dial: number.number }
}

/** The numbers in a pharmacy's phone field. An extension or other remark stays in the label. */
export function readPharmacyPhones(text: string): PharmacyPhone[] {
  const numbers = text.split(BETWEEN_NUMBERS).map(part => part.trim().replace(/[,;]$/, ''))
  return uniqBy(numbers.filter(part => /\d/.test(part)).map(readPhone), phone => phone.label)
}

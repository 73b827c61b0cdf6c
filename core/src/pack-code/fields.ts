import { formatOfFirstField } from './identifiers'

/** Values by GS1 application identifier. */
export type Fields = Map<string, string>

export const GTIN = '01'
export const BATCH = '10'
export const EXPIRY = '17'
export const EXPIRY_WITH_TIME = '7003'
export const SEPARATOR = '\u001d'

const date = '\\d\\d(?:0[1-9]|1[0-2])(?:[0-2]\\d|3[01])(?:$|1[17]|2[14]|71|9)'
const fieldsAfterBatch = Object.entries({ '11': date, '17': date, '21': '.{8}', '71': '[0-7]\\d{7}' }).map(
  ([identifier, data]) => ({ identifier, inBatch: new RegExp(`..${identifier}${data}`) }),
)

// With its separator lost, a short batch and the field after it can pass for one long batch.
const mayHideAnotherField = (batch: string, read: Fields) =>
  fieldsAfterBatch.some(({ identifier, inBatch }) => !read.has(identifier) && inBatch.test(batch))

/**
 * Reads a GS1 element string, or gives undefined for a malformed one. Some readers drop the separators: then only the
 * fields whose ends are certain are given.
 */
export function readElementString(text: string): Fields | undefined {
  const hasSeparators = text.includes(SEPARATOR)
  const fields: Fields = new Map()
  for (let rest of text.split(SEPARATOR)) {
    while (rest) {
      const format = formatOfFirstField(rest)
      if (!format) return undefined
      const { identifier, length, fixed } = format
      const value = rest.slice(identifier.length, fixed ? identifier.length + length : undefined)
      const runsOn = value.length > length || (identifier === BATCH && mayHideAnotherField(value, fields))
      if (runsOn && !hasSeparators) return fields

      const fits = fixed ? value.length === length && /^\d+$/.test(value) : value && value.length <= length
      if (!fits || (fields.get(identifier) ?? value) !== value) return undefined
      fields.set(identifier, value)
      rest = rest.slice(identifier.length + value.length)
    }
  }
  return fields
}

/** The form printed for people to read, "(01)…(17)…(10)…", as an element string. */
export const unbracket = (text: string): string => text.replace(/\s*\((\d{2,4})\)\s*/g, `${SEPARATOR}$1`)

/** A GS1 Digital Link, "https://host/01/…/10/…?17=…", as an element string. Any other address gives undefined. */
export function unlink(address: string): string | undefined {
  const [, path, query = ''] = /(\/01\/\d{14}(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:(\?[^#]*)|#|$)/.exec(address) ?? []
  if (!path) return undefined
  const pairs = [...path.matchAll(/\/(\d+)\/([^/]+)/g), ...query.matchAll(/[?&](\d{2,4})=([^&]+)/g)]
  try {
    return pairs.map(([, identifier, value = '']) => SEPARATOR + identifier + decodeURIComponent(value)).join('')
  } catch {
    return undefined
  }
}

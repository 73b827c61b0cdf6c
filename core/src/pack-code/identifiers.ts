export interface FieldFormat {
  identifier: string
  /** The exact length of a fixed field, and the greatest of any other. */
  length: number
  /** A fixed field is all digits and needs no separator after it. */
  fixed: boolean
}

// GS1's application identifiers by the length of their data, after its Barcode Syntax Dictionary.
const digitsOfExactly = {
  1: '432[1-3]|7252',
  2: '20|7241',
  3: '42[246]',
  4: '394[0-3]|8111',
  6: '1[1-35-7]|3(?:1[0-6]|[246]\\d|[35][0-7]|95)[0-5]|4326|7006|8005',
  8: '7250',
  10: '432[45]|7003',
  12: '7251',
  13: '41[0-7]|7001',
  14: '0[1-3]|8001',
  15: '804[01]',
  17: '402',
  18: '00|8006|801[78]|8026',
  20: '4309',
  32: '8042',
}

const textOfAtMost = {
  2: '43[01]7|7010',
  3: '427|7008|7258',
  4: '7004|704[01]',
  6: '242',
  7: '433[0-3]',
  8: '3[07]',
  10: '7009|7011|7255|8019',
  12: '421|700[57]|8008|8011',
  15: '39[02]\\d|42[35]',
  18: '39[13]\\d',
  20: '10|2[12]|243|254|420|4318|702[0-2]|71[0-7]|7240|80[01]2|8043',
  25: '255|7242|801[34]|8020',
  28: '235',
  30: '24[01]|25[013]|40[013]|4308|4319|7002|7023|7[02]3\\d|800[34]|8010|90',
  34: '8007',
  35: '43[01][01]|4320',
  40: '725[349]',
  50: '8009',
  70: '43[01][2-6]|7257|811[02]|8200',
  90: '7256|8030|9[1-9]',
}

const compiled = (table: Record<number, string>, fixed: boolean) =>
  Object.entries(table).map(([length, pattern]) => ({
    start: new RegExp(`^(?:${pattern})`),
    length: Number(length),
    fixed,
  }))

const formats = [...compiled(digitsOfExactly, true), ...compiled(textOfAtMost, false)]

/** The format of the field that `text` begins with. No identifier is the beginning of another. */
export function formatOfFirstField(text: string): FieldFormat | undefined {
  for (const { start, length, fixed } of formats) {
    const identifier = start.exec(text)?.[0]
    if (identifier) return { identifier, length, fixed }
  }
  return undefined
}

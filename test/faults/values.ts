import { isPlainObject, mapValues, omit, pickBy } from 'es-toolkit'
import type { z } from 'zod'
import type { Random } from '../../dev/sample-data/random'
import type { KnownValues } from './cast'

export type JsonSchema = z.core.JSONSchema.JSONSchema

const PLAIN_TEXTS = ['sample', '0', '08:00', 'pending', '2026-06-01', '2026-06-01T08:00:00.000Z']

export const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\n',
    '\u202e',
    '\ufeff',
    '💊',
    'ß'.repeat(100),
    'я'.repeat(129),
    'a'.repeat(10_001),
  ],
  ...["'", '"', '\\', '\\u0000', '%', '_', '{a,"b}', '$1', '(', '[', '*', '../', 'NULL', '__proto__', 'constructor'],
  ...['0', '-1', '1.5', '1,5', '1e999', 'NaN', '4,6E+12', '00000000', '2147483648', '9'.repeat(15), '9'.repeat(400)],
  ...[
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '24:00',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999-23:59',
  ],
  ...['2026-06-01T08:00:60Z', '+275760-09-13T00:00:00Z', '00000000-0000-0000-0000-000000000000', 'a@b', '+7'],
]

const ODD_VALUES = [
  ...[null, true, false, 0, -1, 0.0001, 0.5, 101, 32_768, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324],
  ...[[], [null], [[]], ['a', 'a'], Array(501).fill({}), {}, { length: 1e9 }, { toString: null }, { id: null }],
  JSON.parse('{"__proto__":{"id":"a"}}'),
  JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`),
]

/** A value that fits the schema, often at one of its bounds. */
export function validValue(schema: JsonSchema, known: KnownValues, random: Random): unknown {
  const inner = (part: unknown) => validValue(part as JsonSchema, known, random)
  const variants = schema.anyOf ?? schema.oneOf
  if (variants) return inner(random.pick(variants))
  if (schema.enum || 'const' in schema) return random.pick(schema.enum ?? [schema.const])

  const { minimum = 1, maximum = 1, minItems = 1, maxItems = 2, pattern = '', required = [] } = schema
  switch (random.pick([schema.type].flat())) {
    case 'object': {
      if (schema.propertyNames) return { [String(inner(schema.propertyNames))]: inner(schema.additionalProperties) }
      const present = pickBy(
        schema.properties ?? {},
        (_, name) => required.includes(String(name)) || random.chance(0.6),
      )
      return mapValues(present, (part, name) => (known[name] ? random.pick(known[name]) : inner(part)))
    }
    case 'array':
      return Array.from({ length: random.between(minItems, Math.min(maxItems, minItems + 1)) }, () =>
        inner(schema.items),
      )
    case 'integer':
    case 'number':
      return random.pick([minimum, maximum, Math.max(minimum, 1)])
    case 'boolean':
      return random.chance(0.5)
    case 'null':
      return null
    default:
      return PLAIN_TEXTS.find(text => new RegExp(pattern).test(text))
  }
}

/** The value with one part, at any depth, replaced, dropped or repeated. */
export function spoiled(value: unknown, random: Random): unknown {
  if (Array.isArray(value) && value.length > 0 && random.chance(0.9)) {
    const index = random.between(0, value.length - 1)
    return random.chance(0.1) ? [...value, value[index]] : value.with(index, spoiled(value[index], random))
  }
  if (isPlainObject(value) && Object.keys(value).length > 0 && random.chance(0.95)) {
    const name = random.pick(Object.keys(value))
    return random.chance(0.1) ? omit(value, [name]) : { ...value, [name]: spoiled(value[name], random) }
  }
  return random.pick(random.chance(typeof value === 'string' ? 0.75 : 0.25) ? ODD_TEXTS : ODD_VALUES)
}

export function spoiledBytes(bytes: Buffer, random: Random) {
  const at = random.between(0, bytes.length)
  const noise = Buffer.from(Array.from({ length: random.between(1, 8) }, () => random.between(0, 255)))
  const tail = random.pick([[], [noise, bytes.subarray(at)], [noise, bytes.subarray(at + noise.length)], [bytes]])
  return Buffer.concat([bytes.subarray(0, at), ...tail])
}

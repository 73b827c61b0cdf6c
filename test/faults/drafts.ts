import { isPlainObject, memoize } from 'es-toolkit'
import { z } from 'zod'
import { csvText } from '../../dev/sample-data/import-files'
import type { Random } from '../../dev/sample-data/random'
import type { Route } from '../../server/src/http'
import { smallJpeg } from '../support/pictures'
import type { Cast } from './cast'
import { ODD_TEXTS, spoiled, spoiledBytes, validValue } from './values'

export const JSON_TYPE = 'application/json'

const ODD_HEADERS = {
  'Content-Type': [
    ...['', ';', 'text/plain', JSON_TYPE, `${JSON_TYPE}; charset=utf-16`, `${JSON_TYPE}; charset`, 'text/csv'],
    ...['text/csv; charset=none', 'text/csv; charset="', 'multipart/form-data', 'multipart/form-data; boundary=other'],
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate', 'rar', 'gzip, gzip'],
  'Accept-Encoding': ['', ';q=', 'gzip;q=x', '*;q=0'],
  'Accept-Language': ['', ';;', 'en;q=x', '-'],
  'If-None-Match': ['"', ',,', 'W/'],
  'X-Forwarded-For': ['', ',', 'unknown', '::', '2001:db8::1%a:b:c:d:e:f:0:1'],
  Range: ['bytes=9-1', 'lines'],
  Cookie: ['%', 'a'.repeat(8000)],
}
const BROKEN_ESCAPES = ['%', '%E0%A4%A', '%ED%A0%80', '%C0%80', '%2F', '%00']
const TILL_ROW = z.object({
  gtin: z.string(),
  price: z.number(),
  inStock: z.number(),
  batch: z.string(),
  expiry: z.literal('05.2099'),
  numerator: z.number(),
  denominator: z.number(),
})

/** The one part of a request that is made bad. */
export type Flaw = 'path' | 'query' | 'body' | 'bytes' | 'header' | 'token'

export const bodiesOf = ({ body, documentedBody = body, uploads }: Route): Record<string, z.ZodType> => ({
  ...(documentedBody && { [JSON_TYPE]: documentedBody }),
  ...uploads,
})

/** A flaw is listed more often the deeper it gets. */
export function flawsOf(route: Route): Flaw[] {
  const times = (count: number, flaw: Flaw, applies: unknown) => Array<Flaw>(applies ? count : 0).fill(flaw)
  const hasBody = route.body ?? route.uploads
  return [
    ...(['header', 'token'] as const),
    ...times(5, 'path', route.params),
    ...times(10, 'query', route.query),
    ...times(20, 'body', hasBody),
    ...times(4, 'bytes', hasBody),
  ]
}

const jsonSchemaOf = memoize((schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
const textOf = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value))

/** As a query or form has them, where a list is a repeated name. */
const fieldsOf = (value: unknown) =>
  Object.entries(isPlainObject(value) ? value : { [textOf(value)]: value }).flatMap(([name, field]) =>
    [field].flat().map((one): [string, string] => [name, textOf(one)]),
  )

async function encode(type: string, value: unknown) {
  if (type === JSON_TYPE) return { type, bytes: Buffer.from(JSON.stringify(value)) }
  const fields = fieldsOf(value)
  if (type === 'text/csv')
    return { type, bytes: Buffer.from(csvText([0, 1].map(row => fields.map(field => field[row])))) }

  const form = new FormData()
  for (const [name, text] of fields)
    form.append(name, name === 'photo' ? new Blob([text === 'sample' ? Buffer.from(await smallJpeg()) : text]) : text)
  const packed = new Response(form)
  return { type: packed.headers.get('content-type')!, bytes: Buffer.from(await packed.arrayBuffer()) }
}

/** A request built from the route's declaration, and valid but for its flaw. */
export async function draftRequest(route: Route, cast: Cast, random: Random, flaw?: Flaw) {
  function valueFor(part: Flaw, schema: z.ZodType | undefined) {
    const valid = schema ? validValue(jsonSchemaOf(schema), cast.fields, random) : {}
    return flaw === part ? spoiled(valid, random) : valid
  }
  const oddSegment = () =>
    random.chance(0.2) ? random.pick(BROKEN_ESCAPES) : encodeURIComponent(String(Buffer.from(random.pick(ODD_TEXTS))))

  const path = cast.pathOf(route, ids => (flaw === 'path' && random.chance(0.8) ? oddSegment() : random.pick(ids)))
  const query = new URLSearchParams(fieldsOf(valueFor('query', route.query)))
  const [type, schema] = random.pick(Object.entries(bodiesOf(route))) ?? []
  const body = type ? await encode(type, valueFor('body', type === 'text/csv' ? TILL_ROW : schema)) : undefined

  const token = cast.tokenFor(route)
  const oddTokens = ['', 'a.b.c', token.slice(0, -2), ...cast.tokens.filter(other => other !== token)]
  const [oddHeader, oddTexts] = random.pick(Object.entries(ODD_HEADERS))
  return {
    url: `${path}?${query}`,
    bytes: body && flaw === 'bytes' ? spoiledBytes(body.bytes, random) : body?.bytes,
    headers: {
      Authorization: `Bearer ${flaw === 'token' ? random.pick(oddTokens) : token}`,
      ...(body && { 'Content-Type': body.type }),
      ...(flaw === 'header' && { [oddHeader]: random.pick(oddTexts) }),
    },
  }
}

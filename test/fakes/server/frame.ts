import { mapValues } from 'es-toolkit'
import type { z } from 'zod'

export interface FakeRequest {
  method: string
  /** A path with its query. */
  url: string
  /** A multipart form is a `Map` of its texts and bytes. */
  body?: unknown
  token?: string
}

export interface FakeCall {
  params: Record<string, string>
  query: Record<string, string>
  body: unknown
  token?: string
}

/** Handlers by method and path, such as `'DELETE /orders/:id'`. Returning nothing answers 204. */
export type FakeRoutes = Record<string, (call: FakeCall) => unknown>

export class FakeRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {
    super(code)
  }
}

export function parsed<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input)
  if (!result.success) throw new FakeRefusal(400, 'invalid_request')
  return result.data
}

// As on a real wire, the two sides never share an object.
function overTheWire(body: unknown) {
  if (body instanceof Map) return new Map(body)
  if (body instanceof Uint8Array) return new Uint8Array(body)
  return body === undefined ? undefined : JSON.parse(JSON.stringify(body))
}

function findHandler(routes: FakeRoutes, line: string) {
  if (routes[line]) return { handler: routes[line], params: {} }
  for (const [pattern, handler] of Object.entries(routes)) {
    const params = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(line)?.groups
    if (params) return { handler, params: mapValues(params, value => decodeURIComponent(value)) }
  }
  throw new FakeRefusal(404, 'not_found')
}

export function answer(routes: FakeRoutes, { method, url, body, token }: FakeRequest) {
  const [path, search] = url.split('?')
  try {
    const { handler, params } = findHandler(routes, `${method.toUpperCase()} ${path}`)
    const query = Object.fromEntries(new URLSearchParams(search))
    const reply = overTheWire(handler({ params, query, body: overTheWire(body), token }))
    return { status: reply === undefined ? 204 : 200, body: reply }
  } catch (error) {
    if (!(error instanceof FakeRefusal)) throw error
    return { status: error.status, body: { error: { code: error.code, message: error.message, ...error.details } } }
  }
}

export interface RequestOptions {
  query?: Record<string, string | number>
  headers?: Record<string, string>
}

const isRaw = (body: unknown): body is string | Uint8Array | FormData =>
  typeof body === 'string' || body instanceof Uint8Array || body instanceof FormData

/** Sends objects as JSON, and text, bytes and forms as they are. No status makes it throw. */
export function createHttpClient(baseUrl: string, getToken?: () => string | Promise<string>) {
  async function request(method: string, path: string, body?: unknown, { query, headers }: RequestOptions = {}) {
    const url = new URL(baseUrl + path)
    for (const [name, value] of Object.entries(query ?? {})) url.searchParams.set(name, String(value))
    const sendsJson = body !== undefined && !isRaw(body)
    const sent = new Headers(headers)
    if (sendsJson && !sent.has('content-type')) sent.set('content-type', 'application/json')
    if (getToken && !sent.has('authorization')) sent.set('authorization', `Bearer ${await getToken()}`)

    const response = await fetch(url, { method, headers: sent, body: isRaw(body) ? body : JSON.stringify(body) })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(`${bytes}`) : undefined,
    }
  }

  return {
    request,
    get: (path: string, options?: RequestOptions) => request('GET', path, undefined, options),
    post: (path: string, body?: unknown, options?: RequestOptions) => request('POST', path, body, options),
    put: (path: string, body?: unknown, options?: RequestOptions) => request('PUT', path, body, options),
    delete: (path: string, options?: RequestOptions) => request('DELETE', path, undefined, options),
  }
}

export type HttpClient = ReturnType<typeof createHttpClient>

/** `ok`, or the status and code of a refusal, such as `401 unauthorized`. */
export const outcomeOf = ({ status, body }: { status: number; body?: { error?: { code: string } } }) =>
  status < 300 ? 'ok' : `${status} ${body?.error?.code}`

import express, { type Request, type Response } from 'express'
import ipaddr from 'ipaddr.js'
import type { z } from 'zod'
import { ApiError, invalidRequest, tooLarge } from './api-error'
import { hasMoreValuesThan } from './json-size'
import type { Route } from './route'

export const DEFAULT_BODY_LIMIT = 256 * 1024
export const LIMIT_BYTES_PER_VALUE = 16
const PROBLEMS_SHOWN = 3

export const bearerTokenOf = (request: Request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]

/** The caller's IPv4 address, or its IPv6 /64, since one subscriber owns every address in that. */
export function networkOf(request: Pick<Request, 'ip'>) {
  const [address = ''] = (request.ip ?? '').split('%')
  if (!ipaddr.IPv6.isValid(address)) return address
  const parsed = ipaddr.process(address)
  return String(parsed.kind() === 'ipv4' ? parsed : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`))
}

export const languageOf = (request: Request) => (request.acceptsLanguages('ru', 'en') === 'en' ? 'en' : 'ru')

export const callerKeyOf = ({ access }: Route, caller: unknown, request: Request) =>
  access.limitKey?.(caller) ?? networkOf(request)

export function checked<Value>(schema: z.ZodType<Value>, value: unknown) {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const problems = result.error.issues
    .slice(0, PROBLEMS_SHOWN)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message))
  throw invalidRequest(problems.join('; '))
}

const parsers = {
  raw: (limit: number) => express.raw({ limit, type: () => true }),
  form: (limit: number) => express.urlencoded({ limit }),
  json: (limit: number) =>
    express.json({
      limit,
      verify(_request, _response, json, charset) {
        const most = Math.floor(limit / LIMIT_BYTES_PER_VALUE)
        if (charset !== 'utf-8') throw new ApiError(415, 'unsupported_media_type', 'Send JSON in UTF-8.')
        if (hasMoreValuesThan(json, most))
          throw new ApiError(413, 'too_large', `The body has more than ${most} values.`)
      },
    }),
}

/** Express's parser keeps to the limit too, but reads the whole of an oversize body before it says so. */
export function limitedParser(kind: keyof typeof parsers, limit: number) {
  const parse = parsers[kind](limit)
  return (request: Request, response: Response) =>
    new Promise<void>((resolve, reject) => {
      if (Number(request.headers['content-length']) > limit) return reject(tooLarge(limit))
      parse(request, response, error =>
        request.body && !error ? resolve() : reject(error ?? invalidRequest('The body did not arrive.')),
      )
      let received = 0
      request.on('data', function countBytes(chunk: Buffer) {
        received += chunk.length
        if (received <= limit) return
        request.off('data', countBytes)
        reject(tooLarge(limit))
      })
    })
}

export function bodyReaderOf({ body, uploads = {}, bodyLimit = DEFAULT_BODY_LIMIT }: Route) {
  const uploadTypes = Object.keys(uploads)
  const acceptedTypes = body ? ['application/json', ...uploadTypes] : uploadTypes
  if (!acceptedTypes.length) return undefined
  const parseJson = limitedParser('json', bodyLimit)

  return async (request: Request, response: Response) => {
    const type = request.is(acceptedTypes)
    if (type === null || request.headers['content-length'] === '0') throw invalidRequest('The request has no body.')
    if (!type) throw new ApiError(415, 'unsupported_media_type', `Send the body as ${acceptedTypes.join(' or ')}.`)
    if (!body || type !== 'application/json') return undefined
    await parseJson(request, response)
    return checked(body, request.body)
  }
}

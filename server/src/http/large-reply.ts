import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { constants, gzip } from 'node:zlib'
import { once } from 'es-toolkit'
import type { Response } from 'express'
import { RawJson } from './route'

const SMALLEST_TO_COMPRESS = 4096
const compress = promisify(gzip)

async function encoded(response: Response, json: string | Buffer, compressed: () => Promise<Buffer>) {
  response.setHeader('Vary', 'Accept-Encoding')
  if (json.length < SMALLEST_TO_COMPRESS || !response.req.acceptsEncodings('gzip')) return new RawJson(json)
  const body = await compressed()
  response.setHeader('Content-Encoding', 'gzip')
  return new RawJson(body)
}

/** JSON text that may be long, gzipped for a client that takes it. */
export const largeReply = (response: Response, json: string) =>
  encoded(response, json, () => compress(json, { level: constants.Z_BEST_SPEED }))

/** A long reply that many will get: it is encoded once, and a client that has it already is answered 304. */
export function sharedReply(reply: unknown) {
  const json = Buffer.from(JSON.stringify(reply))
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`
  const compressed = once(() => compress(json))

  return async (response: Response) => {
    response.set({ ETag: etag, 'Cache-Control': 'no-cache' })
    if (response.req.fresh) response.status(304)
    return encoded(response, response.statusCode === 304 ? '' : json, compressed)
  }
}

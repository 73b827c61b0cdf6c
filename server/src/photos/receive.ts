import { MAX_PHOTO_BYTES, recordIdSchema } from '@sklyanka/core'
import { sum } from 'es-toolkit'
import type { Request, Response } from 'express'
import multer, { type StorageEngine } from 'multer'
import { type Context, perContext } from '../context'
import { ApiError, invalidRequest, tooLarge, tooManyRequests } from '../http'

const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024
const MAX_BYTES_HELD_PER_SENDER = 3 * MAX_BODY_BYTES
const MAX_BYTES_HELD = 8 * MAX_BODY_BYTES

const malformed = () => invalidRequest('Send a multipart form with one file, "photo".')

const collectInto = (chunks: Buffer[]): StorageEngine => ({
  _handleFile: (_request, { stream }, done) => stream.on('data', chunk => chunks.push(chunk)).on('end', () => done()),
  _removeFile: (_request, _file, done) => done(null),
})

/** Multer has a size limit too, but reads the whole of an oversize body before it says so. */
function readForm(request: Request, response: Response, countBytes: (bytes: number) => ApiError | undefined) {
  const chunks: Buffer[] = []
  const limits = { files: 1, fields: 8, fieldSize: 1024, fieldNameSize: 32 }
  return new Promise<Buffer>((resolve, reject) => {
    function refuse(error: ApiError) {
      request.off('data', handleChunk).unpipe().resume()
      chunks.length = 0
      reject(error)
    }
    function handleChunk(chunk: Buffer) {
      const refusal = countBytes(chunk.length)
      if (refusal) refuse(refusal)
    }
    if (request.destroyed) return refuse(malformed())
    multer({ storage: collectInto(chunks), limits }).single('photo')(request, response, error =>
      error || !request.file ? refuse(malformed()) : resolve(Buffer.concat(chunks.splice(0))),
    )
    request.on('data', handleChunk)
  })
}

interface Upload {
  context: Context
  request: Request
  response: Response
}

/** Each receiver has memory limits of its own. An upload counts against them until `keep` has finished with it. */
export function createPhotoReceiver() {
  /** Bytes in memory, by sender. What has arrived counts, so a stalled upload takes up no room. */
  const bytesHeldOf = perContext(() => new Map<string, number>())

  return async <Result>(
    { context, request, response }: Upload,
    sender: string,
    keep: (bytes: Buffer) => Promise<Result>,
  ) => {
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw tooLarge(MAX_PHOTO_BYTES)
    const held = bytesHeldOf(context)
    let received = 0

    function hold(bytes: number) {
      const ofSender = (held.get(sender) ?? 0) + bytes
      if (ofSender > 0) held.set(sender, ofSender)
      else held.delete(sender)
      received += bytes
      return ofSender
    }

    function countBytes(bytes: number) {
      const ofSender = hold(bytes)
      if (received > MAX_BODY_BYTES) return tooLarge(MAX_PHOTO_BYTES)
      if (ofSender > MAX_BYTES_HELD_PER_SENDER) return tooManyRequests(0)
      if (sum([...held.values()]) <= MAX_BYTES_HELD) return undefined
      return new ApiError(503, 'unavailable', 'Too many photos are arriving. Try again shortly.', { retryAfter: 5 })
    }

    try {
      return await keep(await readForm(request, response, countBytes))
    } finally {
      hold(-received)
    }
  }
}

const receiveFromUser = createPhotoReceiver()

export const receivePhoto = <Result>(
  upload: Upload & { caller: { userId: string } },
  keep: (id: string, bytes: Buffer) => Promise<Result>,
) =>
  receiveFromUser(upload, upload.caller.userId, bytes => {
    const id = recordIdSchema.safeParse(upload.request.body.id).data
    if (!id) throw invalidRequest('The form needs the field "id" beside its photo.')
    return keep(id, bytes)
  })

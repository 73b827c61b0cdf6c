import { isDatabaseUnavailable, sqlStateOf } from '../database/failures'
import { ApiError, invalidRequest, tooLarge, unavailable } from './api-error'

// A value that its column or index cannot hold: a NUL byte, a number out of range, an overlong key.
const unstorableStates = /^(22|54)/

/** Express and its body parser mark the caller's mistakes with a 4xx `status`. */
function fromExpress(error: unknown) {
  if (!(error instanceof Error)) return undefined
  const { status, type, limit } = error as Error & { status?: number; type?: string; limit: number }
  if (status === 413) return tooLarge(limit)
  if (status === 415) return new ApiError(415, 'unsupported_media_type', error.message)
  if (status !== 400) return undefined
  return invalidRequest(type === 'entity.parse.failed' ? 'The body is not a JSON object.' : 'The request is malformed.')
}

export function toApiError(error: unknown) {
  if (error instanceof ApiError) return error
  if (isDatabaseUnavailable(error)) return unavailable()
  if (unstorableStates.test(sqlStateOf(error) ?? '')) {
    return invalidRequest('The request holds a value that cannot be stored.')
  }
  return fromExpress(error) ?? new ApiError(500, 'internal_error', 'The server failed to handle the request.')
}

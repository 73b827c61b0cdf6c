/** A refusal that the caller reads as `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message)
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details } }
  }
}

export const invalidRequest = (message: string) => new ApiError(400, 'invalid_request', message)

export const unauthorized = (message = 'The bearer token is missing, wrong or expired.') =>
  new ApiError(401, 'unauthorized', message)

export const notFound = (message: string) => new ApiError(404, 'not_found', message)

export const tooLarge = (limit: number) => new ApiError(413, 'too_large', `The body is larger than ${limit} bytes.`)

export function tooManyRequests(waitMs: number) {
  const retryAfter = Math.max(1, Math.ceil(waitMs / 1000))
  return new ApiError(429, 'too_many_requests', `Too many requests. Try again in ${retryAfter} s.`, { retryAfter })
}

export const unavailable = () =>
  new ApiError(503, 'unavailable', 'The database is unavailable. Try again shortly.', { retryAfter: 1 })

import { errorReplySchema } from '@sklyanka/core'
import { isAxiosError } from 'axios'
import type { z } from 'zod'

export type ApiError = z.infer<typeof errorReplySchema>['error'] & { status: number }

/** What our own server answered. Undefined for a network failure, and for a proxy's or captive portal's page. */
export function apiErrorOf(error: unknown): ApiError | undefined {
  if (!isAxiosError(error) || !error.response) return undefined
  const reply = errorReplySchema.safeParse(error.response.data)
  return reply.success ? { ...reply.data.error, status: error.response.status } : undefined
}

import { isAxiosError } from 'axios'
import { z } from 'zod'

const errorReply = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    refused: z.array(z.looseObject({ id: z.string(), message: z.string() })).optional(),
  }),
})

export type ApiError = z.infer<typeof errorReply>['error'] & { status: number }

/** What our own server answered. Undefined for a network failure, and for a proxy's or captive portal's page. */
export function apiErrorOf(error: unknown): ApiError | undefined {
  if (!isAxiosError(error) || !error.response) return undefined
  const reply = errorReply.safeParse(error.response.data)
  return reply.success ? { ...reply.data.error, status: error.response.status } : undefined
}

import { z } from 'zod'

/** Every refusal and failure of the API. */
export const errorReplySchema = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    /** The records that a write was refused for. */
    refused: z.array(z.looseObject({ id: z.string(), message: z.string() })).optional(),
    /** Seconds to wait before trying again. */
    retryAfter: z.number().optional(),
  }),
})

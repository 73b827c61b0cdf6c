import { z } from 'zod'
import { daySchema } from '../time'

/** A rectangle on a photo, in pixels: its middle, its size along and across the text, and the text's direction. */
const printAreaSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  angle: z.number().describe('Degrees clockwise: 0 reads left to right, 90 downwards'),
})
export type PrintArea = z.infer<typeof printAreaSchema>

/** A value and its area come together. `photo` is the size that the areas refer to, after any EXIF rotation. */
export const printReadingSchema = z.object({
  batch: z.string().optional(),
  batchArea: printAreaSchema.optional(),
  expiry: daySchema.optional(),
  expiryArea: printAreaSchema.optional(),
  photo: z.object({ width: z.number(), height: z.number() }),
})
export type PrintReading = z.infer<typeof printReadingSchema>

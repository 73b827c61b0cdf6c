import { z } from 'zod'

const inSupportedYears = (text: string) => text >= '1900' && text < '2200'
const outOfRange = 'The year must be from 1900 to 2199'

export const daySchema = z.iso.date().refine(inSupportedYears, outOfRange)
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 08:30')

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that instants compare correctly as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inSupportedYears, outOfRange)
  .overwrite(text => new Date(text).toISOString())

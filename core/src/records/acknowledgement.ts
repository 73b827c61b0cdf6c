import { z } from 'zod'
import { recordFields } from './fields'

/** A warning that the person has read. Its id is derived from the warning, so every phone makes the same one. */
export const acknowledgementSchema = z.object(recordFields)

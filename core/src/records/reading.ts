import { z } from 'zod'
import { clockTimeSchema, instantSchema } from '../time'
import { noteSchema, recordIdSchema, removableFields, removalGroup, utcOffsetSchema } from './fields'
import type { KindRules } from './rules'

export const MEASURES = ['temperature', 'pressure', 'glucose', 'weight', 'inr'] as const
export type Measure = (typeof MEASURES)[number]

export const READING_TYPES = [...MEASURES, 'symptom', 'note'] as const
export type ReadingType = (typeof READING_TYPES)[number]

export const isMeasure = (type: ReadingType): type is Measure => type !== 'symptom' && type !== 'note'

export const MAX_READING_TIMES = 8
export const figureSchema = z.number().positive().max(9999)

/** An entry in a person's diary. */
export const readingSchema = z.object({
  ...removableFields,
  personId: recordIdSchema.optional(),
  measuredAt: instantSchema,
  utcOffset: utcOffsetSchema.optional(),
  type: z.enum(READING_TYPES),
  value: figureSchema.optional().describe('°C, systolic mmHg, mmol/L, kg or the INR. Absent from a symptom or a note'),
  diastolic: figureSchema.optional(),
  pulse: figureSchema.optional(),
  text: noteSchema.optional(),
})
export type Reading = z.infer<typeof readingSchema>

export const readingRules: KindRules<Reading> = {
  groups: {
    time: { fields: ['measuredAt', 'utcOffset'] },
    result: { fields: ['type', 'value', 'diastolic', 'pulse', 'text'] },
    removal: removalGroup,
  },
  datedAt: ({ measuredAt }) => measuredAt,
  findFault({ type, value, diastolic, text }) {
    if (!isMeasure(type)) return text?.trim() ? undefined : `text: Required for a ${type}`
    if (!value) return `value: Required for ${type}`
    return type === 'pressure' && !diastolic ? 'diastolic: Required for pressure' : undefined
  },
}

/** When to remind a person to measure something. */
export const readingReminderSchema = z.object({
  ...removableFields,
  personId: recordIdSchema.optional(),
  type: z.enum(READING_TYPES),
  times: z.array(clockTimeSchema).min(1).max(MAX_READING_TIMES),
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('1 is Monday'),
})
export type ReadingReminder = z.infer<typeof readingReminderSchema>

export const readingReminderRules: KindRules<ReadingReminder> = {
  groups: { timing: { fields: ['times', 'weekdays'] }, removal: removalGroup },
}

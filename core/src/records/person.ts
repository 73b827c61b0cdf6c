import { z } from 'zod'
import { nameSchema, removableFields, removalGroup } from './fields'
import type { KindRules } from './rules'

/** Colours are named, so that each theme can give them readable values. */
export const TINTS = ['green', 'blue', 'orange', 'purple', 'pink', 'teal', 'brown', 'slate'] as const
export type Tint = (typeof TINTS)[number]

/** Someone in the household, with a login or without. Its founder needs no record. */
export const personSchema = z.object({ ...removableFields, name: nameSchema.min(1), tint: z.enum(TINTS) })
export type Person = z.infer<typeof personSchema>

export const personRules: KindRules<Person> = { groups: { removal: removalGroup } }

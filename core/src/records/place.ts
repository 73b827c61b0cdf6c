import { z } from 'zod'
import { nameSchema, removableFields, removalGroup } from './fields'
import { TINTS } from './person'
import type { KindRules } from './rules'

export const PLACE_KINDS = ['home', 'dacha', 'car', 'work', 'travel', 'other'] as const

/** A further cabinet. The main one needs no record. */
export const placeSchema = z.object({
  ...removableFields,
  name: nameSchema.min(1),
  kind: z.enum(PLACE_KINDS),
  tint: z.enum(TINTS),
})
export type Place = z.infer<typeof placeSchema>

export const placeRules: KindRules<Place> = { groups: { removal: removalGroup } }

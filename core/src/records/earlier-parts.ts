import { sortBy, uniqBy } from 'es-toolkit'
import { z } from 'zod'
import { doseSchema } from './dose'
import { SCHEDULE_PARTS } from './schedule-parts'

export const MAX_EARLIER_PARTS = 300

const wordingSchema = doseSchema.pick({ name: true, unit: true, strength: true, inn: true })
export type MedicineWording = z.infer<typeof wordingSchema>

const earlier = <Part extends string, Was extends z.ZodType>(part: Part, was: Was) =>
  z.object({
    part: z.literal(part),
    was,
    /** By the wall clock, like the doses themselves, so that no change of zone moves a dose across it. */
    until: z.iso.datetime({ local: true, precision: -1 }).length(16),
    /** Orders the changes made within one minute. */
    serial: z.int(),
  })

export const earlierPartSchema = z.discriminatedUnion('part', [
  earlier('pack', SCHEDULE_PARTS.pack),
  earlier('person', SCHEDULE_PARTS.person),
  earlier('amounts', SCHEDULE_PARTS.amounts),
  earlier('timing', SCHEDULE_PARTS.timing),
  earlier('span', SCHEDULE_PARTS.span),
  earlier('state', SCHEDULE_PARTS.state),
  earlier('wording', z.object({ wording: wordingSchema })),
])
/** What one part of a schedule was before a change. */
export type EarlierPart = z.infer<typeof earlierPartSchema>

const identityOf = ({ serial, part }: EarlierPart) => `${serial} ${part}`
// PostgreSQL reorders JSON keys, so the text's characters are sorted before it is compared.
const contentOf = ({ was }: EarlierPart) => Array.from(JSON.stringify(was)).sort().join('')

/** Keeps the changes of both phones. Where both hold one change, its earlier `until` is the corrected one. */
export function joinEarlierParts(one: readonly EarlierPart[] = [], other: readonly EarlierPart[] = []) {
  const all = uniqBy(sortBy([...one, ...other], ['serial', 'part', 'until', contentOf]), identityOf)
  return all.length > 0 ? all.slice(-MAX_EARLIER_PARTS) : undefined
}

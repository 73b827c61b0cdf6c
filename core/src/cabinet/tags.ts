import { maxBy } from 'es-toolkit'
import type { CabinetItem } from '../records'
import { isSameMedicine, type MedicineFacts } from './identity'

/** What the person says of a medicine, which holds for every pack of it. */
export type MedicineTags = Pick<CabinetItem, 'face' | 'purposes'>

/** The tags for a new pack, each from the latest pack of that medicine to have it. */
export function rememberedTagsOf(
  medicine: MedicineFacts,
  packs: readonly (MedicineFacts & MedicineTags & { updatedAt: string })[],
): MedicineTags {
  const latestWith = (tag: keyof MedicineTags) =>
    maxBy(
      packs.filter(pack => pack[tag] && isSameMedicine(pack, medicine)),
      pack => Date.parse(pack.updatedAt),
    )
  return { face: latestWith('face')?.face, purposes: latestWith('purposes')?.purposes }
}

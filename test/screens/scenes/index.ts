import { sortBy } from 'es-toolkit'
import { CHAPTERS } from '../scene'
import { buyingScenes } from './buying'
import { cabinetScenes } from './cabinet'
import { diaryScenes } from './diary'
import { frameScenes } from './frame'
import { referenceScenes } from './reference'
import { scanningScenes } from './scanning'
import { sharingScenes } from './sharing'
import { treatmentScenes } from './treatment'

/** In the order in which they are played. */
export const SCENES = sortBy(
  Object.entries({
    ...frameScenes,
    ...cabinetScenes,
    ...referenceScenes,
    ...scanningScenes,
    ...treatmentScenes,
    ...diaryScenes,
    ...buyingScenes,
    ...sharingScenes,
  }).map(([name, scene]) => ({
    name,
    chapter: 'household' as const,
    ...scene,
  })),
  [({ chapter }) => CHAPTERS.indexOf(chapter)],
)
export type NamedScene = (typeof SCENES)[number]

/** Those whose name matches the pattern in `SCENES`, or all of them. */
export const CHOSEN_SCENES = SCENES.filter(({ name }) => new RegExp(process.env.SCENES ?? '').test(name))

import { z } from 'zod'
import { unitCodeOf } from '../amounts'
import type { DosageForm } from '../products/schema'

const PILL_SHAPES = ['round', 'oval', 'oblong', 'capsule', 'softgel', 'heart', 'triangle', 'diamond'] as const
const PACK_SHAPES = [
  'bottle',
  'dropper',
  'spray',
  'inhaler',
  'tube',
  'jar',
  'sachet',
  'suppository',
  'patch',
  'ampoule',
  'vial',
  'syringe',
  'pen',
  'box',
] as const
export const FACE_SHAPES = [...PILL_SHAPES, ...PACK_SHAPES] as const

const BRIGHT_COLOURS = ['yellow', 'orange', 'red', 'pink', 'purple', 'blue', 'sky', 'teal', 'green'] as const
export const FACE_COLOURS = ['white', ...BRIGHT_COLOURS, 'brown', 'black'] as const

/** What a medicine looks like. */
export const faceSchema = z.object({
  shape: z.enum(FACE_SHAPES),
  /** Of the pill, or of the bottle or tube. */
  colour: z.enum(FACE_COLOURS),
  /** Of the background, and of a label, a cap or a capsule's other half. */
  accent: z.enum(FACE_COLOURS),
})
export type Face = z.infer<typeof faceSchema>
export type FaceShape = Face['shape']
export type FaceColour = Face['colour']

/** An item, a product or a logged dose: each names the medicine in a field of its own. */
export interface FacedMedicine extends Partial<Record<'productName' | 'customName' | 'tradeName' | 'name', string>> {
  form?: DosageForm
  formName?: string
  strength?: string
  container?: string
  unit?: string
  face?: Face
}

/** The first that fits the form, the unit and the strength decides. */
const SHAPES_BY_WORDING: [RegExp, FaceShape][] = [
  [/драже|капсулы мягкие/, 'softgel'],
  [/capsule/, 'capsule'],
  // Coated tablets of 500 mg or more are usually oblong.
  [/tablet.*оболоч.* ([5-9]\d\d|1\d{3}) мг/, 'oblong'],
  [/tablet.*оболоч.* [2-4]\d\d мг/, 'oval'],
  [/tablet/, 'round'],
  [/ampoule|ампула/, 'ampoule'],
  [/sachet|пакет/, 'sachet'],
  [/suppository|супп/, 'suppository'],
  [/пластыр|трансдермал/, 'patch'],
  [/spray.*ингаляц/, 'inhaler'],
  [/spray|puff/, 'spray'],
  [/drop/, 'dropper'],
  [/ointment/, 'tube'],
  [/ручка|картридж|unit/, 'pen'],
  [/шприц/, 'syringe'],
  [/injection/, 'vial'],
  [/liquid| ml /, 'bottle'],
  [/порош|гранул| g /, 'jar'],
]

/**
 * The face that the person chose, or else a guess that is the same for every pack of a medicine. No catalogue gives a
 * pill's colour, so a guessed pill is white and only its background varies.
 */
export function faceOf(medicine: FacedMedicine): Face {
  if (medicine.face) return medicine.face
  const { form = '', formName = '', unit = '', strength = '', container = '' } = medicine
  const wording = `${form} ${formName} ${unitCodeOf(unit) ?? ''} ${strength} ${container} `.toLowerCase()
  const name = medicine.productName || medicine.tradeName || medicine.customName || medicine.name || ''
  const hash = [...name.toLowerCase()].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0)
  return {
    shape: SHAPES_BY_WORDING.find(([pattern]) => pattern.test(wording))?.[1] ?? 'box',
    colour: 'white',
    accent: BRIGHT_COLOURS[hash % BRIGHT_COLOURS.length] ?? 'green',
  }
}

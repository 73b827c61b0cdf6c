import type { DosageForm } from './schema'

type Shape =
  | 'tablet'
  | 'capsule'
  | 'injection'
  | 'drops'
  | 'spray'
  | 'ointment'
  | 'cream'
  | 'gel'
  | 'paste'
  | 'fluid'
  | 'suppository'
  | 'patch'
  | 'powder'

interface FormRule {
  wording: RegExp
  form: DosageForm
  /** Everything that the wording may stand for: a bare "раствор" can be an injection or a rinse. */
  shapes: Shape[]
}

const anyFluid: Shape[] = ['fluid', 'injection', 'drops', 'spray', 'powder']
const injected =
  /инъек|инфуз|внутри(вен|мыш|кож|сосуд|артер|сустав|глаз)|подкож|интратек|парабульб|(^|\s)(в\/[вм]|п\/к|д\/ин[ф.]?(?![а-я]))|inject|infusion/

// The first rule that fits decides.
const rules: FormRule[] = [
  { wording: /^(набор )?(таб|драже|пастил|tab|pill|lozenge)/, form: 'tablet', shapes: ['tablet'] },
  { wording: injected, form: 'injection', shapes: ['injection'] },
  { wording: /капс.*ингаляц|ингаляц.*капс/, form: 'capsule', shapes: ['capsule', 'spray', 'powder'] },
  { wording: /^(набор )?(капс|caps)/, form: 'capsule', shapes: ['capsule'] },
  { wording: /капли|drops/, form: 'drops', shapes: ['drops'] },
  { wording: /спрей|аэроз|порошок для ингаляц|spray|aerosol|inhaler/, form: 'spray', shapes: ['spray'] },
  { wording: /(^|\s)(гель|паста) .*внутрь/, form: 'ointment', shapes: ['gel', 'paste', 'fluid'] },
  // One factory makes both "Цинковая мазь" and "Цинковая паста", and numbers the batches of each from 1.
  { wording: /(^|\s)мазь(?![а-я])/, form: 'ointment', shapes: ['ointment'] },
  { wording: /(^|\s)(крем|cream)(?![а-я])/, form: 'ointment', shapes: ['cream'] },
  { wording: /(^|\s)(гель|gel)(?![а-я])/, form: 'ointment', shapes: ['gel'] },
  { wording: /(^|\s)паста(?![а-я])/, form: 'ointment', shapes: ['paste'] },
  { wording: /(^|\s)(линимент|ointment)(?![а-я])/, form: 'ointment', shapes: ['ointment', 'cream', 'gel', 'paste'] },
  { wording: /супп|свечи|suppositor/, form: 'other', shapes: ['suppository'] },
  { wording: /пластыр|трансдермал|patch/, form: 'other', shapes: ['patch'] },
  { wording: /^(пор|гран|лиоф).*(внутрь|наружн|местн|сироп)/, form: 'other', shapes: ['powder', 'fluid'] },
  { wording: /^(пор|гран|лиоф|powder|granule)/, form: 'other', shapes: anyFluid },
  { wording: /таблет|tablet/, form: 'tablet', shapes: ['tablet'] },
  { wording: /капсул|capsule/, form: 'capsule', shapes: ['capsule'] },
  {
    wording: /сироп|настойка|эликсир|syrup|^(раствор|р-р|сусп|эмульс).*(внутрь|наружн|местн)/,
    form: 'liquid',
    shapes: ['fluid', 'drops', 'spray'],
  },
  {
    wording: /раствор|р-р|сусп|эмульс|концентрат|жидк|масло|liquid|solution|suspension/,
    form: 'liquid',
    shapes: anyFluid,
  },
]

/** What follows the first figure is strength and packaging, whose solvent "для инъекций" is not the medicine's form. */
function ruleFor(wording: string): FormRule | undefined {
  const [form = ''] = wording.slice(0, 200).trim().toLowerCase().split(/\s\d/)
  return rules.find(rule => rule.wording.test(form))
}

/** The kind of form behind a publisher's wording, or behind one of our own codes. */
export const readDosageForm = (wording: string): DosageForm => ruleFor(wording)?.form ?? 'other'

/** True only where both wordings are understood and cannot mean the same thing. */
export function arePlainlyDifferentForms(one: string, other: string): boolean {
  const shapes = ruleFor(one)?.shapes
  const otherShapes = ruleFor(other)?.shapes
  return shapes !== undefined && otherShapes !== undefined && !shapes.some(shape => otherShapes.includes(shape))
}

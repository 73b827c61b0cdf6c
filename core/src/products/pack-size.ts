import { fromThousandths, toThousandths, type UnitCode } from '../amounts'
import { readDosageForm } from './forms'
import type { DosageForm } from './schema'

export interface PackSize {
  packQty: number
  unit: UnitCode
  /** See `Product.container`. */
  container?: string
}

const LONGEST_PACKAGING = 1000
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`
const amountPattern = (unit: string) => new RegExp(String.raw`${NUMBER}\s?(?:${unit})(?![а-я/])`)
const AMOUNTS = {
  dose: [
    { pattern: amountPattern('доз[аы]?'), factor: 1 },
    { pattern: /^(\d{2,3}), /, factor: 1 },
  ],
  ml: [
    { pattern: amountPattern(String.raw`мл|см\[3`), factor: 1 },
    { pattern: amountPattern('л|литр(?:а|ов)?'), factor: 1000 },
  ],
  g: [
    { pattern: amountPattern('г'), factor: 1 },
    { pattern: amountPattern('кг'), factor: 1000 },
  ],
  mg: [{ pattern: amountPattern('мг|миллиграмм'), factor: 1 }],
  mcg: [{ pattern: amountPattern('мкг'), factor: 1 }],
  iu: [{ pattern: amountPattern('ме'), factor: 1 }],
  unit: [{ pattern: amountPattern('ед'), factor: 1 }],
  piece: [{ pattern: amountPattern('шт|штук'), factor: 1 }],
}
type Measure = keyof typeof AMOUNTS

/** What a container of each form is measured in, best first. The rest are counted. */
const MEASURES: Partial<Record<DosageForm, ('dose' | 'ml' | 'g')[]>> = {
  liquid: ['ml', 'g'],
  drops: ['ml', 'g'],
  spray: ['dose', 'ml', 'g'],
  ointment: ['g', 'ml'],
  injection: ['ml'],
  other: ['ml', 'g'],
}

function amountIn(text: string, measure: Measure): number | undefined {
  for (const { pattern, factor } of AMOUNTS[measure]) {
    const figure = pattern.exec(text)?.[1]
    if (figure) return fromThousandths(toThousandths(Number(figure.replace(',', '.')) * factor)) || undefined
  }
  return undefined
}

/** "ампула (5), упаковка (2)" and "10 x АМПУЛА" are both ten. */
const containersIn = (text: string) =>
  [...text.matchAll(/\((\d+)\)|^(\d+)\s?[xх×]\s/g)].reduce(
    (count, [, inner, leading]) => count * Number(inner ?? leading),
    1,
  ) || 1

/** The first that fits names the container: a cartridge may sit in a pen, and an ampoule come with a syringe. */
const CONTAINERS: [RegExp, string][] = [
  [/ампул/, 'ампула'],
  [/шприц[ыа]?-?\s?руч/, 'шприц-ручка'],
  [/картридж/, 'картридж'],
  [/флакон/, 'флакон'],
  [/шприц|инжектор/, 'шприц'],
  [/тюбик/, 'тюбик'],
  [/бутыл/, 'бутылка'],
  [/контейнер|мешок|мешки/, 'контейнер'],
  [/клизм/, 'микроклизма'],
  [/туб[аы]/, 'туба'],
  [/банк[аи]/, 'банка'],
  [/канистр/, 'канистра'],
  [/пакет|саше/, 'пакет'],
]

const UNIT_WORDS = { ml: 'мл', g: 'г', mg: 'мг', mcg: 'мкг', iu: 'МЕ', unit: 'ЕД' }

/** By the first of `measures` that the packaging gives. */
function describeContainer(name: string | undefined, text: string, measures: (keyof typeof UNIT_WORDS)[]) {
  const measure = measures.find(one => amountIn(text, one))
  return name && measure && `${name} ${String(amountIn(text, measure)).replace('.', ',')} ${UNIT_WORDS[measure]}`
}

/** The unit that a medicine of this wording is counted in when nothing more is known. */
export function countedUnitOf(formWording: string): UnitCode {
  const form = readDosageForm(formWording)
  if (form === 'tablet' || form === 'capsule') return form
  return /супп|свечи/i.test(formWording) ? 'suppository' : 'piece'
}

/**
 * How much a pack holds, in the unit that a person takes it in: a 100 ml bottle is 100 ml, not 1.
 * `count` is the publisher's own figure for tablets or containers, where it gives one.
 */
export function readPackSize(formWording: string, packaging: string, count?: number): PackSize {
  // A solvent or a spoon that comes with the medicine is not the medicine.
  const text = packaging
    .slice(0, LONGEST_PACKAGING)
    .toLowerCase()
    .replace(/\/(в )?комплект[^/]*\/?|в комплекте с (раствор|вод)[^,]*/g, '')
  const containers = count ?? containersIn(text) * (amountIn(text, 'piece') ?? 1)
  const counted = countedUnitOf(formWording)
  if (counted !== 'piece') return { packQty: containers, unit: counted }

  const form = readDosageForm(formWording)
  const name = CONTAINERS.find(([wording]) => wording.test(text))?.[1]
  // The millilitres given for a powder are only the size of its vial.
  const isDry = /^(пор|лиоф)/i.test(formWording)
  const filled = isDry ? undefined : describeContainer(name, text, ['ml', 'g', 'mg', 'mcg', 'iu', 'unit'])
  if (name === 'ампула') return { packQty: containers, unit: 'ampoule', container: filled }
  if (form === 'other' && containers > 1 && /^(пор|гран)/i.test(formWording) && name === 'пакет')
    return { packQty: containers, unit: 'sachet', container: describeContainer('пакетик', text, ['g', 'mg']) }
  const isUsedWhole = form === 'injection' && (/шприц(?![ыа]?-?\s?руч)/.test(text) || isDry)
  if (isUsedWhole) return { packQty: containers, unit: 'piece', container: filled }

  for (const unit of MEASURES[form] ?? []) {
    const amount = amountIn(text, unit)
    if (!amount) continue
    // Some rows give the amount itself as their count: 200 for an inhaler of 200 doses.
    const multiple = amount === containers ? containersIn(text) : containers
    const container = multiple > 1 && unit !== 'dose' ? describeContainer(name, text, [unit]) : undefined
    return { packQty: fromThousandths(toThousandths(amount) * multiple), unit, container }
  }
  return { packQty: containers, unit: 'piece' }
}

import { differenceBy, range, sumBy, uniq } from 'es-toolkit'
import { type Paragraph, paragraphsOf } from '../monographs/paragraphs'
import { GAP } from '../monographs/summary-headings'
import { type ActiveIngredient, activeIngredientsOf } from '../safety'
import { mentionsOf } from './mentions'
import type { QuotableSection, QuotableText, QuotableTexts, QuotedSection } from './schema'

/** Up to this length, everything under a subheading is quoted, since the advice often follows the sentence with the name. */
const LONGEST_WHOLE_PART = 900

export interface ComparedMedicine {
  name: string
  inn?: string
  /** Undefined where they could not be fetched. */
  texts?: QuotableTexts
}

/** What one section of an instruction says where it names another medicine's ingredient. */
export interface Passage {
  /** The person's medicine that the text stands for. */
  medicine: string
  source: Omit<QuotableText, 'sections'>
  section: QuotedSection
  /** The other medicine, and those of its ingredients that are named. */
  other: string
  ingredients: ActiveIngredient[]
  /** Word for word, with "[…]" for what lies between. Empty if only a table names them. */
  paragraphs: Paragraph[]
  isInTable: boolean
}

export interface InstructionComparison {
  passages: Passage[]
  /** The names of the medicines with no text on interactions for some ingredient. */
  withoutText: string[]
  /** And of those whose texts could not be fetched. */
  notLoaded: string[]
}

const isListed = ({ kind, text }: Paragraph) => kind === 'item' || /^\p{Ll}/u.test(text)

/** The places of the paragraphs without which this one cannot be understood, its own among them. */
function contextOf(paragraphs: Paragraph[], place: number): number[] {
  const isSubheading = (at: number) => paragraphs[at]?.kind === 'subheading'
  const isInList = (at: number) => !!paragraphs[at] && isListed(paragraphs[at])
  const reach = (from: number, step: number, goesOn: (at: number) => boolean) => {
    let at = from
    while (paragraphs[at] && goesOn(at)) at += step
    return at
  }
  const body = reach(place, 1, isSubheading)
  const [heading, end] = [-1, 1].map(step => reach(body, step, at => !isSubheading(at))) as [number, number]
  const part = range(Math.max(0, Math.min(heading, place)), end)
  const isShort = sumBy(part, at => paragraphs[at]?.text.length ?? 0) <= LONGEST_WHOLE_PART
  if (isSubheading(place) && !isShort) return range(place, reach(body + 1, 1, isInList))
  if (heading >= 0 && isShort) return part

  const lead = reach(place, -1, isInList)
  const next = paragraphs[place]?.text.endsWith(':') ? Math.min(end, reach(place + 2, 1, isInList)) : place + 1
  // Only a subheading directly above is quoted: one further up may belong to another subject.
  return [heading === lead - 1 ? heading : -1, lead, ...range(place, next)].filter(at => at >= 0)
}

function quote(section: QuotableSection, ingredients: ActiveIngredient[]): Paragraph[] {
  const paragraphs = paragraphsOf(section)
  const naming = paragraphs.flatMap(({ text }, place) => (mentionsOf(ingredients, text).length > 0 ? place : []))
  const places = uniq(naming.flatMap(place => contextOf(paragraphs, place))).sort((one, other) => one - other)
  return places.flatMap((place, index): Paragraph[] => [
    ...(index > 0 && places[index - 1] !== place - 1 ? [{ kind: 'text' as const, text: GAP }] : []),
    ...paragraphs.slice(place, place + 1),
  ])
}

const ingredientsOf = ({ name, inn, texts }: ComparedMedicine) => activeIngredientsOf({ name, inn: inn || texts?.inn })

function passagesAbout(other: ComparedMedicine, medicine: ComparedMedicine): Passage[] {
  // A text names its own ingredient in every line.
  const wanted = differenceBy(ingredientsOf(other), ingredientsOf(medicine), ({ key }) => key)
  return (medicine.texts?.items ?? []).flatMap(({ sections, ...source }) =>
    sections.flatMap(section => {
      const { number, text, tableWords = '' } = section
      const ingredients = wanted.filter(ingredient => mentionsOf([ingredient], `${text}\n${tableWords}`).length > 0)
      if (ingredients.length === 0) return []
      const [paragraphs, isInTable] = [quote(section, ingredients), mentionsOf(ingredients, tableWords).length > 0]
      return { medicine: medicine.name, source, section: number, other: other.name, ingredients, paragraphs, isInTable }
    }),
  )
}

/**
 * What the instructions of one person's medicines say of each other: of every pair, or only of those that include `focus`.
 * Finding nothing does not mean that they may be taken together.
 */
export function compareInstructions(medicines: ComparedMedicine[], focus?: ComparedMedicine): InstructionComparison {
  const namesOf = (fits: (medicine: ComparedMedicine) => boolean) =>
    uniq(medicines.filter(fits).map(({ name }) => name))
  return {
    passages: medicines.flatMap(medicine =>
      medicines
        .filter(other => other !== medicine && (!focus || focus === medicine || focus === other))
        .flatMap(other => passagesAbout(other, medicine)),
    ),
    withoutText: namesOf(({ texts }) => texts?.isComplete === false),
    notLoaded: namesOf(({ texts }) => !texts),
  }
}

/** The amount of each ingredient, smallest first, since publishers list them in different orders. */
export interface Strength {
  amounts: number[]
  /** Strengths compare only where this is the same: what is measured, and whether it is a concentration. */
  unit: string
}

const NUMBER = String.raw`\d{1,9}(?: 000)*(?:[.,]\d+)?`
const UNIT = String.raw`(?:(тыс|млн)\.? ?)?(?:анти-[хx][аa] )?(мкг|мг|г|mcg|mg|g|ме|ед|iu|атре|кие|ле|пе|кое|ммоль|%)(?![а-яa-z])(?: йода)?`
const PER = String.raw` ?[/|] ?(?:(${NUMBER}) ?)?(мл|ml|мг|г|л|доз[аеуы]?|час[а]?|ч|сут)(?![а-я])`
const TERM = new RegExp(String.raw`(${NUMBER})(?: ?${UNIT})?\)?(?:${PER})?`)
const STRENGTH = new RegExp(String.raw`(?:${TERM.source} ?\+ ?){0,20}${NUMBER} ?\)? ?${UNIT}\)?(?:${PER})?`, 'g')
const PACKAGING = /\d ?шт|№|в комплекте/
const LONGEST_WORDING = 300

const MILLIGRAMS: Record<string, number> = { мкг: 0.001, mcg: 0.001, мг: 1, mg: 1, г: 1000, g: 1000, '%': 10 }
const MULTIPLES: Record<string, number> = { тыс: 1e3, млн: 1e6 }
/** A gram of ointment counts as a millilitre, as it does in a percentage. */
const MILLILITRES: Record<string, number> = { мл: 1, ml: 1, г: 1, л: 1000 }

function strengthOf(text: string): Strength {
  const terms = text.split('+').map(term => TERM.exec(term)?.slice(1) ?? [])
  const [, , lastUnit = '', lastVolume, lastPer = ''] = terms[terms.length - 1] ?? []
  const figureOf = (figure = '1') => Number(figure.replace(/ /g, '').replace(',', '.'))
  const parts = terms.map(([figure, multiple = '', unit = lastUnit, volume, ownPer]) => {
    const per = unit === '%' ? 'мл' : (ownPer ?? lastPer)
    const divisor = figureOf(ownPer ? volume : lastVolume) * (MILLILITRES[per] ?? 1)
    return {
      amount: (figureOf(figure) * (MULTIPLES[multiple] ?? 1) * (MILLIGRAMS[unit] ?? 1)) / divisor,
      unit: `${MILLIGRAMS[unit] ? 'мг' : unit.replace(/ме|iu/, 'ед')}/${MILLILITRES[per] ? 'мл' : per.replace(/^доз.*/, '')}`,
    }
  })
  return {
    amounts: parts.map(({ amount }) => Number(amount.toPrecision(9))).sort((a, b) => a - b),
    unit: parts
      .map(({ unit }) => unit)
      .sort()
      .join('+'),
  }
}

/** The strengths in "таблетки 5 мг и 10 мг 30 шт.". What follows in another unit is the pack's size: "мазь 5% 30 г". */
export function readStrengths(wording: string): Strength[] {
  const [text = ''] = wording.slice(0, LONGEST_WORDING).toLowerCase().replace(/\s+/g, ' ').split(PACKAGING)
  const strengths = (text.match(STRENGTH) ?? []).map(strengthOf)
  return strengths.filter(({ unit }) => unit === strengths[0]?.unit)
}

/** A figure as packs print it, unlike 27.3 or 574, which are worked out for a salt or a hydrate. */
const isRound = (amount: number) =>
  Number.isInteger(Number((amount * (amount < 1 ? 1000 : amount < 200 ? 4 : 0.2)).toFixed(6)))

const ROUNDING = 1.03
const SALT_TO_BASE = 1.45

function mayBeOneAmount(one: number, other: number) {
  const ratio = Math.max(one, other) / Math.min(one, other)
  return ratio < (isRound(one) && isRound(other) ? ROUNDING : SALT_TO_BASE)
}

/** `unknown` where either side gives none, or they are measured differently. */
export function compareStrengths(ones: Strength[], others: Strength[]): 'alike' | 'different' | 'unknown' {
  if (!ones[0] || ones[0].unit !== others[0]?.unit) return 'unknown'
  const areAlike = (one: Strength, other: Strength) =>
    one.amounts.every((amount, index) => mayBeOneAmount(amount, other.amounts[index] ?? 0))
  return ones.some(one => others.some(other => areAlike(one, other))) ? 'alike' : 'different'
}

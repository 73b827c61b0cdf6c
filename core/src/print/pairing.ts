import { sortBy, sumBy } from 'es-toolkit'
import { type Field, FIELDS, type Label } from './labels'
import { isReadBefore, textOf, wayBetween } from './lines'
import { isSerialOrGtin, isWord, type Value } from './values'

/** `text` is the value as that field: a code or a day. */
export interface Pair {
  field: Field
  label: Label
  value: Value
  text: string
  cost: number
}

/** The cost of a label left with no value, and so the most that a pair may cost. */
const UNPAIRED = 5
const UNLIKELY = 2.5
const CLEAR_LEAD = 0.8
const PAIRS_TRIED = 4
const MAX_GS1_BATCH_LENGTH = 20

function textAs(field: Field, label: Label, value: Value) {
  const { code = '', day, gs1Day } = value
  const onlyIf = (fits: boolean) => (fits ? code : undefined)
  switch (field) {
    case 'gtin':
      return onlyIf(/\d{8}/.test(code) && code.length >= 12)
    case 'serial':
      return onlyIf(code.length >= 10 || (label.fields.length === 1 && (value.label === label || code.length >= 6)))
    case 'batch': {
      const isShapedSo = /\d/.test(code)
        ? code.length >= (value.label === label ? 2 : 3)
        : /^[A-Z]{4,6}$/.test(textOf(value))
      return onlyIf(isShapedSo && !isSerialOrGtin(code) && code.length <= MAX_GS1_BATCH_LENGTH)
    }
    default:
      return (/^\(?1 ?[17]/.test(textOf(label)) && gs1Day) || day
  }
}

/** A value follows its label, or stands near it to the right or below. */
function costOf(field: Field, label: Label, value: Value, isLabelInProse: boolean) {
  const oddShape = field === 'batch' && isWord(value) ? UNLIKELY : 0
  const vagueLabel = label.fields.length - 1
  if (value.label === label) return oddShape + vagueLabel
  const { across, down } = wayBetween(label, value)
  const distance = (down > 0 ? 0.3 : -0.5) * down + (across > 0 ? 0.06 : -0.12) * across
  const isSpokenFor = value.label && !value.label.fields.includes(field)
  const isOverhead = across <= 0 && down < -0.6
  const oddPlace = (isSpokenFor ? 1 : 0) + (isOverhead ? 1 : 0) + (value.isInProse ? UNLIKELY : 0)
  return 1 + oddShape + vagueLabel + distance + oddPlace + (isLabelInProse ? 1.5 : 0)
}

function pairsFor(field: Field, labels: Label[], values: Value[]): Pair[] {
  const pairs = labels.flatMap(label => {
    // As in «Срок годности 3 года».
    const isInProse = values.some(value => value.label === label && value.isInProse)
    return values.flatMap(value => {
      const text = textAs(field, label, value)
      const cost = costOf(field, label, value, isInProse)
      return text && cost < UNPAIRED ? { field, label, value, text, cost } : []
    })
  })
  return sortBy(pairs, ['cost']).slice(0, PAIRS_TRIED)
}

/** Values may be printed far from the carton's labels, but they keep the labels' order. */
function costTogether(one: Pair, other: Pair) {
  if (one.value === other.value || one.label === other.label) return Infinity
  if (one.field === 'made' && other.field === 'expiry' && one.text >= other.text) return Infinity
  return isReadBefore(one.label, other.label) === isReadBefore(one.value, other.value) ? 0 : UNLIKELY
}

/** The cheapest way to give values to labels. A pair is clear unless a way nearly as cheap gives its field another text. */
export function pairUp(labels: Label[], values: Value[]) {
  let ways = [{ pairs: [] as Pair[], cost: 0 }]
  for (const field of FIELDS) {
    const itsLabels = labels.filter(label => label.fields.includes(field))
    const options = pairsFor(field, itsLabels, values)
    ways = ways.flatMap(({ pairs, cost }) => [
      { pairs, cost: cost + UNPAIRED },
      ...options
        .map(pair => ({
          pairs: [...pairs, pair],
          cost: cost + pair.cost + sumBy(pairs, one => costTogether(one, pair)),
        }))
        .filter(way => way.cost < Infinity),
    ])
  }
  const [best = { pairs: [], cost: 0 }, ...others] = sortBy(ways, ['cost'])
  const rivals = others.filter(way => way.cost < best.cost + CLEAR_LEAD)
  return best.pairs.map(pair => ({
    ...pair,
    isClear: rivals.every(way => way.pairs.some(({ field, text }) => field === pair.field && text === pair.text)),
  }))
}

import { maxBy } from 'es-toolkit'
import { addDays, type Day, daysBetween, readExpiry } from '../time'
import { type Field, findLabels, type Label } from './labels'
import { edgesOf, type PrintedLine, type Span, textOf, wayBetween } from './lines'
import { type Pair, pairUp } from './pairing'
import { findValues, isCountedBatch, isSerialOrGtin, isShapedAsDate, type Value } from './values'

/** A stretch of the line with this index. */
export interface PrintPlace {
  line: number
  left: number
  right: number
}

/** `confidence` is that of its least certain character. */
export interface PrintedValue extends PrintPlace {
  text: string
  confidence: number
}

interface Print {
  labels: Label[]
  values: Value[]
  pairs: ReturnType<typeof pairUp>
}
type Choice = { value: Value; text: string } | undefined

const LEAST_CONFIDENCE = 0.5
const CLOSE_PAIR = 2.5
const SHORTEST_LIFE_DAYS = 150
const LONGEST_LIFE_DAYS = 6 * 366

const pairOf = ({ pairs }: Print, field: Field) => pairs.find(pair => pair.field === field)
const hasLabel = ({ labels }: Print, field: Field) => labels.some(({ fields }) => fields.join() === field)
const unpaired = ({ values, pairs }: Print) => values.filter(value => !pairs.some(pair => pair.value === value))
const isSurelyDate = (value: Value) => Boolean(value.day && !value.code)
const digitsIn = (value: Value) => textOf(value).replace(/\D/g, '').length

function areNeighbours(one: Span, other: Span) {
  const { across, down } = wayBetween(one, other)
  return Math.abs(down) < 0.6 ? Math.abs(across) < 5 : Math.abs(down) < 4 && Math.abs(across) < 2.5
}

/** The days from manufacture to expiry, if a medicine can last that long. */
function lifeBetween(made?: Day, expiry?: Day) {
  const days = made && expiry ? daysBetween(made, expiry) : 0
  return days >= SHORTEST_LIFE_DAYS && days <= LONGEST_LIFE_DAYS ? days : undefined
}

/** Two dates side by side, spelled alike and a medicine's life apart, are those of manufacture and expiry. */
const isMadeDateOf = (expiry: Value, made: Value) =>
  lifeBetween(made.day, expiry.day) !== undefined && digitsIn(made) === digitsIn(expiry) && areNeighbours(made, expiry)

/** An embossed "010325 0328" has no label, but its batch ends in a month that is about whole years before the expiry. */
function isBatchOf(expiry: Value, batch: Value) {
  const { code = '' } = batch
  if (!isCountedBatch(code) || !areNeighbours(batch, expiry)) return false
  const years = (lifeBetween(readExpiry(`${code.slice(-4, -2)}.${code.slice(-2)}`), expiry.day) ?? NaN) / 365
  return Math.abs(years - Math.round(years)) < 0.1
}

/** The expiry is the latest date, and needs a sign that it is not the date of manufacture. */
function chooseExpiry(print: Print, today: Day): Choice {
  const [pair, made] = [pairOf(print, 'expiry'), pairOf(print, 'made')]
  const hasMadeDate = (value: Value) =>
    print.values.some(other => isMadeDateOf(value, other) || (!hasLabel(print, 'made') && isBatchOf(value, other)))
  // A pack made this month reads as made on the month's last day.
  const isSurelyExpiry = (value: Value, day: Day) =>
    hasMadeDate(value) || (isSurelyDate(value) && day > addDays(today, 31))

  const dates = unpaired(print).filter(value => isSurelyDate(value) || hasMadeDate(value))
  const latest = maxBy(dates, value => Date.parse(value.day ?? ''))
  if (latest?.day && latest.day > (pair?.text ?? made?.text ?? '')) {
    return !pair?.value.label && isSurelyExpiry(latest, latest.day) ? { value: latest, text: latest.day } : undefined
  }
  if (!pair) return undefined
  const mayBeMadeDate = pair.text <= addDays(today, 31) && (hasLabel(print, 'made') ? !made : pair.cost > CLOSE_PAIR)
  return isSurelyExpiry(pair.value, pair.text) || (pair.isClear && !mayBeMadeDate) ? pair : undefined
}

/** Glare may take a few characters off a GTIN or serial, so a long code is trusted only beside both of them. */
const mayBeSerial = ({ values }: Print, code: string) =>
  code.length >= 9 && !isCountedBatch(code) && values.filter(value => isSerialOrGtin(value.code ?? '')).length < 2

/** With no label to go by, the batch is the only code that stands with the dates. */
function chooseBareBatch(print: Print, expiry?: Value): Choice {
  const isPackDate = (value: Value) =>
    expiry ? value === expiry || isMadeDateOf(expiry, value) : isSurelyDate(value) && !value.isInProse
  const dates = print.values.filter(isPackDate)
  const block = [...dates, ...dates.flatMap(date => date.label ?? [])]
  const [value, rival] = unpaired(print).filter(
    one =>
      /^(?=(.*\d){2}).{4,11}$/.test(one.code ?? '') &&
      !isShapedAsDate(one.code ?? '') &&
      !one.isInProse &&
      !dates.includes(one) &&
      block.some(span => areNeighbours(span, one)),
  )
  return value?.code && !rival && !value.label && !value.day && !mayBeSerial(print, value.code)
    ? { value, text: value.code }
    : undefined
}

/** Whether the code by the batch's label may be another field's value, or only a part of the batch. */
function isDoubtfulBatch(print: Print, { value, text, label, cost }: Pair) {
  const lacks = (...fields: Field[]) => fields.some(field => hasLabel(print, field) && !pairOf(print, field))
  const followsLabel = value.label === label
  const isLevelWithLabel = cost < CLOSE_PAIR && Math.abs(wayBetween(label, value).down) < 0.5
  const isPlainlyLabelled =
    label.fields.length === 1 && (followsLabel || (isLevelWithLabel && !lacks('serial', 'gtin')))
  if (!isPlainlyLabelled && mayBeSerial(print, text)) return true
  if ((isShapedAsDate(text) && !followsLabel) || (value.day && lacks('made', 'expiry'))) return true

  // As in "LOT EAN123" and "LOT 2045 0056".
  const mayStartSooner = label.line === value.line && /^(gtin|serial)$/.test(String(value.label?.fields))
  const next = unpaired(print).find(other => other.line === value.line && other.start === value.end + 1)
  return mayStartSooner || (next !== undefined && !next.day && /^[\dA-Z]{4,12}$/.test(textOf(next)))
}

function chooseBatch(print: Print, expiry?: Value): Choice {
  const pair = pairOf(print, 'batch')
  if (!pair) return chooseBareBatch(print, expiry)
  const { value, text } = pair
  if (!pair.isClear || value === expiry || isDoubtfulBatch(print, pair)) return undefined
  // «№» is read as one of these letters, and some batches begin with them too.
  if (!value.label || !/^(N[\d ]+$|[HM] \d)/.test(textOf(value))) return pair
  return text.startsWith('N') && isCountedBatch(text.slice(1)) ? { value, text: text.slice(1) } : undefined
}

/**
 * The batch and expiry among the lines recognised on a pack. It gives nothing for one that it is unsure of, and
 * `illegible` has the place of one that it found but could not make out.
 */
export function readPrint(lines: PrintedLine[], today: Day) {
  const found = lines.map(line => {
    const labels = findLabels(line)
    return { labels, values: findValues(line, labels, today).filter(value => value.label?.fields.length !== 0) }
  })
  const [labels, values] = [found.flatMap(each => each.labels), found.flatMap(each => each.values)]
  const print = { labels, values, pairs: pairUp(labels, values) }
  const expiry = chooseExpiry(print, today)
  const batch = chooseBatch(print, expiry?.value)
  const illegible: { batch?: PrintPlace; expiry?: PrintPlace } = {}

  function ifLegible(field: keyof typeof illegible, choice: Choice): PrintedValue | undefined {
    if (!choice) return undefined
    const { text, value } = choice
    const place = { line: lines.indexOf(value.line), ...edgesOf(value) }
    if (value.confidence >= LEAST_CONFIDENCE) return { ...place, text, confidence: value.confidence }
    illegible[field] = place
    return undefined
  }

  return { batch: ifLegible('batch', batch), expiry: ifLegible('expiry', expiry), illegible }
}

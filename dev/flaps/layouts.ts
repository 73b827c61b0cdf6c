import { chunk, compact, sumBy } from 'es-toolkit'
import type { Random } from '../sample-data/random'
import type { Field, Fields } from './wording'

/** A line of text, placed in heights of a capital letter. */
export interface Run {
  text: string
  x: number
  y: number
  size?: number
  /** Printed with the carton, and so in another font than what the packing line adds. */
  isPreprinted?: boolean
  endsAtX?: boolean
}
export type Layout = (fields: Fields, pitch: number, random: Random) => Run[]

const joined = ({ label, value }: Field) => `${label} ${value}`
const labelsOf = (fields: Field[]) => fields.map(field => field.label)
const valuesOf = (fields: Field[]) => fields.map(field => field.value)
const widthOf = (texts: string[]) => Math.max(...texts.map(text => text.length))
const stack = (texts: string[], pitch: number, { x = 0, y = 0, ...style }: Partial<Run> = {}): Run[] =>
  texts.map((text, row) => ({ ...style, text, x, y: y + row * pitch }))

export const labelledLines = ({ gtin, serial, batch, made, expiry }: Fields, pitch: number) =>
  stack(compact([gtin, serial, batch, made, expiry]).map(joined), pitch)

/** The coder misses the carton's labels by up to a line. */
export const shiftedValues: Layout = ({ gtin, serial, batch, made, expiry }, pitch, { between, chance }) => {
  const fields = compact([...(chance(0.5) ? [gtin, serial] : []), batch, made, expiry])
  const start = { x: widthOf(labelsOf(fields)) * 0.85 + between(1, 3), y: (between(-10, 10) / 10) * pitch }
  return [
    ...stack(labelsOf(fields), pitch, { isPreprinted: true, size: 0.85 }),
    ...stack(valuesOf(fields), pitch, start),
  ]
}

export const labelsAbove: Layout = ({ gtin, serial, batch, made, expiry }, pitch) => {
  const fields = compact([batch, made, expiry])
  const step = pitch * 2.2
  return [
    ...stack(labelsOf(fields), step, { isPreprinted: true, size: 0.8 }),
    ...stack(valuesOf(fields), step, { y: pitch * 0.9 }),
    ...stack(valuesOf([gtin, serial]), pitch * 0.8, { y: fields.length * step, size: 0.8 }),
  ]
}

export const valuesAlone: Layout = ({ gtin, serial, batch, made, expiry }, pitch) =>
  stack([...valuesOf(compact([gtin, serial, batch, made])), made ? expiry.value : joined(expiry)], pitch)

export const runningText: Layout = ({ gtin, serial, batch, made, expiry }, pitch) => {
  const pairs = chunk(compact([batch, made, expiry]).map(joined), 2).map(pair => pair.join('  '))
  return stack([...pairs, joined(gtin), joined(serial)], pitch)
}

export const datesFirst: Layout = ({ gtin, serial, batch, made, expiry }, pitch) =>
  stack(compact([made, expiry, batch, serial, gtin]).map(joined), pitch)

export const rightAlignedLabels: Layout = ({ gtin, serial, batch, made, expiry }, pitch, { between }) => {
  const fields = compact([batch, expiry, made])
  return [
    ...stack(labelsOf(fields), pitch * 1.1, { isPreprinted: true, endsAtX: true, size: 0.9 }),
    ...stack(valuesOf([...fields, gtin, serial]), pitch, { x: between(1, 4), y: (between(-4, 6) / 10) * pitch }),
  ]
}

/** All the labels, and under them all the values. */
export const legend: Layout = ({ gtin, serial, batch, made, expiry }, pitch, { chance }) => {
  const fields = compact([batch, made, expiry])
  const labels = chance(0.5) ? labelsOf(fields) : [labelsOf(fields).join(' / ').replaceAll(':', '')]
  return [
    ...stack(labels, pitch * 0.8, { isPreprinted: true, size: 0.8 }),
    ...stack([...valuesOf(fields), joined(gtin), joined(serial)], pitch, { y: (labels.length * 0.8 + 0.3) * pitch }),
  ]
}

export const table: Layout = ({ gtin, serial, batch, made, expiry }, pitch) => {
  const fields = compact([batch, made, expiry])
  const columns = fields.flatMap(({ label, value }, column) => {
    const x = sumBy(fields.slice(0, column), field => Math.max(field.label.length * 0.8, field.value.length) + 2)
    return [
      { text: label, x, y: 0, isPreprinted: true, size: 0.8 },
      { text: value, x, y: pitch },
    ]
  })
  return [...columns, ...stack([gtin, serial].map(joined), pitch, { y: -2.5 * pitch })]
}

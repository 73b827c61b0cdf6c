import { z } from 'zod'
import { figureSchema, isMeasure, type Measure, noteSchema, type Reading, READING_TYPES } from '../records'
import { clockAtOffset, instantOf, MINUTE_MS, type Moment, toInstant, utcOffsetAt } from '../time'
import { placeOfReading } from './timeline'

export type ReadingFormFault = 'figure' | 'pressure' | 'pulse' | 'empty' | 'text' | 'future'
type Figures = Pick<Reading, 'value' | 'diastolic' | 'pulse'>

/** A unit may follow the number. */
const DECIMAL = /^(\d{1,4})(?:\s*[.,]\s*(\d{0,3}))?\s*(?:°?\s*[cс]?|кг|kg|ммоль\/л|mmol\/l)$/i
/** A number pad may have no slash, so any mark separates the figures. A third figure is the pulse. */
const PRESSURE = /^(\d{1,4})\D+(\d{1,4})(?:\D+(\d{1,4}))?\D*$/

function readFigure(typed: string): number | undefined {
  const [, whole, fraction = ''] = DECIMAL.exec(typed.trim()) ?? []
  return figureSchema.safeParse(Number(`${whole}.${fraction}`)).data
}

/** Reads "36,6" or "120/80". */
export function readFigures(measure: Measure, typed: string): Figures | undefined {
  const parts = measure === 'pressure' ? (PRESSURE.exec(typed.trim())?.slice(1) ?? []) : [typed]
  const [value, diastolic, pulse] = parts.map((part = '') => readFigure(part))
  return value && (diastolic || measure !== 'pressure') ? { value, diastolic, pulse } : undefined
}

/** Wider than any real measurement. These ranges catch typing mistakes, and say nothing about health. */
const POSSIBLE = {
  temperature: [25, 45],
  pressure: [40, 320],
  diastolic: [15, 220],
  pulse: [15, 320],
  glucose: [0.5, 50],
  weight: [0.3, 450],
  inr: [0.5, 15],
} as const

export function looksMistyped({ type, value, diastolic, pulse }: Figures & Pick<Reading, 'type'>): boolean {
  if (!isMeasure(type) || !value) return false
  const isOutside = (figure: number | undefined, [least, most]: readonly [number, number]) =>
    !!figure && (figure < least || figure > most)
  return (
    isOutside(value, POSSIBLE[type]) ||
    isOutside(diastolic, POSSIBLE.diastolic) ||
    isOutside(pulse, POSSIBLE.pulse) ||
    (diastolic ?? 0) >= value
  )
}

const valuesSchema = z.object({
  personId: z.string(),
  type: z.enum(READING_TYPES),
  figures: z.string(),
  pulse: z.string(),
  text: z.string(),
  /** Null for "now". */
  clock: z.object({ day: z.string(), time: z.string() }).nullable(),
})
export type ReadingFormValues = z.infer<typeof valuesSchema>

/** A saved reading is edited on the clock of the place where it was made. */
function timeOf({ clock }: ReadingFormValues, { now, zone }: Moment, shown?: Reading) {
  const utcOffset = shown?.utcOffset ?? utcOffsetAt(clock ? instantOf(clock.day, clock.time, zone) : now, zone)
  if (!clock) return { measuredAt: toInstant(now), utcOffset }
  const before = shown && clockAtOffset(Date.parse(shown.measuredAt), utcOffset)
  if (shown && before?.day === clock.day && before.time === clock.time)
    return { measuredAt: shown.measuredAt, utcOffset: shown.utcOffset }
  return { measuredAt: toInstant(Date.parse(`${clock.day}T${clock.time}:00Z`) - utcOffset * MINUTE_MS), utcOffset }
}

export const readingFormSchema = (
  wordFault: (fault: ReadingFormFault) => string,
  moment: () => Moment,
  shown?: Reading,
) =>
  valuesSchema.superRefine((values, context) => {
    const { type, figures, pulse, text } = values
    const refuse = (field: keyof ReadingFormValues, fault: ReadingFormFault) =>
      context.addIssue({ code: 'custom', path: [field], message: wordFault(fault) })
    if (isMeasure(type) && !readFigures(type, figures)) refuse('figures', type === 'pressure' ? 'pressure' : 'figure')
    if (type === 'pressure' && pulse.trim() && !Number.isInteger(readFigure(pulse))) refuse('pulse', 'pulse')
    if (!isMeasure(type) && !text.trim()) refuse('text', 'empty')
    if (!noteSchema.safeParse(text).success) refuse('text', 'text')
    const present = moment()
    const { measuredAt } = timeOf(values, present, shown)
    if (measuredAt !== shown?.measuredAt && Date.parse(measuredAt) > present.now) refuse('clock', 'future')
  })

export function readingFormValuesOf(
  reading: Reading,
  zone: string,
  write: (figure: number) => string,
): ReadingFormValues {
  const { personId = '', type, value, diastolic, pulse, text = '' } = reading
  const figures = [value, diastolic].flatMap(figure => (figure ? write(figure) : [])).join('/')
  return { personId, type, figures, pulse: String(pulse ?? ''), text, clock: placeOfReading(reading, zone) }
}

export function readingFromForm(
  values: ReadingFormValues,
  moment: Moment,
  shown?: Reading,
): Omit<Reading, 'id' | 'updatedAt'> {
  const { type } = values
  const { value, diastolic, pulse } = (isMeasure(type) && readFigures(type, values.figures)) || {}
  return {
    ...timeOf(values, moment, shown),
    personId: values.personId || undefined,
    type,
    value,
    diastolic,
    pulse: type === 'pressure' ? (readFigure(values.pulse) ?? pulse) : undefined,
    text: values.text.trim() || undefined,
  }
}

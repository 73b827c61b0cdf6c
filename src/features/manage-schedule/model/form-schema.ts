import {
  type CabinetItem,
  defaultLowStockAt,
  MAX_COURSE_DAYS,
  MAX_COURSE_DOSES,
  MAX_PATTERN_DAYS,
  MAX_PATTERN_MONTHS,
  quantitySchema,
  readAmount,
  type ScheduleAmounts,
  type SchedulePlan,
  sortedTimes,
} from '@sklyanka/core'
import { useFormContext } from 'react-hook-form'
import { z } from 'zod'
import { readTypedDose, typedDoseError } from '@/entities/dose'
import { t } from '@/shared/i18n'
import { doseWeekdaysOf, endsWithTaper, type ScheduleFormValues } from './form-values'

export type NewItem = Omit<CabinetItem, 'updatedAt' | 'countedAt'>

export interface ScheduleEntry {
  plan: SchedulePlan
  newItem?: NewItem
}

/** Each reads one field, and reports a fault beside it. After a fault the value is of no use, and zod drops it. */
function fieldReaders(context: z.RefinementCtx) {
  const refuse = (field: string, message: string) => {
    context.addIssue({ code: 'custom', path: field.split('.'), message })
    return z.NEVER
  }
  return {
    refuse,
    dose: (field: string, text = '') => readTypedDose(text) ?? refuse(field, typedDoseError()),
    whole: (field: string, text: string, max = MAX_PATTERN_DAYS) =>
      z.int().min(1).max(max).safeParse(readAmount(text)).data ?? refuse(field, t('schedule.errors.whole', { max })),
  }
}
type Readers = ReturnType<typeof fieldReaders>

/** The first amount, and those that differ from it. */
function splitAmounts(amounts: (readonly [string | number, number])[]) {
  const first = amounts[0]?.[1] ?? z.NEVER
  const others = amounts.filter(([, amount]) => amount !== first)
  return [first, others.length > 0 ? Object.fromEntries(others) : undefined] as const
}

const NO_OTHER_AMOUNTS = { doseByTime: undefined, doseByWeekday: undefined, phases: undefined }

function readPresentAmounts(values: ScheduleFormValues, read: Readers): ScheduleAmounts {
  if (values.variesBy === 'time') {
    const [dose, doseByTime] = splitAmounts(
      values.times.map((one, index) => [one.time, read.dose(`times.${index}.dose`, one.dose)]),
    )
    return { dose, doseByTime }
  }
  if (values.variesBy === 'weekday') {
    const [dose, doseByWeekday] = splitAmounts(
      doseWeekdaysOf(values).map(day => [day, read.dose(`weekdayDoses.${day - 1}`, values.weekdayDoses[day - 1])]),
    )
    return { dose, doseByWeekday }
  }
  return { dose: read.dose('dose', values.dose) }
}

function readAmounts(values: ScheduleFormValues, read: Readers): ScheduleAmounts {
  const present = readPresentAmounts(values, read)
  const { isOn, past, daysBefore, daysDone, later } = values.taper
  if (!isOn) return present

  const readDays = (field: string, text: string, isLast: boolean, more = 0) =>
    isLast && !text.trim() ? {} : { days: more + read.whole(field, text, MAX_COURSE_DAYS + daysDone) }
  const current = readDays('taper.days', values.taper.days, later.length === 0, daysBefore)
  const coming = later.map(({ dose, days }, index) => ({
    dose: read.dose(`taper.later.${index}.dose`, dose),
    ...readDays(`taper.later.${index}.days`, days, index === later.length - 1),
  }))
  return past
    ? { ...past, phases: [...(past.phases ?? []), { dose: present.dose, ...current }, ...coming] }
    : { ...present, phases: [current, ...coming] }
}

function readTimes({ times }: ScheduleFormValues, read: Readers) {
  const distinct = sortedTimes(times.map(({ time }) => time))
  return distinct.length < times.length ? read.refuse('times', t('schedule.errors.sameTime')) : distinct
}

function readPattern(values: ScheduleFormValues, read: Readers) {
  const { pattern, weekdays } = values
  const whole = (field: 'everyN' | 'daysOn' | 'daysOff' | 'dayOfMonth' | 'everyMonths', max?: number) =>
    read.whole(field, values[field], max)
  switch (pattern) {
    case 'daily':
      return { pattern }
    case 'every_n':
      return { pattern, everyN: whole('everyN') }
    case 'cycle':
      return { pattern, cycle: { daysOn: whole('daysOn'), daysOff: whole('daysOff') } }
    case 'monthly':
      return { pattern, monthly: { day: whole('dayOfMonth', 31), every: whole('everyMonths', MAX_PATTERN_MONTHS) } }
    case 'weekdays':
      return weekdays.length > 0
        ? { pattern, weekdays: [...weekdays].sort() }
        : read.refuse('weekdays', t('schedule.errors.weekdays'))
  }
}

function readLength({ length, startDate, taper }: ScheduleFormValues, read: Readers): Partial<SchedulePlan> {
  const { kind, endDate } = length
  if (kind === 'ongoing' || endsWithTaper(taper)) return {}
  if (kind !== 'until') {
    const most = kind === 'days' ? MAX_COURSE_DAYS : MAX_COURSE_DOSES
    return { length: { kind, count: read.whole(`length.${kind}`, length[kind], most) } }
  }
  if (!endDate) return read.refuse('length.endDate', t('common.required'))
  return endDate < startDate ? read.refuse('length.endDate', t('schedule.errors.beforeStart')) : { endDate }
}

function readNewItem({ itemId, unit, newMedicine }: ScheduleFormValues, read: Readers): NewItem | undefined {
  if (!newMedicine) return undefined
  const { name, strength, form, inn, formName, count } = newMedicine
  const counted =
    quantitySchema.safeParse(readAmount(count)).data ?? read.refuse('newMedicine.count', t('schedule.errors.count'))
  return {
    id: itemId,
    customName: name.trim() || read.refuse('newMedicine.name', t('cabinet.item.faults.name')),
    strength: strength.trim() || undefined,
    inn: inn || undefined,
    form,
    formName: formName || undefined,
    unit,
    counted,
    lowStockAt: defaultLowStockAt(counted),
    source: 'manual',
  }
}

/** Only the fields of the chosen options are read, so a hidden one never blocks saving. */
export const scheduleFormSchema = z.custom<ScheduleFormValues>().transform((values, context): ScheduleEntry => {
  const { itemId, personId, startDate, meal, note, remind, followUpMinutes } = values
  const read = fieldReaders(context)
  return {
    newItem: readNewItem(values, read),
    plan: {
      itemId: itemId || read.refuse('itemId', t('schedule.errors.item')),
      personId: personId || undefined,
      unit: values.unit || undefined,
      ...NO_OTHER_AMOUNTS,
      ...readAmounts(values, read),
      times: readTimes(values, read),
      ...readPattern(values, read),
      startDate,
      ...readLength(values, read),
      meal: meal || undefined,
      note: note.trim() || undefined,
      remind,
      followUpMinutes: (remind && followUpMinutes) || undefined,
    },
  }
})

export function useScheduleFields() {
  const form = useFormContext<ScheduleFormValues, unknown, ScheduleEntry>()
  /** Sets a field as if the person had typed it. */
  const fill: typeof form.setValue = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted })
  return { ...form, fill }
}

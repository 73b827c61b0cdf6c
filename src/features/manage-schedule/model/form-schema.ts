import {
  type CourseLength,
  type Day,
  MAX_COURSE_DAYS,
  MAX_COURSE_DOSES,
  MAX_PATTERN_DAYS,
  readAmount,
  type SchedulePlan,
  sortedTimes,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useFormContext } from 'react-hook-form'
import { z } from 'zod'
import { readTypedDose, typedDoseError } from '@/entities/dose'
import { t } from '@/shared/i18n'
import type { ScheduleFormValues } from './form-values'

export interface ScheduleEntry {
  plan: SchedulePlan
  length: CourseLength
}

/** Each reads one field, and reports a fault beside it. After a fault the value is of no use, and zod drops it. */
function fieldReaders(context: z.RefinementCtx, startDate: Day) {
  const refuse = (field: string, message: string) => {
    context.addIssue({ code: 'custom', path: field.split('.'), message })
    return z.NEVER
  }
  return {
    refuse,
    dose: (field: string, text: string) => readTypedDose(text) ?? refuse(field, typedDoseError()),
    whole(field: string, text: string, max = MAX_PATTERN_DAYS) {
      return (
        z.int().min(1).max(max).safeParse(readAmount(text)).data ?? refuse(field, t('schedule.errors.whole', { max }))
      )
    },
    day(field: string, day: Day) {
      if (!day) return refuse(field, t('common.required'))
      return day < startDate ? refuse(field, t('schedule.errors.beforeStart')) : day
    },
  }
}
type Readers = ReturnType<typeof fieldReaders>

function readDoses({ times, variesByTime, dose }: ScheduleFormValues, read: Readers) {
  const distinct = sortedTimes(times.map(({ time }) => time))
  if (distinct.length < times.length) return read.refuse('times', t('schedule.errors.sameTime'))
  if (!variesByTime) return { times: distinct, dose: read.dose('dose', dose), doseByTime: undefined }
  const amounts = times.map((one, index) => [one.time, read.dose(`times.${index}.dose`, one.dose)] as const)
  const first = amounts[0]?.[1] ?? z.NEVER
  const others = amounts.filter(([, amount]) => amount !== first)
  return { times: distinct, dose: first, doseByTime: others.length > 0 ? Object.fromEntries(others) : undefined }
}

function readPattern({ pattern, everyN, weekdays, daysOn, daysOff }: ScheduleFormValues, read: Readers) {
  if (pattern === 'every_n') return { pattern, everyN: read.whole('everyN', everyN) }
  if (pattern === 'cycle')
    return { pattern, cycle: { daysOn: read.whole('daysOn', daysOn), daysOff: read.whole('daysOff', daysOff) } }
  if (pattern === 'daily') return { pattern }
  return weekdays.length > 0
    ? { pattern, weekdays: [...weekdays].sort() }
    : read.refuse('weekdays', t('schedule.errors.weekdays'))
}

function readSteps({ steps }: ScheduleFormValues, read: Readers) {
  const readings = steps.map(({ from, dose }, index) => {
    const isRepeated = from && steps.slice(0, index).some(earlier => earlier.from === from)
    const field = `steps.${index}.from`
    return {
      from: isRepeated ? read.refuse(field, t('schedule.errors.sameDay')) : read.day(field, from),
      dose: read.dose(`steps.${index}.dose`, dose),
    }
  })
  return readings.length > 0 ? sortBy(readings, ['from']) : undefined
}

function readLength({ length: { kind, endDate, days, doses } }: ScheduleFormValues, read: Readers): CourseLength {
  if (kind === 'until') return { kind, endDate: read.day('length.endDate', endDate) }
  if (kind === 'days') return { kind, count: read.whole('length.days', days, MAX_COURSE_DAYS) }
  return kind === 'doses' ? { kind, count: read.whole('length.doses', doses, MAX_COURSE_DOSES) } : { kind }
}

/** Only the fields of the chosen options are read, so a hidden one never blocks saving. */
export const scheduleFormSchema = z.custom<ScheduleFormValues>().transform((values, context): ScheduleEntry => {
  const { itemId, personId, startDate, note, remind, followUpMinutes } = values
  const read = fieldReaders(context, startDate)
  return {
    plan: {
      itemId: itemId || read.refuse('itemId', t('schedule.errors.item')),
      personId: personId || undefined,
      unit: values.unit || undefined,
      ...readDoses(values, read),
      ...readPattern(values, read),
      steps: readSteps(values, read),
      startDate,
      note: note.trim() || undefined,
      remind,
      followUpMinutes: (remind && followUpMinutes) || undefined,
    },
    length: readLength(values, read),
  }
})

export const useScheduleFields = () => useFormContext<ScheduleFormValues, unknown, ScheduleEntry>()

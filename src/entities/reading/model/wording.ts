import { type DiaryChart, isMeasure, type Measure, type Reading } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { joinFacts } from '@/entities/dose'
import { format, t } from '@/shared/i18n'

export const unitOfMeasure = (measure: Measure): string | undefined =>
  measure === 'inr' ? undefined : t(`diary.units.${measure}`)

export const measureInWords = (measure: Measure): string =>
  compact([t(`diary.types.${measure}`), unitOfMeasure(measure)]).join(', ')

/** "38.4 °C", or "120/80 mmHg · pulse 72". Empty for a symptom or a note. */
export function figuresInWords({
  type,
  value,
  diastolic,
  pulse,
}: Pick<Reading, 'type' | 'value' | 'diastolic' | 'pulse'>): string {
  if (!isMeasure(type)) return ''
  const figures = compact([value, diastolic]).map(format.number).join('/')
  return joinFacts(compact([figures, unitOfMeasure(type)]).join('\u00a0'), !!pulse && t('diary.pulseOf', { pulse }))
}

export function chartTicksInWords({ ticks, days }: DiaryChart): string[] {
  const spansYears = new Set(ticks.map(({ day }) => day.slice(0, 4))).size > 1
  return ticks.map(({ day, time }) =>
    days <= 3 ? `${format.day(day, 'dd.MM')} ${time}` : format.day(day, spansYears ? 'dd.MM.yyyy' : 'd MMM'),
  )
}

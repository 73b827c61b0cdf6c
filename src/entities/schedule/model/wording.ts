import { addDays, type Day, doseAmountOn, laterDay, type ScheduleDraft, sortedTimes } from '@sklyanka/core'
import { groupBy, sortBy } from 'es-toolkit'
import { dateInWords } from '@/entities/dose'
import { format, t } from '@/shared/i18n'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const A_SUNDAY = '2023-12-31'

export const weekdayName = (weekday: number, length: 'short' | 'full'): string =>
  format.day(addDays(A_SUNDAY, weekday), length === 'short' ? 'EEEEEE' : 'EEEE')

type Pattern = Pick<ScheduleDraft, 'pattern' | 'everyN' | 'weekdays' | 'cycle'>

export function patternInWords({ pattern, everyN = 1, weekdays = [], cycle }: Pattern): string {
  if (pattern === 'every_n' && everyN > 1) return t('schedule.words.everyN', { count: everyN })
  if (pattern === 'cycle' && cycle) return t('schedule.words.cycle', { count: cycle.daysOn, daysOff: cycle.daysOff })
  const chosen = WEEKDAYS.filter(weekday => pattern !== 'weekdays' || weekdays.includes(weekday))
  if (chosen.length === WEEKDAYS.length) return t('schedule.words.daily')
  const names = chosen.map(weekday => weekdayName(weekday, chosen.length > 2 ? 'short' : 'full'))
  return t('schedule.words.weekly', { days: names.join(', ') })
}

/** The amounts in force now, such as "1 tablet at 08:00, 14:00", then a line for each change to come. */
export function dosesInWords(schedule: ScheduleDraft, itemUnit: string | undefined, today: Day): string[] {
  const unit = schedule.unit ?? itemUnit
  const amountOf = (dose: number) => format.amount(dose, unit)
  const day = laterDay(today, schedule.startDate)
  const timesByAmount = groupBy(sortedTimes(schedule.times), time => amountOf(doseAmountOn(schedule, day, time)))
  const changes = sortBy(schedule.steps ?? [], ['from']).filter(
    ({ from }) => from > day && from <= (schedule.endDate ?? from),
  )
  return [
    ...Object.entries(timesByAmount).map(([amount, times]) =>
      t('schedule.words.amountAt', { amount, times: times.join(', ') }),
    ),
    ...changes.map(({ from, dose }) =>
      t('schedule.words.step', { day: dateInWords(from, today), amount: amountOf(dose) }),
    ),
  ]
}

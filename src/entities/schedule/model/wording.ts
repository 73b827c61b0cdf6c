import {
  addDays,
  type Day,
  doseAmountAt,
  lastDayOf,
  laterDay,
  phaseStartsOf,
  type ScheduleDraft,
  sortedTimes,
} from '@sklyanka/core'
import { groupBy, upperFirst } from 'es-toolkit'
import { dateInWords, joinFacts } from '@/entities/dose'
import { format, t } from '@/shared/i18n'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const A_SUNDAY = '2023-12-31'

export const weekdayName = (weekday: number, length: 'short' | 'full'): string =>
  format.day(addDays(A_SUNDAY, weekday), length === 'short' ? 'EEEEEE' : 'EEEE')

type Pattern = Pick<ScheduleDraft, 'pattern' | 'everyN' | 'weekdays' | 'cycle' | 'monthly'>

export function patternInWords({ pattern, everyN = 1, weekdays = [], cycle, monthly }: Pattern): string {
  if (pattern === 'monthly' && monthly) return t('schedule.words.monthly', { count: monthly.every, day: monthly.day })
  if (pattern === 'every_n' && everyN > 1) return t('schedule.words.everyN', { count: everyN })
  if (pattern === 'cycle' && cycle) return t('schedule.words.cycle', { count: cycle.daysOn, daysOff: cycle.daysOff })
  const chosen = WEEKDAYS.filter(weekday => pattern !== 'weekdays' || weekdays.includes(weekday))
  if (chosen.length === WEEKDAYS.length) return t('schedule.words.daily')
  const names = chosen.map(weekday => weekdayName(weekday, chosen.length > 2 ? 'short' : 'full'))
  return t('schedule.words.weekly', { days: names.join(', ') })
}

/** "After food", and the person's note. */
export const adviceInWords = ({ meal, note }: Partial<ScheduleDraft> = {}): string =>
  joinFacts(meal && t(`schedule.meals.${meal}`), note)

/** The amounts in force today, such as "1 tablet at 08:00, 14:00", then a line for each phase to come. */
export function dosesInWords(schedule: ScheduleDraft, itemUnit: string | undefined, today: Day): string[] {
  const { unit = itemUnit, phases = [], pattern, weekdays = [] } = schedule
  const amountOf = (dose: number) => format.amount(dose, unit)
  const starts = phaseStartsOf(schedule)
  const phase = starts.slice(1).filter(start => start && start <= laterDay(today, schedule.startDate)).length

  function linesOn(weekday: number) {
    const amountAt = (time: string) =>
      amountOf(doseAmountAt(schedule, { day: addDays(A_SUNDAY, weekday), time }, phase))
    return Object.entries(groupBy(sortedTimes(schedule.times), amountAt)).map(([amount, times]) =>
      t('schedule.words.amountAt', { amount, times: times.join(', ') }),
    )
  }
  const doseDays = WEEKDAYS.filter(weekday => pattern !== 'weekdays' || weekdays.includes(weekday))
  const alike = Object.entries(groupBy(doseDays, weekday => linesOn(weekday).join('; ')))
  const namesOf = (days: number[]) => upperFirst(days.map(weekday => weekdayName(weekday, 'short')).join(', '))
  const current =
    alike.length > 1 ? alike.map(([words, days]) => `${namesOf(days)}: ${words}`) : linesOn(doseDays[0] ?? 1)

  const coming = phases.flatMap(({ dose = 0 }, index) => {
    const [start, amount] = [starts[index], amountOf(dose)]
    if (index <= phase || (start && start > (lastDayOf(schedule) ?? start))) return []
    return start
      ? t('schedule.words.step', { day: dateInWords(start, today), amount })
      : t('schedule.words.then', { amount })
  })
  return [...current, ...coming]
}

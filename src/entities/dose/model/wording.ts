import {
  type ClockTime,
  clockTimeAt,
  type Day,
  dayAt,
  daysBetween,
  type Dose,
  type DoseDraft,
  fullStrengthOf,
  itemName,
  type MedicineFacts,
  takenAtOf,
  type TimelineEntry,
} from '@sklyanka/core'
import { currentMoment } from '@/shared/clock'
import { format, shorten, t } from '@/shared/i18n'

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const
const BRIEF_NAME_LENGTH = 50

/** The year is left out while it is this one. */
export const dateInWords = (day: Day, today: Day): string =>
  format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : undefined)

export function dayInWords(day: Day, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day) + 1]
  return near ? t(`schedule.day.${near}`) : dateInWords(day, today)
}

export const whenInWords = ({ day, time }: { day: Day; time: ClockTime }, today: Day): string =>
  t('schedule.dayAtTime', { day: dayInWords(day, today), time })

export function wallClockOf(instant: string | number): { day: Day; time: ClockTime } {
  const [time, { zone }] = [new Date(instant).getTime(), currentMoment()]
  return { day: dayAt(time, zone), time: clockTimeAt(time, zone) }
}

export const doseTitle = ({ name, strength }: Pick<Dose, 'name' | 'strength'>): string =>
  [name || t('schedule.deletedItem'), fullStrengthOf({ strength })].filter(Boolean).join(' ')

/** For the middle of a sentence, where a long name would bury the message. */
export const briefName = (medicine: MedicineFacts) => shorten(itemName(medicine), BRIEF_NAME_LENGTH)

export const joinFacts = (...facts: (string | false | undefined)[]): string => facts.filter(Boolean).join(' · ')

/** "Panadol, today at 13:30". */
export const plannedInWords = ({ dose, ...place }: TimelineEntry): string =>
  `${shorten(doseTitle({ name: dose.name }), BRIEF_NAME_LENGTH)}, ${whenInWords(place, wallClockOf(currentMoment().now).day)}`

/** The same, for the time at which a dose was taken. */
export const intakeInWords = (dose: DoseDraft): string => plannedInWords({ ...wallClockOf(takenAtOf(dose)), dose })

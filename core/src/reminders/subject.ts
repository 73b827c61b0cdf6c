import { partition } from 'es-toolkit'
import { z } from 'zod'
import {
  canChangeDose,
  type DoseSources,
  isAnswered,
  isSamePlace,
  otherPlacesOf,
  timelineBetween,
  type TimelineEntry,
} from '../schedules'
import { addDays, type ClockTime, clockTimeSchema, type Day, daySchema, HOUR_MS, instantOf, type Moment } from '../time'
import { repeatDeliveryDay } from './repeats'
import { type DoseReminder, type DoseRound, REMINDER_KINDS } from './triggers'

/** A repeat pressed later than this may be the next day's, delivered early in a zone further east. */
const REPEAT_IS_CERTAIN_FOR_MS = 12 * HOUR_MS

/** What a reminder is about. It travels inside the notification, which can outlive the release that armed it. */
const subjectSchema = z.object({
  format: z.literal(1),
  kind: z.enum(REMINDER_KINDS),
  /** Absent for a repeat. */
  day: daySchema.optional(),
  weekday: z.int().min(1).max(7).optional(),
  armedInZone: z.string().optional(),
  time: clockTimeSchema,
  scheduleIds: z.array(z.string()),
  snoozedUntil: z.number().optional(),
})

export interface ReminderSubject {
  kind: DoseReminder['kind']
  day: Day
  time: ClockTime
  scheduleIds: string[]
  armedInZone?: string
  snoozedUntil?: number
  /** True for a repeat that may have been delivered for another day. A press on it must record nothing. */
  isDayInDoubt?: boolean
}

export const writeReminderSubject = ({ kind, day, weekday, time, doses, at }: DoseReminder, zone: string): string =>
  JSON.stringify({
    format: 1,
    kind,
    day: kind === 'repeat' ? undefined : day,
    weekday,
    armedInZone: zone,
    time,
    scheduleIds: doses.map(({ scheduleId }) => scheduleId),
    snoozedUntil: kind === 'snooze' ? at : undefined,
  } satisfies z.infer<typeof subjectSchema>)

/** Undefined for a notification that is not about doses. A repeat is about the day of its latest delivery. */
export function readReminderSubject(text: string | undefined, moment: Moment): ReminderSubject | undefined {
  const written = text ? subjectSchema.safeParse(JSON.parse(text)).data : undefined
  if (!written) return undefined
  const { kind, day, weekday, armedInZone = moment.zone, time, scheduleIds, snoozedUntil } = written
  if (day) return { kind, day, time, scheduleIds, armedInZone, snoozedUntil }

  // A press does not say when or where its notification was delivered.
  const latestDayIn = (zone: string) => repeatDeliveryDay(time, weekday, { now: moment.now, zone }, -1)
  const latestDay = latestDayIn(moment.zone)
  const isOld = moment.now - instantOf(latestDay, time, moment.zone) >= REPEAT_IS_CERTAIN_FOR_MS
  return {
    kind,
    day: latestDay,
    time,
    scheduleIds,
    armedInZone,
    isDayInDoubt: isOld || latestDayIn(armedInZone) !== latestDay,
  }
}

/**
 * A reminder's doses: those that a press answers, and those already taken. Another phone may have moved their time
 * since it was armed.
 */
export function dosesOfReminder(subject: ReminderSubject, sources: DoseSources, moment: Moment) {
  const around = timelineBetween(sources, addDays(subject.day, -1), addDays(subject.day, 1), moment)
  const entries = subject.scheduleIds.flatMap((scheduleId): TimelineEntry | [] => {
    const schedule = sources.schedules.find(({ id }) => id === scheduleId)
    const own = [subject, ...(schedule ? otherPlacesOf(schedule, subject) : [])].flatMap(place =>
      around.filter(entry => entry.dose.scheduleId === scheduleId && isSamePlace(entry, place)),
    )
    const waiting = own.find(({ dose }) => !isAnswered(dose) && canChangeDose(dose, moment))
    return waiting ?? own.find(({ dose }) => dose.status === 'taken') ?? []
  })
  const [taken, waiting] = partition(entries, ({ dose }) => dose.status === 'taken')
  return { taken, waiting }
}

/** The part of `rounds` that a reminder is about. Undefined when it has nothing left to remind of. */
export function roundOf({ day, time, scheduleIds }: ReminderSubject, rounds: readonly DoseRound[]) {
  const round = rounds.find(one => one.day === day && one.time === time)
  const doses = round?.doses.filter(({ scheduleId }) => scheduleIds.includes(scheduleId))
  return round && doses?.length ? { ...round, doses } : undefined
}

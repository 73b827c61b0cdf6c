import { memoize } from 'es-toolkit'
import { unitKeyOf } from '../amounts'
import type { Schedule } from '../records'
import { type DoseDraft, phaseStartsOf, slotsOn, type TimelineEntry, versionAt } from '../schedules'
import { type ClockTime, type Day, dayAt, earlierDay, laterDay, weekdayOf } from '../time'
import type { DayPeriod } from './period'

/** Days over which one schedule asked for the same doses. */
export interface DosePeriod extends DayPeriod {
  /** Its latest, for the medicine's name and unit. */
  dose: DoseDraft
  /** `weekday` is given where the amount depends on it. */
  amounts: { time: ClockTime; weekday?: number; amount: number }[]
  /** Absent where only stored doses are left of these days. */
  version?: ReturnType<typeof versionAt>
}

/** `entries` are one schedule's, in order of time. A dose counts with its planned amount, where that is still known. */
export function dosePeriodsOf(
  entries: readonly TimelineEntry[],
  schedule: Schedule | undefined,
  zone: string,
): DosePeriod[] {
  const slotsOfDay = memoize((day: Day) => (schedule ? slotsOn(schedule, day, zone) : []))
  const termsOf = memoize(
    ({
      dose,
      doseByTime,
      doseByWeekday,
      times,
      pattern,
      everyN,
      weekdays,
      cycle,
      monthly,
    }: ReturnType<typeof versionAt>) =>
      JSON.stringify([dose, doseByTime, doseByWeekday, times, pattern, everyN, weekdays, cycle, monthly]),
  )
  const periods: DosePeriod[] = []
  let lastTerms: string | undefined

  for (const entry of entries) {
    const { day, time, dose } = entry
    const slot = slotsOfDay(day).find(one => one.time === time)
    const version = schedule && slot && versionAt(schedule, entry)
    const terms = version && `${termsOf(version)} ${slot.phase}`
    const planned = { time, weekday: version?.doseByWeekday && weekdayOf(day), amount: slot?.amount ?? dose.amount }
    const unit = slot?.unit ?? dose.unit

    const open = periods.at(-1)
    const known = open?.amounts.find(one => one.time === time && one.weekday === planned.weekday)
    const goesOn =
      open &&
      (known ?? planned).amount === planned.amount &&
      (!terms || !lastTerms || terms === lastTerms) &&
      (open.dose.strength ?? dose.strength) === dose.strength &&
      unitKeyOf(open.dose.unit ?? '') === unitKeyOf(unit ?? '')
    if (!goesOn) periods.push({ first: day, last: day, dose, amounts: [planned] })
    else if (!known) open.amounts.push(planned)
    Object.assign(periods.at(-1)!, { last: day, dose: { ...dose, unit } }, version && { version })
    lastTerms = goesOn ? (terms ?? lastTerms) : terms
  }
  return periods
}

/** The day since which a schedule is known to have asked for the doses that it asks for today. */
export function presentDosesSince(schedule: Schedule, latest: DosePeriod | undefined, today: Day, zone: string): Day {
  const { earlier = [], startDate, effectiveFrom, medicineChangedAt } = schedule
  const dayOf = (instant?: string) => (instant ? dayAt(Date.parse(instant), zone) : startDate)
  return [
    ...earlier.filter(({ part }) => part === 'amounts' || part === 'timing').map(({ until }) => until.slice(0, 10)),
    ...phaseStartsOf(schedule).flatMap(start => (start && start <= today ? start : [])),
    dayOf(medicineChangedAt),
    latest?.version ? earlierDay(dayOf(effectiveFrom), latest.first) : dayOf(effectiveFrom),
  ].reduce(laterDay, startDate)
}

import { memoize, range } from 'es-toolkit'
import { unitKeyOf } from '../amounts'
import type { CabinetItem, EarlierPart, Schedule } from '../records'
import { wordingKeyOf } from '../safety'
import { type DoseDraft, phaseStartsOf, slotsOn, type TimelineEntry, versionAt } from '../schedules'
import { patternPlacesOn, versionsOf, wallTimeOf } from '../schedules/versions'
import { addDays, type ClockTime, type Day, dayAt, daysBetween, earlierDay, laterDay, weekdayOf } from '../time'
import { groupByMedicine } from './by-medicine'
import type { DayPeriod } from './period'

/** Days over which one schedule asked for the same doses. */
export interface DosePeriod extends DayPeriod {
  /** The period's latest dose, for the medicine's name and unit. */
  dose: DoseDraft
  /** `weekday` is given where the amount depends on it. */
  amounts: { time: ClockTime; weekday?: number; amount: number }[]
  /** Absent where only stored doses are left of these days. */
  version?: ReturnType<typeof versionAt>
}

/** True if a pause left out a dose between the two. */
const wasStoppedBetween = (schedule: Schedule, one: TimelineEntry, next: TimelineEntry) =>
  versionAt(schedule, one) !== versionAt(schedule, next) &&
  range(daysBetween(one.day, next.day) + 1)
    .flatMap(count => patternPlacesOn(versionsOf(schedule), addDays(one.day, count)))
    .filter(({ version }) => version.state !== 'active')
    .some(place => wallTimeOf(one) < wallTimeOf(place) && wallTimeOf(place) < wallTimeOf(next))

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
  const medicineOf = new Map(
    Object.entries(groupByMedicine(entries)).flatMap(([key, group]) => group.map(entry => [entry, key] as const)),
  )
  const followsOn = (one: TimelineEntry, next: TimelineEntry) =>
    medicineOf.get(one) === medicineOf.get(next) && !(schedule && wasStoppedBetween(schedule, one, next))
  const periods: DosePeriod[] = []
  let lastTerms: string | undefined

  for (const [position, entry] of entries.entries()) {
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
      followsOn(entries[position - 1]!, entry) &&
      unitKeyOf(open.dose.unit ?? '') === unitKeyOf(unit ?? '')
    if (!goesOn) periods.push({ first: day, last: day, dose, amounts: [planned] })
    else if (!known) open.amounts.push(planned)
    Object.assign(periods.at(-1)!, { last: day, dose: { ...dose, unit } }, version && { version })
    lastTerms = goesOn ? (terms ?? lastTerms) : terms
  }
  return periods
}

/** A new name changes no dose, nor does a strength or an ingredient that was missing. */
function changesDoses(earlier: EarlierPart, item: CabinetItem | undefined) {
  if (earlier.part !== 'wording') return ['amounts', 'timing', 'person'].includes(earlier.part)
  const { wording } = earlier.was
  return (['strength', 'inn'] as const).some(
    field => wording[field] && wordingKeyOf(wording[field]) !== wordingKeyOf(item?.[field]),
  )
}

/** The day since which a schedule is known to have asked for the doses that it asks for today. */
export function presentDosesSince(
  schedule: Schedule,
  item: CabinetItem | undefined,
  latest: DosePeriod | undefined,
  today: Day,
  zone: string,
): Day {
  const { earlier = [], startDate, effectiveFrom, medicineChangedAt } = schedule
  const dayOf = (instant?: string) => (instant ? dayAt(Date.parse(instant), zone) : startDate)
  return [
    ...earlier.filter(one => changesDoses(one, item)).map(({ until }) => until.slice(0, 10)),
    ...phaseStartsOf(schedule).flatMap(start => (start && start <= today ? start : [])),
    dayOf(medicineChangedAt),
    latest?.version ? earlierDay(dayOf(effectiveFrom), latest.first) : dayOf(effectiveFrom),
  ].reduce(laterDay, startDate)
}

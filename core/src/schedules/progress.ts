import { sumBy } from 'es-toolkit'
import { addDays, type Day } from '../time'
import { otherPlacesOf } from './former-times'
import { doseDaysBefore, type DosePlace, isDoseDay, isSamePlace } from './pattern'
import { patternPlacesOn, type ScheduleVersion, type VersionedPlace, versionsOn, wallTimeOf } from './versions'

// How far a course has come. A dose that a pause or a late start left out does not count, so the next one takes its place.

/** Divisible by any number of doses a day up to eight, so each dose is a whole share of its day. */
export const WHOLE_DAY = 840

export interface Progress {
  /** The days on which the pattern had doses, paused or not. */
  doseDays: number
  /** How many of those were asked for, in shares of `WHOLE_DAY`. */
  shares: number
  doses: number
}

const NONE: Progress = { doseDays: 0, shares: 0, doses: 0 }

const plus = (one: Progress, other: Progress): Progress => ({
  doseDays: one.doseDays + other.doseDays,
  shares: one.shares + other.shares,
  doses: one.doses + other.doses,
})

const shareOf = ({ version }: VersionedPlace) => WHOLE_DAY / version.times.length

/** A stop that ended an earlier course is ignored once the start date has been moved past it. */
function countedFrom(startDate: Day, version: ScheduleVersion): ScheduleVersion {
  const isOfEarlierCourse = version.startDate !== startDate && version.from < startDate
  return { ...version, startDate, state: isOfEarlierCourse ? 'active' : version.state }
}

/** Days on which the version changes are counted dose by dose. The days between them are counted by multiplication. */
export class ProgressCounter {
  private readonly versions: ScheduleVersion[]
  /** The progress at the start of the day after each uneven one, latest first. */
  private readonly known: { day: Day; progress: Progress }[] = []

  constructor(
    versions: readonly ScheduleVersion[],
    private readonly start: DosePlace,
  ) {
    this.versions = versions.map(version => countedFrom(start.day, version))
    const changeDays = versions.slice(1).map(({ from }) => from.slice(0, 10))
    const keptDays = versions.flatMap(({ keptTimes = [] }) => keptTimes.map(({ day }) => day))
    const uneven = new Set([start.day, ...changeDays, ...changeDays.map(day => addDays(day, 1)), ...keptDays])
    for (const day of [...uneven].filter(one => one >= start.day).sort())
      this.known.unshift({ day: addDays(day, 1), progress: plus(this.before(day), this.madeOn(day)) })
  }

  before(day: Day): Progress {
    const latest = this.known.find(known => known.day <= day)
    if (!latest) return NONE
    const version = versionsOn(this.versions, latest.day)[0]!
    const doseDays = doseDaysBefore(version, day) - doseDaysBefore(version, latest.day)
    const asked = version.state === 'active' ? doseDays : 0
    return plus(latest.progress, { doseDays, shares: asked * WHOLE_DAY, doses: asked * version.times.length })
  }

  /** What had been asked for before this dose. */
  at(place: VersionedPlace): Progress {
    const earlier = this.countedOn(place.day).filter(({ time }) => time < place.time)
    const stepsBack = Number(this.isAskedAgain(place))
    const shares = Math.min(sumBy(earlier, shareOf) - stepsBack * shareOf(place), WHOLE_DAY - shareOf(place))
    return plus(this.before(place.day), { doseDays: 0, shares, doses: earlier.length - stepsBack })
  }

  private isAsked(place: VersionedPlace) {
    return place.version.state === 'active' && wallTimeOf(place) >= wallTimeOf(this.start)
  }

  /** True of a dose that had already fallen due when its time was moved to this later one. */
  private isAskedAgain({ version, ...place }: VersionedPlace) {
    return otherPlacesOf(version, place).some(
      former =>
        wallTimeOf(former) < version.from &&
        !version.times.includes(former.time) &&
        patternPlacesOn(this.versions, former.day).some(other => isSamePlace(other, former) && this.isAsked(other)),
    )
  }

  private countedOn(day: Day) {
    return patternPlacesOn(this.versions, day).filter(place => this.isAsked(place) && !this.isAskedAgain(place))
  }

  private madeOn(day: Day): Progress {
    const [all, counted] = [patternPlacesOn(this.versions, day), this.countedOn(day)]
    const hasDoses = all.length > 0 || versionsOn(this.versions, day).every(version => isDoseDay(version, day))
    // However its times were changed, a day that lost no dose is one day of the course.
    const isWhole = counted.length > 0 && all.every(place => this.isAsked(place))
    const shares = isWhole ? WHOLE_DAY : Math.min(WHOLE_DAY, sumBy(counted, shareOf))
    return { doseDays: Number(hasDoses), shares, doses: counted.length }
  }
}

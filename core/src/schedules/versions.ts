import { isEqual, isUndefined, mapKeys, omitBy, pick, sortBy } from 'es-toolkit'
import { type EarlierPart, fieldsOfPart, joinEarlierParts, type MedicineWording, type SchedulePart } from '../records'
import { clockTimeAt, type Day, dayAt, MINUTE_MS, type Moment, toInstant } from '../time'
import { cachedBy } from './cached-by'
import { currentTimeOf, type DosePlace, patternTimesOn, type ScheduleDraft } from './pattern'

/** A day and a time as one text, `2027-01-07T08:00`. These compare correctly as text. */
export type WallTime = string

const [ALWAYS, FOR_EVER] = ['', '9']

export const wallTimeOf = ({ day, time }: DosePlace): WallTime => `${day}T${time}`
export const placeOfWallTime = (at: WallTime): DosePlace => ({ day: at.slice(0, 10), time: at.slice(11) })
export const wallTimeAfter = (at: WallTime, ms: number): WallTime =>
  toInstant(Date.parse(`${at}:00Z`) + ms).slice(0, 16)

/** The first minute whose dose is not yet past. */
export function comingMinute({ now, zone }: Moment): WallTime {
  const at = Math.ceil(now / MINUTE_MS) * MINUTE_MS
  return wallTimeOf({ day: dayAt(at, zone), time: clockTimeAt(at, zone) })
}

/** The schedule as it stood from `from` up to `until`, which is left out. */
export interface ScheduleVersion extends ScheduleDraft {
  from: WallTime
  until: WallTime
  /** Given where the item has since been renamed or replaced. */
  wording?: MedicineWording
}

function withPartAsItWas(version: ScheduleVersion, { part, was, until }: EarlierPart): ScheduleVersion {
  const cleared = part === 'wording' ? [] : fieldsOfPart(part).map(field => [field, undefined])
  return { ...version, ...Object.fromEntries(cleared), ...was, from: ALWAYS, until }
}

/** One phone may have given amounts for times that another had already moved. */
const withAmountsAtItsTimes = (version: ScheduleVersion): ScheduleVersion =>
  version.doseByTime && version.until !== FOR_EVER
    ? { ...version, doseByTime: mapKeys(version.doseByTime, (_, time) => currentTimeOf(version, time)) }
    : version

/** Oldest first, and with no gap between them. */
export const versionsOf = cachedBy((schedule: ScheduleDraft): ScheduleVersion[] => {
  let version: ScheduleVersion = { ...schedule, from: ALWAYS, until: FOR_EVER }
  const later = sortBy(schedule.earlier ?? [], ['until', 'serial'])
    .reverse()
    .map(earlier => {
      const since = { ...version, from: earlier.until }
      version = withPartAsItWas(version, earlier)
      return since
    })
  return [version, ...later.reverse()].filter(({ from, until }) => from < until).map(withAmountsAtItsTimes)
})

export const holdsAt = ({ from, until }: ScheduleVersion, place: DosePlace): boolean =>
  from <= wallTimeOf(place) && wallTimeOf(place) < until

/** What the schedule said at a past or coming day and time. */
export const versionAt = (schedule: ScheduleDraft, place: DosePlace): ScheduleVersion =>
  versionsOf(schedule).find(version => holdsAt(version, place))!

export function versionsOn(versions: readonly ScheduleVersion[], day: Day): ScheduleVersion[] {
  const [first, last] = [`${day}T00:00`, `${day}T23:59`]
  return versions.filter(({ from, until }) => from <= last && first < until)
}

export interface VersionedPlace extends DosePlace {
  version: ScheduleVersion
}

/** A day's times, each by the pattern in force at that time, whatever the length or state. */
export const patternPlacesOn = (versions: readonly ScheduleVersion[], day: Day): VersionedPlace[] =>
  versionsOn(versions, day).flatMap(version =>
    patternTimesOn(version, day)
      .map(time => ({ day, time, version }))
      .filter(place => holdsAt(version, place)),
  )

/** Records what a part was up to `until`. Its earlier changes that a wrong clock dated later are pulled back. */
export function withEarlierPart<Draft extends ScheduleDraft>(
  schedule: Draft,
  change: Omit<EarlierPart, 'serial'>,
  now: number,
): Draft {
  const { earlier = [] } = schedule
  const { part, until } = change
  const serial = Math.max(now, (earlier.at(-1)?.serial ?? 0) + 1)
  const pulledBack = earlier.filter(one => one.part === part && one.until > until).map(one => ({ ...one, until }))
  return { ...schedule, earlier: joinEarlierParts(earlier, [...pulledBack, { ...change, serial } as EarlierPart]) }
}

const partOf = (schedule: ScheduleDraft, part: SchedulePart) =>
  omitBy(pick(schedule, fieldsOfPart(part)), isUndefined) as EarlierPart['was']

export const hasSamePart = (one: ScheduleDraft, other: ScheduleDraft, part: SchedulePart): boolean =>
  isEqual(partOf(one, part), partOf(other, part))

/** The pack is left out: an unanswered dose draws on whichever pack of its medicine is in use. */
const KEPT_PARTS: SchedulePart[] = ['person', 'amounts', 'timing', 'span', 'state']

/** Makes `after` hold from this moment on, and leaves the doses before it as `before` had them. */
export const changedFrom = <Draft extends ScheduleDraft>(
  before: ScheduleDraft,
  after: Draft,
  moment: Moment,
  parts = KEPT_PARTS,
): Draft =>
  parts
    .filter(part => !hasSamePart(before, after, part))
    .reduce(
      (draft, part) =>
        withEarlierPart(draft, { part, was: partOf(before, part), until: comingMinute(moment) }, moment.now),
      after,
    )

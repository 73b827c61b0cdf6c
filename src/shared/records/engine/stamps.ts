import { type Dose, MINUTE_MS, type RecordStamps, STAMP_FIELDS, stampAfter, toInstant } from '@sklyanka/core'
import type { Ledger } from './ledger'

// A dose's time is compared with its item's count, so the two are corrected together.
const CORRECTED_FIELDS = [...STAMP_FIELDS, 'takenAt'] as const
type Timed = RecordStamps & { takenAt?: string }

/** How far the clocks of several server processes may disagree. */
const SERVER_CLOCK_SPREAD_MS = MINUTE_MS
export const SLOWEST_CLOCK_READING_MS = 30_000
const NOTICEABLE_ERROR_MS = 5 * MINUTE_MS

const timesOf = (records: readonly Timed[], fields: readonly (keyof Timed)[]) =>
  records.flatMap(record => fields.flatMap(field => record[field] ?? []).map(Date.parse))

export const latestStampOf = (records: readonly RecordStamps[]) =>
  timesOf(records, STAMP_FIELDS).reduce((latest, time) => Math.max(latest, time), 0)

/** The server's time as far as the phone knows it, and always later than any stamp that it has issued or seen. */
export function issueStamp(ledger: Ledger, replaced: RecordStamps = {}): string {
  const { clockOffset, lastStamp } = ledger.state
  const time = Math.max(ledger.now() + clockOffset, lastStamp + 1, latestStampOf([replaced]) + 1)
  ledger.updateState({ lastStamp: time })
  return toInstant(time)
}

/** In coarse steps, so that a typed 08:00 never reads 07:59 on another phone. */
export const noticeableOffset = (offset: number) => Math.round(offset / NOTICEABLE_ERROR_MS) * NOTICEABLE_ERROR_MS

// `takenAt` is kept by the server's clock, as counts are. A person types and reads it by their phone's, which some set
// by hand instead of changing the zone: a dose just taken must never look hours old.

export const byServerClock = (time: string, offset: number) => toInstant(Date.parse(time) + noticeableOffset(offset))

export const byPhoneClock = (dose: Dose, offset: number): Dose =>
  dose.takenAt && noticeableOffset(offset)
    ? { ...dose, takenAt: toInstant(Date.parse(dose.takenAt) - noticeableOffset(offset)) }
    : dose

/** The server read its clock at some moment between the two readings of ours. */
export interface ClockReading {
  askedAt: number
  serverTime: number
  answeredAt: number
}

/** False when the app was suspended, or its clock was set, while the reply was on its way. */
export const isTrustworthy = ({ askedAt, answeredAt }: ClockReading) =>
  answeredAt >= askedAt && answeredAt - askedAt <= SLOWEST_CLOCK_READING_MS

/** A slow reply is no reason to doubt a clock. One that is proved wrong errs towards the past, which is never clamped. */
export function offsetFrom({ askedAt, serverTime, answeredAt }: ClockReading, believed: number) {
  const [least, most] = [serverTime - answeredAt, serverTime - askedAt]
  return [believed, 0].find(offset => offset >= least && offset <= most) ?? least
}

/**
 * Plans how stamps made by a clock that ran ahead go back into the past, keeping their order. The server would clamp
 * them too, but anew at every retry and all to one instant, which would lose a dose taken after a count.
 */
export function planCorrections(
  unsent: readonly Timed[],
  { serverTime, confirmedTime, shift }: { serverTime: number; confirmedTime: number; shift: number },
): Record<string, string> {
  const times = [...new Set(timesOf(unsent, CORRECTED_FIELDS))].sort((one, other) => one - other)
  const corrections: Record<string, string> = {}
  let previous = confirmedTime - serverTime > SERVER_CLOCK_SPREAD_MS ? serverTime : confirmedTime
  const present = Math.max(previous, serverTime)
  times.forEach((time, index) => {
    if (time <= present) {
      previous = Math.max(previous, time)
    } else {
      const leavingRoom = serverTime - (times.length - 1 - index)
      previous = Math.max(previous + 1, Math.min(time + shift, leavingRoom))
      if (previous !== time) corrections[toInstant(time)] = toInstant(previous)
    }
  })
  return corrections
}

/** A corrected stamp stays later than that of the version which the edit replaced. */
export function withCorrections<Corrected extends Timed>(
  record: Corrected,
  corrections: Record<string, string>,
  replaced: Timed = {},
) {
  return CORRECTED_FIELDS.reduce((corrected, field) => {
    const stamp = corrections[record[field] ?? '']
    if (!stamp || record[field] === replaced[field]) return corrected
    const floor = field === 'takenAt' ? undefined : replaced[field]
    return { ...corrected, [field]: floor && floor >= stamp ? stampAfter(floor) : stamp }
  }, record)
}

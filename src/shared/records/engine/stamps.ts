import {
  CLOCK_TOLERANCE_MS,
  type Dose,
  latestTimeOf,
  MINUTE_MS,
  orderingTimesOf,
  stockTimeOf,
  type StoredRecord,
  toInstant,
  withTimesMoved,
} from '@sklyanka/core'
import type { EntryStore } from './entry-store'
import type { RecordDraft } from './types'

export const SLOWEST_CLOCK_READING_MS = 30_000
const NOTICEABLE_ERROR_MS = 5 * MINUTE_MS

/** The server's time as far as the phone knows it, and always later than any stamp that it has issued or seen. */
export function issueStamp(entryStore: EntryStore, replaced?: { updatedAt: string; countedAt?: string }): string {
  const { clockOffset, lastStamp } = entryStore.state
  const earlier = [replaced?.updatedAt, replaced?.countedAt].map(stamp => (stamp ? Date.parse(stamp) : 0))
  const time = Math.max(entryStore.now() + clockOffset, Math.max(lastStamp, ...earlier) + 1)
  entryStore.updateState({ lastStamp: time })
  return toInstant(time)
}

/** In coarse steps, so that a typed 08:00 never reads 07:59 on another phone. */
const noticeableOffset = (offset: number) => Math.round(offset / NOTICEABLE_ERROR_MS) * NOTICEABLE_ERROR_MS

// `takenAt` is kept by the server's clock, as counts are. A person types and reads it by their phone's, which some set
// by hand instead of changing the zone: a dose just taken must never look hours old.

const byServerClock = (time: string, offset: number) => toInstant(Date.parse(time) + noticeableOffset(offset))

export const byPhoneClock = (dose: Dose, offset: number): Dose =>
  dose.takenAt && noticeableOffset(offset)
    ? { ...dose, takenAt: toInstant(Date.parse(dose.takenAt) - noticeableOffset(offset)) }
    : dose

/** When a dose that is being saved was taken, and where that puts it among the counts. */
export function intakeTimesOf(
  entryStore: EntryStore,
  draft: RecordDraft<'doses'>,
  held: Dose | undefined,
  stamp: string,
) {
  if (draft.status !== 'taken') return { takenAt: undefined, countsAt: undefined }
  const { clockOffset, isServerBehind } = entryStore.state
  const heldAt = held && stockTimeOf({ ...held, countsAt: undefined })
  const takenAt = draft.takenAt ? byServerClock(draft.takenAt, clockOffset) : heldAt
  if (takenAt) return { takenAt, countsAt: takenAt === heldAt ? held?.countsAt : undefined }
  const clock = toInstant(entryStore.now() + clockOffset)
  return isServerBehind && clock < stamp ? { takenAt: clock, countsAt: stamp } : { takenAt: stamp, countsAt: undefined }
}

/** The server read its clock at some moment between the two readings of ours. */
export interface ClockReading {
  askedAt: number
  serverTime: number
  answeredAt: number
}

/** False when the app was suspended, or its clock was set, while the reply was on its way. */
const isTrustworthy = ({ askedAt, answeredAt }: ClockReading) =>
  answeredAt >= askedAt && answeredAt - askedAt <= SLOWEST_CLOCK_READING_MS

/**
 * Keeps the known offset, or else 0, if it fits the time that the reply took. Otherwise it takes the least possible
 * offset, since the server accepts past stamps but not future ones.
 */
function offsetFrom({ askedAt, serverTime, answeredAt }: ClockReading, believed: number) {
  const [least, most] = [serverTime - answeredAt, serverTime - askedAt]
  return [believed, 0].find(offset => offset >= least && offset <= most) ?? least
}

interface Correction {
  serverTime: number
  /** Times up to this one are left as they are. */
  present: number
  /** No time is moved to before this one. */
  floor: number
  /** How wrong the phone's idea of the server's clock was. */
  shift: number
}

/** Plans how times from a clock that ran ahead go back into the past, keeping their order. */
function planCorrections(unsent: readonly StoredRecord[], { serverTime, present, floor, shift }: Correction) {
  const times = [...new Set(unsent.flatMap(orderingTimesOf))].sort((one, other) => one - other)
  const corrections = new Map<number, number>()
  let previous = floor
  times.forEach((time, index) => {
    if (time <= present) {
      previous = Math.max(previous, time)
    } else {
      const leavingRoom = serverTime - (times.length - 1 - index)
      previous = Math.max(previous + 1, Math.min(time + shift, leavingRoom))
      corrections.set(time, previous)
    }
  })
  return corrections
}

/** The wrong clock gave a dose its `takenAt` as well. */
function withTakenAtCorrected(dose: Dose, { serverTime, shift }: Correction): Dose {
  const { takenAt, countsAt } = dose
  if (!takenAt || !countsAt || takenAt <= countsAt) return dose
  if (Date.parse(countsAt) <= serverTime + CLOCK_TOLERANCE_MS)
    return { ...dose, takenAt: countsAt, countsAt: undefined }
  return { ...dose, takenAt: toInstant(Math.min(Date.parse(takenAt) + shift, serverTime)) }
}

/**
 * Learns the server's clock, and corrects what is unsent. `latestStamp` is the latest time in the server's records:
 * after its clock steps back, stamps go on from there, so a dose still follows the count before it.
 */
export async function alignClock(entryStore: EntryStore, reading: ClockReading, latestStamp: number) {
  const { serverTime } = reading
  const { clockOffset: believed, confirmedTime, lastStamp } = entryStore.state
  if (!isTrustworthy(reading))
    return entryStore.updateState({
      confirmedTime: Math.max(confirmedTime, latestStamp),
      lastStamp: Math.max(lastStamp, latestStamp),
    })

  const clockOffset = offsetFrom(reading, believed)
  const hasSteppedBack = Math.max(confirmedTime, latestStamp) > serverTime + CLOCK_TOLERANCE_MS
  const floor = hasSteppedBack ? latestStamp : confirmedTime
  const present = Math.max(serverTime, latestStamp, floor)
  const correction = { serverTime, present, floor, shift: clockOffset - believed }
  const unsentRecords = () => entryStore.unsent().map(({ record }) => record)
  const corrections = planCorrections(unsentRecords(), correction)
  await entryStore.writeEach(corrections.size > 0 ? entryStore.unsent() : [], async entry => {
    const moved = withTimesMoved(entry.record, time => corrections.get(time) ?? time)
    if (moved === entry.record) return
    await entryStore.put({ ...entry, record: 'dueAt' in moved ? withTakenAtCorrected(moved, correction) : moved })
  })

  const latest = Math.max(present, corrections.size > 0 ? latestTimeOf(unsentRecords()) : 0)
  const isServerBehind = latestStamp > serverTime + CLOCK_TOLERANCE_MS || undefined
  if (noticeableOffset(clockOffset) !== noticeableOffset(believed)) entryStore.stale.add('doses')
  entryStore.updateState({ clockOffset, confirmedTime: latest, lastStamp: latest, isServerBehind })
}

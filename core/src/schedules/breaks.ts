import { MAX_BREAKS } from '../records'
import { toInstant } from '../time'
import type { ScheduleDraft } from './pattern'

type Breaks = ScheduleDraft['breaks']

/** When a paused or ended schedule was stopped, if that is known. */
export const stoppedAtOf = ({ state, breaks }: ScheduleDraft): string | undefined =>
  state === 'active' ? undefined : breaks?.find(({ until }) => !until)?.from

export const breaksAfterStopping = ({ breaks = [] }: ScheduleDraft, now: number): Breaks =>
  [...breaks.filter(({ until }) => until), { from: toInstant(now) }].slice(-MAX_BREAKS)

export const breaksAfterResuming = ({ breaks }: ScheduleDraft, now: number): Breaks =>
  breaks?.map(({ from, until = toInstant(now) }) => ({ from, until }))

/** A phone that had not heard of a pause may have stored doses as missed that nobody was to take. */
export const wasStoppedAt = ({ state, breaks = [] }: ScheduleDraft, instant: string): boolean =>
  breaks.some(({ from, until }) => instant >= from && (until ? instant < until : state !== 'active'))

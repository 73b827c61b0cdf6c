import type { Schedule } from '../records'
import { DAY_MS, MINUTE_MS, type Moment } from '../time'
import type { ScheduleDraft } from './pattern'
import { type DoseLookup, isSlotOpen, slotsFrom } from './slots'
import { wallTimeAfter, wallTimeOf, withEarlierPart } from './versions'

/** In no zone can a dose be answered further ahead. */
const ANSWERED_AHEAD_MS = 2 * DAY_MS

/** A schedule stopped at this moment still runs for the doses answered ahead of time, so that they count towards it. */
export function countingEarlyAnswers<Draft extends ScheduleDraft>(
  running: ScheduleDraft,
  stopped: Draft,
  index: DoseLookup,
  { now, zone }: Moment,
): Draft {
  let [draft, followsOpenDose] = [stopped, false]
  const stateUntil = (state: Schedule['state'], until: string) =>
    withEarlierPart(draft, { part: 'state', was: { state }, until }, now)
  for (const slot of slotsFrom(running, now, zone)) {
    if (slot.at > now + ANSWERED_AHEAD_MS) break
    const isOpen = isSlotOpen(running, slot, index)
    if (!isOpen && followsOpenDose) draft = stateUntil(stopped.state, wallTimeOf(slot))
    if (!isOpen) draft = stateUntil('active', wallTimeAfter(wallTimeOf(slot), MINUTE_MS))
    followsOpenDose = isOpen
  }
  return draft
}

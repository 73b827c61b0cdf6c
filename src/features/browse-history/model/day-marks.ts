import { type DayOutcome, dayOutcomeOf, tallyDoses, type TimelineEntry } from '@sklyanka/core'
import { isForPerson, type PersonChoice } from '@/entities/person'
import type { Tone } from '@/shared/theme'
import type { IconName } from '@/shared/ui'

export type DayMark = DayOutcome | 'former'

/** Each has a shape of its own, so that none rests on colour. */
export const DAY_MARKS: Record<DayMark, { icon: IconName; tone: Tone }> = {
  complete: { icon: 'check-bold', tone: 'green' },
  partial: { icon: 'circle-half-full', tone: 'amber' },
  missed: { icon: 'close-thick', tone: 'red' },
  skipped: { icon: 'minus-thick', tone: 'grey' },
  open: { icon: 'clock-outline', tone: 'blue' },
  asNeeded: { icon: 'pill', tone: 'grey' },
  former: { icon: 'account-off-outline', tone: 'grey' },
}

/** A deleted person's doses are listed for someone who now lives alone, and never counted as theirs. */
export function summariseListedDay(entries: TimelineEntry[], person: PersonChoice) {
  const own = entries.filter(({ dose }) => isForPerson(dose, person))
  const tally = tallyDoses(own)
  const mark: DayMark | undefined = dayOutcomeOf(tally) ?? (own.length < entries.length ? 'former' : undefined)
  return { entries, tally, mark }
}

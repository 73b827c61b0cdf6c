import type { TimelineEntry } from '@sklyanka/core'
import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { isUnconfirmed } from './check-with-others'

/** How many of a day's doses were missed or, if any is another member's, not confirmed. Undefined for none. */
export function missedInWords(household: Household, entries: readonly TimelineEntry[], day: 'today' | 'yesterday') {
  const missed = entries.filter(({ dose }) => dose.status === 'missed')
  const wording = missed.some(({ dose }) => isUnconfirmed(household, dose)) ? 'unconfirmedOn' : 'missedOn'
  return missed.length > 0 ? t(`home.now.${wording}.${day}`, { number: missed.length }) : undefined
}

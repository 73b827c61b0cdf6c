import { type CabinetItem, expiryStateOf, headlineOf, warningOf, withdrawalOf } from '@sklyanka/core'
import { useVerdictOf } from '@/entities/verdict'
import { useToday } from '@/shared/clock'

/** What is known about a pack that was scanned into the cabinet. */
export function usePackOutcomeOf() {
  const verdictOf = useVerdictOf()
  const today = useToday()
  return (item: CabinetItem) => {
    const known = verdictOf(item)
    const warning = warningOf(known)
    // With no batch, only a letter about every batch says anything.
    const verdict = warning ?? (item.batch ? (known ? headlineOf(known) : 'pending') : 'noBatch')
    const isExpired = expiryStateOf(item, today) === 'expired'
    return { item, known, verdict, warning, isWithdrawn: !!withdrawalOf(known), isExpired } as const
  }
}

export type PackOutcome = ReturnType<ReturnType<typeof usePackOutcomeOf>>

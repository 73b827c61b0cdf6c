import { useStore } from 'zustand'
import { useHouseholds } from '@/entities/household'
import { type Account, accountState, useAccount } from '@/shared/session'

interface SimpleModeChoice {
  householdId: string
  /** `FOUNDER`, or the id of a person's record. */
  personId: string
}

/** Kept on this phone only, and wiped at sign-out. */
const choiceOf = accountState<{ choice: SimpleModeChoice | null }>('simple-mode', { choice: null })

/** Null returns to the full app. */
export const setSimpleMode = (account: Account, choice: SimpleModeChoice | null) => choiceOf(account).save({ choice })

/** Whose doses fill the screen. Undefined while the mode is off, or its person or household is gone. */
export function useSimpleMode() {
  const account = useAccount()
  const { choice } = useStore(choiceOf(account))
  const household = useHouseholds().find(({ id }) => id === choice?.householdId)
  const hasPerson = useStore(
    (household ?? account.ownHousehold).view,
    ({ records }) => !choice?.personId || records.people.some(({ id }) => id === choice.personId),
  )
  return choice && household && hasPerson ? { household, personId: choice.personId } : undefined
}

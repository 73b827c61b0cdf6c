import { useStore } from 'zustand'
import { accountState, useAccount } from '@/shared/session'
import { trySaving } from '@/shared/ui'

export const printConsentOf = accountState<{ isGiven?: boolean }>('print-consent', {})

/** Whether pictures of packs may go to the server. Undefined until the person has been asked. */
export function usePrintConsent() {
  const store = printConsentOf(useAccount())
  return [useStore(store).isGiven, (isGiven: boolean) => trySaving(() => store.save({ isGiven }))] as const
}

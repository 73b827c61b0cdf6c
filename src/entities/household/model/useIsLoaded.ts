import { useStore } from 'zustand'
import { useHousehold } from '@/shared/records'

/** False until this phone has fetched the household once. Until then nothing may be called empty, free or gone. */
export function useIsLoaded() {
  const { view, account } = useHousehold()
  return useStore(view, ({ lastSyncedAt }) => !!lastSyncedAt) || account.isGuest
}

import { useCallback, useSyncExternalStore } from 'react'
import { t } from '@/shared/i18n'
import { type Destinations, navigate } from '@/shared/navigation'
import type { Household } from '@/shared/records'
import { type Account, switchHousehold, useAccount } from '@/shared/session'

export function householdLabel({ membership, isOwn }: Household): string {
  if (membership?.name) return membership.name
  if (isOwn) return t('sharing.own')
  return membership?.founderName ? t('sharing.ofFounder', { name: membership.founderName }) : t('sharing.unnamed')
}

/** A viewer's orders go to their own cabinet. */
export const householdForOrders = ({ shownHousehold, ownHousehold }: Account) =>
  shownHousehold.canEdit ? shownHousehold : ownHousehold

/** The open ones, the account's own first. The component is drawn again when one comes, goes or is renamed. */
export function useHouseholds() {
  const account = useAccount()
  const subscribe = useCallback(
    (listener: () => void) => {
      const follow = () => account.households.map(({ view }) => view.subscribe(listener))
      let stops = follow()
      const stopFollowing = () => stops.forEach(stop => stop())
      const stopListening = account.onHouseholdsChange(() => {
        stopFollowing()
        stops = follow()
        listener()
      })
      return () => [stopListening, stopFollowing].forEach(stop => stop())
    },
    [account],
  )
  useSyncExternalStore(subscribe, () => account.households.map(one => one.id + householdLabel(one)).join())
  return account.households
}

export async function openIn<Name extends keyof Destinations>(
  household: Household,
  screen: Name,
  params?: Destinations[Name],
) {
  await switchHousehold(household.id)
  navigate(screen, params)
}

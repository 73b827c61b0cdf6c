import { QueryClientProvider } from '@tanstack/react-query'
import { createContext, type ReactNode, useContext, useState, useSyncExternalStore } from 'react'
import { type Household, HouseholdContext } from '../records'
import type { Account } from './account'

const AccountContext = createContext<Account | undefined>(undefined)

/** The signed-in account, or the guest. */
export function useAccount() {
  const account = useContext(AccountContext)
  if (!account) throw new Error('No account is open here')
  return account
}

/** Changes with the household, except when a guest signs in: they carry on at the screen that asked them to. */
function useScreensKey(household: Household) {
  const [shown, setShown] = useState({ household, key: 0 })
  if (shown.household !== household) setShown({ household, key: shown.key + (shown.household.account.isGuest ? 0 : 1) })
  return shown.key
}

interface AccountProviderProps {
  account: Account
  children: ReactNode
}

/** The screens start afresh for another household or person, so nothing that was typed or opened carries over. */
export function AccountProvider({ account, children }: AccountProviderProps) {
  const household = useSyncExternalStore(account.onHouseholdsChange, () => account.shownHousehold)
  return (
    <AccountContext key={useScreensKey(household)} value={account}>
      <HouseholdContext value={household}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </HouseholdContext>
    </AccountContext>
  )
}

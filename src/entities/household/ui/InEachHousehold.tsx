import type { ReactNode } from 'react'
import { HouseholdContext } from '@/shared/records'
import { useHouseholds } from '../model/households'

/** Draws its children once for every household on the phone: for news that must not wait for a switch. */
export function InEachHousehold({ children }: { children: ReactNode }) {
  return useHouseholds().map(household => (
    <HouseholdContext key={household.id} value={household}>
      {children}
    </HouseholdContext>
  ))
}

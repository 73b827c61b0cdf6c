import type { PhoneReport } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { type Household, householdState } from './household'

// Stored, since a sync at launch comes before the reminders are planned.
const ringingOf = householdState<Pick<PhoneReport, 'ringsFor'>>('phone-report', { ringsFor: [] })

/** What every sync tells the other members about this phone. */
export const phoneReportOf = (household: Household): PhoneReport => ({
  zone: household.moment().zone,
  ringsFor: ringingOf(household).getState().ringsFor,
})

export function reportRinging(household: Household, ringsFor: string[]) {
  if (isEqual(ringingOf(household).getState().ringsFor, ringsFor)) return
  ringingOf(household).setState({ ringsFor })
  if (household.membership) void household.syncNow()
}

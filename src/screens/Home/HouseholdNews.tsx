import { InEachHousehold } from '@/entities/household'
import { UnremindedAlerts } from '@/features/reminders'
import { DepartureAlerts, LostHouseholdAlert } from '@/features/share-household'
import { DoubleDoseAlerts } from '@/features/warn-double-dose'
import { UnconfirmedAlerts, Watchers } from '@/features/watch-person'
import { RecallsElsewhere } from '@/features/watch-recalls'

export function HouseholdNews() {
  return (
    <>
      <InEachHousehold>
        <RecallsElsewhere />
        <DoubleDoseAlerts />
        <UnconfirmedAlerts />
        <UnremindedAlerts />
        <LostHouseholdAlert />
        <Watchers asNews />
      </InEachHousehold>
      <DepartureAlerts />
    </>
  )
}

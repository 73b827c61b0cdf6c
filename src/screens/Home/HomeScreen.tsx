import { useNavigationState } from '@react-navigation/native'
import { useState } from 'react'
import { InEachHousehold } from '@/entities/household'
import { OffersReplacementContext } from '@/entities/verdict'
import { CabinetAlerts } from '@/features/browse-cabinet'
import { PlaceCards } from '@/features/manage-places'
import { UnremindedAlerts } from '@/features/reminders'
import { RecentMedicines } from '@/features/repeat-dose'
import { KeptEditAlerts } from '@/features/restore-deleted'
import { DepartureAlerts, LostHouseholdAlert } from '@/features/share-household'
import { SyncNotice } from '@/features/sync-status'
import { OrderAlerts } from '@/features/track-orders'
import { DoubleDoseAlerts } from '@/features/warn-double-dose'
import { UnconfirmedAlerts, Watchers } from '@/features/watch-person'
import { RecallAlerts, RecallsElsewhere } from '@/features/watch-recalls'
import { useT } from '@/shared/i18n'
import { Screen, SearchField } from '@/shared/ui'
import { DiaryShortcuts } from './DiaryShortcuts'
import { DisclaimerBanner } from './DisclaimerBanner'
import { HomeTiles } from './HomeTiles'
import { NothingExpiring } from './NothingExpiring'
import { NowCard } from './NowCard'
import { ScanTile } from './ScanTile'
import { SearchResults } from './SearchResults'
import { SupplyErrands } from './SupplyErrands'

export function HomeScreen() {
  const t = useT()
  const [typed, setTyped] = useState('')
  const query = typed.trim()
  // Home stays mounted behind Today, where its dose rows would slow every tick.
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Home')
  return (
    <Screen>
      <SearchField label={t('home.search.label')} value={typed} onChangeText={setTyped} />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <>
          {/* Dangers */}
          <RecallAlerts />
          <InEachHousehold>
            <RecallsElsewhere />
            <DoubleDoseAlerts />
          </InEachHousehold>

          {/* What to take now */}
          <OffersReplacementContext value={false}>{isChosenTab && <NowCard />}</OffersReplacementContext>
          <InEachHousehold>
            <UnconfirmedAlerts />
          </InEachHousehold>
          <RecentMedicines />

          {/* Faults that can lose a record or a reminder */}
          <SyncNotice />
          <InEachHousehold>
            <UnremindedAlerts />
            <LostHouseholdAlert />
          </InEachHousehold>
          <DepartureAlerts />

          {/* The ways into the app */}
          <ScanTile />
          <HomeTiles />
          <DiaryShortcuts />
          <CabinetAlerts />
          <NothingExpiring />
          <DisclaimerBanner />

          {/* Errands */}
          <OrderAlerts />
          <SupplyErrands />

          {/* The household */}
          <KeptEditAlerts />
          <InEachHousehold>
            <Watchers asNews />
          </InEachHousehold>
          <PlaceCards />
        </>
      )}
    </Screen>
  )
}

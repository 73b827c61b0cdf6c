import { useState } from 'react'
import { RenewalAlerts } from '@/entities/prescription'
import { CabinetAlerts } from '@/features/browse-cabinet'
import { PlaceCards } from '@/features/manage-places'
import { RecentMedicines } from '@/features/repeat-dose'
import { KeptEditAlerts } from '@/features/restore-deleted'
import { SyncNotice } from '@/features/sync-status'
import { ReadyOrderAlerts } from '@/features/track-orders'
import { RecallAlerts } from '@/features/watch-recalls'
import { RunningOutAlerts } from '@/features/watch-supply'
import { useT } from '@/shared/i18n'
import { Screen, SearchField } from '@/shared/ui'
import { DiaryShortcuts } from './DiaryShortcuts'
import { DisclaimerBanner } from './DisclaimerBanner'
import { HomeTiles } from './HomeTiles'
import { HouseholdNews } from './HouseholdNews'
import { NothingExpiring } from './NothingExpiring'
import { ScanTile } from './ScanTile'
import { SearchResults } from './SearchResults'

export function HomeScreen() {
  const t = useT()
  const [typed, setTyped] = useState('')
  const query = typed.trim()
  return (
    <Screen>
      <SearchField label={t('home.search.label')} value={typed} onChangeText={setTyped} />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <>
          <RecallAlerts />
          <HouseholdNews />
          <SyncNotice />
          <KeptEditAlerts />
          <RecentMedicines />
          <DiaryShortcuts />
          <ScanTile />
          <DisclaimerBanner />
          <HomeTiles />
          <ReadyOrderAlerts />
          <CabinetAlerts />
          <NothingExpiring />
          <RunningOutAlerts />
          <RenewalAlerts />
          <PlaceCards />
        </>
      )}
    </Screen>
  )
}

import { findDoses, personKeyOf } from '@sklyanka/core'
import { WhenLoaded } from '@/entities/household'
import { ReminderBanner } from '@/features/reminders'
import { ConfirmDosesSheet } from '@/features/take-dose'
import { DoubleDoseAlerts } from '@/features/warn-double-dose'
import { navigate } from '@/shared/navigation'
import { type Household, HouseholdContext, useHousehold } from '@/shared/records'
import { Disclaimer, LargeTypeContext, Screen } from '@/shared/ui'
import { PersonDoses } from './PersonDoses'
import { TopLine } from './TopLine'

interface SimpleModeScreenProps {
  household: Household
  personId: string
  /** The doses of a reminder whose Taken was pressed. They belong to the household on show, which may be another. */
  confirmDoseIds?: string[]
}

export function SimpleModeScreen({ household, personId, confirmDoseIds = [] }: SimpleModeScreenProps) {
  const shown = useHousehold()
  const isForOthers = findDoses(shown.getDoseSources(), confirmDoseIds, shown.moment()).some(
    ({ dose }) => shown !== household || personKeyOf(dose) !== personId,
  )
  return (
    <>
      <HouseholdContext value={household}>
        <Screen headerless top={<TopLine personId={personId} />}>
          <LargeTypeContext value>
            <DoubleDoseAlerts />
            <ReminderBanner />
            <WhenLoaded>
              <PersonDoses personId={personId} />
            </WhenLoaded>
          </LargeTypeContext>
          <Disclaimer />
        </Screen>
      </HouseholdContext>
      {isForOthers && (
        <ConfirmDosesSheet key={confirmDoseIds.join()} doseIds={confirmDoseIds} onClose={() => navigate('Home')} />
      )}
    </>
  )
}

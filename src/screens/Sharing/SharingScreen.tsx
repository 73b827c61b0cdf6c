import { AfterConsent, WhenLoaded } from '@/entities/household'
import { BringRecordsRow } from '@/features/join-household'
import { RingingSwitches, UnremindedAlerts } from '@/features/reminders'
import { HouseholdRows, LeaveRow, LostHouseholdAlert, Members } from '@/features/share-household'
import { CareAlertRows, Watchers } from '@/features/watch-person'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useMembership } from '@/shared/records'
import { EmptyState, Screen } from '@/shared/ui'

export function SharingScreen() {
  const t = useT()
  const membership = useMembership()
  return (
    <AfterConsent>
      <Screen>
        <LostHouseholdAlert />
        {membership ? (
          <>
            <Members membership={membership} />
            <Watchers />
            <UnremindedAlerts />
            <RingingSwitches />
            <CareAlertRows />
            <BringRecordsRow />
          </>
        ) : (
          <WhenLoaded>
            <EmptyState
              picture='family'
              title={t('sharing.empty.title')}
              hint={t('sharing.empty.hint')}
              action={{
                icon: 'account-plus-outline',
                label: t('sharing.invite.action'),
                onPress: () => navigate('Invite'),
              }}
            />
          </WhenLoaded>
        )}
        <HouseholdRows />
        <LeaveRow />
      </Screen>
    </AfterConsent>
  )
}

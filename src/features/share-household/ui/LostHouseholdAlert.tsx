import { householdLabel, useHouseholdAction } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useSyncStatus } from '@/shared/records'
import { AlertCard, confirm } from '@/shared/ui'
import { remakeHousehold } from '../model/changes'

/** For a membership that the server has lost, as it does in a restore from an older backup. */
export function LostHouseholdAlert() {
  const t = useT()
  const household = useHousehold()
  const { run } = useHouseholdAction()
  if (useSyncStatus().problem !== 'notMember') return null

  const name = householdLabel(household)
  async function handleRemove() {
    const question = { title: t('sharing.lost.removeQuestion', { name }), message: t('sharing.lost.removeHint') }
    if (await confirm({ ...question, destructive: true })) run(() => household.account.removeHousehold(household.id))
  }

  return (
    <AlertCard
      tone='amber'
      icon='cloud-alert-outline'
      title={name}
      message={t('sync.problems.notMember')}
      actions={[
        household.membership?.role === 'owner'
          ? { label: t('sharing.lost.remake'), onPress: () => run(() => remakeHousehold(household)) }
          : { label: t('sharing.join.title'), onPress: () => navigate('JoinHousehold') },
        { label: t('sharing.lost.remove'), onPress: handleRemove },
      ]}
    />
  )
}

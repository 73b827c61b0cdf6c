import { householdLabel, useHouseholdAction } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { useHousehold, useMembership } from '@/shared/records'
import { Button, confirm, Text } from '@/shared/ui'
import { eraseHousehold, removeMember } from '../model/changes'

export function LeaveRow() {
  const t = useT()
  const household = useHousehold()
  const membership = useMembership()
  const { run, isPending } = useHouseholdAction()
  if (!membership || household.isOwn) return null

  const way = membership.role === 'owner' ? 'erase' : 'leave'
  if (way === 'erase' && membership.members.length > 1)
    return (
      <Text variant='small' tone='secondary' centered>
        {t('sharing.leave.handOverFirst')}
      </Text>
    )

  async function handlePress() {
    const agreed = await confirm({
      title: t(`sharing.${way}.question`, { name: householdLabel(household) }),
      message: t(`sharing.${way}.consequence`),
      confirmLabel: t(`sharing.${way}.title`),
      destructive: true,
    })
    const leave = () => household.syncNow().then(() => removeMember(household, household.account.id))
    if (agreed) run(way === 'erase' ? () => eraseHousehold(household) : leave)
  }

  return (
    <Button
      variant='text'
      tone='red'
      icon={way === 'erase' ? 'trash-can-outline' : 'exit-to-app'}
      label={t(`sharing.${way}.title`)}
      loading={isPending}
      onPress={handlePress}
    />
  )
}

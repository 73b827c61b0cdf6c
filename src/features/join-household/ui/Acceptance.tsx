import { type InvitationPreview } from '@sklyanka/core'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { openIn, useHouseholdAction, YourNameField } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { newId } from '@/shared/records'
import { useAccount, useUser } from '@/shared/session'
import { Button, Card, FactLine, FormScreen, KeyValueRow, Stack } from '@/shared/ui'
import { canBringInto } from '../model/bring'
import { acceptInvitation } from '../model/join'

/** Says what each side will see. Joining is the person's agreement to that. */
export function Acceptance({ invitation }: { invitation: InvitationPreview & { code: string } }) {
  const t = useT()
  const account = useAccount()
  const [requestId] = useState(newId)
  const { control, handleSubmit } = useForm({ defaultValues: { name: useUser()?.displayName ?? '' } })
  const { run, isPending } = useHouseholdAction()
  const { code, householdName, inviterName, personName, role } = invitation

  const handleJoin = handleSubmit(({ name }) =>
    run(async () => {
      const household = await acceptInvitation(account, { code, name, requestId })
      await openIn(household, canBringInto(household) ? 'BringRecords' : 'Today')
    }),
  )

  return (
    <FormScreen
      footer={<Button size='large' label={t('sharing.join.accept')} loading={isPending} onPress={handleJoin} />}
    >
      <Card>
        <Stack gap='none'>
          <KeyValueRow label={t('sharing.join.inviter')} value={inviterName} />
          <KeyValueRow label={t('sharing.join.household')} value={householdName} />
          <KeyValueRow label={t('sharing.join.person')} value={personName} />
          <KeyValueRow label={t('sharing.join.role')} value={t(`sharing.roles.${role}.title`)} />
        </Stack>
      </Card>
      {!personName && <YourNameField control={control} />}
      <FactLine icon='account-group-outline' text={t(`sharing.join.youSee.${role}`)} />
      <FactLine icon='eye-outline' text={t('sharing.join.theySee')} />
      <FactLine icon='lock-outline' text={t('sharing.join.private')} />
      <FactLine icon='exit-to-app' text={t('sharing.join.leaving')} />
    </FormScreen>
  )
}

import { type Invitation, type InvitedRole, invitedRoleSchema, loginOf } from '@sklyanka/core'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useHouseholdAction, YourNameField } from '@/entities/household'
import { personName, useEveryone } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import { AlertCard, Button, ChoiceCards, FormScreen, SectionTitle, showToast } from '@/shared/ui'
import { invite, renameFounder } from '../model/changes'
import { InvitationCode } from './InvitationCode'

// No record id holds a NUL.
const NEWCOMER = '\0newcomer'

export function InviteForm({ personId }: { personId?: string }) {
  const t = useT()
  const household = useHousehold()
  const candidates = useEveryone().filter(({ id }, index) => index > 0 && !loginOf(household.membership, id))
  const [needsName] = useState(() => !personName(household, household.me))
  // No person is preselected, since a wrong one would give the invited member someone else's doses.
  const [invited, setInvited] = useState(candidates.length > 0 ? personId : NEWCOMER)
  const [role, setRole] = useState<InvitedRole>('editor')
  const [invitation, setInvitation] = useState<Invitation>()
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } })
  const { run, isPending } = useHouseholdAction()
  if (invitation) return <InvitationCode invitation={invitation} />

  const handleInvite = handleSubmit(({ name }) => {
    if (invited === undefined) return showToast(t('sharing.invite.chooseWho'), { kind: 'info' })
    run(async () => {
      if (needsName) await renameFounder(household, name.trim())
      setInvitation(await invite(household, { role, personId: invited === NEWCOMER ? undefined : invited }))
    })
  })

  return (
    <FormScreen
      footer={<Button size='large' label={t('sharing.invite.make')} loading={isPending} onPress={handleInvite} />}
    >
      <AlertCard
        tone={household.isOwn ? 'amber' : 'blue'}
        icon='eye-outline'
        title={t('sharing.invite.seenTitle')}
        message={t(household.isOwn ? 'sharing.invite.seenInOwn' : 'sharing.invite.seen')}
        actions={
          household.isOwn ? [{ label: t('sharing.make.title'), onPress: () => navigate('NewHousehold') }] : undefined
        }
      />
      {needsName && <YourNameField control={control} />}
      {candidates.length > 0 && (
        <>
          <SectionTitle title={t('sharing.invite.who')} />
          <ChoiceCards
            label={t('sharing.invite.who')}
            options={[
              ...candidates.map(({ id, label }) => ({ value: id, label, hint: t('sharing.invite.known') })),
              { value: NEWCOMER, label: t('sharing.invite.newcomer') },
            ]}
            value={invited}
            onChange={setInvited}
          />
        </>
      )}
      <SectionTitle title={t('sharing.invite.role')} />
      <ChoiceCards
        label={t('sharing.invite.role')}
        options={invitedRoleSchema.options.map(value => ({
          value,
          label: t(`sharing.roles.${value}.title`),
          hint: t(`sharing.roles.${value}.hint`),
        }))}
        value={role}
        onChange={setRole}
      />
    </FormScreen>
  )
}

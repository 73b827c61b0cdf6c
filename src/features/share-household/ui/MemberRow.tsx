import { FOUNDER, type Member } from '@sklyanka/core'
import { useHouseholdAction } from '@/entities/household'
import { personLabel, personName, usePeople } from '@/entities/person'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { ActionSheet, confirm, MenuRow, type SheetAction, useSheet } from '@/shared/ui'
import { changeRole, removeMember, renameFounder } from '../model/changes'
import { NameSheet } from './NameSheet'

const ROLE_ICONS = { owner: 'crown-outline', editor: 'pencil-outline', viewer: 'eye-outline' } as const

function useMemberActions({ userId, role }: Member, name: string): SheetAction[] {
  const t = useT()
  const household = useHousehold()
  const { run } = useHouseholdAction()
  const otherRole = role === 'viewer' ? 'editor' : 'viewer'

  const asking = (what: 'handOver' | 'remove', action: () => Promise<unknown>) => ({
    label: t(`sharing.${what}.title`),
    async onPress() {
      const agreed = await confirm({
        title: t(`sharing.${what}.question`, { name }),
        message: t(`sharing.${what}.consequence`),
        confirmLabel: t(`sharing.${what}.title`),
        destructive: what === 'remove',
      })
      if (agreed) run(action)
    },
  })
  const handOver = { icon: ROLE_ICONS.owner, ...asking('handOver', () => changeRole(household, userId, 'owner')) }

  return [
    {
      icon: ROLE_ICONS[otherRole],
      label: t(`sharing.roles.${otherRole}.make`),
      hint: t(`sharing.roles.${otherRole}.hint`),
      onPress: () => run(() => changeRole(household, userId, otherRole)),
    },
    ...(household.isOwn ? [] : [handOver]),
    { icon: 'account-remove-outline', tone: 'red', ...asking('remove', () => removeMember(household, userId)) },
  ]
}

export function MemberRow({ member }: { member: Member }) {
  const t = useT()
  const household = useHousehold()
  const sheet = useSheet()
  usePeople()
  const { userId, personId, role } = member
  const [label, name] = [personLabel(household, personId), personName(household, personId)]
  const actions = useMemberActions(member, label)
  const isMe = userId === household.account.id
  // Any other member's name is that of their person, which the People screen changes.
  const canOpen = isMe ? personId === FOUNDER : household.membership?.role === 'owner'

  return (
    <>
      <MenuRow
        icon={ROLE_ICONS[role]}
        title={isMe && name ? t('sharing.you', { name }) : label}
        hint={t(`sharing.roles.${role}.title`)}
        onPress={canOpen ? sheet.open : undefined}
      />
      {isMe ? (
        <NameSheet
          label={t('sharing.yourName')}
          name={name}
          onSave={typed => renameFounder(household, typed)}
          {...sheet.props}
        />
      ) : (
        <ActionSheet title={label} actions={actions} {...sheet.props} />
      )}
    </>
  )
}

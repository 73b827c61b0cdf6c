import type { Membership } from '@sklyanka/core'
import { householdLabel, useHouseholdAction } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold } from '@/shared/records'
import {
  AlertCard,
  Button,
  Card,
  IconButton,
  IconCircle,
  Row,
  RowGroup,
  RowLabel,
  useLargeText,
  useSheet,
} from '@/shared/ui'
import { renameHousehold, withdrawInvitations } from '../model/changes'
import { MemberRow } from './MemberRow'
import { NameSheet } from './NameSheet'

export function Members({ membership }: { membership: Membership }) {
  const t = useT()
  const household = useHousehold()
  const sheet = useSheet()
  const isLargeText = useLargeText()
  const { run } = useHouseholdAction()
  const { name, role, members, openInvitations } = membership
  const isOwner = role === 'owner'

  return (
    <>
      <Card>
        <Row gap='md'>
          {!isLargeText && <IconCircle solid icon='account-group-outline' size={48} />}
          <RowLabel title={householdLabel(household)} hint={t(`sharing.roles.${role}.yours`)} />
          {isOwner && <IconButton icon='pencil-outline' label={t('sharing.rename')} onPress={sheet.open} />}
        </Row>
      </Card>
      <NameSheet
        label={t('sharing.name')}
        name={name}
        onSave={typed => renameHousehold(household, typed)}
        {...sheet.props}
      />
      <RowGroup title={t('sharing.members')}>
        {members.map(member => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </RowGroup>
      {openInvitations > 0 && (
        <AlertCard
          tone='blue'
          icon='ticket-outline'
          title={t('sharing.invite.open', { count: openInvitations })}
          actions={
            isOwner
              ? [{ label: t('sharing.invite.withdraw'), onPress: () => run(() => withdrawInvitations(household)) }]
              : undefined
          }
        />
      )}
      {isOwner && (
        <Button icon='account-plus-outline' label={t('sharing.invite.action')} onPress={() => navigate('Invite')} />
      )}
    </>
  )
}

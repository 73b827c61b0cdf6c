import { findMember, type Invitation, invitationQrText, printedInvitationCode } from '@sklyanka/core'
import { useState } from 'react'
import { personName, usePeople } from '@/entities/person'
import { logFailure } from '@/shared/events'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useHousehold, useMembership } from '@/shared/records'
import { shareText } from '@/shared/sharing'
import { Button, Card, EmptyState, QrCode, Screen, Stack, Text } from '@/shared/ui'

export function InvitationCode({ invitation }: { invitation: Invitation }) {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const household = useHousehold()
  const membership = useMembership()
  const [before] = useState(membership)
  usePeople()
  const newcomer = membership?.members.find(({ userId }) => before && !findMember(before, userId))
  const name = newcomer && personName(household, newcomer.personId)
  const code = printedInvitationCode(invitation.code)
  const handleSend = () => shareText(t('sharing.invite.message', { code })).catch(logFailure)

  if (name && membership?.openInvitations === 0)
    return (
      <Screen>
        <EmptyState
          picture='family'
          title={t('sharing.invite.joined', { name })}
          hint={t('sharing.invite.joinedHint')}
          action={{ label: t('common.continue'), onPress: () => navigation.popTo('Sharing') }}
        />
      </Screen>
    )

  return (
    <Screen
      footer={
        <Button size='large' icon='share-variant-outline' label={t('sharing.invite.send')} onPress={handleSend} />
      }
    >
      <Card>
        <Stack align='center'>
          <QrCode text={invitationQrText(invitation.code)} label={t('sharing.invite.qr')} size={220} />
          <Text selectable variant='title' centered maxFontSizeMultiplier={1.2}>
            {code}
          </Text>
          <Text variant='small' tone='secondary' centered>
            {t('sharing.invite.validUntil', { when: format.dateTime(invitation.expiresAt) })}
          </Text>
        </Stack>
      </Card>
      <Text>{t('sharing.invite.how')}</Text>
    </Screen>
  )
}

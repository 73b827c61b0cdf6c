import { type Acceptance, invitationPreviewSchema, membershipSchema } from '@sklyanka/core'
import { api } from '@/shared/api'
import type { Account } from '@/shared/session'

export async function previewInvitation({ id: senderId }: Account, code: string) {
  const { data } = await api.post('/invitations/preview', { code }, { senderId })
  return { ...invitationPreviewSchema.parse(data), code }
}

export async function acceptInvitation(account: Account, acceptance: Acceptance) {
  const { data } = await api.post('/invitations/accept', acceptance, { senderId: account.id })
  const household = await account.addHousehold(membershipSchema.parse(data).id)
  await household.syncNow()
  return household
}

import {
  type InvitationRequest,
  invitationSchema,
  membershipSchema,
  type NewHousehold,
  type Role,
  unusedTint,
} from '@sklyanka/core'
import { askAboutHousehold } from '@/entities/household'
import { api } from '@/shared/api'
import { type Household, newId } from '@/shared/records'
import { type Account, syncProfile, updateProfile } from '@/shared/session'

/** It can be repeated with the same `requestId`, and then makes no second one. */
export async function makeHousehold(account: Account, request: NewHousehold, personName?: string) {
  const { id } = membershipSchema.parse((await api.post('/households', request, { senderId: account.id })).data)
  const household = await account.addHousehold(id)
  if (!(await household.syncNow())) throw new Error('The new household could not be fetched')
  if (personName && household.getRecords('people').length === 0)
    await household.saveRecord('people', { id: newId(), name: personName, tint: unusedTint([]) })
  return household
}

/** After a restore from an older backup, this phone may hold the only copy. */
export async function remakeHousehold(lost: Household) {
  const { account, id, membership } = lost
  const next = await makeHousehold(account, { requestId: id, name: membership?.name, personId: membership?.personId })
  await next.takeOver(lost)
  await account.showHousehold(next.id)
  await account.removeHousehold(id)
}

export const renameHousehold = (household: Household, name: string) =>
  askAboutHousehold(household, { method: 'put', data: { name } })

export async function renameFounder(household: Household, displayName: string) {
  await updateProfile({ displayName })
  await syncProfile()
  await household.syncNow()
}

export async function invite(household: Household, data: InvitationRequest) {
  // The server must have the person who is invited.
  await household.syncNow()
  return invitationSchema.parse(
    (await askAboutHousehold(household, { method: 'post', url: '/invitations', data })).data,
  )
}

export const withdrawInvitations = (household: Household) =>
  askAboutHousehold(household, { method: 'delete', url: '/invitations' })

export const changeRole = (household: Household, userId: string, role: Role) =>
  askAboutHousehold(household, { method: 'put', url: `/members/${userId}`, data: { role } })

/** For someone who leaves, the sync that follows clears the household from the phone. */
export const removeMember = (household: Household, userId: string) =>
  askAboutHousehold(household, { method: 'delete', url: `/members/${userId}` })

export const eraseHousehold = (household: Household) => askAboutHousehold(household, { method: 'delete' })

import type { InvitationRequest, Membership } from '@sklyanka/core'

interface Client {
  post(path: string, body?: unknown): Promise<{ body: Membership & { code: string; error?: { code: string } } }>
}

/** Has the owner invite someone, who accepts. An account's own household has the account's id. */
export async function joinHousehold(
  owner: Client,
  householdId: string,
  guest: Client,
  { name, ...invitation }: Partial<InvitationRequest> & { name?: string } = {},
): Promise<Membership> {
  const invited = await owner.post(`/households/${householdId}/invitations`, { role: 'editor', ...invitation })
  const { body } = await guest.post('/invitations/accept', { code: invited.body.code, name })
  if (body.error) throw new Error(invited.body.error?.code ?? body.error.code)
  return body
}

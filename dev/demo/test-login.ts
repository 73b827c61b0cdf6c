import { CONSENT_VERSION, type Invitation, type SignInReply } from '@sklyanka/core'
import axios from 'axios'
import type { Inbox } from '../inbox'
import type { PartnerClient } from '../partner-simulator'
import { settleHousehold } from '../sample-data/household'

export const LOGIN = 'demo@example.com'
export const SECOND_LOGIN = 'demo2@example.com'

async function signIn(baseURL: string, inbox: Inbox, address: string, displayName: string) {
  const api = axios.create({ baseURL, proxy: false })
  await api.post('/auth/code', { address })
  const { data } = await api.post<SignInReply>('/auth/verify', { address, code: inbox.codeFor(address) })
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`
  await api.put('/me/consent', { version: CONSENT_VERSION })
  await api.put('/me', { displayName })
  return { api, ...data }
}

export async function fillTestLogin(serverUrl: string, inbox: Inbox, partner: PartnerClient) {
  const { api, accessToken, user } = await signIn(serverUrl, inbox, LOGIN, 'Анна')
  const moment = { now: Date.now(), zone: Intl.DateTimeFormat().resolvedOptions().timeZone }
  await settleHousehold({ serverUrl, accessToken }, partner, moment)

  const { data: invitation } = await api.post<Invitation>(`/households/${user.id}/invitations`, { role: 'editor' })
  const member = await signIn(serverUrl, inbox, SECOND_LOGIN, 'Борис')
  await member.api.post('/invitations/accept', invitation)
}

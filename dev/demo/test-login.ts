import { CONSENT_VERSION, type SignInReply } from '@sklyanka/core'
import axios from 'axios'
import type { Inbox } from '../inbox'
import type { PartnerClient } from '../partner-simulator'
import { settleHousehold } from '../sample-data/household'

export const LOGIN = 'demo@example.com'

export async function fillTestLogin(serverUrl: string, inbox: Inbox, partner: PartnerClient) {
  const api = axios.create({ baseURL: serverUrl, proxy: false })
  await api.post('/auth/code', { address: LOGIN })
  const { data } = await api.post<SignInReply>('/auth/verify', { address: LOGIN, code: inbox.codeFor(LOGIN) })
  await api.put(
    '/me/consent',
    { version: CONSENT_VERSION },
    { headers: { Authorization: `Bearer ${data.accessToken}` } },
  )
  const moment = { now: Date.now(), zone: Intl.DateTimeFormat().resolvedOptions().timeZone }
  await settleHousehold({ serverUrl, accessToken: data.accessToken }, partner, moment)
}

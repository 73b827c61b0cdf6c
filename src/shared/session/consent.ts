import { CONSENT_VERSION, hasConsented, userSchema } from '@sklyanka/core'
import { CanceledError, type InternalAxiosRequestConfig } from 'axios'
import { noop, pick } from 'es-toolkit'
import { api } from '../api'
import { logFailure } from '../events'
import { loginRenewed, type SessionState, useSession } from './state'

const isLacking = ({ user, agreed }: SessionState) =>
  !!user && !hasConsented(user) && !(agreed?.id === user.id && hasConsented(agreed))

/** Someone is signed in who has not yet agreed to the processing of their health data. */
export const needsConsent = () => isLacking(useSession.getState())
export const useNeedsConsent = () => useSession(isLacking)

async function takeConsentFrom({ data }: { data: unknown }) {
  const agreed = pick(userSchema.parse(data), ['id', 'consentVersion', 'consentedAt'])
  if (!hasConsented(agreed)) return
  await useSession.save(({ user }) => (user?.id === agreed.id ? { agreed, user: { ...user, ...agreed } } : {}))
}

/** It counts only once the server has stored it. */
export const giveConsent = async () => takeConsentFrom(await api.put('/me/consent', { version: CONSENT_VERSION }))

/** The person may have agreed on another phone. */
export const refreshConsent = async () => takeConsentFrom(await api.get('/me'))

const OWN_ACCOUNT = /^\/(me|auth)\b/

/** Before the consent nothing is sent to the account, and requests that are open to guests go without a token. */
function holdUntilConsent(request: InternalAxiosRequestConfig) {
  if (!needsConsent() || OWN_ACCOUNT.test(request.url ?? '')) return request
  if (request.senderId && request.data) throw new CanceledError('The person has not given their consent')
  return { ...request, anonymous: !request.senderId }
}

/** Call it after `authorizeRequests`: axios runs the last request interceptor first. */
export function guardConsent() {
  api.interceptors.request.use(holdUntilConsent)
  useSession.subscribe((state, previous) => {
    const { user } = state
    if (!user || isLacking(state)) return
    if (isLacking(previous)) loginRenewed.emit().catch(logFailure)
    // The server no longer has what the person agreed to on this phone, as after a restore.
    if (user !== previous.user && !hasConsented(user)) giveConsent().catch(noop)
  })
}

const questionFor = ({ user }: SessionState) => `${user?.id} ${CONSENT_VERSION}`

/** The question opens by itself once. After that a notice leads to it. */
export const useShouldAskConsent = () =>
  useSession(state => isLacking(state) && state.consentAsked !== questionFor(state))
export const noteConsentAsked = () => useSession.setState(state => ({ consentAsked: questionFor(state) }))

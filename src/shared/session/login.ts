import { codeReplySchema, signInReplySchema } from '@sklyanka/core'
import { api, apiErrorOf } from '../api'
import { logFailure } from '../events'
import type { Account, Services } from './account'
import { authorizeRequests } from './authorize'
import { guardConsent } from './consent'
import { createAccount, currentAccount, setServices, switchAccount } from './current-account'
import { replaceAccount } from './hand-over'
import { clearTokens, readTokens, storeTokens } from './keychain'
import { getUser, loginRenewed, useSession } from './state'
import { finishWipe, wipeLocalData } from './wipe'

const SIGN_OUT_TIMEOUT_MS = 4000

let launching: Promise<void> | undefined

export async function requestSignInCode(address: string, language: string) {
  const { data } = await api.post(
    '/auth/code',
    { address },
    { anonymous: true, headers: { 'Accept-Language': language } },
  )
  return codeReplySchema.parse(data)
}

/** A guest who signs in keeps their screens, and so also their cached replies. */
async function loadAccountAfter(open: Account, userId: string) {
  const next = await createAccount(userId, open.isGuest ? open.queryClient : undefined)
  await next.load()
  if (open.isGuest) await next.takeOver(open).catch(logFailure)
  return next
}

export async function signInWithCode(address: string, code: string, requestId?: string) {
  await launching
  const former = getUser()
  // A server restored from an older backup uses this to give the account its old id, which the phone's records carry.
  const formerRefreshToken = former && (await readTokens(former.id).catch(logFailure))?.refreshToken
  const { data } = await api.post('/auth/verify', { address, code, requestId, formerRefreshToken }, { anonymous: true })
  const { user, ...tokens } = signInReplySchema.parse(data)
  await finishWipe().catch(logFailure)
  const open = await currentAccount()

  if (open.id === user.id) {
    await storeTokens(user.id, tokens)
    await useSession.save(({ unsentProfile }) => ({ user: { ...user, ...unsentProfile }, lapsed: undefined }))
    loginRenewed.emit().catch(logFailure)
    return
  }
  const next = await loadAccountAfter(open, user.id)
  if (getUser()?.authId === user.authId) await replaceAccount(open, next, formerRefreshToken)
  await storeTokens(user.id, tokens)
  await switchAccount(next, { user, unsentProfile: undefined, lapsed: undefined, wiping: undefined })
}

/** Clears the phone even when the server cannot be told: the tokens are then gone from the one place that held them. */
export async function endLogin() {
  const user = getUser()
  if (!user) return
  await api.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined)
  await wipeLocalData(user.id)
}

export async function deleteAccount() {
  const user = getUser()
  if (!user) return
  try {
    await api.delete('/me', { senderId: user.id })
  } catch (error) {
    if (apiErrorOf(error)?.code !== 'account_deleted') throw error
  }
  await wipeLocalData(user.id)
}

async function tidyAtLaunch({ isGuest }: Account) {
  // The iOS keychain outlives an uninstall.
  if (isGuest) await Promise.all([clearTokens(), finishWipe()])
}

/** Opens the account of whoever is signed in. It, each later one and their households run these services. */
export function startSession(services: Partial<Services> = {}) {
  setServices({ account: [], household: [], ...services })
  authorizeRequests()
  guardConsent()
  launching = currentAccount().then(tidyAtLaunch).catch(logFailure)
}

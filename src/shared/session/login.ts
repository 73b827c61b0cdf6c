import { signInReplySchema } from '@sklyanka/core'
import { api, apiErrorOf, onReconnect } from '../api'
import { onForeground } from '../clock'
import { logFailure } from '../events'
import { findStorageOwnerWith, setStorageOwner } from '../storage'
import { authorizeRequests } from './authorize'
import { replaceAccount } from './hand-over'
import { clearTokens, readTokens, storeTokens } from './keychain'
import { syncProfile } from './profile'
import { getUser, sessionReady, useSession } from './state'
import { finishWipe, wipeLocalData } from './wipe'

const SIGN_OUT_TIMEOUT_MS = 4000

export async function requestSignInCode(address: string, language: string) {
  await api.post('/auth/code', { address }, { anonymous: true, headers: { 'Accept-Language': language } })
}

export async function signInWithCode(address: string, code: string) {
  const former = getUser()
  // A server restored from an older backup uses this to give the account its old id, which the phone's records carry.
  const formerRefreshToken = former && (await readTokens(former.id).catch(logFailure))?.refreshToken
  const { data } = await api.post('/auth/verify', { address, code, formerRefreshToken }, { anonymous: true })
  const { user, ...tokens } = signInReplySchema.parse(data)
  if (former?.authId === user.authId && former.id !== user.id)
    await replaceAccount({ formerId: former.id, userId: user.id }, formerRefreshToken)
  await finishWipe().catch(logFailure)
  await storeTokens(user.id, tokens)
  await setStorageOwner(user.id)
  await useSession.save(previous => {
    const unsentProfile = previous.user?.id === user.id ? previous.unsentProfile : undefined
    return { user: { ...user, ...unsentProfile }, unsentProfile, lapsed: undefined, wiping: undefined }
  })
  void syncProfile()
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
    await api.delete('/me')
  } catch (error) {
    if (apiErrorOf(error)?.code !== 'account_deleted') throw error
  }
  await wipeLocalData(user.id)
}

/** Reads who is signed in and opens their stores. It can be repeated after a failure. */
export async function restoreSession() {
  await sessionReady()
  await setStorageOwner(getUser()?.id)
}

async function tidyAtLaunch() {
  if (getUser()) return syncProfile()
  // The iOS keychain outlives an uninstall.
  await Promise.all([clearTokens(), finishWipe()])
}

export function startSession() {
  findStorageOwnerWith(restoreSession)
  authorizeRequests()
  onForeground(syncProfile)
  onReconnect(syncProfile)
  restoreSession().then(tidyAtLaunch).catch(logFailure)
}

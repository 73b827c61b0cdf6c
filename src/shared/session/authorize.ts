import { isTokenDueForRenewal, type TokenPair, tokenPairSchema } from '@sklyanka/core'
import { type InternalAxiosRequestConfig, isAxiosError } from 'axios'
import { attemptAsync } from 'es-toolkit'
import { api, apiErrorOf } from '../api'
import { logFailure } from '../events'
import { areInUse, readTokens, storeTokens } from './keychain'
import { getUser, isLoginLapsed, useSession } from './state'
import { wipeLocalData } from './wipe'

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent with no bearer token. */
    anonymous?: boolean
    /** Whose request it is. It then never goes out under another user's token, nor under one about to expire. */
    senderId?: string
    repeated?: boolean
  }
}

const bearer = (tokens: TokenPair) => `Bearer ${tokens.accessToken}`
const isCurrent = (userId: string) => getUser()?.id === userId

async function addBearer(request: InternalAxiosRequestConfig) {
  if (request.anonymous) return request
  // Routes that are open to guests take any token, so a pack check never waits for a renewal.
  if (request.senderId) await renewIfDue(request.senderId)
  request.senderId ??= getUser()?.id
  if (!request.senderId || isLoginLapsed()) return request
  // A pack can still be checked while the keychain is unreadable.
  const tokens = await readTokens(request.senderId).catch(logFailure)
  if (tokens) request.headers.Authorization = bearer(tokens)
  return request
}

const lapse = () => useSession.save({ lapsed: true })

async function renewTokens(userId: string, staleHeader: unknown) {
  const [keychainFailure, tokens] = await attemptAsync(() => readTokens(userId))
  // The request then fails with 401, so the Sync screen offers a sign-in, which replaces an item that can no longer be decrypted.
  if (keychainFailure) return
  if (!tokens) return lapse()
  if (bearer(tokens) !== staleHeader) return
  const { refreshToken, requestId } = tokens
  const isSameLogin = () => isCurrent(userId) && areInUse(tokens)
  try {
    const { data } = await api.post('/auth/refresh', { refreshToken, requestId }, { anonymous: true })
    if (isSameLogin()) await storeTokens(userId, tokenPairSchema.parse(data))
  } catch (error) {
    const refusal = apiErrorOf(error)
    if (refusal?.status !== 401 || !isSameLogin()) throw error
    await (refusal.code === 'account_deleted' ? wipeLocalData(userId) : lapse())
  }
}

let renewal: Promise<void> | undefined

const renewOnce = (userId: string, staleHeader: unknown) =>
  (renewal ??= renewTokens(userId, staleHeader).finally(() => (renewal = undefined)))

async function renewIfDue(userId: string) {
  if (!isCurrent(userId) || isLoginLapsed()) return
  const [, tokens] = await attemptAsync(() => readTokens(userId))
  if (tokens && isTokenDueForRenewal(tokens.receivedAt, Date.now())) await renewOnce(userId, bearer(tokens))
}

async function repeatWithNewTokens(error: unknown) {
  const refusal = apiErrorOf(error)
  const request = isAxiosError(error) ? error.config : undefined
  const userId = request?.senderId
  if (refusal?.status !== 401 || !userId || !isCurrent(userId) || isLoginLapsed()) throw error
  if (refusal.code === 'account_deleted') await wipeLocalData(userId)
  if (request.repeated || !isCurrent(userId)) throw error

  await renewOnce(userId, request.headers.Authorization)
  request.headers.delete('Authorization')
  return api.request({ ...request, repeated: true })
}

export function authorizeRequests() {
  api.interceptors.request.use(addBearer)
  api.interceptors.response.use(undefined, repeatWithNewTokens)
}

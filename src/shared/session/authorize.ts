import { type TokenPair, tokenPairSchema } from '@sklyanka/core'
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
    /** Whose request it is, so that a repeat never goes out under another user's token. */
    senderId?: string
    repeated?: boolean
  }
}

const bearer = (tokens: TokenPair) => `Bearer ${tokens.accessToken}`
const isCurrent = (userId: string) => getUser()?.id === userId

async function addBearer(request: InternalAxiosRequestConfig) {
  if (request.anonymous) return request
  request.senderId ??= getUser()?.id
  if (!request.senderId || isLoginLapsed()) return request
  // A pack can still be checked while the keychain is unreadable.
  const tokens = await readTokens(request.senderId).catch(logFailure)
  if (tokens) request.headers.Authorization = bearer(tokens)
  return request
}

const lapse = () => useSession.save({ lapsed: true })

async function renewTokens(userId: string, refusedHeader: unknown) {
  const [keychainFailure, tokens] = await attemptAsync(() => readTokens(userId))
  // The 401 then stands, so the Sync screen offers a sign-in, which replaces an item that can no longer be decrypted.
  if (keychainFailure) return
  if (!tokens) return lapse()
  if (bearer(tokens) !== refusedHeader) return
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

async function repeatWithNewTokens(error: unknown) {
  const refusal = apiErrorOf(error)
  const request = isAxiosError(error) ? error.config : undefined
  const userId = request?.senderId
  if (refusal?.status !== 401 || !userId || !isCurrent(userId) || isLoginLapsed()) throw error
  if (refusal.code === 'account_deleted') await wipeLocalData(userId)
  if (request.repeated || !isCurrent(userId)) throw error

  await (renewal ??= renewTokens(userId, request.headers.Authorization).finally(() => (renewal = undefined)))
  request.headers.delete('Authorization')
  return api.request({ ...request, repeated: true })
}

export function authorizeRequests() {
  api.interceptors.request.use(addBearer)
  api.interceptors.response.use(undefined, repeatWithNewTokens)
}

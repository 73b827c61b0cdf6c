import { refreshRequestSchema, type TokenPair, tokenPairSchema } from '@sklyanka/core'
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'
import uuid from 'react-native-uuid'
import { z } from 'zod'
import { logFailure } from '../events'

const keptTokensSchema = tokenPairSchema.extend({ ...refreshRequestSchema.shape, receivedAt: z.number().default(0) })
type KeptTokens = z.infer<typeof keptTokensSchema>

const service = 'ru.sklyanka.app.tokens'
let held: { userId: string; tokens: KeptTokens; unsaved?: boolean } | undefined

/** Tokens that the keychain would not take still work from memory, and are offered to it again at each use. */
async function saveHeld() {
  const item = held
  if (!item?.unsaved) return
  item.unsaved = false
  // Background work runs while the phone is locked.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  await setGenericPassword(item.userId, JSON.stringify(item.tokens), { service, accessible }).catch(error => {
    logFailure(error)
    item.unsaved = true
  })
}

/** Rejects when the keychain cannot be read, which is not the same as holding no tokens. */
export async function readTokens(userId: string): Promise<KeptTokens | undefined> {
  await saveHeld()
  if (!held) {
    const item = await getGenericPassword({ service })
    if (item) held ??= { userId: item.username, tokens: keptTokensSchema.parse(JSON.parse(item.password)) }
  }
  return held?.userId === userId ? held.tokens : undefined
}

/** False once a sign-out or another sign-in has replaced them. */
export const areInUse = (tokens: KeptTokens) => held?.tokens === tokens

export async function storeTokens(userId: string, pair: TokenPair) {
  held = { userId, tokens: { ...pair, requestId: uuid.v4(), receivedAt: Date.now() }, unsaved: true }
  await saveHeld()
}

export async function clearTokens() {
  await resetGenericPassword({ service }).finally(() => (held = undefined))
}

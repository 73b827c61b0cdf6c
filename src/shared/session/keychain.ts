import { type TokenPair, tokenPairSchema } from '@sklyanka/core'
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

const service = 'ru.sklyanka.app.tokens'
let held: { userId: string; tokens: TokenPair } | undefined

/** Rejects when the keychain cannot be read, which is not the same as holding no tokens. */
export async function readTokens(userId: string): Promise<TokenPair | undefined> {
  if (!held) {
    const item = await getGenericPassword({ service })
    if (item) held ??= { userId: item.username, tokens: tokenPairSchema.parse(JSON.parse(item.password)) }
  }
  return held?.userId === userId ? held.tokens : undefined
}

export async function storeTokens(userId: string, tokens: TokenPair) {
  held = { userId, tokens }
  // Background work runs while the phone is locked.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  await setGenericPassword(userId, JSON.stringify(tokens), { service, accessible })
}

export async function clearTokens() {
  await resetGenericPassword({ service })
  held = undefined
}

import { packKey, type WatchedPack } from '@sklyanka/core'
import { AppState } from 'react-native'
import { type Account, perAccount } from '@/shared/session'
import { getCheck } from './checks'

const screenOf = perAccount((): { checkId?: string } => ({}))

/** While a check is on the screen, its answer needs no notification. Gives the function that ends this. */
export function markCheckOnScreen(account: Account, id: string) {
  const screen = screenOf(account)
  screen.checkId = id
  return () => {
    if (screen.checkId === id) screen.checkId = undefined
  }
}

export function isPackOnScreen(account: Account, pack: WatchedPack): boolean {
  const check = getCheck(account, screenOf(account).checkId ?? '')
  return !!check && packKey(check) === packKey(pack) && AppState.currentState === 'active'
}

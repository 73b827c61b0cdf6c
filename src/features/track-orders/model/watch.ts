import { useFocusEffect } from '@react-navigation/native'
import { HOUR_MS, isOrderOpen } from '@sklyanka/core'
import { useCallback } from 'react'
import { AppState } from 'react-native'
import { cartOf } from '@/entities/cart'
import { onOrdersReceived, ordersOf, refreshOrders } from '@/entities/order'
import { onReconnect } from '@/shared/api'
import { onBackgroundRun } from '@/shared/background'
import { isAppInSight, onForeground } from '@/shared/clock'
import { oneAtATime } from '@/shared/events'
import { type Account, type AccountService, onUserChange, useAccount } from '@/shared/session'
import { tellOrderNews } from './tell-news'

const ANYWHERE_IN_APP_MS = 30_000
const WHILE_WATCHED_MS = 5000
/** With no order under way, the list can only bring one that was placed on another phone, which tells of it itself. */
const WITH_NOTHING_OPEN_MS = 12 * HOUR_MS

const hasOpenOrders = (account: Account) =>
  ordersOf(account)
    .getState()
    .orders.some(order => isOrderOpen(order.state))

function mayHaveNews(account: Account) {
  const { listedAt } = ordersOf(account).getState()
  const isOld = !listedAt || Math.abs(Date.now() - Date.parse(listedAt)) >= WITH_NOTHING_OPEN_MS
  return isOld || hasOpenOrders(account) || cartOf(account).getState().isInDoubt
}

/** There is no push, so the phone asks. Returns the way to stop. */
function refreshEvery(account: Account, interval: number) {
  const timer = setInterval(
    () => AppState.currentState === 'active' && hasOpenOrders(account) && refreshOrders(account),
    interval,
  )
  return () => clearInterval(timer)
}

export const orderWatch: AccountService = {
  start(account) {
    const refresh = () => mayHaveNews(account) && refreshOrders(account)
    const tell = oneAtATime(() => tellOrderNews(account))
    let stopAsking: (() => void) | undefined

    function askWhileOpen() {
      stopAsking?.()
      stopAsking = hasOpenOrders(account) ? refreshEvery(account, ANYWHERE_IN_APP_MS) : undefined
    }

    askWhileOpen()
    if (isAppInSight()) void refresh()
    return [
      ...[onUserChange, onForeground, onReconnect, onBackgroundRun].map(on => on(refresh)),
      onOrdersReceived(account, tell),
      ordersOf(account).subscribe(askWhileOpen),
      () => stopAsking?.(),
    ]
  },
}

/** For the screen on which a person waits for the pharmacy's answer. */
export function useLiveOrders() {
  const account = useAccount()
  useFocusEffect(
    useCallback(() => {
      void refreshOrders(account)
      return refreshEvery(account, WHILE_WATCHED_MS)
    }, [account]),
  )
}

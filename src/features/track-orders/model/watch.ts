import { useFocusEffect } from '@react-navigation/native'
import { isOrderOpen } from '@sklyanka/core'
import { useCallback } from 'react'
import { AppState } from 'react-native'
import { onOrdersReceived, refreshOrders, useOrders } from '@/entities/order'
import { onReconnect } from '@/shared/api'
import { onBackgroundTurn } from '@/shared/background'
import { onForeground } from '@/shared/clock'
import { onUserChange } from '@/shared/session'
import { tellOrderNews } from './tell-news'

const ANYWHERE_IN_APP_MS = 30_000
const WHILE_WATCHED_MS = 5000

const hasOpenOrders = () => useOrders.getState().orders.some(order => isOrderOpen(order.state))

/** There is no push, so the phone asks. Returns the way to stop. */
function refreshEvery(interval: number) {
  const timer = setInterval(() => AppState.currentState === 'active' && hasOpenOrders() && refreshOrders(), interval)
  return () => clearInterval(timer)
}

export function startOrderWatch() {
  for (const on of [onUserChange, onForeground, onReconnect, onBackgroundTurn]) on(refreshOrders)
  onOrdersReceived(tellOrderNews)

  let stop: (() => void) | undefined
  useOrders.subscribe(() => {
    stop?.()
    stop = hasOpenOrders() ? refreshEvery(ANYWHERE_IN_APP_MS) : undefined
  })
}

/** For the screen on which a person waits for the pharmacy's answer. */
export function useLiveOrders() {
  useFocusEffect(
    useCallback(() => {
      void refreshOrders()
      return refreshEvery(WHILE_WATCHED_MS)
    }, []),
  )
}

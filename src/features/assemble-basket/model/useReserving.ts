import {
  type Basket,
  basketLines,
  MAX_OPEN_ORDERS,
  MAX_OPEN_PACKS,
  type QuotedLine,
  type RequestedLine,
} from '@sklyanka/core'
import { omit } from 'es-toolkit'
import { useEffect, useRef, useState } from 'react'
import { cartOf } from '@/entities/cart'
import { logFailure } from '@/shared/events'
import { t } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { askNotificationPermission } from '@/shared/notifications'
import { needsConsent, useAccount } from '@/shared/session'
import { showToast, trySaving } from '@/shared/ui'
import { reserve } from './reserve'

/** The server quotes the lines in the order in which they were asked for. */
export interface ChangedQuote {
  asked: RequestedLine[]
  quote: QuotedLine[]
}

export function useReserving(onReserved: () => void) {
  const account = useAccount()
  const [isSending, setSending] = useState(false)
  const [changed, setChanged] = useState<ChangedQuote>()
  // Two quick taps can both come before the button is drawn as busy.
  const isBusy = useRef(false)

  // A refresh of the orders can settle a doubt by itself, and the packs then leave the cart before the person's eyes.
  useEffect(
    () =>
      cartOf(account).subscribe((cart, before) => {
        const isSettled = before.isInDoubt && cart.isInDoubt === false && !cart.requestId
        if (isSettled && !isBusy.current) showToast(t('orders.doubt.settled'))
      }),
    [account],
  )

  async function attempt(asked: RequestedLine[]) {
    const outcome = await reserve(account, asked)
    if (outcome.kind === 'changed') return setChanged({ asked, quote: outcome.quote })

    setChanged(undefined)
    const isPlaced = outcome.kind === 'reserved' || outcome.kind === 'reservedEarlier'
    showToast(t(`orders.outcomes.${outcome.kind}`, { orders: MAX_OPEN_ORDERS, packs: MAX_OPEN_PACKS }), {
      kind: isPlaced ? 'success' : 'error',
    })
    if (!isPlaced) return
    onReserved()
    askNotificationPermission().catch(logFailure)
  }

  async function send(basket: Basket) {
    if (isBusy.current) return
    if (needsConsent()) return navigate('SignIn')
    setSending((isBusy.current = true))
    await trySaving(() => attempt(basketLines(basket).map(line => omit(line, ['wantedId']))))
    setSending((isBusy.current = false))
  }

  return { send, isSending, changed, dismissChange: () => setChanged(undefined) }
}

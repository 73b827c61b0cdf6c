import { useCallback, useEffect, useState } from 'react'
import { startClock } from '@/shared/clock'
import { currentAccount, useOpenAccount } from '@/shared/session'
import { hideSplash } from '@/shared/splash'

/** Screens wait for what is stored on the phone, and never for the network. */
export function useStartUp() {
  const account = useOpenAccount()
  const [hasFailed, setHasFailed] = useState(false)
  const open = useCallback(() => void currentAccount().catch(() => setHasFailed(true)), [])
  const isSettled = !!account || hasFailed

  useEffect(startClock, [])
  useEffect(open, [open])
  useEffect(() => {
    if (isSettled) hideSplash()
  }, [isSettled])
  return { account, hasFailed: hasFailed && !account, retry: open }
}

import { useCallback, useEffect, useState } from 'react'
import { startClock } from '@/shared/clock'
import { recordsReady } from '@/shared/records'
import { restoreSession } from '@/shared/session'
import { hideSplash } from '@/shared/splash'
import { persistedStoresReady } from '@/shared/storage'

async function openStoredData() {
  await restoreSession()
  await Promise.all([persistedStoresReady(), recordsReady()])
}

/** Screens wait for what is stored on the phone, and never for the network. */
export function useStartUp() {
  const [phase, setPhase] = useState<'opening' | 'open' | 'failed'>('opening')
  const open = useCallback(() => {
    openStoredData().then(
      () => setPhase('open'),
      () => setPhase('failed'),
    )
  }, [])

  useEffect(startClock, [])
  useEffect(open, [open])
  useEffect(() => {
    if (phase !== 'opening') hideSplash()
  }, [phase])
  return { phase, retry: open }
}

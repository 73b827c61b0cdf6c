import { skipToken, useQuery } from '@tanstack/react-query'
import { type RefObject, useEffect, useState } from 'react'
import { useOnline } from '@/shared/api'
import type { PhotoCameraHandle } from '@/shared/camera'
import { useHasLasted } from '@/shared/clock'
import { logFailure } from '@/shared/events'
import { removePath, uriOfPath } from '@/shared/files'
import { fetchPrintReading } from '../api/print'
import { usePrintConsent } from './print-consent'
import { takeStill } from './still'

/** On Android a shot may never be answered. */
const SHOT_LIMIT_MS = 10_000

/** Takes a still at once if `isWanted`, has it read once the person agrees, and deletes it on unmounting or refusal. */
export function usePrintReading(camera: RefObject<PhotoCameraHandle | null>, isWanted: boolean) {
  const [hasConsent, setConsent] = usePrintConsent()
  const isRefused = hasConsent === false
  const canShoot = useOnline() && !isRefused
  const [shots, setShots] = useState(isWanted && canShoot ? 1 : 0)
  const shot = isRefused ? 0 : shots
  /** It has no `uri` if the shot failed. */
  const [still, setStill] = useState<{ uri?: string }>()

  useEffect(() => {
    if (!shot) return
    let isLatest = true
    const taking = takeStill(camera.current).catch(logFailure)
    void taking.then(path => isLatest && setStill({ uri: path && uriOfPath(path) }))
    return () => {
      isLatest = false
      setStill(undefined)
      taking.then(path => (path ? removePath(path) : undefined)).catch(logFailure)
    }
  }, [camera, shot])

  const uri = still?.uri
  // A refusal or a failure is no reading, and is not tried again: typing is quicker.
  const { data: reading } = useQuery({
    queryKey: ['print', uri],
    queryFn: uri && hasConsent ? ({ signal }) => fetchPrintReading(uri, signal).catch(() => null) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  })
  const isShotLost = useHasLasted(!still && shot, SHOT_LIMIT_MS)
  const isOver = reading !== undefined || isShotLost || (!!still && !uri)
  const progress = isOver ? 'over' : hasConsent ? 'reading' : 'asking'

  return {
    stage: shot ? progress : 'off',
    uri,
    reading: reading ?? undefined,
    canShoot,
    shoot: () => setShots(shots + 1),
    setConsent,
  } as const
}

export type PrintReader = ReturnType<typeof usePrintReading>

import { useEffect, useEffectEvent, useRef } from 'react'
import { AppState } from 'react-native'

const START_LIMIT_SECONDS = 8

/**
 * Calls `onFailure` unless the returned function is called in time. Give it to `onZoom`: the library has no event for
 * having started, nor on iOS for having found no camera, but it reports the zoom as soon as it has one.
 */
export function useCameraStart(onFailure: () => void) {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined)
  const fail = useEffectEvent(onFailure)

  useEffect(() => {
    let seconds = 0
    timer.current = setInterval(() => {
      seconds = AppState.currentState === 'active' ? seconds + 1 : 0
      if (seconds < START_LIMIT_SECONDS) return
      clearInterval(timer.current)
      fail()
    }, 1000)
    return () => clearInterval(timer.current)
  }, [])

  return () => clearInterval(timer.current)
}

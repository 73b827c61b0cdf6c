import { useCallback, useEffect, useState } from 'react'
import { onForeground } from '../clock'
import { logFailure } from '../events'
import {
  checkPermission,
  showSystemSettings,
  type PermissionKind,
  type PermissionState,
  requestPermission,
} from './permissions'

/**
 * Asks as the screen that needs the permission opens; `state` is undefined until the person answers. After a refusal,
 * `askAgain` repeats the question, or opens the system's settings when it can't be repeated.
 */
export function usePermission(kind: PermissionKind) {
  const [state, setState] = useState<PermissionState>()
  const ask = useCallback(() => requestPermission(kind).then(setState, () => setState('denied')), [kind])

  useEffect(() => {
    void ask()
    return onForeground(() => checkPermission(kind).then(now => now === 'granted' && setState(now), logFailure))
  }, [ask, kind])

  return { state, askAgain: () => (state === 'blocked' ? showSystemSettings().catch(logFailure) : ask()) }
}

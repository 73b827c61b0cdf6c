import { useEffect, useState } from 'react'

/** Whether `state` has been truthy, and the same, for so long. */
export function useHasLasted(state: unknown, ms: number) {
  const [lasting, setLasting] = useState<unknown>()
  useEffect(() => {
    if (!state) return
    const timer = setTimeout(() => setLasting(state), ms)
    return () => {
      clearTimeout(timer)
      setLasting(undefined)
    }
  }, [state, ms])
  return !!state && lasting === state
}

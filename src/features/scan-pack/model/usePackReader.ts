import { type PackCode, type PackCodeError, readPackCode } from '@sklyanka/core'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { SeenCode } from '@/shared/camera'
import { useToday } from '@/shared/clock'
import { playHaptic } from '@/shared/haptics'

/** A box has both codes, and the square one may hold the batch, so the striped one waits this long for it. */
const STRIPED_CODE_HOLD_MS = 700
const HINT_MS = 4000

interface Reading extends SeenCode {
  pack: PackCode
}

export type ScanHint = { error: PackCodeError } | { repeated: PackCode }

const isSameBox = (reading: Reading, last: Reading | undefined) =>
  reading.text === last?.text || (reading.striped && reading.pack.gtin === last?.pack.gtin)

/** Turns the camera's stream of codes into one pack each time the scanner is ready for one. */
export function usePackReader(isReady: boolean, onPack: (pack: PackCode) => void) {
  const today = useToday()
  const [best, setBest] = useState<Reading>()
  const [hint, setHint] = useState<ScanHint>()
  const lastGiven = useRef<Reading>(undefined)

  const give = useEffectEvent((reading: Reading) => {
    lastGiven.current = reading
    playHaptic('scanned')
    onPack(reading.pack)
  })

  useEffect(() => {
    if (!isReady) {
      setBest(undefined)
      setHint(undefined)
    }
    if (!isReady || !best) return
    const timer = setTimeout(() => give(best), best.striped ? STRIPED_CODE_HOLD_MS : 0)
    return () => clearTimeout(timer)
  }, [best, isReady])

  useEffect(() => {
    const timer = setTimeout(() => setHint(undefined), HINT_MS)
    return () => clearTimeout(timer)
  }, [hint])

  function handleCode(code: SeenCode) {
    if (!isReady) return
    const pack = readPackCode(code.text, today)
    if ('error' in pack) return setHint(pack)
    const reading = { ...code, pack }
    // Otherwise going back from a result, with the box still in hand, would open that result again.
    if (isSameBox(reading, lastGiven.current)) return setHint({ repeated: pack })
    setBest(held => (!held || (held.striped && !code.striped && held !== lastGiven.current) ? reading : held))
  }

  return { handleCode, hint: best ? undefined : hint, hasCode: !!best }
}

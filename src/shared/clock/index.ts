import { type Day, dayAt, MINUTE_MS, type Moment } from '@sklyanka/core'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { phoneTimeZone } from '../locale'

export { useHasLasted } from './useHasLasted'

export const currentMoment = (): Moment => ({ now: Date.now(), zone: phoneTimeZone() })

/** False in a process that a notification or a background run has started, until `onForeground` fires. */
export const isAppInSight = () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive'

export function onForeground(listener: () => unknown) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

const useClock = create<Moment>(currentMoment)

/** Changes on the minute and on return to the app. An action takes its time from `currentMoment` instead. */
export const useMoment = (): Moment => useClock()
export const useToday = (): Day => useClock(({ now, zone }) => dayAt(now, zone))

export function startClock() {
  let timer: ReturnType<typeof setTimeout>
  const tick = () => {
    clearTimeout(timer)
    useClock.setState(currentMoment())
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS))
  }
  tick()
  const stopListening = onForeground(tick)
  return () => {
    clearTimeout(timer)
    stopListening()
  }
}

export const onZoneChange = (listener: () => unknown) =>
  useClock.subscribe(({ zone }, previous) => {
    if (zone !== previous.zone) listener()
  })

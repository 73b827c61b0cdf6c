import { type DoseReminder, instantOf, type Moment } from '@sklyanka/core'
import { createPersistedStore } from '@/shared/storage'

/** `left` is the zone before, and when the app first ran outside it. */
const useZones = createPersistedStore<{ zone?: string; left?: Moment }>('reminder-zones', {})

export function rememberZone({ now, zone }: Moment) {
  const known = useZones.getState().zone
  if (known !== zone) useZones.setState({ zone, left: known ? { now, zone: known } : undefined })
}

/** True of a round whose time had come in the former zone, and that travel west brings round again. */
export function comesTwice({ day, time }: DoseReminder): boolean {
  const { zone, left } = useZones.getState()
  return !!zone && !!left && instantOf(day, time, left.zone) <= left.now && instantOf(day, time, zone) > left.now
}

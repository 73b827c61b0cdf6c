import { groupBy } from 'es-toolkit'
import { effectiveExpiry } from '../cabinet'
import type { CabinetItem } from '../records'
import { addDays, type Day, DAY_MS, instantOf, MINUTE_MS } from '../time'
import type { PlannedNotice } from './triggers'

const NOTICE_TIME = '10:00'
/** From the eighth day without use, Android lets a restricted app ring once a day. */
const IDLE_WARNING_DAY = 7

/**
 * One notice on the day that packs start to count as expiring, and one on the day that they count as expired. Packs
 * that may have been added too late for the first get it on the eve of their last day.
 */
export function expiryNotices(items: readonly CabinetItem[], warnDays: number, zone: string): PlannedNotice[] {
  const byLastDay = groupBy(items, item => effectiveExpiry(item) ?? '')
  return Object.entries(byLastDay).flatMap(([lastDay, packs]) => {
    if (!lastDay) return []
    const notice = (kind: 'expiring' | 'expired', daysAfter: number, about = packs): PlannedNotice => ({
      id: `${kind}/${lastDay}`,
      kind,
      at: instantOf(addDays(lastDay, daysAfter), NOTICE_TIME, zone),
      itemIds: about.map(({ id }) => id),
      lastDay,
    })
    const first = notice('expiring', -warnDays)
    const late = packs.filter(({ countedAt }) => Date.parse(countedAt) > first.at)
    const onTheEve = late.length > 0 ? [{ ...notice('expiring', -1, late), id: `expiring-late/${lastDay}` }] : []
    return [first, ...onTheEve, notice('expired', 1)]
  })
}

/** Warnings that the armed reminders run out. Both come at a dose's time of day, when the person is awake. */
export const stoppingNotices = (stopsAt: number): PlannedNotice[] =>
  stopsAt === Infinity
    ? []
    : [
        { id: 'stops-now', kind: 'stopsNow', at: stopsAt - MINUTE_MS, stopsAt },
        { id: 'stops-soon', kind: 'stopsSoon', at: stopsAt - 2 * DAY_MS + MINUTE_MS, stopsAt },
      ]

export const idleNotice = (lastOpenedOn: Day, zone: string): PlannedNotice => ({
  id: 'idle',
  kind: 'idle',
  at: instantOf(addDays(lastOpenedOn, IDLE_WARNING_DAY), NOTICE_TIME, zone),
})

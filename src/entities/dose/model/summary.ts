import { type TimelineEntry, timelineOn } from '@sklyanka/core'
import { useDeferredValue, useMemo } from 'react'
import { useMoment, useToday } from '@/shared/clock'
import { useDoseSources } from './sources'

export function summariseDay(entries: readonly TimelineEntry[]) {
  const counts = { pending: 0, taken: 0, skipped: 0, missed: 0 }
  for (const { dose } of entries) counts[dose.status] += 1
  return { ...counts, total: entries.length, next: entries.find(({ dose }) => dose.status === 'pending') }
}

/** Today's doses of the whole household, counted by status, and the next one to take. */
export function useTodaySummary() {
  // Home stays mounted behind Today, and must not hold up a tick there.
  const sources = useDeferredValue(useDoseSources())
  const today = useToday()
  const moment = useMoment()
  return useMemo(() => summariseDay(timelineOn(sources, today, moment)), [sources, today, moment])
}

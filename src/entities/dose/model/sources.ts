import type { DoseSources } from '@sklyanka/core'
import { useMemo } from 'react'
import { getRecentDoses, getRecords, useRecentDoses, useRecords } from '@/shared/records'

export const getDoseSources = (): DoseSources => ({
  schedules: getRecords('schedules'),
  doses: getRecentDoses(),
  items: getRecords('cabinet'),
})

export function useDoseSources(): DoseSources {
  const schedules = useRecords('schedules')
  const doses = useRecentDoses()
  const items = useRecords('cabinet')
  return useMemo(() => ({ schedules, doses, items }), [schedules, doses, items])
}

import type { DoseSources } from '@sklyanka/core'
import { useMemo } from 'react'
import { useRecentDoses, useRecords } from '@/shared/records'

export function useDoseSources(): DoseSources {
  const schedules = useRecords('schedules')
  const doses = useRecentDoses()
  const items = useRecords('cabinet')
  return useMemo(() => ({ schedules, doses, items }), [schedules, doses, items])
}

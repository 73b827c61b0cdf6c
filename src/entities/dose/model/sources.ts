import { type DoseIndex, type DoseSources, indexDoses } from '@sklyanka/core'
import { useMemo } from 'react'
import { useMoment } from '@/shared/clock'
import { useRecentDoses, useRecords } from '@/shared/records'

export function useDoseSources(): DoseSources {
  const schedules = useRecords('schedules')
  const doses = useRecentDoses()
  const items = useRecords('cabinet')
  return useMemo(() => ({ schedules, doses, items }), [schedules, doses, items])
}

export function useDoseIndex(): DoseIndex {
  const doses = useRecentDoses()
  const { zone } = useMoment()
  return useMemo(() => indexDoses(doses, zone), [doses, zone])
}

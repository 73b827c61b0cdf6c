import { type DoseIndex, type DoseSources, indexDoses } from '@sklyanka/core'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useMoment } from '@/shared/clock'
import { useHousehold, useRecentDoses, useRecords } from '@/shared/records'

export function useDoseSources(): DoseSources {
  const schedules = useRecords('schedules')
  const doses = useRecentDoses()
  const items = useRecords('cabinet')
  const household = useHousehold()
  const zones = useStore(
    household.view,
    useShallow(() => household.zones),
  )
  return useMemo(() => ({ schedules, doses, items, zones }), [schedules, doses, items, zones])
}

export function useDoseIndex(): DoseIndex {
  const doses = useRecentDoses()
  const { zone } = useMoment()
  return useMemo(() => indexDoses(doses, zone), [doses, zone])
}

import { useEffect } from 'react'
import { PillBoxWeek } from '@/features/fill-pill-box'
import { useHousehold } from '@/shared/records'

export function PillBoxScreen() {
  const household = useHousehold()
  // A box is filled for a week, so it should not miss a change that another phone has just made.
  useEffect(() => void household.syncNow(), [household])
  return <PillBoxWeek />
}

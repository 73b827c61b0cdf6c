import type { LimitSources } from '@sklyanka/core'
import { useMemo } from 'react'
import { type Household, useRecentDoses, useRecords } from '@/shared/records'

export const getLimitSources = (household: Household) => ({
  ...household.getDoseSources(),
  limits: household.getRecords('limits'),
})

export function useLimitSources(): LimitSources {
  const [doses, items, limits] = [useRecentDoses(), useRecords('cabinet'), useRecords('limits')]
  return useMemo(() => ({ doses, items, limits }), [doses, items, limits])
}

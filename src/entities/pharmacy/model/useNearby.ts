import { sellersAmong, withDistances } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useWhereabouts } from '@/entities/city'
import { pharmaciesQuery } from '../api/queries'

/** Every pharmacy with its distance, in no order. */
export function useNearbyPharmacies() {
  const query = useQuery(pharmaciesQuery)
  const { origin } = useWhereabouts()
  const nearby = useMemo(() => query.data && withDistances(query.data, origin), [query.data, origin])
  return { nearby, query }
}

export function useSellers(only24h: boolean) {
  const { nearby, query } = useNearbyPharmacies()
  const sellers = useMemo(() => nearby && sellersAmong(nearby, { only24h }), [nearby, only24h])
  return { sellers, query }
}

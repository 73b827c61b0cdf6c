import {
  type CabinetFilter,
  type CabinetSort,
  matchesCabinetFilter,
  matchesCabinetSearch,
  sortCabinet,
  withdrawalOf,
} from '@sklyanka/core'
import { partition } from 'es-toolkit'
import { useMemo } from 'react'
import { useStandings } from '@/entities/cabinet-item'
import { createPersistedStore } from '@/shared/storage'

export interface CabinetView {
  filter: CabinetFilter
  query: string
  /** Undefined for every cabinet at once. */
  placeId: string | undefined
}

export const useCabinetSort = createPersistedStore<{ sort: CabinetSort }>('cabinet-sort', { sort: 'name' })

/** Withdrawn packs come first, whatever the order of the rest. */
export function useCabinetList({ filter, query, placeId }: CabinetView) {
  const standings = useStandings()
  const { sort } = useCabinetSort()
  const sorted = useMemo(
    () => partition(sortCabinet(standings, sort), ({ known }) => !!withdrawalOf(known)).flat(),
    [sort, standings],
  )
  const items = sorted
    .filter(standing => (!placeId || standing.placeId === placeId) && matchesCabinetFilter(standing, filter))
    .map(({ item }) => item)
    .filter(item => matchesCabinetSearch(item, query))
  return { items, isCabinetEmpty: standings.length === 0 }
}

import {
  type CabinetFilter,
  type CabinetSort,
  matchesCabinetFilter,
  matchesCabinetSearch,
  sortCabinet,
  withdrawalOf,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { type FullItemState, useItemStates } from '@/entities/cabinet-item'
import { createPersistedStore } from '@/shared/storage'

export interface CabinetView {
  filter: CabinetFilter
  query: string
  /** Undefined for every cabinet at once. */
  placeId: string | undefined
}

export const useCabinetSort = createPersistedStore<{ sort: CabinetSort }>('cabinet-sort', { sort: 'name' })

const rankToBrowse = ({ known }: FullItemState) => Number(!withdrawalOf(known))
const rankToTake = ({ known, expiry }: FullItemState) => Number(!!withdrawalOf(known) || expiry === 'expired')

/** Withdrawn packs come first. A search is for something to take, so there they come last, with the expired. */
export function useCabinetList({ filter, query, placeId }: CabinetView) {
  const itemStates = useItemStates()
  const { sort } = useCabinetSort()
  const rank = query.trim() ? rankToTake : rankToBrowse
  const sorted = useMemo(() => sortBy(sortCabinet(itemStates, sort), [rank]), [rank, sort, itemStates])
  const items = sorted
    .filter(itemState => (!placeId || itemState.placeId === placeId) && matchesCabinetFilter(itemState, filter))
    .map(({ item }) => item)
    .filter(item => matchesCabinetSearch(item, query))
  return { items, isCabinetEmpty: itemStates.length === 0 }
}

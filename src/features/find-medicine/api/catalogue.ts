import { MAX_SEARCH_LENGTH, medicineListSchema, productListSchema, searchReplySchema } from '@sklyanka/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { api } from '@/shared/api'

const SHORTEST_QUERY = 2
const TYPING_PAUSE_MS = 200
const FRESH_MS = 60_000

export const isSearchable = (typed: string) => typed.trim().length >= SHORTEST_QUERY

/** Follows what is being typed. The last results stay on screen until the next arrive. */
export function useMedicineSearch(typed: string) {
  const q = typed.trim().slice(0, MAX_SEARCH_LENGTH)
  const enabled = isSearchable(q)
  return useQuery({
    queryKey: ['medicine-search', q],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE_MS, { signal })
      return searchReplySchema.parse((await api.get<unknown>('/products', { params: { q }, signal })).data)
    },
    enabled,
    staleTime: FRESH_MS,
    placeholderData: enabled ? keepPreviousData : undefined,
  })
}

const fetchRelated = async (productId: string, relation: string, signal: AbortSignal) =>
  (await api.get<unknown>(`/products/${encodeURIComponent(productId)}/${relation}`, { signal })).data

export const usePacksOf = (productId: string) =>
  useQuery({
    queryKey: ['medicine-packs', productId],
    queryFn: async ({ signal }) => productListSchema.parse(await fetchRelated(productId, 'packs', signal)).items,
    staleTime: FRESH_MS,
  })

export const useAnalogues = (productId: string) =>
  useQuery({
    queryKey: ['medicine-analogues', productId],
    queryFn: async ({ signal }) =>
      medicineListSchema.parse(await fetchRelated(productId, 'analogues', signal)).medicines,
    staleTime: FRESH_MS,
  })

import { MAX_SEARCH_LENGTH, medicineListSchema, productListSchema, searchReplySchema } from '@sklyanka/core'
import { useQuery } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { useEffect, useState } from 'react'
import { api } from '@/shared/api'

const SHORTEST_QUERY = 2
const TYPING_PAUSE_MS = 200
const LONGEST_LAG_MS = 600
const TIMEOUT_MS = 8000
const FRESH_MS = 60_000

export const isSearchable = (typed: string) => typed.trim().length >= SHORTEST_QUERY

/** Follows what is being typed. The results for its first letters stay for a moment, so that the list does not blink. */
export function useMedicineSearch(typed: string) {
  const q = typed.trim().slice(0, MAX_SEARCH_LENGTH)
  const enabled = isSearchable(q)
  const { data, error, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['medicine-search', q],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE_MS, { signal })
      const reply = await api.get<unknown>('/products', { params: { q }, signal, timeout: TIMEOUT_MS })
      return { ...searchReplySchema.parse(reply.data), q }
    },
    enabled,
    staleTime: FRESH_MS,
    placeholderData: previous => previous,
  })

  const [overdue, setOverdue] = useState<string>()
  useEffect(() => {
    const timer = isPlaceholderData ? setTimeout(() => setOverdue(q), LONGEST_LAG_MS) : undefined
    return () => clearTimeout(timer)
  }, [isPlaceholderData, q])

  const isOutdated = isPlaceholderData && (!enabled || overdue === q || !q.startsWith(data.q))
  return { data: isOutdated ? undefined : data, error, isFetching, refetch }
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

import { productSchema } from '@sklyanka/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { z } from 'zod'
import { api } from '@/shared/api'

const TYPING_PAUSE_MS = 250
const SUGGESTIONS_SHOWN = 5
const replySchema = z.object({ items: z.array(productSchema) })

/** Catalogue entries for a name being typed. Offline there are none, and the form works without them. */
export function useSuggestions(typed: string) {
  const q = typed.trim()
  const enabled = q.length >= 2
  const { data = [] } = useQuery({
    queryKey: ['suggestions', q],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE_MS, { signal })
      return replySchema.parse((await api.get<unknown>('/products', { params: { q }, signal })).data).items
    },
    enabled,
    retry: false,
    placeholderData: keepPreviousData,
  })
  return enabled ? data.slice(0, SUGGESTIONS_SHOWN) : []
}

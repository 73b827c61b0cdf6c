import { DAY_MS, MOST_GROUPS_ASKED, type ProductGroup, productGroupListSchema } from '@sklyanka/core'
import { chunk, keyBy, Mutex, noop, orderBy, uniq } from 'es-toolkit'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { api, useOnline } from '@/shared/api'
import { type Account, type AccountService, accountState, perAccount, useAccount } from '@/shared/session'

const MOST_KEPT = 1000

const groupsOf = accountState('product-groups', { known: {} as Record<string, ProductGroup & { savedAt: number }> })
const lockOf = perAccount(() => new Mutex())

async function fetchStale(account: Account, productIds: string[]) {
  const store = groupsOf(account)
  const stale = uniq(productIds)
    .slice(0, MOST_KEPT)
    .filter(id => Date.now() - (store.getState().known[id]?.savedAt ?? 0) > DAY_MS)
  for (const ids of chunk(stale, MOST_GROUPS_ASKED)) {
    const { data } = await api.get<unknown>('/groups', { params: { productIds: ids.join() } })
    const answered = keyBy(productGroupListSchema.parse(data).items, ({ productId }) => productId)
    const fresh = ids.map(productId => ({ productId, ...answered[productId], savedAt: Date.now() }))
    await store.save(({ known }) => {
      const earlier = orderBy(Object.values(known), ['savedAt'], ['desc']).slice(0, MOST_KEPT)
      return { known: keyBy([...earlier, ...fresh], ({ productId }) => productId) }
    })
  }
}

/** Asks only about those not asked about today. After a failure, what is known stays. */
export async function loadProductGroups(account: Account, productIds: string[]) {
  await lockOf(account).acquire()
  await fetchStale(account, productIds).catch(noop)
  lockOf(account).release()
}

/** What the register says of each product, by id. It is kept on the phone, so it shows offline too. */
export function useProductGroups(productIds: string[]): Record<string, ProductGroup | undefined> {
  const account = useAccount()
  const isOnline = useOnline()
  const wanted = productIds.join()
  useEffect(() => {
    if (wanted && isOnline) void loadProductGroups(account, wanted.split(','))
  }, [account, isOnline, wanted])
  return useStore(groupsOf(account)).known
}

export const useProductGroup = (productId: string | undefined) =>
  useProductGroups(productId ? [productId] : [])[productId ?? '']

export const productGroups: AccountService = {
  handOver: (former, next) =>
    groupsOf(next).save(({ known }) => ({ known: { ...groupsOf(former).getState().known, ...known } })),
}

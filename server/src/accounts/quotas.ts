import { inArray, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { tooManyRequests } from '../http'
import { signInCounters } from './tables'

export interface Quota {
  keyHash: string
  limit: number
  windowMs: number
}

export const countersOf = (quotas: Quota[]) =>
  inArray(
    signInCounters.keyHash,
    quotas.map(quota => quota.keyHash),
  )

/** Counts one use in the database, where every process sees it. It stops at the first quota that is used up. */
export async function spend({ db, now }: Context, quotas: Quota[]) {
  const { count, resetsAt } = signInCounters
  const spentAt = now()
  const windowIsOver = sql`${resetsAt} <= ${spentAt.toISOString()}`

  for (const { keyHash, limit, windowMs } of quotas) {
    const [counter] = await db
      .insert(signInCounters)
      .values({ keyHash, count: 1, resetsAt: new Date(spentAt.getTime() + windowMs) })
      .onConflictDoUpdate({
        target: signInCounters.keyHash,
        set: {
          count: sql`case when ${windowIsOver} then 1 else ${count} + 1 end`,
          resetsAt: sql`case when ${windowIsOver} then excluded.resets_at else ${resetsAt} end`,
        },
      })
      .returning()
    if (counter && counter.count > limit) throw tooManyRequests(counter.resetsAt.getTime() - spentAt.getTime())
  }
}

export async function refund({ db }: Context, quotas: Quota[]) {
  await db
    .update(signInCounters)
    .set({ count: sql`greatest(${signInCounters.count} - 1, 0)` })
    .where(countersOf(quotas))
}

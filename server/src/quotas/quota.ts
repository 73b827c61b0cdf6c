import { lt } from 'drizzle-orm'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { perContext, type Context } from '../context'
import { tooManyRequests } from '../http'
import { keyedHash } from '../keyed-hash'
import type { Settings } from '../settings'
import { runStatement, type Statement } from '../database'
import { quotaCounters } from './tables'

interface QuotaRule {
  name: string
  limit(settings: Settings): number
  windowMs: number
  refusal?(waitMs: number): Error
}

/** A limit that every process shares. Its subjects, such as addresses, are stored as keyed hashes. */
export function defineQuota({ name, limit, windowMs, refusal = tooManyRequests }: QuotaRule) {
  const limiterOf = perContext(
    ({ db, settings }) =>
      new RateLimiterPostgres({
        storeClient: { query: (statement: Statement) => runStatement(db, statement) },
        storeType: 'pool',
        tableName: 'quota_counters',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: '',
        points: limit(settings),
        duration: windowMs / 1000,
      }),
  )
  const keyOf = ({ secret }: Context, subject: string) => keyedHash(secret, name, subject)

  return {
    /** Counts one use, and throws the refusal if there was none left. */
    async spend(context: Context, subject = '') {
      try {
        await limiterOf(context).consume(keyOf(context, subject))
      } catch (error) {
        throw error instanceof RateLimiterRes ? refusal(error.msBeforeNext) : error
      }
    },
    refund: (context: Context, subject = '') => limiterOf(context).reward(keyOf(context, subject)),
    forget: (context: Context, subject = '') => limiterOf(context).delete(keyOf(context, subject)),
  }
}

export async function forgetExpiredCounters({ db, now }: Context) {
  await db.delete(quotaCounters).where(lt(quotaCounters.expire, now().getTime()))
}

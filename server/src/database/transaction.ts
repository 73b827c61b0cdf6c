import type { DatabasePool, TransactionOptions, Work } from './types'

/** Commits when `work` resolves, and rolls back when it throws. */
export const inTransaction = <Result>(db: DatabasePool, work: Work<Result>, options: TransactionOptions = {}) =>
  db.driver.transact(work, options)

import { findPostgresBinaries, startPostgres } from '../../dev/postgres.ts'

/** CI must test on PostgreSQL, so there its absence is a failure and not a reason to skip. */
export const lacksPostgres = () => !process.env.TEST_DATABASE_URL && !process.env.CI && !findPostgresBinaries()

export default async function setUpPostgres() {
  if (process.env.TEST_DATABASE_URL) return undefined
  const cluster = await startPostgres({ fsync: 'off', max_connections: 300 })
  // Test workers start after this, and inherit it.
  process.env.TEST_DATABASE_URL = cluster.url
  return cluster.remove
}

import { DrizzleQueryError } from 'drizzle-orm'

export class ConnectionError extends Error {}

interface DatabaseFailure {
  code: string
  constraint?: string
}

/** The error that PostgreSQL itself answered with, from under Drizzle's wrapping. */
export function databaseFailureOf(error: unknown): DatabaseFailure | undefined {
  if (!(error instanceof Error)) return undefined
  return 'severity' in error && 'code' in error ? (error as DatabaseFailure) : databaseFailureOf(error.cause)
}

/** The SQLSTATE of a failed query, such as `23505` for a duplicate key. */
export const sqlStateOf = (error: unknown) => databaseFailureOf(error)?.code

// Connection, read-only standby, deadlock, exhausted resources, shutdown and disk.
const passingStates = /^(08|25006|40|53|57|58)/

/** Whether the same request may succeed later. A query that failed without PostgreSQL's answer lost its connection. */
export function isDatabaseUnavailable(error: unknown) {
  if (error instanceof ConnectionError) return true
  const state = sqlStateOf(error)
  return state ? passingStates.test(state) : error instanceof DrizzleQueryError && !(error.cause instanceof TypeError)
}

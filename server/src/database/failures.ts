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

// Connection, read-only standby, a deadline, deadlock, exhausted resources, shutdown and disk.
const temporaryStates = /^(08|25006|25P03|55P03|40|53|57|58)/

/** A query that failed without PostgreSQL's answer has lost its connection. */
export const isConnectionLost = (error: unknown) =>
  error instanceof DrizzleQueryError && !sqlStateOf(error) && !(error.cause instanceof TypeError)

/** Whether the same request may succeed later. */
export const isDatabaseUnavailable = (error: unknown) =>
  error instanceof ConnectionError || isConnectionLost(error) || temporaryStates.test(sqlStateOf(error) ?? '')

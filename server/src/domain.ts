import type { Command } from 'commander'
import type { RunTask } from './cli/terminal'
import type { Context } from './context'
import type { Transaction } from './database/types'
import type { Route } from './http/route'
import type { Job } from './jobs'

/** What one folder adds to the server. */
export interface Domain {
  routes?: Route[]
  /** Routes that a browser shows. They are no part of the API or its document. */
  pages?: Route[]
  /** Runs before the first request. A failure stops the start. */
  beforeServing?(context: Context): unknown
  /** Runs before the server waits for the requests under way. */
  beforeStopping?(context: Context): Promise<void>
  jobs?: Job[]
  /** An action does all of its work inside `run`, which may carry it out in the serving process. */
  commands?(program: Command, run: RunTask): void
  /** Runs in the deleting transaction, before the user's rows go by cascade. */
  beforeAccountDeletion?(tx: Transaction, userId: string, context: Context): Promise<void>
  /** Gets the hashes on the deletion list that the database has lost, before their accounts are deleted again. */
  deleteAgain?(context: Context, idHashes: string[]): Promise<void>
}

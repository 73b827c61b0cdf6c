import type { Day } from '@sklyanka/core'
import type { Database, Transaction } from '../database'
import type { AppendOnlyTable } from './append-only'
import type { ImportReport } from './report'
import type { Source } from './source'

export interface ImportJob {
  /** For reading what is stored, outside `store`. No other import runs meanwhile. */
  db: Database
  /**
   * The import's one transaction, which a dry run rolls back. On the embedded database every request waits for it, so
   * call it last, with the file already read.
   */
  store(write: (tx: Transaction) => Promise<void>): Promise<void>
  importId: number
  source: Source
  fileName: string
  /** The values of the importer's own options. */
  options: Record<string, string | undefined>
  report: ImportReport
  /** In Moscow. */
  today: Day
  isDryRun: boolean
}

/** One KIND of `sklyanka import KIND FILE`. A domain passes its own to `addImportCommands`. */
export interface Importer {
  kind: string
  summary: string
  /** Further options by their flags, such as `{'--partner <name>': 'their owner'}`. */
  options?: Record<string, string>
  /** Where its rows go, if an import of this kind can be undone. */
  appendOnly?: AppendOnlyTable
  /** A skipped row may be a recall, so the command stores the rest and exits with 2. */
  needsEveryRow?: boolean
  /** Stores the file and counts `report.stored`. Throws `UnreadableFile` to refuse it. */
  run(job: ImportJob): Promise<void>
}

import type { Domain } from '../domain'
import { addListCommand } from './commands'
import { followImportsJob } from './datasets'

export { addImportCommands, addUndoCommand, importGroupOf } from './commands'
export { cachedUntilImport, newestDateOf } from './datasets'
export type { Importer, ImportJob } from './importer'
export { appendRows, type AppendOnlyTable } from './append-only'
export { createTextPool, forEachRow, inSlices, poolCache } from './loading'
export { readAhead } from './read-ahead'
export { BadRow, ImportReport, UnreadableFile } from './report'
export { runImport } from './run-import'
export { MEBIBYTE, type NamedFile, readWholeFile, readWholeText, type Source } from './source'
export {
  createDateCells,
  gtinCell,
  quoted,
  refuseRounded,
  remembered,
  requiredCell,
  textCell,
  type DateCells,
} from './table/cells'
export { defineLayout, type Layout } from './table/layout'
export { readTable } from './table/read-table'

export const importsDomain: Domain = { commands: addListCommand, jobs: [followImportsJob] }

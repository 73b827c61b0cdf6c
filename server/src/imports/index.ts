import type { Domain } from '../domain'
import { addListCommand } from './commands'

export { addImportCommands, addUndoCommand } from './commands'
export { cachedUntilImport, datasetStatesSql, loadTable, type DatasetStates } from './datasets'
export type { Importer, ImportJob } from './importer'
export { appendToLedger, type Ledger } from './ledger'
export { BadRow, ImportReport, UnreadableFile } from './report'
export { MEBIBYTE, readWholeFile, readWholeText, type Source } from './source'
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

export const importsDomain: Domain = { commands: addListCommand }

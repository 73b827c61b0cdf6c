import { open } from 'node:fs/promises'
import { basename, resolve } from 'node:path'
import { type Command, CommanderError, InvalidArgumentError } from 'commander'
import { CommandError, type RunTask, type Terminal } from '../cli'
import type { Context } from '../context'
import { CHUNK_LENGTH } from '../database'
import { filesIn, holdsFiles } from './files'
import { printImports, printUndo } from './history'
import type { Importer } from './importer'
import { ImportReport, UnreadableFile } from './report'
import { runImport, undoImport } from './run-import'

const SKIPPED_ROWS_SHOWN = 200
const JSON_OPTION = ['--json', 'print the result as JSON'] as const

interface Flags {
  encoding?: string
  dryRun?: boolean
  json?: boolean
}

function printReport(terminal: Terminal, report: ImportReport, id: number | undefined) {
  const { read, stored, skipped, warnings, verdictChanges } = report.toJSON()
  for (const { line, reason } of skipped.slice(0, SKIPPED_ROWS_SHOWN)) terminal.print(`Skipped line ${line}: ${reason}`)
  if (skipped.length > SKIPPED_ROWS_SHOWN)
    terminal.print(`And ${skipped.length - SKIPPED_ROWS_SHOWN} more: --json lists them all.`)
  for (const warning of warnings) terminal.print(`Warning: ${warning}`)
  if (id !== undefined)
    return terminal.print(`Import ${id}: ${read} read, ${stored} stored, ${skipped.length} skipped.`)
  terminal.print(`Dry run, so nothing is changed: ${read} read, ${stored} to store, ${skipped.length} skipped.`)
  if (verdictChanges !== undefined)
    terminal.print(`${verdictChanges} ${verdictChanges === 1 ? 'verdict' : 'verdicts'} would change.`)
}

async function importFile(context: Context, terminal: Terminal, importer: Importer, path: string, flags: Flags) {
  const { encoding, dryRun: isDryRun = false, json, ...options } = flags
  const fullPath = resolve(terminal.cwd, path)
  const file = await open(fullPath).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot open ${path}: ${error.code === 'ENOENT' ? 'there is no such file' : error.message}.`)
  })
  const report = new ImportReport()

  async function* bytes() {
    const stats = await file.stat()
    if (stats.isDirectory()) throw new UnreadableFile('This is a folder, not a file.')
    const stream = file.createReadStream({ highWaterMark: CHUNK_LENGTH })
    for await (const chunk of stream) {
      terminal.signal.throwIfAborted()
      const share = stats.size ? `, ${Math.floor((100 * stream.bytesRead) / stats.size)}% of the file` : ''
      terminal.progress(`Importing ${importer.kind}: ${report.read} rows${share}`)
      yield chunk
    }
  }

  async function* files() {
    for await (const inner of filesIn(fullPath)) {
      terminal.signal.throwIfAborted()
      terminal.progress(`Importing ${importer.kind}: ${report.read} files`)
      yield inner
    }
  }

  try {
    const source = { bytes: bytes(), encoding, files: (await holdsFiles(fullPath)) ? files() : undefined }
    const request = { source, fileName: basename(path), options, report, isDryRun }
    const id = await runImport(context, importer, request, terminal.signal)
    if (json) terminal.print(JSON.stringify({ ...report.toJSON(), id }))
    else printReport(terminal, report, id)
    if (importer.needsEveryRow && report.skipped.length > 0) {
      terminal.warn('A skipped row may be a recall. Correct the skipped rows, and import the file again.')
      throw new CommanderError(2, 'sklyanka.rowsSkipped', 'Rows were skipped')
    }
  } catch (error) {
    throw error instanceof UnreadableFile ? new CommandError(`${path}: ${error.message} Nothing was imported.`) : error
  } finally {
    await file.close()
  }
}

function readId(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give the number that "import list" shows.')
  return Number(text)
}

export const importGroupOf = (program: Command) =>
  program.commands.find(command => command.name() === 'import') ??
  program.command('import').description('load a file of reference data, or list or undo imports')

/** Adds `import KIND FILE` for each of a domain's importers. */
export function addImportCommands(program: Command, run: RunTask, importers: Importer[]) {
  for (const importer of importers) {
    const command = importGroupOf(program)
      .command(`${importer.kind} <file>`)
      .description(importer.summary)
      .option('--encoding <name>', 'the encoding of a text file, such as windows-1251 (default: UTF-8)')
      .option('--dry-run', 'report what would happen, and change nothing')
      .option(...JSON_OPTION)
      .action((path: string, flags: Flags) =>
        run((context, terminal) => importFile(context, terminal, importer, path, flags)),
      )
    for (const [flags, description] of Object.entries(importer.options ?? {})) command.option(flags, description)
  }
}

export function addListCommand(program: Command, run: RunTask) {
  importGroupOf(program)
    .command('list')
    .description('list the imports made so far')
    .option(...JSON_OPTION)
    .action(({ json }: Flags) => run((context, terminal) => printImports(context, terminal, json)))
}

export function addUndoCommand(program: Command, run: RunTask, importers: Importer[]) {
  importGroupOf(program)
    .command('undo')
    .description('take back an import of registry rows or letters')
    .argument('<id>', 'its number in "import list"', readId)
    .option(...JSON_OPTION)
    .action((id: number, { json }: Flags) =>
      run(async (context, terminal) =>
        printUndo(context, terminal, id, await undoImport(context, importers, id), json),
      ),
    )
}

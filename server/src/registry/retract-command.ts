import type { Command } from 'commander'
import type { RunTask } from '../cli'
import { importGroupOf, ImportReport, runImport } from '../imports'
import { describeRow, retractRow } from './corrections'
import { lettersImporter } from './letters-importer'

/** A retraction is entered in the list of imports, so `import undo` reverses it. */
export function addRetractCommand(program: Command, run: RunTask) {
  importGroupOf(program)
    .command('retract')
    .description("take back one row of a regulator's letter, whichever imports hold it")
    .argument('<letter>', "the letter's number, or a row's id from an import's warning")
    .argument('[batch]', 'the batch, where the letter has several rows')
    .action((target: string, batch: string | undefined) =>
      run(async (context, terminal) => {
        let retracted = ''
        const fileName = `(retraction of ${[target, batch].filter(Boolean).join(' ')})`
        const id = await runImport(
          context,
          {
            ...lettersImporter,
            run: async job => void (retracted = describeRow(await retractRow(job, target, batch))),
          },
          { source: { bytes: [] }, fileName, options: {}, report: new ImportReport(), isDryRun: false },
          terminal.signal,
        )
        terminal.print(`Retracted ${retracted}. "import undo ${id}" brings it back.`)
      }),
    )
}

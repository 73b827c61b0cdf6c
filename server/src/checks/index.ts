import type { Domain } from '../domain'
import { addImportCommands, addUndoCommand } from '../imports'
import { productsImporter } from '../products'
import { lettersImporter, registryImporter } from '../registry'
import { writeChecksJob } from './check-log'
import { prepareChecksJob } from './prepare-checks'
import { checkRoutes } from './routes'
import { countingVerdictChanges } from './verdict-changes'

export { checkPacks, lookUpBarcode } from './check-packs'
export { loadForChecks } from './prepare-checks'

const importers = [productsImporter, registryImporter, lettersImporter].map(countingVerdictChanges)

export const checksDomain: Domain = {
  routes: checkRoutes,
  jobs: [writeChecksJob, prepareChecksJob],
  commands(program, run) {
    addImportCommands(program, run, importers)
    addUndoCommand(program, run, importers)
  },
}

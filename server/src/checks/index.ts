import type { Domain } from '../domain'
import { addImportCommands, addUndoCommand } from '../imports'
import { productsImporter } from '../products'
import { addRetractCommand, lettersImporter, registryImporter } from '../registry'
import { writeChecksJob } from './check-log'
import { checkRoutes } from './routes'
import { countingVerdictChanges } from './verdict-changes'

export { checkPacks, lookUpBarcode } from './check-packs'
export { currentKnowledge as loadForChecks, verdictsVersion } from './knowledge'

const importers = [productsImporter, registryImporter, lettersImporter].map(countingVerdictChanges)

export const checksDomain: Domain = {
  routes: checkRoutes,
  jobs: [writeChecksJob],
  commands(program, run) {
    addImportCommands(program, run, importers)
    addUndoCommand(program, run, importers)
    addRetractCommand(program, run)
  },
}

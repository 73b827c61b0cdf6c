import type { Domain } from '../domain'
import { addImportCommands } from '../imports'
import { monographsImporter } from './importer'
import { monographRoutes } from './routes'

export const monographsDomain: Domain = {
  routes: monographRoutes,
  commands: (program, run) => addImportCommands(program, run, [monographsImporter]),
}

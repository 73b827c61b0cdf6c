import type { Domain } from '../domain'
import { groupRoutes, groupsImporter } from '../groups'
import { addImportCommands } from '../imports'
import { monographsImporter } from './importer'
import { monographRoutes } from './routes'

export const monographsDomain: Domain = {
  routes: [...monographRoutes, ...groupRoutes],
  commands: (program, run) => addImportCommands(program, run, [monographsImporter, groupsImporter]),
}

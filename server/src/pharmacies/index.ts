import type { Domain } from '../domain'
import { addImportCommands } from '../imports'
import { districtsImporter } from './districts-importer'
import { pharmaciesImporter } from './importer'
import { partnerPharmacyRoutes } from './partner-routes'
import { mapRoutes } from './routes'

export const pharmaciesDomain: Domain = {
  routes: [...mapRoutes, ...partnerPharmacyRoutes],
  commands: (program, run) => addImportCommands(program, run, [pharmaciesImporter, districtsImporter]),
}

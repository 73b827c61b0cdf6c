export { groupsImporter } from './importer'
export { groupRoutes } from './routes'

import type { Domain } from '../domain'
import { productRoutes } from './routes'

export { Catalogue, currentCatalogue, findProducts, loadCatalogue, publicProduct } from './catalogue'
export { productsImporter } from './importer'
export { aboutProduct, requireProduct } from './product-route'

export const productsDomain: Domain = { routes: productRoutes }

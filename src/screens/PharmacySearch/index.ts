export { PharmacySearchScreen } from './PharmacySearchScreen'

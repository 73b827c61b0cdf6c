export { PharmaciesScreen } from './PharmaciesScreen'

export { PurchasesScreen } from './PurchasesScreen'

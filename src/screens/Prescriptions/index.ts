export { PrescriptionsScreen } from './PrescriptionsScreen'

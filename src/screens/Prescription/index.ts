export { PrescriptionScreen } from './PrescriptionScreen'

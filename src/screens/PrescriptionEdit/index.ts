export { PrescriptionEditScreen } from './PrescriptionEditScreen'

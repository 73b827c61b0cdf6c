export { askAndDeletePrescription } from './model/changes'
export { PrescriptionForm } from './ui/PrescriptionForm'

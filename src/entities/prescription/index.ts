export { PrescriptionCard } from './ui/PrescriptionCard'
export { ValidityBadge } from './ui/ValidityBadge'

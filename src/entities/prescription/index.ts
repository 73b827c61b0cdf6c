export * from './model/renewals'
export { PrescriptionCard } from './ui/PrescriptionCard'
export { RenewalAlerts, useRenewals } from './ui/RenewalAlerts'
export { ValidityBadge } from './ui/ValidityBadge'

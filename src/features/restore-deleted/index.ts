export { type Deletion, useDeletions } from './model/useDeletions'
export { DeletionCard } from './ui/DeletionCard'
export { KeptEditAlerts } from './ui/KeptEditAlerts'

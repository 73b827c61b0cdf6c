export { PersonCard } from './ui/PersonCard'
export { PersonForm } from './ui/PersonForm'

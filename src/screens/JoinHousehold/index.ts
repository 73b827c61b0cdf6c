export { JoinHouseholdScreen } from './JoinHouseholdScreen'

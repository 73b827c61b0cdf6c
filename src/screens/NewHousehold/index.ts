export { NewHouseholdScreen } from './NewHouseholdScreen'

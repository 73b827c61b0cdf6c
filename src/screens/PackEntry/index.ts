export { PackEntryScreen } from './PackEntryScreen'

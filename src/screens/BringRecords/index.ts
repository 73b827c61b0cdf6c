export { BringRecordsScreen } from './BringRecordsScreen'

export { BringRecordsForm, BringRecordsRow } from './ui/BringRecords'
export { JoinForm } from './ui/JoinForm'

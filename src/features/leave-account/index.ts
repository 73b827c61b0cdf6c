export { LeaveAccountRows } from './ui/LeaveAccountRows'

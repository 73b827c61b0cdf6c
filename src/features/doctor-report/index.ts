export { ReportForm } from './ui/ReportForm'

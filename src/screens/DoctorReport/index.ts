export { DoctorReportScreen } from './DoctorReportScreen'

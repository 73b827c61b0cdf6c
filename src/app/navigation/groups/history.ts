import { DoctorReportScreen } from '@/screens/DoctorReport'
import { HistoryScreen } from '@/screens/History'
import type { ScreenGroup } from '../screen-group'

export const historyScreens: ScreenGroup = {
  History: { component: HistoryScreen, title: 'history.title', needsAccount: true },
  DoctorReport: { component: DoctorReportScreen, title: 'history.report.title', needsAccount: true },
}

import { ReportForm } from '@/features/doctor-report'
import type { ScreenProps } from '@/shared/navigation'

export function DoctorReportScreen({ route }: ScreenProps<'DoctorReport'>) {
  return <ReportForm initial={route.params} />
}

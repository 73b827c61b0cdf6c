export type HistoryRoutes = {
  History: undefined
  DoctorReport: { personId?: string; days?: number } | undefined
}

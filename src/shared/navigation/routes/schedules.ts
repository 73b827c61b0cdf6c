export type ScheduleRoutes = {
  Schedules: undefined
  ScheduleEditor: { scheduleId?: string; itemId?: string } | undefined
  AsNeeded: { itemId?: string } | undefined
}

export type TodayParams = { confirmDoseIds?: string[] } | undefined

import { AsNeededScreen } from '@/screens/AsNeeded'
import { ScheduleEditorScreen } from '@/screens/ScheduleEditor'
import { SchedulesScreen } from '@/screens/Schedules'
import type { ScreenGroup } from '../screen-group'

export const scheduleScreens: ScreenGroup = {
  Schedules: { component: SchedulesScreen, title: 'schedule.title', needsAccount: true },
  ScheduleEditor: { component: ScheduleEditorScreen, title: 'schedule.editorTitle', needsAccount: true },
  AsNeeded: { component: AsNeededScreen, title: 'today.asNeeded.title', needsAccount: true },
}

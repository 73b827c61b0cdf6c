export { ScheduleEditorScreen } from './ScheduleEditorScreen'

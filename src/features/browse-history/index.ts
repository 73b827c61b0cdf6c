export { HistoryCalendar } from './ui/HistoryCalendar'

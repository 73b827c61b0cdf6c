export { RecentChecksScreen } from './RecentChecksScreen'

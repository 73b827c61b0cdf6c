export { RecentlyDeletedScreen } from './RecentlyDeletedScreen'

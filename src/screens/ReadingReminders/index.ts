export * from './ReadingRemindersScreen'

export * from './ReadingReminderEditScreen'

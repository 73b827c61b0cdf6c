export * from './ui/PillBoxWeek'

export * from './ReadingEditScreen'

export * from './DiaryScreen'

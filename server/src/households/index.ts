export * from './access'
export * from './changes'
export * from './roster'

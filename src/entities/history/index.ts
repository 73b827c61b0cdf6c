export * from './model/use-history'
export * from './model/wording'
export * from './ui/UnsyncedWarning'

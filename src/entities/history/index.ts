export * from './model/useHistory'
export * from './model/wording'
export * from './ui/UnsyncedWarning'

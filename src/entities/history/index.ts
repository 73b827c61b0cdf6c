export * from './model/pdf-frame'
export * from './model/useHistory'
export * from './model/wording'
export * from './ui/UnsyncedWarning'

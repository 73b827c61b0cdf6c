export * from './model/known-groups'
export * from './ui/DispensingBadge'

export * from './model/sources'
export * from './model/wording'
export * from './ui/LimitRows'

export * from './model/wording'
export * from './ui/ReadingIcon'
export * from './ui/TypeChips'

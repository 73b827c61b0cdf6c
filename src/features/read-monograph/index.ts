export * from './ui/Analogues'
export * from './ui/MonographPages'
export * from './ui/ReferenceStart'
export * from './ui/SavedMatches'

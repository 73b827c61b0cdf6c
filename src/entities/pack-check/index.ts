export * from './model/checks'
export * from './ui/CheckCard'

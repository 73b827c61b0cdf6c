export * from './model/checks'
export * from './model/on-screen'
export * from './ui/CheckCard'

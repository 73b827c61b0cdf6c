export * from './PillBoxScreen'

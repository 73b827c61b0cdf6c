export * from './ui/CameraTrouble'
export * from './ui/PackEntryForm'
export * from './ui/Viewfinder'

export * from './files'
export { clearScratch, scratchPath } from './scratch'
export { DiskFullError, requireFreeSpace } from './space'

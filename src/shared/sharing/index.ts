export { DocumentTooLargeError, pickDocument, saveScratchFile } from './documents'
export { shareFile, shareScratchFile } from './share'

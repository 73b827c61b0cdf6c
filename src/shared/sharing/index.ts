export { DocumentTooLargeError, pickDocument, saveScratchFile } from './documents'
export { shareFile, shareScratchFile, shareText } from './share'

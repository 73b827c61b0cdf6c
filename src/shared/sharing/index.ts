export { DocumentTooLargeError, pickDocument } from './pick-document'
export { shareFile, shareScratchFile } from './share'

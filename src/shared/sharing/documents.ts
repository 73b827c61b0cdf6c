import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker'
import { moveFile, pathOfUri, requireFreeSpace, scratchPath, uriOfPath } from '../files'

const COPY_NAME = 'picked-document'

export class DocumentTooLargeError extends Error {}

function nothingIfCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return []
  throw error
}

/** Gives the path of a scratch copy. Any type can be chosen, since messengers and cloud drives relabel files. */
export async function pickDocument(maxBytes: number) {
  const [document] = await pick().catch(nothingIfCancelled)
  if (!document) return undefined
  const size = document.size ?? 0
  if (size > maxBytes) throw new DocumentTooLargeError('The document is too large')
  await requireFreeSpace(size)

  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  })
  if (copy.status === 'error') throw new Error(copy.copyError)
  const path = await scratchPath(COPY_NAME)
  await moveFile(pathOfUri(copy.localUri), path)
  return path
}

/** The system's "Save as", which Android's share sheet often lacks. False if the person backed out. */
export async function saveScratchFile(path: string, mimeType: string) {
  const fileName = path.slice(path.lastIndexOf('/') + 1)
  const [saved] = await saveDocuments({ sourceUris: [uriOfPath(path)], fileName, mimeType, copy: true }).catch(
    nothingIfCancelled,
  )
  if (saved?.error) throw new Error(saved.error)
  return saved !== undefined
}

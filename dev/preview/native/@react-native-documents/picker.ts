import { chooseFiles, download, putInCache } from '../../disk'

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = (error: unknown) => error instanceof Error && 'code' in error

let picked: File | undefined

export async function pick() {
  picked = (await chooseFiles())[0]
  if (!picked) throw Object.assign(new Error('Nothing was chosen'), { code: errorCodes.OPERATION_CANCELED })
  return [{ uri: 'content://picked', name: picked.name, size: picked.size, type: picked.type }]
}

export const keepLocalCopy = async () => [{ status: 'success', localUri: (await putInCache(picked!)).uri }]

export async function saveDocuments({ sourceUris }: { sourceUris: string[] }) {
  sourceUris.forEach(download)
  return sourceUris.map(uri => ({ uri, error: null }))
}

import Share from 'react-native-share'
import { appendBytes, scratchPath, uriOfPath } from '../files'

/** False if the sheet was closed with nothing chosen. The file stays: Android answers before the other app has read it. */
export async function shareScratchFile(path: string, type: string) {
  const { success } = await Share.open({ url: uriOfPath(path), type, failOnCancel: false })
  return success
}

/** Opens the system's share sheet. `type` is a media type. */
export async function shareFile({ name, type, bytes }: { name: string; type: string; bytes: Uint8Array }) {
  const path = await scratchPath(name)
  await appendBytes(path, bytes)
  return shareScratchFile(path, type)
}

export const shareText = (message: string) => Share.open({ message, failOnCancel: false })

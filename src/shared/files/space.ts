import { getFSInfo } from 'react-native-fs'

/** Files must never take the room that recording a dose needs. */
const RESERVE_BYTES = 20 * 1024 * 1024

export class DiskFullError extends Error {}

/** Asked before writing, since iOS reports a full disk as a missing file. */
export async function requireFreeSpace(bytes = 0) {
  const { freeSpace } = await getFSInfo()
  if (freeSpace < bytes + RESERVE_BYTES) throw new DiskFullError('There is not enough free space')
}

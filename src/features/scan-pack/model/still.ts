import { MAX_PHOTO_SIDE } from '@sklyanka/core'
import type { PhotoCameraHandle } from '@/shared/camera'
import { moveFile, pathOfUri, removePath, requireFreeSpace, scratchPath } from '@/shared/files'
import { shrinkImage } from '@/shared/images'
import { newId } from '@/shared/records'

/** Gives the path of a shrunk shot. It is a scratch file, so a later launch deletes one that a killed app left. */
export async function takeStill(camera: PhotoCameraHandle | null) {
  if (!camera) throw new Error('The camera is closed')
  await requireFreeSpace()
  const path = await scratchPath(`${newId()}.jpg`)
  const { uri } = await camera.capture()
  try {
    await moveFile(await shrinkImage({ uri }, MAX_PHOTO_SIDE), path)
    return path
  } finally {
    await removePath(pathOfUri(uri))
  }
}

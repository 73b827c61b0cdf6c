import { chooseFiles, putInCache } from '../disk'

/** As on Android, a file that is no picture measures -1. */
const measure = (file: File) =>
  new Promise<{ width: number; height: number }>(resolve => {
    const image = new Image()
    image.onload = image.onerror = () => {
      resolve({ width: image.naturalWidth || -1, height: image.naturalHeight || -1 })
      URL.revokeObjectURL(image.src)
    }
    image.src = URL.createObjectURL(file)
  })

/** Like the picker of an older Android, the dialog takes one file or any number. */
export async function launchImageLibrary({ selectionLimit = 1 }) {
  const files = await chooseFiles({ accept: 'image/*', multiple: selectionLimit !== 1 })
  if (files.length === 0) return { didCancel: true }
  const assets = files.map(async file => ({
    ...(await putInCache(file)),
    ...(await measure(file)),
    fileSize: file.size,
  }))
  return { assets: await Promise.all(assets) }
}

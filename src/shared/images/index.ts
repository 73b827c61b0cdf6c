import ImageResizer from '@bam.tech/react-native-image-resizer'
import { launchImageLibrary } from 'react-native-image-picker'
import { requireFreeSpace } from '../files'

const JPEG_QUALITY = 85
// Above any phone's camera. Decoding more can get the app killed.
const MAX_SOURCE_PIXELS = 210e6
const MAX_SOURCE_BYTES = 100e6

export type PhotoSource = 'camera' | 'gallery'

/** A temporary file from the camera or the gallery. */
export interface SourceImage {
  uri: string
  width?: number
  height?: number
  fileSize?: number
}

export class ImageError extends Error {
  constructor(readonly problem: 'notAnImage' | 'tooLarge' | 'galleryRefused' | 'galleryFailed' | 'cameraFailed') {
    super(problem)
  }
}

/** Empty if the person backed out. Older Android pickers ignore the limit. */
export async function chooseStoredPhotos(selectionLimit: number): Promise<SourceImage[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    // Otherwise Android's picker decodes a HEIC photo at full size to convert it. The resizer reads it scaled down.
    assetRepresentationMode: 'current',
  })
  if (!errorCode) return assets.map(({ uri = '', ...asset }) => ({ ...asset, uri }))
  if (errorCode === 'permission') throw new ImageError('galleryRefused')
  await requireFreeSpace()
  throw new ImageError('galleryFailed')
}

/** Gives the path of an upright JPEG with no metadata, in the cache. */
export async function shrinkImage({ uri, width = 0, height = 0, fileSize = 0 }: SourceImage, maxSide: number) {
  if (width * height > MAX_SOURCE_PIXELS || fileSize > MAX_SOURCE_BYTES) throw new ImageError('tooLarge')
  // On iOS a write that fails inside the resizer ends the app.
  await requireFreeSpace()
  try {
    const options = { onlyScaleDown: true }
    return (await ImageResizer.createResizedImage(uri, maxSide, maxSide, 'JPEG', JPEG_QUALITY, 0, null, false, options))
      .path
  } catch {
    throw new ImageError('notAnImage')
  }
}

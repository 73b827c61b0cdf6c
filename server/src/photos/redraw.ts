import { isJpegOrPng, MAX_PHOTO_SIDE } from '@sklyanka/core'
import { once, Semaphore } from 'es-toolkit'
import type { Metadata } from 'sharp'
import { ApiError } from '../http'

const MAX_SIDE = 12_000
const JPEG_QUALITY = 85

const decoders = new Semaphore(2)

/** Loaded with the first photo, so that commands which handle none start without it. */
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  return sharp
})

/** Progressive images are decoded whole, and transparent or 16-bit ones take several times the memory for each pixel. */
function maxMegapixelsFor({ depth, isProgressive, hasAlpha }: Metadata) {
  if (depth !== 'uchar') return 4
  return isProgressive || hasAlpha ? 13 : 52
}

export function refuseAsNoImage(): never {
  throw new ApiError(415, 'not_an_image', 'The file is not a whole JPEG or PNG image.')
}

/** Refuses by its header an upload that is no image or too large, and gives the rest upright but not yet decoded. */
export async function openPhoto(bytes: Buffer) {
  // Checked here so that none of sharp's other decoders sees an upload.
  if (!isJpegOrPng(bytes)) refuseAsNoImage()
  // Some phones' cameras write JPEGs that draw well with warnings. The pixels are limited below, with a clearer refusal.
  const image = (await loadSharp())(bytes, { failOn: 'error', limitInputPixels: false })

  const header = await image.metadata().catch(refuseAsNoImage)
  const { width, height } = header
  const megapixels = maxMegapixelsFor(header)
  if (width * height > megapixels * 1e6 || Math.max(width, height) > MAX_SIDE)
    throw new ApiError(413, 'too_large', `The image has over ${megapixels} megapixels or a side over ${MAX_SIDE}.`)

  const shrunk = image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
  return { shrunk, fullSize: header.autoOrient }
}

/** Only the pixels are carried over, so metadata and anything else hidden in the file stay behind. */
export async function redrawPhoto(bytes: Buffer) {
  const { shrunk } = await openPhoto(bytes)
  await decoders.acquire()
  return shrunk
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuseAsNoImage)
    .finally(() => decoders.release())
}

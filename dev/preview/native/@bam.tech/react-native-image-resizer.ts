import { browserUrlOf, putInCache } from '../../disk'

/** Always a JPEG that fits the box, upright, on white, never enlarged and with no metadata. */
async function createResizedImage(uri: string, maxWidth: number, maxHeight: number, _format: string, quality: number) {
  const source = await createImageBitmap(await (await fetch(browserUrlOf(uri))).blob())
  const scale = Math.min(1, maxWidth / source.width, maxHeight / source.height)
  const scaled = (side: number) => Math.max(1, Math.round(side * scale))
  const [width, height] = [scaled(source.width), scaled(source.height)]
  const canvas = new OffscreenCanvas(width, height)
  const context = Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'high', fillStyle: 'white' })
  context.fillRect(0, 0, width, height)
  context.drawImage(source, 0, 0, width, height)
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 })
  return { ...(await putInCache(jpeg)), size: jpeg.size, width, height }
}

export default { createResizedImage }

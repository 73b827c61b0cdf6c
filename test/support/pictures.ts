import sharp from 'sharp'

/** A plain picture. Finish it with `.jpeg()` or `.png()`. */
export const plainPicture = (width = 40, height = 30, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false })

export const smallJpeg = (background?: string) => plainPicture(40, 30, background).jpeg().toBuffer()

/** A small file whose header claims a picture of this size. */
export async function jpegClaiming(width: number, height: number) {
  const jpeg = await smallJpeg()
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0))
  jpeg.writeUInt16BE(height, frame + 5)
  jpeg.writeUInt16BE(width, frame + 7)
  return jpeg
}

export function photoForm(id: string, content: Uint8Array | string) {
  const form = new FormData()
  form.append('id', id)
  form.append('photo', new Blob([Buffer.from(content)], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}

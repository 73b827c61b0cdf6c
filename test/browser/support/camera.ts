import { existsSync, writeFileSync } from 'node:fs'
import sharp from 'sharp'
import { type Barcode, drawBarcode } from '../../../dev/barcodes'

const WIDTH = 640
const HEIGHT = 480
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128)

/** Chromium's fake camera plays this one-frame video. It is rewritten in place, so an open camera sees the change. */
export function createCamera(file: string) {
  const writeFrame = (brightness: Buffer) => {
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`)
    writeFileSync(file, Buffer.concat([header, brightness, NO_COLOUR]), { flag: existsSync(file) ? 'r+' : 'w' })
  }
  const blank = { create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } } as const
  return {
    flags: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
      '--deny-permission-prompts',
    ],
    clear: () => writeFrame(Buffer.alloc(WIDTH * HEIGHT, 90)),
    /** A barcode, or a picture of one. */
    async show(barcode: Barcode | Buffer) {
      const frame = await sharp(blank)
        .composite([{ input: Buffer.isBuffer(barcode) ? barcode : await drawBarcode(barcode) }])
        .png()
        .toBuffer()
      writeFrame(await sharp(frame).extractChannel(0).raw().toBuffer())
    },
  }
}

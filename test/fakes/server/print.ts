import { isJpegOrPng, MAX_PHOTO_BYTES, type PrintReading } from '@sklyanka/core'
import { FakeRefusal, type FakeRoutes } from './frame'

/** It recognises nothing itself: a test says with `willRead` what the next photo shows. */
export function fakePrint() {
  const readings: Pick<PrintReading, 'batch' | 'expiry'>[] = []
  const areaAt = (y: number) => ({ x: 600, y, width: 200, height: 40, angle: 0 })

  const routes: FakeRoutes = {
    'POST /print-readings': ({ body }): PrintReading => {
      const photo = body instanceof Map && body.get('photo')
      if (!photo) throw new FakeRefusal(400, 'invalid_request')
      const bytes = new Uint8Array(photo)
      if (bytes.length > MAX_PHOTO_BYTES) throw new FakeRefusal(413, 'too_large')
      if (!isJpegOrPng(bytes)) throw new FakeRefusal(415, 'not_an_image')
      const { batch, expiry } = readings.shift() ?? {}
      return {
        ...(batch && { batch, batchArea: areaAt(300) }),
        ...(expiry && { expiry, expiryArea: areaAt(360) }),
        photo: { width: 900, height: 600 },
      }
    },
  }
  return { routes, willRead: (reading: (typeof readings)[number]) => void readings.push(reading) }
}

import { batchKey, type PrintReading } from '@sklyanka/core'

/** The batch and expiry on each photo in `data/pack-photos`: from the pack's own code where it has them, else model-labelled. */
export const PACK_PHOTOS = [
  { file: 'carton-1.jpg', batch: '403108', expiry: '2022-12-31' },
  { file: 'carton-2.jpg', batch: '004', expiry: '2029-02-28' },
  { file: 'carton-3.jpg', batch: '100200BC1F', expiry: '2012-11-01' },
  { file: 'carton-4.jpg', batch: 'T12345', expiry: '2012-03-31' },
  { file: 'vial.jpg', batch: 'C3778AA', expiry: '2013-05-31' },
  { file: 'dot-matrix.png', batch: 'L21X7A', expiry: '2023-10-31' },
]

export function printForm(photo: Uint8Array | string) {
  const form = new FormData()
  form.append('photo', new Blob([Buffer.from(photo)], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}

const markOf = (read: string | undefined, printed: string) =>
  read === undefined ? 'unread' : batchKey(read) === batchKey(printed) ? 'right' : 'wrong'

export const markReading = (reading: PrintReading, printed: { batch: string; expiry: string }) => ({
  batch: markOf(reading.batch, printed.batch),
  expiry: markOf(reading.expiry, printed.expiry),
})

import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from './room'

const JPEG_START = [0xff, 0xd8, 0xff]
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]
/** Baseline, extended and progressive: the kinds of JPEG that phones can draw. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2]

const startsWith = (bytes: Uint8Array, start: number[]) => start.every((byte, index) => bytes[index] === byte)

/** By the bytes, whatever the file's name or label says. */
export const isJpegOrPng = (bytes: Uint8Array) => startsWith(bytes, JPEG_START) || startsWith(bytes, PNG_START)

function sidesOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  if (startsWith(bytes, PNG_START)) return bytes.length < 24 ? undefined : [view.getUint32(16), view.getUint32(20)]
  for (let at = 2; at + 9 <= bytes.length && bytes[at] === 0xff;) {
    const marker = view.getUint8(at + 1)
    if (FRAME_MARKERS.includes(marker)) return [view.getUint16(at + 7), view.getUint16(at + 5)]
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2)
  }
  return undefined
}

/** Whether bytes from a download or a file are a photo as we store it. Only the header is read. */
export function isStoredPhoto(bytes: Uint8Array) {
  if (bytes.length > MAX_PHOTO_BYTES || !isJpegOrPng(bytes)) return false
  return sidesOf(bytes)?.every(side => side > 0 && side <= MAX_PHOTO_SIDE) ?? false
}

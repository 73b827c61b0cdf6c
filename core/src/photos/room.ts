import { union } from 'es-toolkit'
import { MAX_PRESCRIPTION_PHOTOS } from '../records'
import type { PhotoKind, PhotoRef } from './refs'

/** In pixels, for the longer side of a stored photo. */
export const MAX_PHOTO_SIDE = 1600
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024
export const MAX_PHOTOS_PER_HOUSEHOLD = 2000
export const MAX_PHOTOS_PER_RECORD: Record<PhotoKind, number> = { prescriptions: MAX_PRESCRIPTION_PHOTOS, cabinet: 1 }

interface PhotoHoldings {
  /** The ids that the record lists, and those that are stored for it. */
  listed: readonly string[]
  stored: readonly string[]
  inAccount: number
}

/** Why a server has no room for a photo. One that its record lists always has a place there; any other takes a spare one. */
export function lackOfRoomFor({ kind, id }: PhotoRef, { listed, stored, inAccount }: PhotoHoldings) {
  if (stored.includes(id)) return undefined
  if (!listed.includes(id) && union(listed, stored).length >= MAX_PHOTOS_PER_RECORD[kind]) return 'too_many_photos'
  return inAccount >= MAX_PHOTOS_PER_HOUSEHOLD ? 'account_full' : undefined
}

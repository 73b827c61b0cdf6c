import { isTombstone, type KindedRecord, PHOTO_KINDS, type PhotoOwner, type PhotoRef, photosOf } from '@sklyanka/core'
import { and, eq, inArray } from 'drizzle-orm'
import type { Transaction } from '../database'
import { photos } from './tables'

export const isOfRecords = (householdId: string, kind: PhotoOwner['kind'], recordIds: string[]) =>
  and(eq(photos.householdId, householdId), eq(photos.kind, kind), inArray(photos.recordId, recordIds))
export const isPhoto = (householdId: string, { kind, recordId, id }: PhotoRef) =>
  and(isOfRecords(householdId, kind, [recordId]), eq(photos.id, id))

export const refColumns = { kind: photos.kind, recordId: photos.recordId, id: photos.id }

/** A photo that its record drops is hidden and not yet deleted, since another phone's edit can list it again. */
export async function followRecords(tx: Transaction, householdId: string, changes: readonly KindedRecord[], now: Date) {
  for (const kind of PHOTO_KINDS) {
    const written = new Map(changes.filter(change => change.kind === kind).map(({ record }) => [record.id, record]))
    if (written.size === 0) continue
    const rows = await tx
      .select({ ...refColumns, unlistedSince: photos.unlistedSince, droppedAt: photos.droppedAt })
      .from(photos)
      .where(isOfRecords(householdId, kind, [...written.keys()]))

    for (const { unlistedSince, droppedAt, ...photo } of rows) {
      const record = written.get(photo.recordId)!
      const row = isPhoto(householdId, photo)
      const isListed = photosOf(kind, record).some(({ id }) => id === photo.id)
      const wasListed = !unlistedSince && !droppedAt
      if (isTombstone(record)) await tx.delete(photos).where(row)
      else if (isListed !== wasListed)
        await tx
          .update(photos)
          .set({ unlistedSince: null, droppedAt: isListed ? null : now })
          .where(row)
    }
  }
}

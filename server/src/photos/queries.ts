import {
  DAY_MS,
  isTombstone,
  lackOfRoomFor,
  MAX_PHOTOS_PER_ACCOUNT,
  MAX_PHOTOS_PER_RECORD,
  PHOTO_KINDS,
  type PhotoOwner,
  type PhotoRef,
  photosOf,
  withoutPhoto,
} from '@sklyanka/core'
import { and, eq, inArray, lt } from 'drizzle-orm'
import type { Context } from '../context'
import { inTransaction, type Database, type Transaction } from '../database'
import { ApiError, notFound } from '../http'
import { findRecord, lockRecords, writeRecords, type WrittenRecords } from '../records'
import { photos } from './tables'

const isOfRecords = (userId: string, kind: PhotoOwner['kind'], recordIds: string[]) =>
  and(eq(photos.userId, userId), eq(photos.kind, kind), inArray(photos.recordId, recordIds))
const isPhoto = (userId: string, { kind, recordId, id }: PhotoRef) =>
  and(isOfRecords(userId, kind, [recordId]), eq(photos.id, id))

const refColumns = { kind: photos.kind, recordId: photos.recordId, id: photos.id }

export const listPhotos = (db: Database, userId: string) =>
  db.select(refColumns).from(photos).where(eq(photos.userId, userId))

export async function readPhoto(db: Database, userId: string, photo: PhotoRef) {
  const [row] = await db.select({ jpeg: photos.jpeg }).from(photos).where(isPhoto(userId, photo))
  if (!row) throw notFound('There is no such photo.')
  return row.jpeg
}

export async function requireRecord(db: Database, userId: string, { kind, recordId }: PhotoOwner) {
  const record = await findRecord(db, userId, kind, recordId)
  if (!record || isTombstone(record)) throw notFound(`There is no such record in /${kind}.`)
  return record
}

/** The first upload under an id stays. */
export const storePhoto = ({ db, now }: Context, userId: string, photo: PhotoRef, jpeg: Buffer) =>
  inTransaction(db, async tx => {
    const { kind, recordId } = photo
    await lockRecords(tx, userId)
    const listed = photosOf(kind, await requireRecord(tx, userId, photo)).map(({ id }) => id)
    const rows = await tx
      .select(refColumns)
      .from(photos)
      .where(isOfRecords(userId, kind, [recordId]))
    const inAccount = await tx.$count(photos, eq(photos.userId, userId))

    const lack = lackOfRoomFor(photo, { listed, stored: rows.map(({ id }) => id), inAccount })
    if (lack) {
      const limit =
        lack === 'account_full'
          ? `an account is ${MAX_PHOTOS_PER_ACCOUNT}`
          : `this record is ${MAX_PHOTOS_PER_RECORD[kind]}`
      throw new ApiError(409, lack, `There is no room for another photo: the limit for ${limit}.`)
    }
    const unlistedSince = listed.includes(photo.id) ? null : now()
    await tx
      .insert(photos)
      .values({ userId, ...photo, jpeg, unlistedSince })
      .onConflictDoNothing()
  })

/** It leaves its record too, or a phone that holds it would send it again. */
export const deletePhoto = ({ db, now }: Context, userId: string, photo: PhotoRef) =>
  inTransaction(db, async tx => {
    await lockRecords(tx, userId)
    const record = withoutPhoto(photo.kind, await requireRecord(tx, userId, photo), photo.id)
    await tx.delete(photos).where(isPhoto(userId, photo))
    await writeRecords(tx, userId, photo.kind, { records: [record], refused: [] }, now())
  })

export async function followRecords(tx: Transaction, { userId, kind: writtenKind, changes }: WrittenRecords) {
  const kind = PHOTO_KINDS.find(withPhotos => withPhotos === writtenKind)
  if (!kind) return
  const written = new Map(changes.map(({ after }) => [after.id, after]))
  const rows = await tx
    .select({ ...refColumns, unlistedSince: photos.unlistedSince })
    .from(photos)
    .where(isOfRecords(userId, kind, [...written.keys()]))

  for (const { unlistedSince, ...photo } of rows) {
    const record = written.get(photo.recordId)!
    const row = isPhoto(userId, photo)
    const isListed = photosOf(kind, record).some(({ id }) => id === photo.id)
    if (isListed && unlistedSince) await tx.update(photos).set({ unlistedSince: null }).where(row)
    if (isTombstone(record) || (!isListed && !unlistedSince)) await tx.delete(photos).where(row)
  }
}

export async function removeUnclaimedPhotos({ db, now }: Context) {
  await db.delete(photos).where(lt(photos.unlistedSince, new Date(now().getTime() - DAY_MS)))
}

import {
  DAY_MS,
  isTombstone,
  lackOfRoomFor,
  MAX_PHOTOS_PER_HOUSEHOLD,
  MAX_PHOTOS_PER_RECORD,
  type PhotoOwner,
  type PhotoRef,
  photosOf,
  RESTORABLE_FOR_MS,
  withoutPhoto,
} from '@sklyanka/core'
import { and, eq, isNull, lt, not } from 'drizzle-orm'
import type { Context } from '../context'
import { type Database, inTransaction, type Transaction } from '../database'
import { type HouseholdAccess, lockHousehold, requireHousehold } from '../households'
import { ApiError, notFound } from '../http'
import { findRecord, writeLocked } from '../records'
import { isOfRecords, isPhoto, refColumns } from './follow-records'
import { photos } from './tables'

const isShown = isNull(photos.droppedAt)

export async function listPhotos(db: Database, access: HouseholdAccess) {
  await requireHousehold(db, access)
  return db
    .select(refColumns)
    .from(photos)
    .where(and(eq(photos.householdId, access.householdId), isShown))
}

export async function readPhoto(db: Database, access: HouseholdAccess, photo: PhotoRef) {
  await requireHousehold(db, access)
  const [row] = await db
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(isPhoto(access.householdId, photo), isShown))
  if (!row) throw notFound('There is no such photo.')
  return row.jpeg
}

/** A removed record still takes photos, which come back with it. */
export async function requireRecord(db: Database, access: HouseholdAccess, { kind, recordId }: PhotoOwner) {
  const record = await findRecord(db, access, kind, recordId)
  if (!record || isTombstone(record)) throw notFound(`There is no such record in /${kind}.`)
  return record
}

/** Dropped photos are kept only while the household has room for them. */
async function countAfterMakingRoom(tx: Transaction, householdId: string) {
  const isOfHousehold = eq(photos.householdId, householdId)
  const count = await tx.$count(photos, isOfHousehold)
  if (count < MAX_PHOTOS_PER_HOUSEHOLD) return count
  await tx.delete(photos).where(and(isOfHousehold, not(isShown)))
  return tx.$count(photos, isOfHousehold)
}

/** The first upload under an id stays. */
export const storePhoto = ({ db, now }: Context, access: HouseholdAccess, photo: PhotoRef, jpeg: Buffer) =>
  inTransaction(db, async tx => {
    const { kind, recordId } = photo
    const { householdId } = access
    await lockHousehold(tx, access)
    const listed = photosOf(kind, await requireRecord(tx, access, photo)).map(({ id }) => id)
    const rows = await tx
      .select(refColumns)
      .from(photos)
      .where(and(isOfRecords(householdId, kind, [recordId]), isShown))
    const inAccount = await countAfterMakingRoom(tx, householdId)

    const lack = lackOfRoomFor(photo, { listed, stored: rows.map(({ id }) => id), inAccount })
    if (lack) {
      const limit =
        lack === 'account_full'
          ? `an account is ${MAX_PHOTOS_PER_HOUSEHOLD}`
          : `this record is ${MAX_PHOTOS_PER_RECORD[kind]}`
      throw new ApiError(409, lack, `There is no room for another photo: the limit for ${limit}.`)
    }
    await tx.delete(photos).where(and(isPhoto(householdId, photo), not(isShown)))
    await tx
      .insert(photos)
      .values({ householdId, ...photo, jpeg, unlistedSince: listed.includes(photo.id) ? null : now() })
      .onConflictDoNothing()
  })

/** Also takes the photo off its record, or a phone that holds it would upload it again. */
export const deletePhoto = ({ db, now }: Context, access: HouseholdAccess, photo: PhotoRef) =>
  inTransaction(db, async tx => {
    await lockHousehold(tx, access)
    const record = withoutPhoto(photo.kind, await requireRecord(tx, access, photo), photo.id)
    await tx.delete(photos).where(isPhoto(access.householdId, photo))
    await writeLocked(tx, access, { records: [{ kind: photo.kind, record }], refused: [] }, { now: now() })
  })

export async function removeUnclaimedPhotos({ db, now }: Context) {
  await db.delete(photos).where(lt(photos.unlistedSince, new Date(now().getTime() - DAY_MS)))
  await db.delete(photos).where(lt(photos.droppedAt, new Date(now().getTime() - RESTORABLE_FOR_MS)))
}

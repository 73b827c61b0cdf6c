import { FOUNDER, loginOf, PHOTO_KINDS, photosOf, recordsToMove } from '@sklyanka/core'
import { copyPhotosTo, holdPhotos } from '@/entities/photo'
import { type Household, removeRecord } from '@/shared/records'

/** The account's own packs and prescriptions. Where its own household is shared, those of other members stay. */
export function bringableFrom(own: Household) {
  const isAnothers = ({ personId }: { personId?: string }) => !!personId && !!loginOf(own.membership, personId)
  const theirPackIds = own.getRecords('schedules').flatMap(schedule => (isAnothers(schedule) ? schedule.itemId : []))
  return {
    items: own.getRecords('cabinet').filter(({ id }) => !theirPackIds.includes(id)),
    prescriptions: own.getRecords('prescriptions').filter(prescription => !isAnothers(prescription)),
  }
}

export function canBringInto({ isOwn, canEdit, account }: Household) {
  const { items, prescriptions } = bringableFrom(account.ownHousehold)
  return !isOwn && canEdit && items.length + prescriptions.length > 0
}

/** They are moved, since a copy would ring twice. Nothing is deleted until its copy is on disk, so it can be repeated. */
export async function bringRecords(target: Household, itemIds: readonly string[], prescriptionIds: readonly string[]) {
  const own = target.account.ownHousehold
  if ((await Promise.all([own.syncNow(), target.syncNow()])).includes(false)) throw new Error('A sync did not finish')
  const records = recordsToMove(await own.readAllRecords(), {
    itemIds,
    prescriptionIds,
    stock: own.getStock(),
    countedAt: target.stampNow(),
    me: target.me ?? FOUNDER,
    peopleThere: target.getRecords('people'),
  })

  const photos = PHOTO_KINDS.flatMap(kind => records[kind].flatMap(record => photosOf(kind, record)))
  const release = holdPhotos(target, photos)
  await copyPhotosTo(target, own, photos)
    .then(() => target.mergeRecords(records))
    .finally(release)
  for (const kind of ['cabinet', 'prescriptions'] as const)
    for (const { id } of records[kind]) if (target.getRecord(kind, id)) await removeRecord(own, kind, id, true)
}

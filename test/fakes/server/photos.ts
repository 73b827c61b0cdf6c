import {
  isJpegOrPng,
  isTombstone,
  lackOfRoomFor,
  MAX_PHOTO_BYTES,
  PHOTO_KINDS,
  photoFileName,
  type PhotoKind,
  photosOf,
  recordIdSchema,
  withoutPhoto,
} from '@sklyanka/core'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'
import type { FakeMemberships } from './memberships'
import type { FakeRecords } from './records'

/** Keeps an upload's bytes as they are, where the real server redraws them. */
export function fakePhotos(memberships: FakeMemberships, records: FakeRecords) {
  const heldFor = (call: FakeCall) => records.photosOf(memberships.enter(call, 'viewer').household.id)
  const editedBy = (call: FakeCall) => memberships.enter(call, 'editor').household.id
  const listFor = (call: FakeCall) => [...heldFor(call).values()].map(({ photo }) => photo)

  function routesOf(kind: PhotoKind): FakeRoutes {
    const photoAt = ({ params }: FakeCall, id = params.photoId!) => ({ kind, recordId: params.id!, id })

    function recordAt(call: FakeCall) {
      const record = records.find(editedBy(call), kind, call.params.id!)
      if (!record || isTombstone(record)) throw new FakeRefusal(404, 'not_found')
      return record
    }

    return {
      [`POST /${kind}/:id/photos`]: call => {
        const record = recordAt(call)
        const form = call.body as Map<string, unknown>
        const photo = photoAt(call, parsed(recordIdSchema, form.get('id')))
        const bytes = new Uint8Array(form.get('photo') as Uint8Array)
        if (bytes.length > MAX_PHOTO_BYTES) throw new FakeRefusal(413, 'too_large')
        if (!isJpegOrPng(bytes)) throw new FakeRefusal(415, 'not_an_image')

        const held = heldFor(call)
        const stored = listFor(call)
          .filter(other => other.kind === kind && other.recordId === record.id)
          .map(({ id }) => id)
        const lack = lackOfRoomFor(photo, {
          listed: photosOf(kind, record).map(({ id }) => id),
          stored,
          inAccount: held.size,
        })
        if (lack) throw new FakeRefusal(409, lack)
        if (!stored.includes(photo.id)) held.set(photoFileName(photo), { photo, bytes })
        return photo
      },
      [`GET /${kind}/:id/photos/:photoId`]: call => {
        const found = heldFor(call).get(photoFileName(photoAt(call)))
        if (!found) throw new FakeRefusal(404, 'not_found')
        return found.bytes
      },
      [`DELETE /${kind}/:id/photos/:photoId`]: call => {
        records.write(editedBy(call), kind, [withoutPhoto(kind, recordAt(call), call.params.photoId!)])
        heldFor(call).delete(photoFileName(photoAt(call)))
      },
    }
  }

  const routes: FakeRoutes = { 'GET /photos': call => ({ items: listFor(call) }) }
  return { routes: Object.assign(routes, ...PHOTO_KINDS.map(routesOf)) as FakeRoutes }
}

import { PHOTO_KINDS, type PhotoKind, photoListSchema, photoRefSchema, recordIdSchema } from '@sklyanka/core'
import { z } from 'zod'
import { signedIn } from '../accounts'
import { accessOf, householdQuerySchema } from '../households'
import { defineRoute, limitWrites } from '../http'
import { deletePhoto, listPhotos, readPhoto, requireRecord, storePhoto } from './queries'
import { receivePhoto } from './receive'
import { redrawPhoto } from './redraw'

const recordParams = z.object({ id: recordIdSchema })
const photoParams = recordParams.extend({ photoId: recordIdSchema })
const inHousehold = { access: signedIn, query: householdQuerySchema }
const noRecord = 'The record is not stored yet, or was deleted'

function routesOf(kind: PhotoKind) {
  const photoAt = ({ id, photoId }: z.infer<typeof photoParams>) => ({ kind, recordId: id, id: photoId })
  const onePhoto = { path: `/${kind}/:id/photos/:photoId`, ...inHousehold, params: photoParams }
  return [
    defineRoute({
      method: 'post',
      path: `/${kind}/:id/photos`,
      summary: 'Store a JPEG or PNG as a JPEG of at most 1600 px with no metadata. A repeated id changes nothing',
      ...inHousehold,
      params: recordParams,
      uploads: { 'multipart/form-data': z.object({ id: recordIdSchema, photo: z.file() }) },
      reply: photoRefSchema,
      refusals: {
        404: noRecord,
        409: '`too_many_photos` for the record, or `account_full`',
        413: '`too_large`, in bytes or in pixels',
        415: '`not_an_image`',
        503: '`unavailable` while too many photos are arriving',
      },
      async handle(call) {
        const { context, caller, query, params } = call
        const owner = { kind, recordId: params.id }
        const access = accessOf(caller, query, 'editor')
        await requireRecord(context.db, access, owner)
        return receivePhoto(call, async (id, bytes) => {
          const jpeg = await redrawPhoto(bytes)
          await limitWrites(context, caller.userId, () => storePhoto(context, access, { ...owner, id }, jpeg))
          return { ...owner, id }
        })
      },
    }),
    defineRoute({
      ...onePhoto,
      method: 'get',
      summary: 'A photo, for its household alone',
      downloads: ['image/jpeg'],
      refusals: { 404: 'The photo is not uploaded yet, or was removed' },
      async handle({ context, caller, query, params, response }) {
        const jpeg = await readPhoto(context.db, accessOf(caller, query, 'viewer'), photoAt(params))
        // A copy in the phone's HTTP cache would outlive signing out.
        response.type('jpeg').set('Cache-Control', 'no-store').end(jpeg)
      },
    }),
    defineRoute({
      ...onePhoto,
      method: 'delete',
      summary: "Remove a photo, and its id from the record unless it is a prescription's last",
      refusals: { 404: noRecord },
      handle: ({ context, caller, query, params }) =>
        deletePhoto(context, accessOf(caller, query, 'editor'), photoAt(params)),
    }),
  ]
}

export const photoRoutes = [
  defineRoute({
    method: 'get',
    path: '/photos',
    summary: 'Which photos the server holds for this household',
    ...inHousehold,
    reply: photoListSchema,
    handle: async ({ context, caller, query }) => ({
      items: await listPhotos(context.db, accessOf(caller, query, 'viewer')),
    }),
  }),
  ...PHOTO_KINDS.flatMap(routesOf),
]

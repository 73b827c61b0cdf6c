import { isStoredPhoto, MAX_PHOTOS_PER_RECORD, PHOTO_KINDS, type PhotoKind } from '@sklyanka/core'
import { countBy, range } from 'es-toolkit'
import { outcomeOf } from '../support/http-client'
import { photoForm, smallJpeg } from '../support/pictures'
import { minutesLater, SAMPLE_RECORDS } from '../support/record-samples'
import { type ContractClient, describeContract } from './backends'

function photoClient(client: ContractClient, kind: PhotoKind) {
  const sample = SAMPLE_RECORDS[kind]
  const address = `/${kind}/${sample.id}/photos`
  const save = (fields: object) => client.put(`/${kind}`, { items: [{ ...sample, ...fields }] })
  return {
    save,
    list: (ids: string[], minute = 0) => save({ photoPaths: ids, photoId: ids[0], updatedAt: minutesLater(minute) }),
    upload: async (id: string, content?: Buffer | string) =>
      outcomeOf(await client.post(address, photoForm(id, content ?? (await smallJpeg())))),
    get: (id: string) => client.get(`${address}/${encodeURIComponent(id)}`),
    remove: async (id: string) => outcomeOf(await client.delete(`${address}/${id}`)),
    held: async () => (await client.get('/photos')).body.items.map(({ id }: { id: string }) => id).sort(),
    record: async () => (await client.get(`/${kind}`)).body.items[0],
  }
}

describeContract('photos', backend => {
  describe.each(PHOTO_KINDS)('of %s', kind => {
    let owner: ReturnType<typeof photoClient>
    const bytesOf = (id: string) => owner.get(id).then(({ bytes, body }) => Buffer.from(bytes ?? body))

    beforeEach(async () => {
      owner = photoClient(await backend.signIn(), kind)
    })

    it('wait for their record', async () => {
      expect(await owner.upload('a')).toBe('404 not_found')
      await owner.list(['a'])
      expect([outcomeOf(await owner.get('a')), await owner.upload('a')]).toEqual(['404 not_found', 'ok'])
      expect(isStoredPhoto(await bytesOf('a'))).toBe(true)
    })

    it('keep the first upload under an id, however often it is repeated', async () => {
      const id = '../фото 1?.jpg'
      await owner.list([id])
      await Promise.all(range(3).map(() => owner.upload(id)))
      const first = await bytesOf(id)
      expect(await owner.upload(id, await smallJpeg('blue'))).toBe('ok')
      expect([await owner.held(), await bytesOf(id), isStoredPhoto(first)]).toEqual([[id], first, true])
    })

    it('must be images', async () => {
      await owner.list(['a'])
      expect([await owner.upload('a', '<html>'), await owner.held()]).toEqual(['415 not_an_image', []])
    })

    it('never outnumber the limit, and a listed one always has its place', async () => {
      await owner.list(['listed'])
      const outcomes = countBy(await Promise.all(range(8).map(n => owner.upload(`extra-${n}`))), String)
      expect(outcomes['409 too_many_photos']).toBe(8 - (MAX_PHOTOS_PER_RECORD[kind] - 1))
      expect(await owner.upload('listed')).toBe('ok')
      expect(await owner.held()).toHaveLength(MAX_PHOTOS_PER_RECORD[kind])
    })

    it('go when an edit drops them, but not when a stale edit does', async () => {
      await owner.list(['a'], 5)
      await owner.upload('a')
      await owner.list(['b'], 1)
      expect(await owner.held()).toEqual(['a'])
      await owner.list(['b'], 9)
      expect([await owner.held(), outcomeOf(await owner.get('a'))]).toEqual([[], '404 not_found'])
    })

    it('come back when a later edit lists them again', async () => {
      await owner.list(['a'])
      await owner.upload('a')
      await owner.list(['b'], 1)
      await owner.list(['a'], 2)
      expect([await owner.held(), isStoredPhoto(await bytesOf('a'))]).toEqual([['a'], true])
    })

    it('go with their record, for good', async () => {
      await owner.list(['a'])
      await owner.upload('a')
      await owner.save({ deletedAt: minutesLater(1) })
      expect([await owner.upload('a'), await owner.held()]).toEqual(['404 not_found', []])
    })

    it('leave their record when deleted one by one', async () => {
      await owner.list(['a', 'b'])
      await owner.upload('a')
      expect([await owner.remove('a'), await owner.remove('a'), await owner.held()]).toEqual(['ok', 'ok', []])
      const { photoPaths, photoId } = await owner.record()
      expect(photoPaths ?? photoId).toEqual(kind === 'cabinet' ? undefined : ['b'])
    })

    it("are out of a guest's reach, and of another user's who has the same ids", async () => {
      await owner.list(['a'])
      await owner.upload('a')
      const original = await bytesOf('a')
      const tryEverything = async (other: typeof owner) => [
        outcomeOf(await other.get('a')),
        await other.upload('a', await smallJpeg('blue')),
        await other.remove('a'),
      ]
      const stranger = photoClient(await backend.signIn(), kind)
      expect(await tryEverything(photoClient(backend.guest, kind))).toEqual(Array(3).fill('401 unauthorized'))
      expect(await tryEverything(stranger)).toEqual(Array(3).fill('404 not_found'))
      await stranger.list(['a'])
      expect([await stranger.held(), await tryEverything(stranger)]).toEqual([[], ['404 not_found', 'ok', 'ok']])
      await stranger.save({ deletedAt: minutesLater(1) })
      expect(await bytesOf('a')).toEqual(original)
    })
  })
})

import { photoFileName, type PhotoRef } from '@sklyanka/core'
import {
  getUnsentPhotos,
  holdPhotos,
  keepPhotoBytes,
  photoSync,
  retryRefusedPhotos,
  syncPhotos,
} from '@/entities/photo'
import { api } from '@/shared/api'
import { pathOfUri } from '@/shared/files'
import { endLogin, getUser, startSession } from '@/shared/session'
import { disk } from '../fakes/disk'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import type { FakeRequest } from '../fakes/server/frame'
import { smallJpeg } from '../support/pictures'
import { SAMPLE_RECORDS } from '../support/record-samples'
import { signInTo } from '../support/sign-in'

const server = createFakeServer()
let meddle: ((request: FakeRequest) => { status: number; body: unknown } | false) | undefined
let uploads: unknown[]
let household

const idIn = ({ body }: FakeRequest) => (body instanceof Map ? body.get('id') : undefined)

function handle(request: FakeRequest) {
  if (idIn(request)) uploads.push(idIn(request))
  return meddle?.(request) || server.handle(request)
}
routeThroughFake(api, { handle }, uri => disk.bytesOf(pathOfUri(uri)))

const paper = { ...SAMPLE_RECORDS.prescriptions, photoPaths: ['a', 'b'] }
const photo = (id: string): PhotoRef => ({ kind: 'prescriptions', recordId: paper.id, id })
const onServer = () => [...server.records.photosOf(household.id).values()].map(held => held.photo.id)
const onPhone = () => disk.paths().filter(path => path.includes(`/${household.id}/`))

async function sync() {
  await household.syncNow()
  await syncPhotos(household)
  await jest.advanceTimersByTimeAsync(1)
}

async function saveWithPhotos() {
  const photos = paper.photoPaths.map(photo)
  const release = holdPhotos(household, photos)
  for (const each of photos) await keepPhotoBytes(household, each, await smallJpeg())
  await household.saveRecord('prescriptions', paper)
  release()
}

async function uploadElsewhere(id: string) {
  const bytes = new Uint8Array(await smallJpeg())
  server.records.photosOf(household.id).set(photoFileName(photo(id)), { photo: photo(id), bytes })
}

beforeAll(() => {
  jest.useFakeTimers()
  jest.spyOn(console, 'warn').mockImplementation()
  startSession({ household: [photoSync] })
})

beforeEach(async () => {
  meddle = undefined
  uploads = []
  household = (await signInTo(server)).ownHousehold
})

describe('uploads', () => {
  beforeEach(saveWithPhotos)

  it('wait for their record, and go once', async () => {
    await syncPhotos(household)
    expect([uploads, getUnsentPhotos(household).length]).toEqual([[], 2])
    await Promise.all([sync(), sync()])
    await sync()
    expect([uploads, getUnsentPhotos(household)]).toEqual([['a', 'b'], []])
  })

  it('are not repeated when only the reply was lost', async () => {
    meddle = request => !!idIn(request) && server.handle(request) && { status: 504, body: 'Gateway timeout' }
    await sync()
    await sync()
    expect([uploads, getUnsentPhotos(household)]).toEqual([['a', 'b'], []])
  })

  it.each([200, 403, 413])("stay waiting after a proxy's own page with status %i", async status => {
    meddle = request => !!idIn(request) && { status, body: '<html>' }
    await sync()
    expect(getUnsentPhotos(household)).toMatchObject([photo('a'), photo('b')])
    meddle = undefined
    await sync()
    expect(onServer()).toEqual(['a', 'b'])
  })

  it('are not held up by one that keeps failing', async () => {
    meddle = request => idIn(request) === 'a' && { status: 500, body: '' }
    await sync()
    expect(onServer()).toEqual(['b'])
  })

  it('stay on the phone when refused, and go again only when asked', async () => {
    meddle = request => idIn(request) === 'a' && { status: 409, body: { error: { code: 'account_full', message: '' } } }
    await sync()
    meddle = undefined
    await sync()
    expect([uploads, onPhone().length, getUnsentPhotos(household)]).toMatchObject([
      ['a', 'b'],
      2,
      [{ ...photo('a'), refusal: 'account_full' }],
    ])
    await retryRefusedPhotos(household)
    expect(onServer()).toEqual(['b', 'a'])
  })

  it('go again after the server is restored', async () => {
    const restore = server.records.backUp()
    await sync()
    restore()
    expect(onServer()).toEqual([])
    await sync()
    expect(onServer()).toEqual(['a', 'b'])
  })
})

describe('downloads', () => {
  beforeEach(async () => {
    server.records.write(household.id, 'prescriptions', [paper])
    await uploadElsewhere('a')
  })

  it('bring each photo once the other phone has sent it', async () => {
    await sync()
    expect(onPhone()).toHaveLength(1)
    await uploadElsewhere('b')
    await sync()
    expect([onPhone().length, uploads]).toEqual([2, []])
  })

  it("never take a captive portal's page for a photo", async () => {
    meddle = ({ url }) => url.endsWith('/photos/a') && { status: 200, body: Buffer.from('<html>') }
    await sync()
    expect(onPhone()).toEqual([])
  })

  it.each([200, 403, 502, 503])("bring the others when one gets a proxy's page with status %i", async status => {
    await uploadElsewhere('b')
    meddle = ({ url }) => url.endsWith('/photos/a') && { status, body: Buffer.from('<html>') }
    await sync()
    expect(onPhone()).toEqual([expect.stringContaining(photoFileName(photo('b')))])
    meddle = undefined
    await sync()
    expect(onPhone()).toHaveLength(2)
  })

  it('ask for nothing more once all have arrived', async () => {
    await uploadElsewhere('b')
    await sync()
    meddle = jest.fn()
    await sync()
    expect(meddle.mock.calls.filter(([{ url }]) => url.includes('photos'))).toEqual([])
  })

  it('leave nothing behind once their user has signed out', async () => {
    await sync()
    await endLogin()
    await expect(keepPhotoBytes(household, photo('b'), await smallJpeg())).rejects.toThrow('closed')
    expect([onPhone(), disk.paths().filter(path => path.startsWith('/cache'))]).toEqual([[], []])
  })
})

it('clears a photo that no record lists, unless a form holds it', async () => {
  const release = holdPhotos(household, [photo('in-form')])
  for (const id of ['in-form', 'left-by-a-crash']) await keepPhotoBytes(household, photo(id), await smallJpeg())
  await sync()
  expect(onPhone()).toEqual([expect.stringContaining('in-form')])
  release()
  await jest.advanceTimersByTimeAsync(1)
  expect(onPhone()).toEqual([])
})

it('sends photos to the new account of someone whom the server has lost', async () => {
  await saveWithPhotos()
  const { authId } = getUser()!
  server.accounts.forgetEveryone()
  household = (await signInTo(server, authId)).ownHousehold
  await sync()
  expect(onServer()).toEqual(['a', 'b'])
})

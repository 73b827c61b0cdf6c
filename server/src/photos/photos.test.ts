import { once } from 'node:events'
import { type IncomingMessage, request } from 'node:http'
import { DAY_MS, isStoredPhoto, MAX_PHOTO_BYTES, MAX_PHOTOS_PER_HOUSEHOLD } from '@sklyanka/core'
import { range } from 'es-toolkit'
import sharp from 'sharp'
import { outcomeOf } from '../../../test/support/http-client'
import { jpegClaiming, photoForm, plainPicture, smallJpeg } from '../../../test/support/pictures'
import { minutesLater, SAMPLE_RECORDS } from '../../../test/support/record-samples'
import { type SignedInClient, startTestServer, type TestServer } from '../../../test/support/server'
import { photos } from './tables'

const PHOTOS = '/prescriptions/paper/photos'

let server: TestServer
let phone: SignedInClient

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())
beforeEach(async () => {
  phone = await server.signIn()
  await phone.put('/prescriptions', { items: [SAMPLE_RECORDS.prescriptions] })
})

const upload = async (content: Uint8Array | string, id = 'photo') =>
  outcomeOf(await phone.post(PHOTOS, photoForm(id, content)))
const heldIds = async () => (await phone.get('/photos')).body.items.map(({ id }: { id: string }) => id)

async function storedFrom(content: Buffer) {
  expect(await upload(content)).toBe('ok')
  return (await phone.get(`${PHOTOS}/photo`)).bytes
}

/** An upload that sends this much of its file and never ends. */
function startUpload(bytes: number, headers = {}) {
  const sending = request(server.url + PHOTOS, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${phone.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  })
  sending.on('error', () => {})
  sending.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n')
  sending.write(Buffer.alloc(bytes))
  onTestFinished(() => void sending.destroy())
  const status = once(sending, 'response').then(
    ([reply]) => (reply as IncomingMessage).statusCode,
    () => undefined,
  )
  return { status, breakOff: () => sending.destroy() }
}

describe('a stored photo', () => {
  it('is upright, at most 1600 px, and free of metadata and trailing bytes', async () => {
    const exif = { IFD0: { Model: 'Secret phone' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } }
    const sideways = await plainPicture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge(exif)
      .jpeg()
      .toBuffer()
    expect(sideways.includes('Secret')).toBe(true)

    const stored = await storedFrom(Buffer.concat([sideways, Buffer.from('Secret tail')]))
    const { width, height, exif: keptExif, icc, xmp } = await sharp(stored).metadata()
    expect({ width, height, keptExif, icc, xmp }).toEqual({ width: 1200, height: 1600 })
    expect([stored.includes('Secret'), isStoredPhoto(stored)]).toEqual([false, true])
  })

  it('comes from a transparent PNG on white, and is not enlarged', async () => {
    const stored = sharp(await storedFrom(await plainPicture().ensureAlpha(0).png().toBuffer()))
    expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 })
    expect((await stored.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255])
  })

  it('is served as an image that no cache keeps', async () => {
    await upload(await smallJpeg())
    const { headers } = await phone.get(`${PHOTOS}/photo`)
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store'])
  })

  it('goes after a day if no edit has listed it', async () => {
    for (const id of ['photo', 'claimed', 'stray']) await upload(await smallJpeg(), id)
    const edited = { ...SAMPLE_RECORDS.prescriptions, updatedAt: minutesLater(1), photoPaths: ['photo', 'claimed'] }
    await phone.put('/prescriptions', { items: [edited] })
    await server.runJobs()
    expect(await heldIds()).toHaveLength(3)

    server.clock.advance(DAY_MS + 1)
    await server.runJobs()
    expect((await heldIds()).sort()).toEqual(['claimed', 'photo'])
  })
})

describe('an upload is refused', () => {
  const halfOf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2)

  it.each([
    ['an empty file', () => '', '415 not_an_image'],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', '415 not_an_image'],
    ['a WebP', () => plainPicture().webp().toBuffer(), '415 not_an_image'],
    ['text behind the start of a JPEG', () => Buffer.from('\xff\xd8\xff and text', 'latin1'), '415 not_an_image'],
    ['half a JPEG', () => plainPicture(900, 900).jpeg().toBuffer().then(halfOf), '415 not_an_image'],
    ['half a PNG', () => plainPicture(900, 900).png().toBuffer().then(halfOf), '415 not_an_image'],
    ['900 megapixels', () => jpegClaiming(30_000, 30_000), '413 too_large'],
    ['a very long strip', () => plainPicture(20_000, 2).png().toBuffer(), '413 too_large'],
    [
      'a large progressive JPEG',
      () => plainPicture(4000, 3300).jpeg({ progressive: true }).toBuffer(),
      '413 too_large',
    ],
    ['a large transparent PNG', () => plainPicture(4000, 3300).ensureAlpha().png().toBuffer(), '413 too_large'],
    ['a large 16-bit PNG', () => plainPicture(2100, 2000).toColourspace('rgb16').png().toBuffer(), '413 too_large'],
  ])('for %s', async (_, content, outcome) => {
    expect([await upload(await content()), await heldIds()]).toEqual([outcome, []])
  })

  it('for a form without its id or file, or with two files', async () => {
    const jpeg = await smallJpeg()
    const spoilers: ((form: FormData) => void)[] = [
      form => form.delete('id'),
      form => form.set('id', 'x'.repeat(129)),
      form => form.delete('photo'),
      form => form.append('photo', form.get('photo')!),
    ]
    for (const spoil of spoilers) {
      const form = photoForm('photo', jpeg)
      spoil(form)
      expect(outcomeOf(await phone.post(PHOTOS, form))).toBe('400 invalid_request')
    }
  })

  it('for its size before it has all arrived', async () => {
    expect(await startUpload(1, { 'content-length': 2 ** 30 }).status).toBe(413)
    expect(await startUpload(MAX_PHOTO_BYTES + 2 ** 20).status).toBe(413)
  })

  it('while the same user has too much in memory, and not once that has ended', async () => {
    const uploads = range(4).map(() => startUpload(MAX_PHOTO_BYTES))
    expect(await Promise.race(uploads.map(({ status }) => status))).toBe(429)
    for (const { breakOff } of uploads) breakOff()
    await expect.poll(() => upload(Buffer.alloc(MAX_PHOTO_BYTES)), { timeout: 60_000 }).toBe('415 not_an_image')
  })

  it('while all users together have too much in memory, and not once that has ended', async () => {
    const users = await Promise.all(range(3).map(() => server.signIn()))
    for (const user of users) await user.put('/prescriptions', { items: [SAMPLE_RECORDS.prescriptions] })
    const uploads = users.flatMap(({ accessToken }) =>
      range(3).map(() => startUpload(MAX_PHOTO_BYTES, { authorization: `Bearer ${accessToken}` })),
    )
    expect(await Promise.race(uploads.map(({ status }) => status))).toBe(503)
    for (const { breakOff } of uploads) breakOff()
    await expect.poll(() => upload(Buffer.alloc(MAX_PHOTO_BYTES)), { timeout: 60_000 }).toBe('415 not_an_image')
  })

  it('in a full account', async () => {
    const row = { householdId: phone.user.id, kind: 'cabinet', id: 'photo', jpeg: Buffer.of(0) } as const
    await server.db.insert(photos).values(range(MAX_PHOTOS_PER_HOUSEHOLD).map(n => ({ ...row, recordId: `${n}` })))
    expect(await upload(await smallJpeg())).toBe('409 account_full')
  })
})

it('leaves no photo behind when its record is deleted during the upload', async () => {
  const jpeg = await smallJpeg()
  const deletion = { items: [{ id: 'paper', deletedAt: minutesLater(1) }] }
  await Promise.all([
    upload(jpeg),
    upload(jpeg, 'second'),
    phone.put('/prescriptions', deletion),
    upload(jpeg, 'third'),
  ])
  expect(await heldIds()).toEqual([])
})

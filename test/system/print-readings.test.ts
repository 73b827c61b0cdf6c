import { readFile } from 'node:fs/promises'
import type { PrintArea } from '@sklyanka/core'
import { countBy, range } from 'es-toolkit'
import sharp from 'sharp'
import { drawFlap } from '../../dev/flaps'
import { drawSampleFlap, FLAPS_DAY, TUNING_FLAPS } from '../../dev/flaps/samples'
import { outcomeOf } from '../support/http-client'
import { jpegClaiming, plainPicture } from '../support/pictures'
import { markReading, PACK_PHOTOS, printForm } from '../support/print'
import { startTestServer, type TestServer } from '../support/server'
import { lacksSharedFile, sharedFile } from '../support/shared-files'

const PRINT = { batch: 'HV0968', expiry: '2028-03-15' }
let server: TestServer
let flap: Buffer

beforeAll(async () => {
  server = await startTestServer()
  server.clock.set(FLAPS_DAY)
  flap = await drawFlap({ gtin: '9520000000011', ...PRINT })
})
afterAll(() => server.stop())

const send = (photo: Buffer | string) => server.guest.post('/print-readings', printForm(photo))
const read = async (photo: Buffer) => (await send(photo)).body

it('reads hard photos at all four rotations', async () => {
  const marks = []
  for (const number of range(12)) {
    const sample = await drawSampleFlap(TUNING_FLAPS, number)
    marks.push(...Object.values(markReading(await read(sample.photo), sample)))
  }
  expect(marks).not.toContain('wrong')
  expect(countBy(marks, mark => mark).right).toBeGreaterThanOrEqual(21)
})

it.skipIf(lacksSharedFile('data/pack-photos'))('reads nothing wrong in real photos', async () => {
  const marks = []
  for (const photo of PACK_PHOTOS) {
    const reading = await read(await readFile(sharedFile(`data/pack-photos/${photo.file}`)))
    marks.push(...Object.values(markReading(reading, photo)))
  }
  expect(marks).not.toContain('wrong')
  expect(countBy(marks, mark => mark).right).toBeGreaterThanOrEqual(6)
})

it('says where a value stands on a large photo that its EXIF turns', async () => {
  const photo = await sharp(flap).resize(2400).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const reading = await read(photo)
  expect(reading).toMatchObject({ ...PRINT, photo: { height: 2400 } })
  const { x, y, width, height, angle }: PrintArea = reading.batchArea
  expect(Math.abs(angle - 90)).toBeLessThan(2)
  expect(width).toBeLessThan(7 * height)

  const patch = await plainPicture(height, width, 'white').png().toBuffer()
  const covered = sharp(photo)
    .autoOrient()
    .composite([{ input: patch, left: Math.round(x - height / 2), top: Math.round(y - width / 2) }])
  expect(markReading(await read(await covered.toBuffer()), PRINT)).toEqual({ batch: 'unread', expiry: 'right' })
})

it.each(['Д110010424', '340920Л1000', 'Г0200324', 'П1100224'])('does not misread the letter in %s', async batch => {
  const pack = { ...PRINT, gtin: '9520000000011', batch }
  expect(markReading(await read(await drawFlap(pack)), pack).batch).not.toBe('wrong')
})

it.each([
  ['blurred', () => sharp(flap).blur(7)],
  ['blank', () => plainPicture(1200, 900, 'white')],
  ['one pixel large', () => plainPicture(1, 1)],
  ['a sliver', () => plainPicture(9000, 2)],
])('reads nothing in a photo that is %s', async (_, draw) => {
  expect(await read(await draw().png().toBuffer())).toEqual({ photo: expect.anything() })
})

it('refuses a file that is cut short, of another format or of too many pixels', async () => {
  expect(outcomeOf(await send(flap.subarray(0, 2000)))).toBe('415 not_an_image')
  expect(outcomeOf(await send('<svg width="9" height="9"/>'))).toBe('415 not_an_image')
  expect(outcomeOf(await send(await jpegClaiming(30_000, 30_000)))).toBe('413 too_large')
})

it('logs nothing of what it read', async () => {
  expect(await read(flap)).toMatchObject(PRINT)
  expect(server.logLines.join()).toContain('POST /print-readings')
  expect(server.logLines.join()).not.toMatch(/HV0968|2028-03/)
})

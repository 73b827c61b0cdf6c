import { EXPORT_LIMITS, mapRecordKinds, recordLimitOf, type RecordLists } from '@sklyanka/core'
import { mapKeys, omit, range } from 'es-toolkit'
import fc from 'fast-check'
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate'
import { readFileSync } from 'node:fs'
import { scratchPath } from '@/shared/files'
import { disk } from '../../../../test/fakes/disk'
import { jpegClaiming, smallJpeg } from '../../../../test/support/pictures'
import { doseTakenAt, minutesLater, SAMPLE_RECORDS } from '../../../../test/support/record-samples'
import { transferProblemOf } from './problems'
import { readArchive } from './read-archive'
import { writeArchive } from './write-archive'

const PHOTO_FILE = 'photos/prescriptions_paper_photo.jpg'
const DOSES_FILE = 'records/doses-1.json'
const facts = { exportedAt: minutesLater(60), settings: { city: 'kazan', theme: 'dark' } }
const samples = mapRecordKinds(kind => [SAMPLE_RECORDS[kind]]) as RecordLists

async function pack(records: RecordLists, photo: Uint8Array | undefined) {
  const path = await scratchPath('export.zip')
  const report = await writeArchive(path, { ...facts, records, readPhoto: async () => photo }, () => {})
  return { ...report, bytes: disk.bytesOf(path) }
}

/** What the file holds, or why it is refused. */
async function unpack(bytes: Uint8Array) {
  disk.put('/cache/import', Buffer.from(bytes))
  return readArchive('/cache/import', () => {}).then(async ({ photos, ...rest }) => {
    return { ...rest, photos: await Promise.all(photos.map(async ({ entry }) => Buffer.from(await entry.read()))) }
  }, transferProblemOf)
}

let whole: Buffer
let content: object

beforeAll(async () => {
  const jpeg = await smallJpeg()
  whole = (await pack(samples, jpeg)).bytes
  content = { ...facts, records: samples, photos: [jpeg] }
})

const repacked = (change: (files: Unzipped) => Unzipped) => zipSync(change(unzipSync(new Uint8Array(whole))))
const withFile = (name: string, body: string | Uint8Array) =>
  repacked(files => ({ ...files, [name]: typeof body === 'string' ? strToU8(body) : new Uint8Array(body) }))
const withManifest = (fields: object) =>
  withFile('manifest.json', JSON.stringify({ ...JSON.parse(strFromU8(unzipSync(whole)['manifest.json']!)), ...fields }))

describe('an export reads back the same', () => {
  it('with any text in it', async () => {
    const storable = fc.string({ unit: 'binary' }).filter(text => !text.includes('\0'))
    await fc.assert(
      fc.asyncProperty(storable, async note => {
        const records = { ...samples, cabinet: [{ ...SAMPLE_RECORDS.cabinet, note }] }
        expect(await unpack((await pack(records, undefined)).bytes)).toMatchObject({ records })
      }),
      { numRuns: 25 },
    )
  })

  it('with as many doses as an account can hold', async () => {
    const { updatedAt } = doseTakenAt(0)
    const doses = range(recordLimitOf('doses')).map(id => ({ id: String(id), updatedAt, deletedAt: updatedAt }))
    const { records } = await unpack((await pack({ ...samples, doses }, undefined)).bytes)
    expect(records.doses.length).toBe(doses.length)
  }, 300_000)

  it('with a long history, split over several files', async () => {
    const records = { ...samples, doses: range(2500).map(minute => doseTakenAt(minute)) }
    const { bytes } = await pack(records, undefined)
    expect(Object.keys(unzipSync(bytes))).toContain('records/doses-3.json')
    expect(await unpack(bytes)).toEqual({ ...facts, records, photos: [] })
  })

  it('with a photo whose bytes look like the parts of an archive', async () => {
    const photo = Buffer.concat([await smallJpeg(), whole])
    expect(await unpack((await pack(samples, photo)).bytes)).toEqual({ ...content, photos: [photo] })
  })

  it('after a computer has unpacked it and packed its folder again', async () => {
    const inFolder = (files: Unzipped) => mapKeys(files, (_, name) => `Склянка (2)/${name}`)
    const bytes = repacked(files => ({ '__MACOSX/._manifest.json': new Uint8Array(9), ...inFolder(files) }))
    expect(await unpack(bytes)).toEqual(content)
  })

  it('when the first release made it', async () => {
    expect(await unpack(readFileSync('test/fixtures/export-format-1.zip'))).toMatchObject({
      ...facts,
      records: omit(
        mapRecordKinds(kind => [{ id: SAMPLE_RECORDS[kind].id }]),
        ['limits', 'readings', 'readingReminders'],
      ),
      photos: [expect.anything()],
    })
  })
})

it('leaves out a photo that is spoilt on the phone, and says so', async () => {
  const { bytes, missingPhotoCount } = await pack(samples, new Uint8Array(100))
  expect([missingPhotoCount, await unpack(bytes)]).toEqual([1, { ...content, photos: [] }])
})

describe('a file is refused', () => {
  const positions = () => fc.noBias(fc.integer({ min: 0, max: whole.length - 1 }))

  it('when cut off anywhere', async () => {
    await fc.assert(
      fc.asyncProperty(positions(), async end => {
        expect(await unpack(whole.subarray(0, end))).toBe(end < 4 ? 'notOurs' : 'damaged')
      }),
    )
  })

  it('when any byte that matters has changed', async () => {
    await fc.assert(
      fc.asyncProperty(positions(), fc.nat(255), async (at, byte) => {
        const outcome = await unpack(Buffer.from(whole).fill(byte, at, at + 1))
        expect(['damaged', 'notOurs', 'tooLarge', content]).toContainEqual(outcome)
      }),
      { numRuns: 400 },
    )
  })

  function understatedBomb() {
    const bytes = Buffer.from(withFile(DOSES_FILE, new Uint8Array(8_000_000)))
    bytes.writeUInt32LE(50_000, bytes.lastIndexOf(DOSES_FILE) - 22)
    return bytes
  }

  it.each([
    ['a document', 'notOurs', () => strToU8('%PDF-1.7')],
    ['another archive', 'notOurs', () => zipSync({ 'a.txt': new Uint8Array(1) })],
    ["another program's manifest", 'notOurs', () => withFile('manifest.json', '{"name": "plugin"}')],
    ['a later format', 'newer', () => withManifest({ version: 3, records: 'elsewhere' })],
    ['a missing photo', 'damaged', () => repacked(files => omit(files, [PHOTO_FILE]))],
    ['a page in place of a photo', 'damaged', () => withFile(PHOTO_FILE, '<html>')],
    ['a huge photo', 'damaged', async () => withFile(PHOTO_FILE, await jpegClaiming(60_000, 60_000))],
    ['an invalid record', 'damaged', () => withFile(DOSES_FILE, JSON.stringify([doseTakenAt(0, { amount: -1 })]))],
    ['a record that is no object', 'damaged', () => withFile(DOSES_FILE, '[null]')],
    ['endless nesting', 'damaged', () => withFile(DOSES_FILE, '['.repeat(100_000) + ']'.repeat(100_000))],
    ['an oversize part', 'tooLarge', () => withFile(DOSES_FILE, new Uint8Array(EXPORT_LIMITS.jsonFileBytes + 1))],
    ['a part that unpacks to more than it declares', 'damaged', understatedBomb],
  ])('for %s, as %s', async (_, problem, make) => {
    expect(await unpack(await make())).toBe(problem)
  })
})

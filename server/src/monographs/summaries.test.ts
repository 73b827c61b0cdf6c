import { randomUUID } from 'node:crypto'
import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { mapValues } from 'es-toolkit'
import { zipSync } from 'fflate'
import { SAMPLE_PACKS } from '../../../dev/sample-data/packs'
import { loadReference, summaryText, VELORAN } from '../../../test/support/reference-samples'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { productSummaries, summaries } from './tables'

const { tablets, largePack, stronger, syrup } = VELORAN
const [secondBrand, combination] = [SAMPLE_PACKS.secondBrand.product, SAMPLE_PACKS.combination.product]
const own = (parts = {}) => summaryText({ subjects: `Велоран, 200 мг, ${tablets.formName}`, ...parts })
let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
  await loadReference(server, [...Object.values(VELORAN), secondBrand, combination])
})
beforeEach(async () => {
  for (const table of [productSummaries, summaries]) await server.db.delete(table)
})
afterAll(() => server.stop())

const zipOf = files => server.writeFile(`${randomUUID()}.zip`, zipSync(mapValues(files, text => Buffer.from(text))))
async function folderOf(files) {
  const folder = `${await server.writeFile(randomUUID(), '')}.d`
  for (const [name, text] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true })
    await writeFile(join(folder, name), text)
  }
  return folder
}
const importFrom = async (path, ...flags) => operatorOf(server).importFile('monographs', await path, ...flags)
const entryOf = async ({ id }) => (await server.guest.get(`/products/${id}/monograph`)).body
const dosageOf = async product => (await entryOf(product)).sections.find(({ kind }) => kind === 'dosage')?.text

it.each([
  ['a ZIP', zipOf],
  ['a folder', folderOf],
])('finds the products of the summaries in %s, and reports every other file', async (_, pack) => {
  const report = await importFrom(
    pack({
      '1/велоран.md': own(),
      '2.txt': summaryText({ subjects: 'Неведол, 5 мг, таблетки' }),
      '3.md': `- Распознано автоматически (OCR)\n${own({ subjects: 'Велоран, 20 мг/мл, сироп' })}`,
      '4.md': Buffer.from([0xc2, 0xe5, 0xeb]),
      '5.md': 'а'.repeat(600_000),
      '6.pdf': '%PDF',
      '7.md': 'Листок-вкладыш',
      '__MACOSX/._1.md': '',
    }),
  )
  const causes = [
    /^2.txt: No product has its name/,
    /scans/,
    /--encoding/,
    /1 MiB/,
    /\.md and \.txt/,
    /No numbered section/,
  ]
  expect(report).toMatchObject({
    read: 7,
    stored: 1,
    skipped: causes.map(cause => ({ reason: expect.stringMatching(cause) })),
  })
  expect(await Promise.all([tablets, largePack, stronger, syrup, secondBrand].map(dosageOf))).toEqual([
    'По одной таблетке.',
    'По одной таблетке.',
    undefined,
    undefined,
    undefined,
  ])
  expect((await entryOf(secondBrand)).alternative).toMatchObject({ tradeName: 'Велоран', strength: '200 мг' })
})

it('takes a scanned summary when told to', async () => {
  await importFrom(zipOf({ 'a.md': `Распознано (OCR)\n${own()}` }), '--include-scans')
  expect(await dosageOf(tablets)).toBe('По одной таблетке.')
})

it('refuses a broken or empty archive, and barcodes for many files', async () => {
  await expect(importFrom(server.writeFile('broken.zip', 'PK'))).rejects.toThrow('ZIP archive cannot be read')
  await expect(importFrom(zipOf({}))).rejects.toThrow('There are no files')
  await expect(importFrom(zipOf({ 'a.md': own() }), '--gtin', tablets.gtin)).rejects.toThrow('--gtin is for one')
})

it('keeps the newest revision, in any order and under any holder', async () => {
  const revision = (day: string, holder?: string) => own({ day, holder, dosage: `От ${day}.` })
  await importFrom(
    zipOf({
      'a.md': revision('2024-01-01'),
      'b.md': revision('2025-01-01'),
      'c.md': revision('2023-01-01'),
      'd.md': revision('2022-01-01', 'Ульмус Фарма ГмбХ'),
    }),
  )
  await importFrom(zipOf({ 'a.md': revision('2025-06-01') }), '--dry-run')
  expect(await dosageOf(tablets)).toBe('От 2025-01-01.')
})

it('quotes a summary of the same ingredient and route under its own name', async () => {
  await importFrom(zipOf({ 'a.md': own() }))
  const items = [
    ...[tablets, secondBrand, combination].map(({ id }) => ({ productId: id })),
    { name: 'долнефен' },
    { name: 'Велопрофен', form: 'ointment' },
  ]
  const borrowed = [{ name: 'Велоран', isOwn: false, sourceUpdatedAt: '2025-03-24' }]
  expect((await server.guest.post('/interaction-texts', { items })).body.items).toMatchObject([
    { isComplete: true, items: [{ isOwn: true }] },
    { isComplete: true, items: borrowed },
    { isComplete: false, items: borrowed },
    { isComplete: true, items: borrowed },
    { isComplete: false, items: [] },
  ])
})

it('takes the text from a product whose strength is corrected', async () => {
  await importFrom(zipOf({ 'a.md': own() }))
  await loadReference(server, [{ ...largePack, strength: '600 мг' }])
  expect(await dosageOf(largePack)).toBeUndefined()
})

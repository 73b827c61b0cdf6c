import { createReadStream, readFileSync } from 'node:fs'
import { judgeBatch, settleBarcode } from '@sklyanka/core'
import { groupBy, mapValues } from 'es-toolkit'
import { evidenceOf } from '../../../test/support/letter-samples'
import { operatorOf } from '../../../test/support/registry-operator'
import { startTestServer } from '../../../test/support/server'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { ImportReport, readTable } from '../imports'
import { currentCatalogue } from '../products'
import { productLayouts } from '../products/layouts'

const CASES = 'cases/verdicts.md'
const FILES = {
  products: ['data/medicines/regulator-catalogue-2018.csv', 'windows-1251'],
  letters: ['data/medicines/regulator-letters.csv', 'utf-8'],
} as const

function readCases() {
  const rows = readFileSync(sharedFile(CASES), 'utf8').matchAll(/^\| (\d+) \| (?:`(.+)`.*?|(\w+)) \| (\w+)(.*?) \|/gm)
  return Array.from(rows, ([, gtin = '', quoted, bare = '', verdict, details = '']) => ({
    gtin,
    batch: quoted ?? bare,
    verdict,
    details,
  }))
}

it.skipIf([CASES, FILES.products[0], FILES.letters[0]].some(lacksSharedFile)).for([
  ['products', 'letters'],
  ['letters', 'products'],
] as const)(
  "gives the expected verdicts on the regulator's own files: %s, then %s",
  async (kinds, { onTestFinished }) => {
    const server = await startTestServer()
    onTestFinished(server.stop)
    const operator = operatorOf(server)
    const load = (kind: keyof typeof FILES) =>
      operator.importFile(kind, sharedFile(FILES[kind][0]), '--encoding', FILES[kind][1])
    for (const kind of kinds) await load(kind)

    const catalogueText = async () =>
      (await currentCatalogue(server.context)).all.map(it => `${it.id} ${it.tradeName} ${it.strength}`).join('\n')
    const once = await catalogueText()
    await load(kinds[0])
    expect(await catalogueText()).toBe(once)

    const cases = readCases()
    expect(cases.length).toBeGreaterThan(10)
    for (const { details, ...expected } of cases) {
      const result = await operator.check(expected)
      const [, statusDate, reason = result.reason] = /(\d{4}-\d\d-\d\d)(?:, (.+))?/.exec(details) ?? []
      expect(result).toMatchObject(expected)
      expect([result.statusDate, result.reason]).toEqual([statusDate, reason])
      expect(result.cautions.length > 0).toBe(details.includes('with a caution'))
      expect(result.products).toHaveLength(details.includes('two products') ? 2 : 1)
      expect(result.products[0]?.tradeName).toContain(/the product is (.+)/.exec(details)?.[1] ?? '')
    }
  },
)

it.skipIf(lacksSharedFile(FILES.products[0]))(
  'lets a letter recall any row of the catalogue, by name or by number',
  async () => {
    const report = new ImportReport()
    const source = { bytes: createReadStream(sharedFile(FILES.products[0])), encoding: FILES.products[1] }
    const rows = []
    for await (const batch of readTable(source, productLayouts(report), report))
      rows.push(...batch.map(it => it.listing))
    const products = mapValues(
      groupBy(rows, row => row.gtin),
      listings => settleBarcode(listings, []),
    )
    const recall = { form: '', batches: '1', status: '', type: 'Отзыв', defect: '', number: '', date: '2020-01-01' }

    const missed = rows.flatMap(({ gtin, tradeName, formName, strength, manufacturer, regNumber }) => {
      const byName = { tradeName: `${tradeName.toUpperCase()}® ${formName} ${strength}`, regNumber: '' }
      const byNumber = { tradeName: 'Иное', regNumber: `Изм. №1 к ${regNumber}-250613` }
      return (regNumber ? [byName, byNumber] : [byName]).filter(letter => {
        const evidence = evidenceOf([{ ...recall, ...letter, manufacturer }], [], products[gtin])
        return judgeBatch('1', evidence).verdict !== 'recalled'
      })
    })
    expect(rows.length).toBeGreaterThan(14_000)
    expect(missed).toEqual([])
  },
)

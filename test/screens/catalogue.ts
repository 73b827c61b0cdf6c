import { readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { parse } from 'csv-parse/sync'
import { escapeRegExp } from 'es-toolkit'
import { writeSampleGroups } from '../../dev/sample-data/groups'
import { csvText, PRODUCT_HEADER, productRow } from '../../dev/sample-data/import-files'
import { writeSampleMonographs } from '../../dev/sample-data/monographs'
import { SAMPLE_PACKS, type SamplePack, sampleProduct, UNLISTED_PRODUCT } from '../../dev/sample-data/packs'
import { ImportReport } from '../../server/src/imports/report'
import { rowReaderFor } from '../../server/src/imports/table/layout'
import { productLayouts } from '../../server/src/products/layouts'
import type { Backend } from '../browser/support/backend'
import { GENERICS, importGenerics } from '../support/generics'
import { importSampleProducts } from '../support/pharmacies'
import { sharedFile } from '../support/shared-files'

const sampleCatalogue = () => ({
  packs: SAMPLE_PACKS,
  generics: GENERICS,
  batches: {
    faked: { ...SAMPLE_PACKS.approved, batch: 'F5150' },
    recalledByLetter: { ...SAMPLE_PACKS.approved, batch: 'L7070' },
    mistyped: { ...SAMPLE_PACKS.recalled, batch: 'AI234' },
    misread: { ...SAMPLE_PACKS.recalled, batch: 'A1284' },
    unlisted: { gtin: UNLISTED_PRODUCT.gtin, batch: '010126' },
  },

  async load(backend: Backend) {
    const products = await importSampleProducts(backend)
    const folder = dirname(await backend.writeFile('monographs.csv', ''))
    await backend.cli('import', 'monographs', await writeSampleMonographs(folder, products))
    await backend.cli('import', 'groups', await writeSampleGroups(folder, products))
    await importGenerics(backend)
    const otherSizes = [{ strength: '400 мг' }, { packQty: 50 }].map((change, index) =>
      productRow(sampleProduct(900 + index, { ...SAMPLE_PACKS.approved.product, ...change })),
    )
    const file = await backend.writeFile('sizes.csv', csvText([[...PRODUCT_HEADER], ...otherSizes]))
    await backend.cli('import', 'products', file)
  },
})

/** A real medicine in each sample pack's place. No file of approvals is published, so none is approved. */
function realCatalogue() {
  const [header, ...lines] = readFileSync(sharedFile('data/medicines/barcode-registry-2026.csv'), 'utf8').split('\n')
  const cellsOf = (line: string) => parse(line.trim())[0]
  const read = rowReaderFor(productLayouts(new ImportReport()), cellsOf(header))

  function product(row: RegExp) {
    const { listing } = read({ cells: cellsOf(lines.find(line => row.test(line))), line: 0 })
    return { ...listing, id: `${listing.gtin}-1` }
  }
  function pack(role: keyof typeof SAMPLE_PACKS, row: RegExp, batch = SAMPLE_PACKS[role].batch) {
    const found = product(row)
    return { ...SAMPLE_PACKS[role], product: found, gtin: found.gtin.slice(1), batch }
  }

  const recalled = pack('recalled', /,Ко-Диован,.*160 мг/, 'TNFM7')
  return {
    packs: {
      approved: pack('approved', /,Нурофен,.*2 x БЛИСТЕР по 10/),
      recalled,
      suspended: pack('suspended', /,Эналаприл,.*,5 мг,.*N003374/, '530921'),
      unknownBatch: pack('unknownBatch', /,Кларитин,.*ТАБЛЕТКИ/),
      expired: pack('expired', /,Називин,.*КАПЛИ/),
      expiring: pack('expiring', /,Бепантен плюс,/),
      caution: pack('caution', /,Диабеталонг,.*,30 мг,/, '570825'),
      twoProducts: pack('twoProducts', /,Оциллококцинум,/),
      bottle: pack('bottle', /,Лазолван,.*СИРОП,3 мг.*ЛП-/),
      secondBrand: pack('secondBrand', /,Ибупрофен-Хемофарм,.*ОБОЛОЧКОЙ/),
      combination: pack('combination', /,ТераФлю от гриппа и простуды,/),
    },
    generics: {
      twenty: product(/,Парацетамол,.*ТАБЛЕТКИ,500 мг,.*ЛЕКСРЕДСТВА,2 x/),
      twin: product(/,Парацетамол,.*ТАБЛЕТКИ,500 мг,.*ЛЕКСРЕДСТВА,2 x.*ЛС-/),
      ten: product(/,Парацетамол,.*ТАБЛЕТКИ,500 мг,.*ОЗОН,УПАКОВКА.* 10 шт/),
      suffixed: product(/,Парацетамол.Реневал,.*ТАБЛЕТКИ,500 мг/i),
      weaker: product(/,Парацетамол,.*ТАБЛЕТКИ,200 мг/),
      brand: product(/,Панадол,.*ТАБЛЕТКИ/),
      smallSyringes: product(/,Клексан,.*по 0.400 мл/),
      largeSyringes: product(/,Клексан,.*по 0.800 мл/),
    },
    batches: {
      faked: pack('approved', /,Джакави,.*,15 мг,/, 'FNR06'),
      recalledByLetter: pack('approved', /,Комвео,/, 'A0576A'),
      mistyped: pack('approved', /,Комвео,/, 'AO576A'),
      misread: { ...recalled, batch: 'TNFM1' },
      unlisted: pack('approved', /,Клексан,/),
    },
  }
}

export const CATALOGUE_NAME = process.env.CATALOGUE ?? 'sample'

/** The medicines that the scenes show. */
export const CATALOGUE = { sample: sampleCatalogue, real: realCatalogue }[CATALOGUE_NAME]()

export const labelOf = ({ product }: SamplePack) => new RegExp(`^${escapeRegExp(product.tradeName)}`)
export const firstLettersOf = (name: string) => name.slice(0, 4).toLowerCase()

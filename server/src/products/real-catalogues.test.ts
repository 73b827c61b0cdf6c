import { createReadStream } from 'node:fs'
import {
  fullStrengthOf,
  groupByPresentation,
  isSameMedicine,
  type ListedProduct,
  medicineKeyOf,
  medicineOfProduct,
  mergeTwins,
  padGtin,
  settleBarcode,
  strengthKeyOf,
} from '@sklyanka/core'
import { groupBy, uniq } from 'es-toolkit'
import { substituteKeyOf } from '../../../core/src/search/substitutes'
import { lacksSharedFile, sharedFile } from '../../../test/support/shared-files'
import { ImportReport, readTable } from '../imports'
import { productLayouts } from './layouts'

const CATALOGUES = [
  {
    file: 'data/medicines/regulator-catalogue-2018.csv',
    encoding: 'windows-1251',
    strengths: {
      3587080000207: '10 тыс. анти-Ха МЕ/мл, шприц 0,2 мл',
      3587080001273: '10 тыс. анти-Ха МЕ/мл, шприц 0,6 мл',
      4601808011586: '2000 анти-Ха МЕ/0,2 мл, шприц 0,2 мл',
    },
  },
  {
    file: 'data/medicines/barcode-registry-2026.csv',
    strengths: { 4601808011586: '10000 анти-Ха ЕД/мл, шприц 0,2 мл' },
  },
]

/** A word in capitals with two syllables. Those that it names are true abbreviations. */
const SHOUTED =
  /(?<!\p{L})(?!Ф[ГКН]|Ц?НИ[ИЦ]|ОГУ|ГАУЗ|ИПУП|ОРВИ)(?=[А-Я]{4})[А-Я]*[АЕИОУЫЭЮЯ][БВГДЖЗКЛМНПРСТФХЦЧШ]+[АЕИОУЫЭЮЯ][А-Я]*(?<!ОСОО)(?!\p{L})/u
const MARKUP = /[[\]|~]|&#?\w+[;,]/
const DECIMAL_POINT = /(?<![\d.])\d+\.\d+(?![\d.])/
const GARBLED_STRENGTH = /[\d/+,]$|^0\d|,\d*0(?!\d)|\/0(?!,)|флакон|(\d{3,} \D+)\/0,\1/

for (const { file, encoding, strengths } of CATALOGUES)
  describe.skipIf(lacksSharedFile(file))(file, () => {
    let products: ListedProduct[]
    const namesakes = () => Object.values(groupBy(products, product => product.tradeName))

    beforeAll(async () => {
      const report = new ImportReport()
      const rows = []
      for await (const batch of readTable(
        { bytes: createReadStream(sharedFile(file)), encoding },
        productLayouts(report),
        report,
      ))
        rows.push(...batch.map(row => row.listing))
      products = Object.values(groupBy(rows, row => row.gtin)).flatMap(listings => settleBarcode(listings, []))
    })

    it.each(Object.entries({ SHOUTED, MARKUP, DECIMAL_POINT }))('has no text with %s', (_, flaw) => {
      const texts = products.flatMap(it => [
        it.tradeName,
        it.inn,
        it.formName ?? '',
        fullStrengthOf(it),
        it.manufacturer,
      ])
      expect(uniq(texts).filter(text => flaw.test(text))).toEqual([])
    })

    it('has no garbled strength', () => {
      expect(uniq(products.map(it => it.strength)).filter(text => GARBLED_STRENGTH.test(text))).toEqual([])
      for (const [barcode, strength] of Object.entries(strengths))
        expect(products.filter(it => it.gtin === padGtin(barcode)).map(fullStrengthOf)).toEqual([strength])
    })

    // The rest of the rows give no amount, or one with no unit.
    it('says what 99 in 100 ampoules and sachets of a concentration hold', () => {
      const packs = products.filter(it => /ampoule|sachet/.test(it.unit) && /(%|\/мл|\/г)$/.test(it.strength))
      expect(packs.filter(it => it.container).length / packs.length).toBeGreaterThan(0.99)
    })

    it('never takes containers of different size for one medicine', () => {
      // 3,95 г and 3950 мг are one size.
      const sizeOf = ({ container = '' }) => strengthKeyOf(container)
      const confused = namesakes().flatMap(packs => {
        const kinds = groupByPresentation(packs.filter(pack => pack.container))
        const mixed = kinds.filter(kind => uniq(kind.map(sizeOf)).length > 1)
        const alike = kinds.filter(([one]) =>
          kinds.some(
            ([other]) =>
              sizeOf(one) !== sizeOf(other) &&
              (isSameMedicine(medicineOfProduct(one), medicineOfProduct(other)) ||
                (substituteKeyOf(one) ?? one.id) === substituteKeyOf(other)),
          ),
        )
        return [...mixed, ...alike].map(([pack]) => pack.id)
      })
      expect(confused).toEqual([])
    })

    it('searches for every maker of a generic at once, and never for two volumes', () => {
      const medicines = Object.values(groupBy(products, medicineKeyOf))
      const mixed = medicines.filter(packs => uniq(packs.map(pack => strengthKeyOf(fullStrengthOf(pack)))).length > 1)
      expect(mixed.map(([pack]) => pack.id)).toEqual([])

      const isPlain = (it: ListedProduct) =>
        [it.tradeName, it.strength, it.formName].join() === 'Парацетамол,500 мг,таблетки'
      const paracetamol = medicines.find(packs => packs.some(isPlain))!
      expect(uniq(paracetamol.map(pack => pack.manufacturer)).length).toBeGreaterThan(10)
      expect(paracetamol.filter(pack => !pack.tradeName.startsWith('Парацетамол'))).toEqual([])
    })

    it('lists no two packs that differ only by barcode, and loses none', () => {
      const rows = namesakes().flatMap(groupByPresentation).flatMap(mergeTwins)
      const wordings = rows.map(it =>
        [it.tradeName, fullStrengthOf(it), it.formName, it.packQty, it.unit, it.manufacturer].join(),
      )
      expect(wordings.sort().filter((wording, index) => wording === wordings[index + 1])).toEqual([])
      expect(new Set(rows.flatMap(row => [row.id, ...row.twinIds!])).size).toBe(products.length)
    })
  })

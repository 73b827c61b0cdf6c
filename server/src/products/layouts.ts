import {
  countedUnitOf,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
  namesNoMaker,
  type ProductListing,
  readableStrength,
  readableTextsOf,
  readAmount,
  readDosageForm,
  readPackSize,
} from '@sklyanka/core'
import { uniq } from 'es-toolkit'
import { BadRow, defineLayout, gtinCell, type ImportReport, quoted, requiredCell, textCell } from '../imports'
import { rejoinDescription } from './split-description'

const MAX_INGREDIENTS_LENGTH = 2000

type Facts = Record<'gtin' | 'tradeName' | 'inn' | 'form' | 'strength' | 'regNumber', string> &
  Pick<ProductListing, 'packQty' | 'unit' | 'container'> & { country?: string; regStatus?: string; makers: string[] }

/** A cabinet item copies these texts, and cannot hold longer ones. */
function shown(cell: string, maxLength = MAX_NAME_LENGTH) {
  const text = textCell(cell)
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text
}

function isRegisteredCell(cell = ''): boolean | undefined {
  if (/^не ?действ|отмен|исключ|аннулир|ист[её]к/i.test(cell)) return false
  return /^действ/i.test(cell) || undefined
}

function packQtyCell(cell: string): number {
  const packQty = readAmount(requiredCell(cell, 'pack quantity'))
  if (!packQty || packQty > MAX_QUANTITY)
    throw new BadRow(`The pack quantity ${quoted(cell)} is not a number above 0 and up to ${MAX_QUANTITY}`)
  if (/^[1-9][.,]\d00$/.test(cell))
    throw new BadRow(`The pack quantity ${cell} may mean thousands or a fraction. Write it as 1500 or 1.5`)
  return packQty
}

export function productLayouts(report: ImportReport) {
  function listingOf(facts: Facts, line: number): { listing: ProductListing; line: number } {
    const gtin = gtinCell(facts.gtin, line, report)
    const tradeName = shown(requiredCell(facts.tradeName, 'trade name'))
    const wording = shown(facts.form)
    const form = readDosageForm(wording)
    const makers = uniq(facts.makers.map(textCell).filter(maker => !namesNoMaker(maker)))
    const regNumber = shown(facts.regNumber) || undefined
    const listing = {
      gtin,
      ...readableTextsOf({
        tradeName,
        inn: shown(facts.inn, MAX_INGREDIENTS_LENGTH),
        formName: wording && wording.toLowerCase() !== form ? wording : undefined,
        strength: shown(facts.strength),
        manufacturer: shown(makers[0] ?? ''),
        country: shown(facts.country ?? ''),
      }),
      form,
      packQty: Math.min(facts.packQty, MAX_QUANTITY),
      unit: facts.unit,
      container: readableStrength(shown(facts.container ?? '', 50)) || undefined,
      regNumber,
      isRegistered: isRegisteredCell(facts.regStatus),
      aliases: { tradeNames: [tradeName], makers, regNumbers: regNumber ? [regNumber] : [] },
    }
    return { listing, line }
  }

  const own = defineLayout({
    columns: {
      gtin: ['gtin', 'barcode', 'ean', 'штрихкод'],
      tradeName: ['tradeName', 'торговое наименование', 'торговое название'],
      inn: ['inn', 'мнн'],
      form: ['form', 'лекарственная форма', 'форма'],
      strength: ['strength', 'дозировка'],
      packQty: ['packQty', 'количество в упаковке'],
      unit: ['unit', 'единица'],
      manufacturer: ['manufacturer', 'производитель'],
      country: ['country', 'страна'],
      regNumber: ['regNumber', 'регистрационный номер', 'номер РУ'],
      container: ['container'],
    },
    optional: ['regNumber', 'container'],
    read(cells, line) {
      const unit = shown(cells.unit, 50) || countedUnitOf(cells.form)
      return listingOf({ ...cells, packQty: packQtyCell(cells.packQty), unit, makers: [cells.manufacturer] }, line)
    },
  })

  const regulatorCatalogue = defineLayout({
    columns: {
      gtin: ['EAN'],
      tradeName: ['TradeNmR'],
      inn: ['InnR'],
      form: ['DrugFmNmRS'],
      strength: ['DosageR'],
      count: ['PackQn'],
      packaging: ['Pack'],
      maker: ['MnfNm'],
      packer: ['PckNm'],
      holder: ['ClNm'],
      regNumber: ['RegNr'],
    },
    optional: ['packer', 'holder', 'regNumber'],
    read(cells, line) {
      const { form, strength, packaging } = rejoinDescription(
        textCell(cells.form),
        textCell(cells.strength),
        textCell(cells.packaging),
      )
      const size = readPackSize(form, packaging, readAmount(cells.count) || undefined)
      const makers = [cells.maker, cells.packer, cells.holder]
      // It writes "120 мг|5 мл" where the pack prints a slash.
      return listingOf({ ...cells, ...size, form, strength: strength.replaceAll('|', '/'), makers }, line)
    },
  })

  // Its own `inn` column is a tax number.
  const barcodeRegistry = defineLayout({
    columns: {
      gtin: ['gtin'],
      tradeName: ['prod_sell_name'],
      inn: ['prod_name'],
      form: ['prod_form_name'],
      strength: ['prod_d_name'],
      packaging: ['prod_pack_1_desc'],
      containers: ['prod_pack_1_2'],
      maker: ['glf_name'],
      country: ['glf_country'],
      holder: ['reg_holder'],
      regNumber: ['reg_id'],
      regStatus: ['reg_status'],
    },
    optional: ['containers', 'country', 'holder', 'regNumber', 'regStatus'],
    read(cells, line) {
      const containers = readAmount(cells.containers)
      const packaging =
        containers && !/^\d/.test(cells.packaging) ? `${containers} x ${cells.packaging}` : cells.packaging
      return listingOf({ ...cells, ...readPackSize(cells.form, packaging), makers: [cells.maker, cells.holder] }, line)
    },
  })

  return [own, regulatorCatalogue, barcodeRegistry]
}

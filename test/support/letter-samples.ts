import { LetterIndex, LetterMatcher, Namesakes, type RegistryRow, type RegulatorLetter } from '@sklyanka/core'
import { listingOf } from './product-listings'

export const RECALL: RegulatorLetter = {
  tradeName: 'ВЕЛОРАН®',
  form: 'таблетки 200 мг',
  batches: 'Н100',
  manufacturer: 'Акционерное общество "Ясеньфарм"',
  regNumber: '',
  status: 'недоброкачественное ЛС',
  type: 'Отзыв',
  defect: 'Растворение',
  number: '1',
  date: '2026-03-01',
  link: '',
}
const APPROVAL: RegistryRow = { gtin: '09520000000011', batch: 'H100', status: 'approved', statusDate: '2026-03-01' }
export const suspension = { type: 'Приостановление реализации' }
export const permission = { type: 'Разрешение реализации', date: '2026-04-01' }

export const indexOf = (letters: Partial<RegulatorLetter>[]) =>
  new LetterIndex(letters.map(letter => ({ ...RECALL, ...letter })))

/** What is known of a barcode that names `products`, in a catalogue that also has `others`. */
export function evidenceOf(
  letters: Partial<RegulatorLetter>[],
  rows: Partial<RegistryRow>[] = [],
  products = [listingOf()],
  others: typeof products = [],
) {
  const matcher = new LetterMatcher(indexOf(letters), new Namesakes([...products, ...others]))
  return {
    medicines: products.map((product, place) => ({
      product: { ...product, id: String(place) },
      matches: matcher.matchesOf(product),
    })),
    rows: rows.map(row => ({ ...APPROVAL, ...row })),
  }
}

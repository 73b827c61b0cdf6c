import { listingOf } from '../../../test/support/product-listings'
import { classifyProduct, readAtcCode, registrationKeysOf } from './classify'
import { readDispensing } from './dispensing'

it.each([
  ['Отпускают по рецепту.', 'prescription'],
  ['По рецетпу. Для стационаров', 'prescription'],
  ['БЕЗ РЕЦЕПТА', 'over_the_counter'],
  ['безрецептурный', 'over_the_counter'],
  ['Для лечебно-профилактических учреждений', 'hospital'],
  ['10 мг - без рецепта\n20 мг - по рецепту', 'prescription'],
  ['капсулы 20 и 40 мг без рецепта; капсулы 80 мг по рецепту', 'over_the_counter'],
  ['5 мг - без рецепта; 40 мг - по рецепту', 'varies'],
  ['20 мг (№ 1) - без рецепта; 20 мг (№ 7) - по рецепту', 'varies'],
  ['По рецепту – 20 мг. Без рецепта – 10 мг.', 'varies'],
  ['В сухом месте', undefined],
])('reads %j for 20 mg', (wording, status) => expect(readDispensing(wording, '0,02 г')).toBe(status))

it('keeps the well-formed part of an ATC code', () => {
  expect(['с07ав07', 'A03 AD02', 'J01ДA01', 'Д11AX', 'нет'].map(readAtcCode)).toEqual([
    'C07AB07',
    'A03AD02',
    'J01',
    '',
    '',
  ])
})

describe("a product's group", () => {
  const facts = { tradeName: 'Велоран', inn: 'Велопрофен' }
  const product = {
    ...listingOf({ ...facts, form: 'tablet', formName: 'таблетки', manufacturer: 'АО Ясеньфарм' }),
    id: '1',
  }
  const row = (change = {}) => ({
    ...registrationKeysOf({ ...facts, ...change }),
    form: 'таблетки',
    route: '',
    atc: 'M01AE01',
    dispensing: 'без рецепта',
    holder: 'Вязлек',
    ...change,
  })
  const statusBy = (...rows) => classifyProduct(product, rows).dispensing
  const prescribed = { dispensing: 'по рецепту' }

  it('is that of its own form', () => {
    const rows = [
      row({ form: 'гель для наружного применения', atc: 'M02AA13' }),
      row(prescribed),
      row({ form: 'раствор для инъекций' }),
    ]
    expect(classifyProduct(product, rows)).toEqual({
      productId: '1',
      atc: 'M01AE01',
      group: 'M',
      dispensing: 'prescription',
    })
  })

  it('follows its own holder, and says so where others disagree', () => {
    expect(statusBy(row(), row({ ...prescribed, holder: 'ООО «Ясеньфарм»' }))).toBe('prescription')
    expect(statusBy(row(), row(prescribed))).toBe('varies')
  })

  it('takes from other names the code and "prescription only", but never "no prescription"', () => {
    const others = (change = {}) => ['Один', 'Два', 'Три'].map(tradeName => row({ tradeName, ...change }))
    expect(classifyProduct(product, others())).toEqual({ productId: '1', atc: 'M01AE01', group: 'M' })
    expect(statusBy(...others(prescribed))).toBe('prescription')
  })
})

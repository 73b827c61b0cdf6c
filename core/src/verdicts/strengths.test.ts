import fc from 'fast-check'
import { compareStrengths, readStrengths } from './strengths'

const compare = (one: string, other: string) => compareStrengths(readStrengths(one), readStrengths(other))

it.each([
  ['таблетки 60 мг 10 шт., блистеры (3)', '30 мг', 'different'],
  ['таблетки 0,05 г №50', '50 мг', 'alike'],
  ['таблетки 112 мкг', '0.1 мг', 'different'],
  ['таблетки 240 мг+30 мг+180 мг', '180 мг+27.3 мг+240 мг', 'alike'],
  ['капсулы 574 мг', '500 мг', 'alike'],
  ['таблетки 12.5 мг+50 мг', '100 мг+12.5 мг', 'different'],
  ['таблетки 5 мг и 10 мг', '10 мг', 'alike'],
  ['мазь 5% 30 г', '50 мг/г', 'alike'],
  ['раствор 95 %', '900 мг/мл', 'different'],
  ['суспензия 500 мг/5 мл 1 шт. (20 г)', '100 мг/мл', 'alike'],
  ['капли (0.25+2.5 мг)/мл', '0.25 мг/мл+2.5 мг/мл', 'alike'],
  ['раствор (40 мг+0.01 мг)/мл', '40 мг+0.005 мг/мл', 'different'],
  ['спрей 140 мкг/доза', '0.14 мг/доза', 'alike'],
  ['лиофилизат 250 тыс.МЕ', '250 000 ЕД', 'alike'],
  ['раствор 5000 анти-Ха МЕ/0.2 мл', '12500 анти-Ха ЕД/мл', 'different'],
  ['раствор 250 мг 1 шт. (5 мл)', '50 мг/мл', 'unknown'],
  ['таблетки 1000 мг', '100 мг+900 мг', 'unknown'],
  ['капли глазные 10 мл', '5 мг/мл', 'unknown'],
  ['таблетки 10 шт.', '', 'unknown'],
])('"%s" against "%s" is %s', (one, other, expected) =>
  expect([compare(one, other), compare(other, one)]).toEqual([expected, expected]),
)

it('never tells a strength from itself in another unit', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), milligrams => {
      for (const spelling of [`${milligrams / 1000} г`, `${milligrams * 1000} мкг`])
        expect(compare(`таблетки ${spelling} 20 шт.`, `${milligrams}мг`)).toBe('alike')
      expect(compare(`${milligrams / 10}%`, `${milligrams * 5} мг/5 мл`)).toBe('alike')
    }),
  ))

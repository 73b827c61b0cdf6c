import { readDosageForm } from './forms'
import { readPackSize } from './pack-size'
import { DOSAGE_FORMS } from './schema'

it('reads our own form codes as themselves', () => expect(DOSAGE_FORMS.map(readDosageForm)).toEqual(DOSAGE_FORMS))

it.each([
  ['таблетка покрытая оболочкой', '7 шт., блистер (4), пачка', 28, 'tablet 28 tablet'],
  ['ТАБЛЕТКИ', '2 x УПАКОВКА ЯЧЕЙКОВАЯ КОНТУРНАЯ по 10 шт', undefined, 'tablet 20 tablet'],
  ['КАПСУЛЫ', 'БАНКА по 30.000 шт', undefined, 'capsule 30 capsule'],
  ['СИРОП', 'ФЛАКОН по 100.000 см[3*];^мл', undefined, 'liquid 100 ml'],
  ['сироп', '100 мл, флакон', 1, 'liquid 100 ml'],
  ['раствор для наружного применения', '1,5 л, канистра (2)', 2, 'liquid 3000 ml'],
  ['КАПЛИ ГЛАЗНЫЕ', '3 x ТЮБИК-КАПЕЛЬНИЦА по 0.400 мл', undefined, 'drops 1.2 ml'],
  ['аэрозоль для ингаляций', '12 г, 200 доз, баллон', 1, 'spray 200 dose'],
  ['аэрозоль для ингаляций', '200 доз, баллон', 200, 'spray 200 dose'],
  ['крем', '15 г, туба', 1, 'ointment 15 g'],
  ['раствор для инъекций', '2 мл, ампула (5), упаковка (2)', undefined, 'injection 10 ampoule'],
  ['раствор для инфузий', '100 мл, бутылка', 1, 'injection 100 ml'],
  ['раствор для подкожного введения', '3 мл, картридж в шприц-ручке (5)', 5, 'injection 15 ml'],
  ['раствор для подкожного введения', '0.4 мл, шприц (2)', 2, 'injection 2 piece'],
  ['лиофилизат для инъекций', 'флакон 10 мл /комплект: растворитель (ампула) 5 мл/', 1, 'injection 1 piece'],
  ['порошок для приема внутрь', '3 г, пакетик (10)', 10, 'other 10 sachet'],
  ['суппозитории ректальные', '5 шт., упаковка (2)', 10, 'other 10 suppository'],
])('%s in %s', (wording, packaging, count, expected) => {
  const { packQty, unit } = readPackSize(wording, packaging, count)
  expect(`${readDosageForm(wording)} ${packQty} ${unit}`).toBe(expected)
})

it.each([
  ['раствор для инъекций', '0.2 мл, шприц (2)', 'шприц 0,2 мл'],
  ['РАСТВОР ДЛЯ ИНЪЕКЦИЙ', '10 x АМПУЛЫ по 2.000 мл', 'ампула 2 мл'],
  ['ПОРОШОК ДЛЯ ПРИЕМА ВНУТРЬ', '10 x ПАКЕТИК по 1500.000 миллиграмм', 'пакетик 1500 мг'],
  ['РАСТВОР ДЛЯ ИНЪЕКЦИЙ', 'ШПРИЦЫ по 750.000 ЕД', 'шприц 750 ЕД'],
  ['раствор для подкожного введения', '3 мл, картридж в шприц-ручке (5)', 'шприц-ручка 3 мл'],
  ['РАСТВОР ДЛЯ ИНФУЗИЙ', '20 x ФЛАКОН по 200.000 мл', 'флакон 200 мл'],
  ['сироп', '100 мл, флакон', undefined],
  ['лиофилизат для инъекций', 'ампула 5 мл (5)', undefined],
])('the container of %s in %s', (wording, packaging, container) =>
  expect(readPackSize(wording, packaging).container).toBe(container),
)

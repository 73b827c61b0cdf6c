import fc from 'fast-check'
import { batchKey } from './batch'
import { readDefects } from './defects'
import { coversBatch, readBatchScope } from './letter-batches'
import { letterEffectOf } from './letter-types'
import { readBatchStatus } from './registry-rows'

describe('batches', () => {
  it('match without case, spaces or alphabet', () => {
    expect(batchKey('авекмн орстух\u00a0\u200b84–1')).toBe('ABEKMHOPCTYX84-1')
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9A-ZА-Я/-]{1,12}$/), batch => {
        expect(batchKey([...batch.toLowerCase()].join(' '))).toBe(batchKey(batch))
      }),
    )
  })

  it('differ by leading zeros and punctuation', () =>
    expect(new Set(['010120', '10120', '01-0120', '01/0120', 'O10120'].map(batchKey)).size).toBe(5))

  it.each([
    ['22/0001', ['22/0001']],
    ['243-11219', ['243-11219']],
    ['B 2201307', ['B 2201307']],
    ['010120, 020120;030120\n040120 и 050120', ['010120', '020120', '030120', '040120', '050120']],
    ['серии № 17, № 18.', ['17', '18']],
    ['010120 020120', ['010120', '020120']],
    ['A1234/B5678', ['A1234', 'B5678']],
    ['У12 (растворитель Т34)', ['У12', 'Т34']],
    ['010120 (годен до 01.2023)', ['010120']],
    ['700100 от 07.2018г.', ['700100']],
    ['700100 (07.2018)', ['700100']],
    ['AB CDE 0017, дата изг. 09.2020', ['AB CDE 0017']],
    ['700100/р-ль K77', ['700100', 'K77']],
    ['700100 с растворителем серии 15', ['700100', '15']],
    ['картонная пачка - QWER (блистеры - ASDF, ZXCV)', ['QWER', 'ASDF', 'ZXCV']],
    ['на флаконе: 17, НА КОРОБКЕ: 18', ['17', '18']],
    ['Ан.77 от 23.06.2022 г.', ['77']],
    ['Lot 700100 exp 07/2025', ['700100']],
    ['700100 (100 мл)', ['700100']],
    ['QWE-2B-202012', ['QWE-2B-202012']],
    ['700100 от 12 марта 2025 г.', ['700100']],
    ['700100 в флаконах', ['700100']],
    ['carton QWER (blisters ASDF/ZXCV)', ['QWER', 'ASDF', 'ZXCV']],
    ['01.02.2015', ['01.02.2015']],
  ])('are found in the cell %j', (cell, expected) =>
    expect(readBatchScope(cell)).toMatchObject({ batches: expected, isUnread: false }),
  )

  it.each([
    ['080120-110120', '080120 090120 110120', '070120 090220 90120'],
    ['010120 – 9990120', '5000120', '10000120'],
    ['с 998 по 100001', '998 50000 100001', '997 0999'],
    ['Серии от №1000 до №9000, 17', '5000 17', '9001'],
    ['10000-20000', '15001', '20001'],
    ['AB001-AB900', 'АВ450', 'AB901 AC450'],
    ['с PS-001 по PS-900', 'PS-450', 'PS-901'],
    ['001A...900A', '450A', '450B'],
    ['с 451219 по 030220', '461219 200120 030220', '441219 040220 200320'],
    ['010120-090120, кроме 050120', '040120', '050120'],
    ['все серии, за исключением 100-200', '99', '150'],
    ['243-11219', '243-11219', '243 5000'],
    ['A100 - 900', 'A500', 'A901'],
    ['1-600', '300', '601'],
    ['все серии с 010120 по 050120', '030120', '060120'],
    ['Серия N 700100', '700100', '70010'],
    ['143/144', '143 144 143/144', '14'],
    ['17 18 от 01.2020', '17 18', '01.2020'],
  ])('in the cell %j include %s, but not %s', (cell, inside, outside) => {
    const covered = `${inside} ${outside}`
      .split(' ')
      .filter(batch => coversBatch(readBatchScope(cell), batchKey(batch)))
    expect([covered.join(' '), !readBatchScope(cell).isUnread]).toEqual([inside, true])
  })

  it.each([
    'б/с от 04.07.2022',
    'не указана',
    'начиная с 010120',
    '010120 и далее',
    'с 900 по 100',
    '1/20-9/20',
    'AB12345 - CD12399',
  ])('are not all understood in %j', cell => expect(readBatchScope(cell).isUnread).toBe(true))

  it.each(['Серия 120325', '№120325', '120325.', 'серия: № «120325»', 'Lot 120325', '120325 от 03.2025 г.'])(
    'may be typed as %j',
    typed => expect(batchKey(typed)).toBe('120325'),
  )

  it('fill a range of any length', () =>
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.integer({ min: 1, max: 9999 }), { minLength: 4, maxLength: 4 }),
        fc.constantFrom('', 'A', 'ХВ'),
        fc.constantFrom('', '0325'),
        (counters, prefix, month) => {
          const [first, inside, last, beyond] = counters.sort((a, b) => a - b).map(counter => prefix + counter + month)
          for (const cell of [`с ${first} по ${last}`, `${first} - ${last}`])
            expect([inside, beyond].map(batch => coversBatch(readBatchScope(cell), batchKey(batch)))).toEqual([
              true,
              false,
            ])
        },
      ),
    ))

  it('are never lost from a list', () =>
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[A-ZА-Я]{0,3}\d{1,7}([/-]\d{1,4})?$/), { minLength: 1 }),
        fc.constantFrom(',', ', ', '; ', '\r\n', ' и '),
        (batches, separator) => {
          expect(readBatchScope(batches.join(separator)).keys).toEqual(expect.arrayContaining(batches.map(batchKey)))
        },
      ),
    ))

  it.each(['все серии', 'ВСЕХ СЕРИЙ', 'Все ранее выпущенные серии', 'ВСЕ', 'Bce cерии', 'все имеющиеся серии'])(
    'are all meant by "%s"',
    cell => expect(readBatchScope(cell)).toMatchObject({ isEveryBatch: true }),
  )
})

it.each([
  [
    'recalls',
    [
      'ОТЗЫВ производителем',
      '_Изъятие',
      'Прекращение  обращения',
      'Брак (партия)',
      'Фальсификация',
      'Контрафакт',
      'Незаконный ввоз',
      'Oтзыв',
    ],
  ],
  ['suspends', ['Приостановление реализации', 'Фальсификация, приостановление']],
  ['permits', ['Разрешение (серия)', 'О разрешении к реализации серии']],
  ['informs', ['Информационное']],
  ['unknown', ['', 'О снятии с посерийного контроля', 'Отмена отзыва']],
])('knows the letter types whose effect is "%s"', (effect, types) =>
  expect(types.map(letterEffectOf)).toEqual(types.map(() => effect)),
)

it.each([
  ['approved', ['Approved', 'разрешён', 'Разрешена к реализации', 'одобрено', 'введена в гражданский оборот']],
  ['recalled', ['RECALLED', 'отозвана', 'изъят из обращения', 'снята с реализации', 'разрешение отозвано']],
  ['suspended', ['suspended', 'Приостановлена', 'обращение приостановлено']],
  [undefined, ['', 'не разрешено', 'not approved', 'unapproved', 'отзыв отменён', 'приостановление снято']],
])('reads the registry statuses that mean %s', (status, words) =>
  expect(words.map(readBatchStatus)).toEqual(words.map(() => status)),
)

it.each([
  ['Родственные примеси: сумма примесей', ['impurities']],
  ['Описание, Упаковка; Механические включения (в растворителе)', ['appearance', 'packaging', 'particles']],
  ['Осмоляльность', []],
])('knows what the failed test "%s" means', (defect, kinds) => expect(readDefects(defect)).toEqual(kinds))

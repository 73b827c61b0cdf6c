import fc from 'fast-check'
import { batchKey } from './batch'
import { readBatchScope, singleBatchesOf } from './letter-batches'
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
    ['080120-110120', ['080120', '090120', '100120', '110120']],
    ['с 998 по 1001', ['998', '999', '1000', '1001']],
  ])('are found in the cell %j', (cell, expected) => expect(singleBatchesOf(readBatchScope(cell))).toEqual(expected))

  it('are never lost from a list', () =>
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[A-ZА-Я]{0,3}\d{1,7}([/-]\d{1,4})?$/), { minLength: 1 }),
        fc.constantFrom(',', ', ', '; ', '\r\n', ' и '),
        (batches, separator) => {
          expect(readBatchScope(batches.join(separator)).batches.map(batchKey)).toEqual(
            expect.arrayContaining(batches.map(batchKey)),
          )
        },
      ),
    ))

  it.each(['все серии', 'ВСЕХ СЕРИЙ', 'Все ранее выпущенные серии', 'ВСЕ', 'Bce cерии', 'все имеющиеся серии'])(
    'are all meant by "%s"',
    cell => expect(readBatchScope(cell)).toEqual({ isEveryBatch: true, batches: [] }),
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

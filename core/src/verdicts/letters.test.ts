import fc from 'fast-check'
import { LetterIndex } from './letters'
import { areOneName, areSimilarNames, readMedicineName } from './medicine-names'

const WORDS = ['Нурофен', 'форте', 'Детский', 'Но-шпа', 'Ношпа', '(вишня)', '40', 'раствор,']
const anyName = fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 }).map(words => words.join(' '))
const blank = { form: '', batches: '1', manufacturer: '', regNumber: '', type: 'Отзыв', date: '2026-01-01' }

it('finds every name in the letters that a comparison with each of them finds', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyName), anyName, (tradeNames, asked) => {
      const index = new LetterIndex(tradeNames.map(tradeName => ({ ...blank, tradeName })))
      const name = readMedicineName(asked)
      const alike = tradeNames.map(readMedicineName).filter(it => areOneName(name, it) || areSimilarNames(name, it))
      const sorted = names => names.map(it => JSON.stringify(it)).sort()
      expect(sorted(index.namesLike(name))).toEqual(sorted(alike))
    }),
    { numRuns: 500 },
  )
})

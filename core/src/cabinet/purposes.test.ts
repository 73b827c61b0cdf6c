import fc from 'fast-check'
import { namesPurpose, PURPOSES } from './purposes'

it.each([
  ['горло', ['throat']],
  ['гор', ['throat']],
  ['От боли в горле', ['throat']],
  ['sore throat', ['throat']],
  ['жаропонижающее', ['fever']],
  ['от температуры', ['fever']],
  ['болит голова', ['pain']],
  ['от кашля', ['cough']],
  ['давление', ['heart']],
  ['ранитидин', []],
  ['от', []],
  ['', []],
])('“%s” names %j', (query, named) => expect(PURPOSES.filter(purpose => namesPurpose(query, [purpose]))).toEqual(named))

it('finds the person’s own purpose in any case, and by its own wording', () => {
  expect(namesPurpose('для спины', ['Спина'])).toBe(true)
  expect(namesPurpose('в поездку', ['Поездка'])).toBe(true)
  fc.assert(fc.property(fc.stringMatching(/^[а-яА-Я]{6,12}( [a-z]{5,9})?$/), own => namesPurpose(own, [own])))
})

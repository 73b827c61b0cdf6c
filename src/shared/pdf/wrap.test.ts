import fc from 'fast-check'
import { wrapText } from './wrap'

const lengthOf = (text: string) => Array.from(text).length

it('breaks at spaces and hyphens, and inside a word only if it must', () => {
  expect(wrapText('Но-шпа форте 80\u00a0мг', 5, lengthOf)).toEqual(['Но-', 'шпа', 'форте', '80\u00a0мг'])
  expect(wrapText('ацетилсалициловая', 8, lengthOf)).toEqual(['ацетилса', 'лицилова', 'я'])
})

it('loses no character and overfills no line', () => {
  const anyWord = fc.string({ unit: fc.constantFrom('я', 'b', '-', '💊'), minLength: 1, maxLength: 30 })
  fc.assert(
    fc.property(fc.array(anyWord, { minLength: 1 }), fc.integer({ min: 1, max: 20 }), (words, width) => {
      const lines = wrapText(words.join(' '), width, lengthOf)
      expect(lines.join('').replace(/ /g, '')).toBe(words.join(''))
      expect(lines.filter(line => !line || line !== line.trim() || lengthOf(line) > width)).toEqual([])
    }),
  )
})

import fc from 'fast-check'
import { hasMoreValuesThan } from './json-size'

it('counts the values of a list, whatever punctuation their texts hold', () => {
  const text = fc.string({ unit: fc.constantFrom(...'{[,"\\я') })
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), texts => {
      const json = Buffer.from(JSON.stringify(texts))
      expect([hasMoreValuesThan(json, texts.length - 1), hasMoreValuesThan(json, texts.length)]).toEqual([true, false])
    }),
  )
})

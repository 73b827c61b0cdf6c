import fc from 'fast-check'
import { range } from 'es-toolkit'
import { Dictionary, MOST_EDITS } from './dictionary'

/** The definition itself, with nothing shared or skipped. */
function isWithin(edits: number, one: string, other: string): boolean {
  if (one === other || edits < 0) return edits >= 0
  if (one[0] === other[0] && isWithin(edits, one.slice(1), other.slice(1))) return true
  const isSwapped = one.length > 1 && one[0] === other[1] && one[1] === other[0]
  const cuts = [[1, 0], [0, 1], [1, 1], ...(isSwapped ? [[2, 2]] : [])]
  return cuts.some(([a, b]) => isWithin(edits - 1, one.slice(a), other.slice(b)))
}

const anyKey = fc.string({ unit: fc.constantFrom(...'абв'), maxLength: 7 })

it('finds exactly the keys that a plain comparison finds', () => {
  fc.assert(
    fc.property(fc.array(anyKey, { maxLength: 100, size: 'max' }), anyKey, fc.nat(MOST_EDITS), (keys, text, edits) => {
      const dictionary = new Dictionary<string>()
      for (const key of keys) dictionary.add(key, key)
      Array.from(dictionary.sort())
      const found: [string, boolean][] = []
      dictionary.lookUp(text, edits, (key, isWhole) => found.push([key, isWhole]))

      const near = keys.filter(key => range(key.length + 1).some(end => isWithin(edits, text, key.slice(0, end))))
      expect(found).toEqual(near.sort().map(key => [key, isWithin(edits, text, key)]))
    }),
    { numRuns: 300 },
  )
})

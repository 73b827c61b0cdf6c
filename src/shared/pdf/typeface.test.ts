import { Typeface } from './typeface'

it('keeps a whole number apart from the third that it spells out', () => {
  const typeface = new Typeface({ getCharacterSet: () => Array.from('13⁄\u00a0', sign => sign.codePointAt(0)) })
  expect(typeface.printable('1⅓')).toBe('1\u00a01⁄3')
})

import { flattenObject } from 'es-toolkit'
import * as en from './locales/en'
import * as ru from './locales/ru'

const PLURAL = /_(one|few|many|other)$/
const english = flattenObject({ ...en })
const russian = flattenObject({ ...ru })
const stems = texts => [...new Set(Object.keys(texts).map(key => key.replace(PLURAL, '')))].sort()

function placeholders(texts) {
  const entries = Object.entries(texts).flatMap(([key, text]) =>
    (String(text).match(/{{\w+/g) ?? []).map(name => `${key.replace(PLURAL, '')} ${name}`),
  )
  return [...new Set(entries)].sort()
}

it('has every text in both languages', () => {
  expect(stems(russian)).toEqual(stems(english))
  expect([...Object.values(russian), ...Object.values(english)]).not.toContain('')
})

it('fills in the same values in both languages', () => {
  expect(placeholders(russian)).toEqual(placeholders(english))
})

it.each([
  ['English', english, ['one', 'other']],
  ['Russian', russian, ['one', 'few', 'many', 'other']],
])('has every plural form of %s', (_language, texts, forms) => {
  const counted = Object.keys(texts).filter(key => PLURAL.test(key))
  const wanted = counted.flatMap(key => forms.map(form => key.replace(PLURAL, `_${form}`)))
  expect(wanted.filter(key => !(key in texts))).toEqual([])
})

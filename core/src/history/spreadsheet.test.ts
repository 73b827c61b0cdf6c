import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import { spreadsheetCsv } from './spreadsheet'

const readBack = (csv: string): string[][] => parse(csv, { bom: true, delimiter: ';' })
const anyText = fc.string({ unit: fc.constantFrom(...'=+-@;,"\' \t\r\n<>яb1.'), maxLength: 12 })

it('writes the dialect of Russian Excel', () => {
  const row = [
    { day: '2027-01-07' },
    { time: '08:00' },
    'Зелёнка',
    0.5,
    undefined,
    { day: '2027-01-08', time: '00:20' },
  ]
  expect(spreadsheetCsv([row])).toBe('\ufeff07.01.2027;08:00;Зелёнка;0,5;;08.01.2027 00:20\r\n')
})

it.each([
  ['=1+1', "'=1+1"],
  [' \t=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['5/10', "'5/10"],
  ['1E5', "'1E5"],
  ['a,=1+1', 'a, =1+1'],
  ['<b>', '<b>'],
  ['5-НОК 0,05 г', '5-НОК 0,05 г'],
  ['Сбор "Ночной"; №2', 'Сбор "Ночной"; №2'],
  ['two\r\nlines', 'two lines'],
])('keeps %j as text', (typed, read) => {
  expect(readBack(spreadsheetCsv([[typed, 1]]))).toEqual([[read, '1']])
})

it('keeps any text in its own cell, whole, and never as a formula', () => {
  const visible = (text: string) => text.replace(/[\s']/g, '')
  fc.assert(
    fc.property(fc.array(fc.tuple(anyText, anyText), { minLength: 1 }), rows => {
      const csv = spreadsheetCsv(rows)
      const read = readBack(csv)
      expect(read.map(row => row.map(visible))).toEqual(rows.map(row => row.map(visible)))
      expect(read.flat().filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([])
      expect(csv).not.toMatch(/,"*[=+\-@]/)
    }),
  )
})

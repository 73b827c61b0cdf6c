import { chunk, range } from 'es-toolkit'
import ExcelJS from 'exceljs'
import fc from 'fast-check'
import JSZip from 'jszip'
import { ImportReport, UnreadableFile } from '../report'
import { createDateCells, requiredCell } from './cells'
import { defineLayout } from './layout'
import { readTable } from './read-table'

const layout = defineLayout({
  columns: { name: ['tradeName', 'название'], batch: ['batch'], note: ['note'] },
  optional: ['note'],
  read: ({ name, batch, note }, line) => [line, name, requiredCell(batch, 'batch'), note],
})

async function read(content: string | Buffer, { encoding = undefined as string | undefined, chunkSize = 4096 } = {}) {
  const bytes = chunk([...Buffer.from(content)], chunkSize).map(part => Buffer.from(part))
  const report = new ImportReport()
  const rows = []
  for await (const batch of readTable({ bytes, encoding }, [layout], report)) rows.push(...batch)
  return { rows, ...report.toJSON() }
}

describe('CSV', () => {
  it('gives back any cells with their true lines, however the file is written and cut into chunks', () => {
    const text = fc.string({ unit: fc.constantFrom(...'аЯz1 ,;\t"\n€'), maxLength: 8 }).map(inner => `ж${inner}ж`)
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.record({ name: text, note: text, gap: fc.nat(2) }), { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.subarray(['sep=;', '"Выгрузка, за май; 2026', '']),
        fc.integer({ min: 1, max: 50 }),
        async (rows, separator, lineEnd, titles, chunkSize) => {
          const lines = [...titles, ['NOTE', ' Batch ', 'other', 'Trade_Name'].join(separator)]
          const quote = (cell: string) => `"${cell.replaceAll('"', '""')}"`
          const expected = rows.map(({ name, note, gap }) => {
            lines.push(...['', separator.repeat(3)].slice(0, gap))
            const line = lines.join('\n').split('\n').length + 1
            lines.push([quote(note), ' 007 ', '', quote(name)].join(separator))
            return [line, name, '007', note]
          })
          expect((await read(`\ufeff${lines.join(lineEnd)}`, { chunkSize })).rows).toEqual(expected)
        },
      ),
    )
  })

  it('takes bare quotes in a name, and a code that is guarded against spreadsheets', async () => {
    const { rows } = await read('название;batch\nООО "Ясень";="007"\n"Ясень" ООО;\'008\n "А;Б" ;9')
    expect(rows).toEqual([
      [2, 'ООО "Ясень"', '007', ''],
      [3, '"Ясень" ООО', '008', ''],
      [4, 'А;Б', '9', ''],
    ])
  })

  it('skips a bad row with its line and cause', async () =>
    expect(await read('tradeName,batch\nA,\nB,1,2\nC,3,')).toMatchObject({
      read: 3,
      rows: [[4, 'C', '3', '']],
      skipped: [
        { line: 2, reason: 'The batch is missing' },
        { line: 3, reason: expect.stringContaining('3 cells') },
      ],
    }))

  it.each([
    [',', 'line 2 cannot be read'],
    ['\n', 'empty lines'],
  ])('refuses millions of %j, also in one chunk', async (filler, cause) => {
    const bytes = [Buffer.from(`tradeName,batch\n${filler.repeat(2_000_000)}`)]
    await expect(readTable({ bytes }, [layout], new ImportReport()).next()).rejects.toThrow(cause)
  })

  it('reads another encoding only when it is named', async () => {
    const file = Buffer.from('tradeName,batch\n\xc9\xee\xe4,1', 'latin1')
    await expect(read(file)).rejects.toThrow('--encoding')
    await expect(read(file, { encoding: 'cp-none' })).rejects.toThrow('not a known encoding')
    expect((await read(file, { encoding: 'windows-1251' })).rows).toEqual([[2, 'Йод', '1', '']])
  })

  it.each([
    ['', 'empty'],
    ['Список\ntradeName,note\nA,1', 'line 2 lacks these columns: batch'],
    ['<html>', 'No header'],
    ['tradeName,batch,Batch\nA,1,2', 'Two columns'],
    ['tradeName,batch\nA,1\n"B,2\nC,3', 'line 3 is not closed'],
    ['tradeName,batch\n"A,1\nB,2\nООО "C",3', 'line 2 is not closed'],
    ['PK\x03\x04 and no more', 'damaged'],
  ])('refuses %j', async (content, cause) => {
    const failure = await read(content).catch(error => error)
    expect(failure).toBeInstanceOf(UnreadableFile)
    expect(failure.message).toContain(cause)
  })
})

describe('xlsx', () => {
  async function readSheets(sheets: Record<string, ExcelJS.CellValue[][]>, formats: Record<string, string> = {}) {
    const workbook = new ExcelJS.Workbook()
    for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows)
    for (const [cell, format] of Object.entries(formats)) workbook.worksheets[0]!.getCell(cell).numFmt = format
    return read(Buffer.from(await workbook.xlsx.writeBuffer()))
  }
  const header = ['tradeName', 'batch', null, 'note']

  it('reads numbers as their formats mean them', async () => {
    const { rows } = await readSheets(
      {
        Лист: [
          ['Выгрузка'],
          [],
          header,
          [{ richText: [{ text: 'Вело' }, { text: 'ран & К' }] }, 10120, 'x', new Date('2026-08-07')],
          [0.05, { formula: 'A1', result: '007' }, null, new Date('2027-05-01')],
          [9520000000011, 4.60242e12],
        ],
      },
      { B4: '000000', A5: '0%', D5: 'mmm-yy' },
    )
    expect(rows).toEqual([
      [4, 'Велоран & К', '010120', '2026-08-07'],
      [5, '5%', '007', '2027-05'],
      [6, '9520000000011', '4.60242E+12', ''],
    ])
  })

  it.each([
    ['A row is longer', `<row><c><v>${'1'.repeat(9_000_000)}</v></c></row>`],
    ['nests too deeply', '<a>'.repeat(1000)],
    ['unpacks to more', `<row>${' '.repeat(1_000_000)}</row>`.repeat(32)],
  ])('refuses a small file that unpacks hugely: %s', async (cause, rows) => {
    const workbook = new ExcelJS.Workbook()
    workbook.addWorksheet('Лист')
    const zip = await JSZip.loadAsync(await workbook.xlsx.writeBuffer())
    zip.file('xl/worksheets/sheet1.xml', Buffer.from(`<worksheet><sheetData>${rows}</sheetData></worksheet>`))
    await expect(read(await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }))).rejects.toThrow(cause)
  })

  it('reads every sheet with a header, whole, and names the others', async () => {
    const names = range(3000).map(index => `Велоран пролонгированный ${index}`)
    const { rows, skipped, warnings } = await readSheets({
      Справка: [['Как читать']],
      Новые: [header, ...names.map(name => [name, 1])],
      Старые: [header, ['Кардовель']],
    })
    expect(rows.map(row => row[1])).toEqual(names)
    expect(skipped).toEqual([{ line: 2, reason: 'The batch is missing (sheet "Старые")' }])
    expect(warnings).toEqual([expect.stringContaining('Справка')])
  })
})

it('refuses a file whose dates turn out to put the month first', () => {
  const dates = createDateCells('2027-01-01')
  expect(dates.pastDay('8/7/2026', 'date')).toBe('2026-07-08')
  expect(() => dates.pastDay('12/30/2026', 'date')).toThrow(UnreadableFile)
})

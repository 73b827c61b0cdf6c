import { truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { once, range } from 'es-toolkit'
import JSZip from 'jszip'
import { csvText, REGISTRY_HEADER } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import type { Route } from '../../server/src/http'
import { DEFAULT_BODY_LIMIT } from '../../server/src/http/read-request'
import { MEBIBYTE } from '../../server/src/imports'
import { jpegClaiming } from '../support/pictures'
import { bodiesOf, JSON_TYPE } from './drafts'

const GIBIBYTE = 1024 * MEBIBYTE
const SPACES = Buffer.alloc(MEBIBYTE, ' ')
const PHOTO_HEAD = [
  '--part\r\nContent-Disposition: form-data; name="id"\r\n\r\nphoto',
  '--part\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n',
].join('\r\n')

export interface OversizeBody {
  name: string
  headers: Record<string, string | number>
  chunks: (string | Buffer)[]
}

const gzipBomb = once(() => Buffer.concat(Array(64).fill(gzipSync(SPACES))))

/** What is too large for this route: in bytes, once inflated, once parsed or once decoded. */
export async function oversizeBodiesFor(route: Route) {
  const bodies: OversizeBody[] = []
  for (const type of Object.keys(bodiesOf(route))) {
    const isForm = type === 'multipart/form-data'
    const add = (name: string, chunks: OversizeBody['chunks'], headers = {}) =>
      bodies.push({
        name: `${name} as ${type}`,
        chunks,
        headers: { 'Content-Type': isForm ? `${type}; boundary=part` : type, ...headers },
      })

    const gibibyte = Array<Buffer>(1024).fill(SPACES)
    add('a declared gibibyte', gibibyte, { 'Content-Length': GIBIBYTE })
    add('an undeclared gibibyte', isForm ? [PHOTO_HEAD, ...gibibyte] : gibibyte)
    if (isForm) add('four gigapixels', [PHOTO_HEAD, await jpegClaiming(65_000, 65_000), '\r\n--part--\r\n'])
    else add('64 MiB in gzip', [gzipBomb()], { 'Content-Encoding': 'gzip' })
    if (type !== JSON_TYPE) continue

    const room = (route.bodyLimit ?? DEFAULT_BODY_LIMIT) - 20
    add('all the objects that fit', ['{"items":[', '{},'.repeat(room / 3), '{}]}'])
    add('all the nesting that fits', ['{"items":', '['.repeat(room / 2), ']'.repeat(room / 2), '}'])
  }
  return bodies
}

function workbookWith(sheet: string, strings = '<sst/>') {
  return new JSZip()
    .file('xl/_rels/workbook.xml.rels', '<Relationships><Relationship Id="1" Target="sheet.xml"/></Relationships>')
    .file('xl/workbook.xml', '<workbook><sheets><sheet name="Sheet" r:id="1"/></sheets></workbook>')
    .file('xl/sharedStrings.xml', Buffer.from(strings))
    .file('xl/sheet.xml', Buffer.from(`<worksheet><sheetData>${sheet}</sheetData></worksheet>`))
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' })
}

/** Writes files that no import may accept, and gives the arguments of `import` for each. */
export async function writeOversizeFiles(folder: string) {
  const header = csvText([REGISTRY_HEADER])
  const many = (text: string, mebibytes = 32) => text.repeat((mebibytes * MEBIBYTE) / text.length)

  async function file(name: string, content: string | Buffer, size?: number) {
    await writeFile(join(folder, name), content)
    // The rest is a hole, which takes no room on disk.
    if (size) await truncate(join(folder, name), size)
    return join(folder, name)
  }

  const endless = await file('one-line', many('a'), GIBIBYTE)
  return [
    ...['products', 'registry', 'letters', 'monographs', 'pharmacies', 'districts'].map(kind => [kind, endless]),
    ['monographs', endless, '--gtin', SAMPLE_PACKS.approved.gtin],
    ['registry', await file('one-cell', `${header}"${many('a\n')}`, GIBIBYTE)],
    ['registry', await file('one-row', header + many(','), GIBIBYTE)],
    [
      'registry',
      await file(
        'bad-rows',
        header +
          range(200_000)
            .map(row => `${row},,,,,\n`)
            .join(''),
        GIBIBYTE,
      ),
    ],
    ['registry', await file('large.xlsx', 'PK\x03\x04', GIBIBYTE)],
    ['registry', await file('one-row.xlsx', await workbookWith(`<row>${many('<c/>', 128)}</row>`))],
    ['registry', await file('nested.xlsx', await workbookWith(many('<a>')))],
    ['registry', await file('texts.xlsx', await workbookWith('', `<sst>${many('<si/>', 128)}</sst>`))],
  ]
}

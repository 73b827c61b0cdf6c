import { readFile, writeFile } from 'node:fs/promises'
import { parse } from 'csv-parse/sync'
import { csvText } from '../sample-data/import-files'

/** Old phone numbers may be someone else's by now, so the demo imports real pharmacies from a copy that has none. */
export async function copyWithoutPhones(pharmaciesCsv: string, copy: string) {
  const [header = [], ...rows] = parse(await readFile(pharmaciesCsv), { bom: true })
  const column = header.indexOf('phone')
  if (column < 0) throw new Error(`${pharmaciesCsv} has no column named "phone"`)
  await writeFile(copy, csvText([header, ...rows.map(row => row.with(column, ''))]))
  return copy
}

import { readAtcCode, readDispensing, registrationKeysOf } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { copyRows, type Transaction } from '../database'
import { BadRow, defineLayout, type Importer, readAhead, readTable, requiredCell, textCell } from '../imports'
import { registrations } from './tables'

async function replaceRegistrations(tx: Transaction, batches: AsyncIterable<string[][]>) {
  await tx.execute(sql`create temporary table staged (like ${registrations}) on commit drop`)
  const count = await copyRows(tx, 'staged', batches)
  // The rows have no key: one holder may register one name and form twice, for two strengths.
  await tx.execute(sql`
    delete from ${registrations}
    where (name_key, form, holder) in (select name_key, form, holder from staged)`)
  await tx.execute(sql`insert into ${registrations} select distinct * from staged`)
  return count
}

export const groupsImporter: Importer = {
  kind: 'groups',
  summary: "add or update medicines' ATC codes and whether they need a prescription",
  async run({ store, source, report }) {
    const layout = defineLayout({
      columns: {
        tradeName: ['tradeName', 'торговое наименование', 'торговое название'],
        inn: ['inn', 'мнн'],
        form: ['form', 'лекарственная форма', 'форма'],
        route: ['route', 'путь введения', 'способ введения'],
        atc: ['atc', 'атх', 'код атх'],
        dispensing: ['dispensing', 'условия отпуска', 'категория отпуска', 'отпуск'],
        holder: ['holder', 'держатель', 'держатель ру'],
      },
      optional: ['route', 'holder'],
      read(cells, line) {
        const tradeName = requiredCell(cells.tradeName, 'trade name')
        const { nameKey, composition } = registrationKeysOf({
          tradeName: textCell(tradeName),
          inn: textCell(cells.inn),
        })
        if (!nameKey) throw new BadRow('The trade name has no letters')
        const [atc, dispensing] = [readAtcCode(cells.atc), textCell(cells.dispensing)]
        if (atc.length < textCell(cells.atc).replace(/\s/g, '').length)
          report.warn('Only the well-formed beginning of an ATC code is kept', line)
        if (dispensing && !readDispensing(dispensing))
          report.warn('A dispensing status is not understood, and is not shown', line)
        return [
          nameKey,
          composition,
          textCell(cells.form),
          textCell(cells.route),
          atc,
          dispensing,
          textCell(cells.holder),
        ]
      },
    })

    await readAhead(readTable(source, [layout], report), batches =>
      store(async tx => {
        report.stored = await replaceRegistrations(tx, batches)
      }),
    )
  },
}

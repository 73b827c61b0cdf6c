import { join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { amcheck } from '@electric-sql/pglite/contrib/amcheck'
import { withCheckDigit } from '@sklyanka/core'
import { noop, once, range } from 'es-toolkit'
import { REGISTRY_HEADER, writeCsv } from '../../dev/sample-data/import-files'
import type { Settings } from '../../dev/server-process'
import { runCommandLine } from '../../server/src/cli/command-line'
import { liveFolderOf } from '../../server/src/database/embedded'
import { createTestDatabase } from '../support/test-database'
import type { Findings } from './findings'
import { type RunSize, runUnderLoad, type Stage } from './mixed-load'

const ROWS_PER_IMPORT = 20_000
/** How much of its file each import in turn has read when the server dies. The last one is let finish. */
const FATAL_PERCENTAGES = [50, 100, 20, 80, Infinity]

interface StruckImport {
  gtin: string
  isAcknowledged: boolean
}

async function killDuringImport(number: number, folder: string, settings: Settings, stage: Stage) {
  const gtin = withCheckDigit(String(952_999_000_000 + number))
  const rows = range(ROWS_PER_IMPORT).map(row => [gtin, `B${row}`, 'recalled', '2024-03-01'])
  await writeCsv(join(folder, gtin), REGISTRY_HEADER.slice(0, 4), rows)

  const fatal = FATAL_PERCENTAGES[number % FATAL_PERCENTAGES.length]!
  const kill = once(stage.replaceServer)
  const exitCode = await runCommandLine(['import', 'registry', gtin], settings, {
    print: noop,
    warn: noop,
    progress: text => void (Number(/(\d+)%/.exec(text)?.[1]) >= fatal && kill().catch(noop)),
    cwd: folder,
    signal: new AbortController().signal,
  })
  await kill()
  stage.findings.count(exitCode === 0 ? 'kills just after an import' : 'kills during an import')
  return { gtin, isAcknowledged: exitCode === 0 }
}

/** Reads the folder without the server, and has PostgreSQL's own checker compare every B-tree with its table. */
async function inspectFolder(dataDir: string, struck: StruckImport[], findings: Findings) {
  const db = await PGlite.create(liveFolderOf(dataDir), { extensions: { amcheck } })
  try {
    for (const { gtin, isAcknowledged } of struck) {
      const { rows } = await db.query<{ listed: number; stored: number }>(
        `select (select count(*) from imports where file_name = $1) as listed,
          (select count(*) from registry_rows where gtin = $1::bigint) as stored`,
        [gtin],
      )
      const listed = Number(isAcknowledged || rows[0]?.listed)
      findings.requireSame(`The import of ${gtin}`, rows[0], { listed, stored: listed * ROWS_PER_IMPORT })
    }
    await db.exec('create extension amcheck')
    const { rows } = await db.query(
      `select bt_index_check(oid, true) from pg_class
        where relam = (select oid from pg_am where amname = 'btree') and relnamespace = 'public'::regnamespace`,
    )
    findings.count('sound indexes', rows.length)
  } finally {
    await db.close()
  }
}

/** The one server of an embedded database, killed by turns during writes and during an import. */
export async function runEmbeddedFaults(size: RunSize) {
  const { folder, environment, remove } = await createTestDatabase('embedded')
  const settings = { DATA_DIR: environment.DATA_DIR }
  const struck: StruckImport[] = []
  try {
    const findings = await runUnderLoad({
      ...size,
      settings,
      servers: 1,
      async strike(faultIndex, stage) {
        if (faultIndex % 2) return void struck.push(await killDuringImport(struck.length, folder, settings, stage))
        await stage.replaceServer()
        stage.findings.count('kills during writes')
      },
    })
    await inspectFolder(settings.DATA_DIR, struck, findings)
    return findings
  } finally {
    await remove()
  }
}

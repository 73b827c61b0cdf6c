import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { attempt } from 'es-toolkit'
import { csvText, REGISTRY_HEADER } from '../../dev/sample-data/import-files'
import { lockFolder } from '../../server/src/database/folder-lock'
import { createHttpClient } from '../support/http-client'
import { createTestDatabase } from '../support/test-database'

it('runs through npm with paths as the operator typed them, and drains when npm gets SIGTERM', async () => {
  const { folder, environment, remove } = await createTestDatabase('embedded')
  onTestFinished(async () => void (await remove()))
  const script = ['--prefix', process.cwd(), 'run', '-s', 'server', '--']
  const options = { cwd: folder, env: { PATH: process.env.PATH, HOME: process.env.HOME, DATA_DIR: 'data', PORT: '0' } }

  const npm = spawn('npm', [...script, 'serve'], { ...options, detached: true })
  onTestFinished(() => void attempt(() => process.kill(-npm.pid!, 'SIGKILL')))
  const { url } = JSON.parse(String(await once(npm.stdout, 'data')))
  expect(() => lockFolder(environment.DATA_DIR)).toThrow('is locked')

  await writeFile(
    join(folder, 'rows.csv'),
    csvText([REGISTRY_HEADER, ['4600000000012', 'A1', 'recalled', '2024-03-01']]),
  )
  const { stdout } = await promisify(execFile)('npm', [...script, 'import', 'registry', 'rows.csv', '--json'], options)
  expect(JSON.parse(stdout)).toMatchObject({ read: 1, stored: 1, skipped: [] })
  expect((await createHttpClient(url).get('/checks?gtin=4600000000012&batch=A1')).body.verdict).toBe('recalled')

  npm.kill('SIGTERM')
  expect(await once(npm, 'exit')).toEqual([0, null])
  await expect(fetch(`${url}/health`)).rejects.toThrow()
})

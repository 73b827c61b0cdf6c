import { execFile } from 'node:child_process'
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { startServerProcess } from '../../dev/server-process'
import { createHttpClient } from '../support/http-client'

const run = promisify(execFile)

it('installs from its tarball in an empty folder, then imports and serves as `sklyanka`', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-tarball-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await run('npm', ['pack', '-w', 'server', '--pack-destination', folder])
  const [tarball = ''] = await readdir(folder)
  await run('npm', ['install', '--prefix', folder, '--prefer-offline', '--no-audit', join(folder, tarball)], {
    cwd: folder,
  })
  expect(await readdir(join(folder, 'node_modules/@sklyanka/server/deploy'))).toEqual(await readdir('server/deploy'))

  const sklyanka = join(folder, 'node_modules/.bin/sklyanka')
  const environment = { PATH: process.env.PATH, DATA_DIR: join(folder, 'data') }
  const server = await startServerProcess(environment, [sklyanka])
  try {
    await writeFile(
      join(folder, 'registry.csv'),
      'gtin,batch,status,statusDate\n4600000000012,A123,recalled,2024-03-01\n',
    )
    const imported = await run(sklyanka, ['import', 'registry', 'registry.csv', '--json'], {
      cwd: folder,
      env: environment,
    })
    expect(JSON.parse(imported.stdout)).toMatchObject({ read: 1, stored: 1 })

    const client = createHttpClient(server.url)
    expect((await client.get('/checks?gtin=4600000000012&batch=a123')).body.verdict).toBe('recalled')
    expect((await client.get('/openapi.json')).body.paths).toHaveProperty(['/checks'])
  } finally {
    await server.stop()
  }
})

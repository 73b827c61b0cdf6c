import { execFile } from 'node:child_process'
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { drawFlap } from '../../dev/flaps'
import { startServerProcess } from '../../dev/server-process'
import { createHttpClient } from '../support/http-client'
import { printForm } from '../support/print'

const run = promisify(execFile)

it('installs from its tarball in an empty folder, then imports, serves and reads a photo as `sklyanka`', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-tarball-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await run('npm', ['pack', '-w', 'server', '--pack-destination', folder])
  const [tarball = ''] = await readdir(folder)
  await run('npm', ['install', '--prefix', folder, '--prefer-offline', '--no-audit', join(folder, tarball)], {
    cwd: folder,
  })
  expect(await readdir(join(folder, 'node_modules/@sklyanka/server/deploy'))).toEqual(await readdir('server/deploy'))

  // npm 10 runs install scripts, and onnxruntime-node's from 1.17.3 on downloads CUDA.
  expect(await readFile(join(folder, 'package-lock.json'), 'utf8')).not.toContain('hasInstallScript')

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

    const print = { batch: '570825', expiry: '2028-08-31' }
    const flap = await drawFlap({ gtin: '4600000000015', ...print })
    expect((await client.post('/print-readings', printForm(flap))).body).toMatchObject(print)
    if (process.platform === 'linux') expect(await readFile(`/proc/${server.pid}/maps`, 'utf8')).not.toContain('onnx')
  } finally {
    await server.stop()
  }
})

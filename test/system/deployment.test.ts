import { readFileSync } from 'node:fs'
import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { delimiter, join, resolve } from 'node:path'
import { delay } from 'es-toolkit'
import { findPostgresBinaries, freePort, startPostgres } from '../../dev/postgres'
import { FROM_SOURCE } from '../../dev/server-process'
import { lacksProgram, run, shippedFile, startNginx } from '../support/deployment'
import { outcomeOf } from '../support/http-client'
import { listenForTest } from '../support/loopback'
import { runCli, startServerOn } from '../support/server'

const GTIN = '4600000000012'

describe.skipIf(!findPostgresBinaries())('the shipped files and documented commands', () => {
  let cluster
  let folder
  let env

  async function createDatabase(name) {
    await run('psql', ['-X', cluster.url, '-c', `create database ${name} owner sklyanka`], { env })
    return cluster.url.replace('postgres@', 'sklyanka@').replace(/postgres$/, name)
  }

  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' })
    folder = await mkdtemp(join(tmpdir(), 'sklyanka-deployment-'))
    env = { PATH: [folder, findPostgresBinaries(), process.env.PATH].join(delimiter), DATA_DIR: folder }
    await run('psql', ['-X', cluster.url, '-c', 'create user sklyanka'], { env })
    env.DATABASE_URL = await createDatabase('sklyanka')
    const program = [process.execPath, ...FROM_SOURCE].map(word => `'${word}'`).join(' ')
    await writeFile(join(folder, 'sklyanka'), `#!/bin/sh\nexec ${program} "$@"`, { mode: 0o700 })
  })
  afterAll(() => Promise.all([cluster.remove(), rm(folder, { recursive: true })]))

  /** Runs one of a unit's commands as systemd would, with `settings` for its EnvironmentFile. */
  function runFromUnit(unit, directive, settings, instance = '') {
    const text = shippedFile(unit).replaceAll('%i', instance).replaceAll('/etc/sklyanka', 'server/deploy')
    const wordsOf = name => new RegExp(`^${name}=(.*)`, 'm').exec(text)[1].split(' ')
    const [program, ...args] = wordsOf(directive)
    const defaults = Object.fromEntries(wordsOf('Environment').map(pair => pair.split('=')))
    return run(program, args, { env: { ...defaults, ...env, ...settings } })
  }

  it.skipIf(lacksProgram('systemd-analyze'))('are units in which systemd finds no fault', async () => {
    const units = (await readdir('server/deploy')).filter(name => name.startsWith('sklyanka'))
    const { stderr } = await run('systemd-analyze', ['verify', ...units.map(name => resolve('server/deploy', name))])
    expect([units.length, stderr]).toEqual([3, expect.not.stringContaining('sklyanka')])
  })

  it.skipIf(lacksProgram('nginx'))(
    'log no query while the servers are down, and fail no request in a rolling restart',
    async () => {
      const ports = [String(await freePort()), String(await freePort())]
      const nginx = await startNginx(folder, ports)
      const requests = [
        () => nginx.statusOf(`/checks?gtin=${GTIN}&batch=A1`),
        () => nginx.statusOf('/checks', { items: [{ gtin: GTIN, batch: 'A1' }] }),
      ]
      expect(await requests[0]()).toBe(502)

      async function start(port) {
        const serving = runFromUnit('sklyanka@.service', 'ExecStart', { METRICS_PORT: '0', LOG_LEVEL: 'warn' }, port)
        const stop = async () => void (serving.child.kill() && (await serving))
        onTestFinished(stop)
        await runFromUnit('sklyanka@.service', 'ExecStartPost', {}, port)
        return stop
      }
      const stops = await Promise.all(ports.map(start))
      const statuses = new Set()
      let isRestarting = true
      const load = requests.map(async send => {
        for (; isRestarting; await delay(10)) statuses.add(await send())
      })
      for (const [index, port] of ports.entries()) await stops[index]().then(() => start(port))
      isRestarting = false
      await Promise.all(load)

      expect([...statuses]).toEqual([200])
      expect(nginx.logs()).not.toContain(GTIN)
    },
  )

  it('import each source that answers, and fail for one that does not', async () => {
    const registry = Buffer.from(
      `gtin,batch,status,statusDate,reason\n${GTIN},A1,recalled,2024-03-01,\xc9\xee\xe4`,
      'latin1',
    )
    const host = await listenForTest(
      createServer(({ url }, response) => response.writeHead(url === '/registry' ? 200 : 404).end(registry)),
    )
    const sources = {
      LETTERS_SOURCE: `http://${host}/letters`,
      REGISTRY_SOURCE: `http://${host}/registry`,
      REGISTRY_OPTIONS: '--encoding windows-1251',
    }
    await expect(runFromUnit('sklyanka-import.service', 'ExecStart', sources)).rejects.toThrow('404')
    expect((await runCli(['import', 'list'], env)).stdout).toMatch(/registry-\d{4}-/)
    expect((await readdir(folder)).join()).not.toContain('import.')
  })

  it('back up for the owner alone, and restore without an account that was deleted since', async () => {
    const FILE = join(folder, 'sklyanka.dump')
    const documented = (program, settings) => {
      const [line] = new RegExp(`^.*${program} --.*`, 'm').exec(readFileSync('docs/server.md', 'utf8'))
      return run('sh', ['-c', `umask 022; ${line}`], { env: { ...settings, FILE } })
    }
    const before = await startServerOn(env)
    const [leaving, staying] = [await before.signIn(), await before.signIn()]
    await writeFile(FILE, 'an earlier dump', { mode: 0o644 })
    await documented('pg_dump', env)
    await leaving.delete('/me').finally(before.stop)
    expect((await stat(FILE)).mode.toString(8)).toMatch(/600$/)

    for (const settings of [env, { ...env, DATABASE_URL: await createDatabase('empty') }]) {
      await documented('pg_restore', settings)
      const after = await startServerOn(settings)
      const replies = await Promise.all(
        [leaving, staying].map(({ accessToken }) => after.withToken(accessToken).get('/me')),
      ).finally(after.stop)
      expect(replies.map(outcomeOf)).toEqual(['401 account_deleted', 'ok'])
    }
  })
})

import { readdir, readFile, stat, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { startServerProcess } from '../../dev/server-process'
import { lockFolder } from '../../server/src/database/folder-lock'
import { readEpoch } from '../../server/src/installation'
import { createHttpClient, outcomeOf } from '../support/http-client'
import { runCli, startServerOn } from '../support/server'
import { createTestDatabase } from '../support/test-database'

let database: Awaited<ReturnType<typeof createTestDatabase>>
let backupFile: string

beforeEach(async () => {
  database = await createTestDatabase('embedded')
  backupFile = join(database.folder, 'backup.tar.gz')
})
afterEach(() => database.remove())

const cli = (...args: string[]) => runCli(args, database.environment)

async function whileServing<Result>(work: (server: Awaited<ReturnType<typeof startServerOn>>) => Promise<Result>) {
  const server = await startServerOn(database.environment)
  return work(server).finally(server.stop)
}

describe('the server on the embedded database', () => {
  it('holds its folder against a second server, and frees it whole when killed', async () => {
    const { accessToken } = await whileServing(server => server.signIn())
    const first = await startServerProcess(database.environment)
    try {
      await expect(startServerOn(database.environment)).rejects.toThrow('is locked')
      await createHttpClient(first.url, () => accessToken).put('/me', { city: 'kazan' })
    } finally {
      await first.stop('SIGKILL')
    }

    const second = await startServerProcess(database.environment)
    onTestFinished(async () => void (await second.stop()))
    expect((await createHttpClient(second.url, () => accessToken).get('/me')).body.city).toBe('kazan')
    expect(await cli('renew-epoch')).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Every phone') })
    await second.stop('SIGTERM')
    expect(await readdir(database.environment.DATA_DIR)).toEqual(['database', 'lock', 'serve.lock'])
  })

  it('waits for a command that holds the folder, while a second server still refuses', async () => {
    const finishCommand = lockFolder(database.environment.DATA_DIR)
    const health = whileServing(server => server.guest.get('/health'))
    await expect(startServerOn(database.environment)).rejects.toThrow('is locked')
    finishCommand()
    expect(outcomeOf(await health)).toBe('ok')
  })

  it("is not handed a path that names the command's own stream", async () => {
    expect(await whileServing(() => cli('import', 'registry', '/dev/fd/999'))).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Name a file instead'),
    })
  })
})

describe('a backup', () => {
  it('is taken while the server runs, and restored only while it is stopped', async () => {
    const before = await whileServing(async server => {
      const phone = await server.signIn()
      await phone.put('/me', { city: 'moscow' })
      expect(await cli('backup', backupFile)).toMatchObject({ exitCode: 0, stderr: '' })
      await phone.put('/me', { city: 'kazan' })
      expect(await cli('restore', backupFile)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('locked') })
      return { phone, newcomer: await server.signIn(), epoch: await readEpoch(server.db) }
    })
    expect((await stat(backupFile)).mode.toString(8)).toMatch(/600$/)

    expect(await cli('restore', backupFile)).toMatchObject({ exitCode: 0, stderr: '' })
    await whileServing(async server => {
      expect((await server.withToken(before.phone.accessToken).get('/me')).body.city).toBe('moscow')
      expect(outcomeOf(await server.withToken(before.newcomer.accessToken).get('/me'))).toBe('401 unauthorized')
      expect(await readEpoch(server.db)).not.toBe(before.epoch)
    })
  })

  it('names a missing folder or file, and replaces nothing but a file', async () => {
    expect((await cli('restore', backupFile)).stderr).toContain('there is no such file')
    await symlink(join(database.folder, 'elsewhere'), backupFile)
    await whileServing(async () => {
      expect((await cli('backup', join(database.folder, 'absent/backup'))).stderr).toContain('there is no such folder')
      expect((await cli('backup', backupFile)).stderr).toContain('would replace it')
    })
  })

  it('changes nothing if it is cut short, empty or something else', async () => {
    const epoch = await whileServing(server => cli('backup', backupFile).then(() => readEpoch(server.db)))
    const whole = await readFile(backupFile)
    for (const content of [
      whole.subarray(0, -100),
      '',
      'gtin,batch',
      gzipSync('gtin'),
      gzipSync(Buffer.alloc(10_240)),
    ]) {
      await writeFile(backupFile, content)
      const { exitCode, stderr } = await cli('restore', backupFile)
      expect([exitCode, stderr]).toEqual([1, expect.stringContaining('Nothing was changed')])
    }
    expect(await whileServing(server => readEpoch(server.db))).toBe(epoch)
  })
})

import { once } from 'node:events'
import { mkdir, mkdtemp, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { acceptCommands, runInServer } from './control-socket'

let root: string
let dataDir: string

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'sklyanka-test-'))
  dataDir = join(root, 'папка с длинным именем '.repeat(5))
  await mkdir(dataDir)
})
afterEach(() => rm(root, { recursive: true }))

function createTerminal() {
  const caller = new AbortController()
  return { print: vi.fn(), warn: vi.fn(), progress: vi.fn(), cwd: '/imports', signal: caller.signal, caller }
}

describe('a command handed over in a folder too deep for a socket address', () => {
  it('finds no server when none runs', async () => {
    expect(await runInServer(dataDir, ['backup'], createTerminal())).toBeUndefined()
  })

  it('brings back output, progress and the exit code, through a socket that only the owner can open', async () => {
    const stop = await acceptCommands(dataDir, async (args, { print, warn, progress, cwd }) => {
      progress('half')
      print(`${args.join('|')}\nin ${cwd}`)
      warn('ё'.repeat(1_000_000))
      return 3
    })
    const terminal = createTerminal()
    expect(await runInServer(dataDir, ['import', 'a b.csv'], terminal)).toBe(3)
    expect(terminal.progress).toHaveBeenCalledWith('half')
    expect(terminal.print).toHaveBeenCalledWith('import|a b.csv\nin /imports')
    expect(terminal.warn).toHaveBeenCalledWith('ё'.repeat(1_000_000))
    expect((await stat(join(dataDir, 'control.sock'))).mode.toString(8)).toMatch(/600$/)
    await stop()
  })

  it.each(['its caller dies', 'the server stops'])('is aborted when %s', async event => {
    const aborted = vi.fn()
    const stop = await acceptCommands(dataDir, async (_args, { progress, signal }) => {
      progress('started')
      await once(signal, 'abort').then(aborted)
      return 1
    })
    const terminal = createTerminal()
    terminal.progress.mockImplementation(() => (event === 'its caller dies' ? terminal.caller.abort() : stop()))
    expect(await runInServer(dataDir, ['import'], terminal).catch(() => 1)).toBe(1)
    await vi.waitFor(() => expect(aborted).toHaveBeenCalled(), { timeout: 60_000 })
    await stop()
  })
})

import { randomUUID } from 'node:crypto'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { range, uniq } from 'es-toolkit'
import { createReader, MAX_PHOTOS_PER_SENDER, MAX_QUEUED_PHOTOS } from './reader'

/** Answers with its process id, unless the "photo" tells it to fail. */
const PROGRAM = `process.on('message', ({ bytes }) => {
  if (String(bytes) === 'crash') process.exit(3)
  if (String(bytes) !== 'hang') process.send(process.pid)
})`

let reader: ReturnType<typeof createReader>
const read = (photo = '', isWanted = true, sender: string = randomUUID()) =>
  reader.read({ bytes: Buffer.from(photo), today: '2027-01-01' }, sender, () => isWanted)

beforeEach(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-reader-'))
  await writeFile(join(folder, 'reader.js'), PROGRAM)
  reader = createReader(join(folder, 'reader.js'))
  return () => reader.unload().then(() => rm(folder, { recursive: true }))
})

it('refuses a photo at once while the queue is full, and reads the others in one process', async () => {
  const queued = range(MAX_QUEUED_PHOTOS).map(() => read())
  await expect(Promise.race([read(), ...queued])).rejects.toMatchObject({ status: 503, details: { retryAfter: 2 } })
  expect(uniq([...(await Promise.all(queued)), await read()])).toEqual([expect.any(Number)])
})

it('gives one sender only a share of the queue', async () => {
  const flood = Promise.allSettled(range(MAX_QUEUED_PHOTOS).map(() => read('', true, 'greedy')))
  expect(await read()).toEqual(expect.any(Number))
  const refused = (await flood).flatMap(outcome => (outcome.status === 'rejected' ? outcome.reason.status : []))
  expect(refused).toEqual(Array(MAX_QUEUED_PHOTOS - MAX_PHOTOS_PER_SENDER).fill(429))
  expect(await read('', true, 'greedy')).toEqual(expect.any(Number))
})

it('skips a photo whose sender has gone', async () => {
  expect(await read('crash', false)).toBeUndefined()
})

it('fails only the photo that the process died on', async () => {
  const outcomes = await Promise.allSettled([read(), read('crash'), read()])
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 3 } }, { status: 'fulfilled' }])
})

it('ends a process that hangs', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const outcomes = Promise.allSettled([read('hang'), read()])
  await vi.advanceTimersByTimeAsync(0)
  vi.runOnlyPendingTimers()
  expect(await outcomes).toMatchObject([{ reason: { code: 'SIGKILL' } }, { status: 'fulfilled' }])
})

it('unloads after the waiting photos, and starts again for the next', async () => {
  const [first, , second] = await Promise.all([read(), reader.unload(), read()])
  expect([first, second]).toEqual([expect.any(Number), expect.any(Number)])
  expect(second).not.toBe(first)
})

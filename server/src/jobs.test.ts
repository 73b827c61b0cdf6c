import type { Context } from './context'
import { startJobs } from './jobs'

const log = { error: vi.fn() }
const context = { log } as unknown as Context

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('a job', () => {
  it('goes on after a failure, which is logged', async () => {
    const run = vi.fn().mockRejectedValue(new Error('No database'))
    const stop = startJobs([{ name: 'sweep', everyMs: 1000, run }], context)
    await vi.advanceTimersByTimeAsync(3000)
    await stop()
    expect(run).toHaveBeenCalledTimes(3)
    expect(log.error).toHaveBeenCalledTimes(3)
  })

  it('never overlaps itself, and has its last run after the one under way', async () => {
    const run = vi.fn(() => new Promise(resolve => setTimeout(resolve, 5000)))
    const stop = startJobs([{ name: 'flush', everyMs: 1000, runsOnStop: true, run }], context)
    await vi.advanceTimersByTimeAsync(4000)
    const stopped = stop()
    expect(run).toHaveBeenCalledTimes(1)
    await vi.advanceTimersByTimeAsync(60_000)
    await stopped
    expect(run).toHaveBeenCalledTimes(2)
  })
})

import { MINUTE_MS } from '@sklyanka/core'
import { getItemVerdict } from '@/entities/verdict'
import { recallWatch } from '@/features/watch-recalls/model/watch'
import { api } from '@/shared/api'
import { startSession } from '@/shared/session'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { sampleItem } from '../support/schedule-samples'
import { signInTo } from '../support/sign-in'

jest.mock('@/shared/ui', () => ({}))
jest.mock('@/shared/notifications', () => ({ showNotice: jest.fn() }))
jest.useFakeTimers()

const pack = { gtin: '09520000000011', batch: 'A1' }
const server = createFakeServer(() => Date.now())
const post = jest.spyOn(api, 'post')
let household

const syncNow = () => household.syncNow()
const syncRoutinely = () => household.syncNow({ isRoutine: true })

async function checksAfter(sync: () => Promise<boolean>) {
  post.mockClear()
  await Promise.all([sync(), jest.advanceTimersByTimeAsync(1000)])
  return post.mock.calls.filter(([path]) => path === '/checks').length
}

beforeAll(async () => {
  routeThroughFake(api, server)
  startSession({ household: [recallWatch] })
  household = (await signInTo(server)).ownHousehold
  await household.saveRecord('cabinet', sampleItem(pack))
  await checksAfter(syncNow)
})

it('follows a sync that was asked for, and a routine one only now and then', async () => {
  expect([await checksAfter(syncRoutinely), await checksAfter(syncNow)]).toEqual([0, 1])
  server.checks.registry.push({ ...pack, status: 'recalled', statusDate: '2026-03-01' })
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)
  expect([await checksAfter(syncRoutinely), await checksAfter(syncRoutinely)]).toEqual([1, 0])
  expect(getItemVerdict(household.account, pack)?.verdict).toBe('recalled')
})

it('makes up for a failed check at the next routine sync', async () => {
  post.mockRejectedValueOnce(new Error('Network Error'))
  expect([await checksAfter(syncNow), await checksAfter(syncRoutinely), await checksAfter(syncRoutinely)]).toEqual([
    1, 1, 0,
  ])
})

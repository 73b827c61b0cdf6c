import { MINUTE_MS } from '@sklyanka/core'
import { getItemVerdict } from '@/entities/verdict'
import { startRecallWatch } from '@/features/watch-recalls/model/watch'
import { api } from '@/shared/api'
import { saveRecord, syncNow } from '@/shared/records'
import { syncRoutinely } from '@/shared/records/syncing'
import { requestSignInCode, signInWithCode, startSession } from '@/shared/session'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { sampleItem } from '../support/schedule-samples'

jest.mock('@/shared/ui', () => ({}))
jest.mock('@/shared/notifications', () => ({ showNotice: jest.fn() }))
jest.useFakeTimers()

const ADDRESS = 'watch@example.com'
const pack = { gtin: '09520000000011', batch: 'A1' }
const server = createFakeServer(() => Date.now())
const post = jest.spyOn(api, 'post')

async function checksAfter(sync: () => Promise<boolean>) {
  post.mockClear()
  await Promise.all([sync(), jest.advanceTimersByTimeAsync(1000)])
  return post.mock.calls.filter(([path]) => path === '/checks').length
}

beforeAll(async () => {
  routeThroughFake(api, server)
  startSession()
  // A guest's launch clears the keychain, and nobody signs in before that has ended.
  await jest.advanceTimersByTimeAsync(1000)
  await requestSignInCode(ADDRESS, 'en')
  await signInWithCode(ADDRESS, server.accounts.codeFor(ADDRESS))
  await saveRecord('cabinet', sampleItem(pack))
  startRecallWatch()
  await checksAfter(syncNow)
})

it('follows a sync that was asked for, and a routine one only now and then', async () => {
  expect([await checksAfter(syncRoutinely), await checksAfter(syncNow)]).toEqual([0, 1])
  server.checks.registry.push({ ...pack, status: 'recalled', statusDate: '2026-03-01' })
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)
  expect([await checksAfter(syncRoutinely), await checksAfter(syncRoutinely)]).toEqual([1, 0])
  expect(getItemVerdict(pack)?.verdict).toBe('recalled')
})

it('makes up for a failed check at the next routine sync', async () => {
  post.mockRejectedValueOnce(new Error('Network Error'))
  expect([await checksAfter(syncNow), await checksAfter(syncRoutinely), await checksAfter(syncRoutinely)]).toEqual([
    1, 1, 0,
  ])
})

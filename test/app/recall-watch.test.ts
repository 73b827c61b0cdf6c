import { MINUTE_MS } from '@sklyanka/core'
import { getItemVerdict } from '@/entities/verdict'
import { recallWatch, verdictWatch } from '@/features/watch-recalls/model/watch'
import { api } from '@/shared/api'
import { showNotice } from '@/shared/notifications'
import { startSession } from '@/shared/session'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { RECALL } from '../support/letter-samples'
import { sampleItem } from '../support/schedule-samples'
import { signInTo } from '../support/sign-in'

jest.mock('@/shared/ui', () => ({}))
jest.mock('@/shared/notifications', () => ({ showNotice: jest.fn() }))
jest.useFakeTimers()

const pack = { gtin: '09520000000011', batch: 'A1' }
const server = createFakeServer(() => Date.now())
const [post, get] = [jest.spyOn(api, 'post'), jest.spyOn(api, 'get')]
let household

const sync = () => household.syncNow()
const add = (item: object) => () => household.saveRecord('cabinet', sampleItem(item))
const recall = (batch: string) =>
  server.checks.registry.push({ ...pack, batch, status: 'recalled', statusDate: '2026-03-01' })

async function requestsAfter(act: () => Promise<unknown>) {
  for (const spy of [post, get, showNotice]) spy.mockClear()
  await Promise.all([act(), jest.advanceTimersByTimeAsync(1000)])
  return [...post.mock.calls, ...get.mock.calls].map(([path]) => path).filter(path => /checks|warnings/.test(path))
}

beforeAll(async () => {
  routeThroughFake(api, server)
  startSession({ account: [verdictWatch], household: [recallWatch] })
  household = (await signInTo(server)).ownHousehold
  await requestsAfter(add(pack))
  await requestsAfter(sync)
})

it("asks for nothing until the server's data changes, and then tells of a recall once", async () => {
  await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS)
  expect(await requestsAfter(sync)).toEqual([])
  for (const batch of ['A1', 'B2']) recall(batch)
  expect(await requestsAfter(sync)).toEqual(['/checks', '/warnings'])
  expect([getItemVerdict(household.account, pack)?.verdict, showNotice.mock.calls.length]).toEqual(['recalled', 1])
  expect([await requestsAfter(sync), showNotice.mock.calls]).toEqual([[], []])
})

it("warns of a new pack from the phone's list when the check fails, and checks it at the next sync", async () => {
  post.mockRejectedValueOnce(new Error('Network Error'))
  await requestsAfter(add({ ...pack, id: 'second', batch: 'B2' }))
  expect(getItemVerdict(household.account, { ...pack, batch: 'B2' })?.verdict).toBe('recalled')
  expect([await requestsAfter(sync), await requestsAfter(sync)]).toEqual([['/checks'], []])
})

it('watches an item with no barcode by its name and batch', async () => {
  await requestsAfter(
    add({ id: 'blister', gtin: undefined, productName: undefined, customName: 'велоран', batch: 'h100' }),
  )
  expect(showNotice).not.toHaveBeenCalled()
  server.checks.letters.push(RECALL)
  await requestsAfter(sync)
  expect(showNotice.mock.calls).toMatchObject([[{ params: { itemId: 'blister' } }]])
})

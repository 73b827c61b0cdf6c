import { act, renderHook } from '@testing-library/react-native'
import { createFakeServer, routeThroughFake } from '../../../test/fakes/server'
import { sampleItem } from '../../../test/support/schedule-samples'
import { api } from '../api'
import { endLogin, getUser, requestSignInCode, signInWithCode, startSession } from '../session'
import { openStorage } from '../storage'
import {
  getRecord,
  getRecords,
  getSyncStatus,
  onRecordsChange,
  onSynced,
  recordsReady,
  saveRecord,
  startAutoSync,
  syncNow,
  useStock,
} from '.'

const server = createFakeServer()
const requests = jest.spyOn(server, 'handle')
const network = routeThroughFake(api, server)
let serial = 0

async function signIn(address = `user${++serial}@example.com`) {
  network.online = true
  await requestSignInCode(address, 'en')
  await signInWithCode(address, server.accounts.codeFor(address)!)
  await recordsReady()
  return getUser()!
}

beforeAll(() => {
  jest.useFakeTimers()
  startSession()
})

it('gives a guest no records, and refuses to save any', async () => {
  await recordsReady()
  expect([getRecords('cabinet'), await syncNow()]).toEqual([[], false])
  await expect(saveRecord('cabinet', sampleItem())).rejects.toThrow('signed-in')
})

it('shows a save to hooks and listeners', async () => {
  await signIn()
  const listener = jest.fn()
  const stop = onRecordsChange(listener)
  const { result } = renderHook(useStock)
  await act(() => saveRecord('cabinet', sampleItem()))
  stop()
  expect([result.current.get('pack'), listener.mock.calls]).toEqual([20, [[['cabinet']]]])
})

it("keeps a user's queue while another is signed in, and never shows or sends it as theirs", async () => {
  const first = await signIn()
  await saveRecord('cabinet', sampleItem())
  await signIn()
  requests.mockClear()
  expect([await syncNow(), getRecords('cabinet')]).toEqual([true, []])
  expect(requests.mock.calls.filter(([{ method }]) => method === 'put')).toEqual([])

  await signIn(first.authId)
  expect([getRecord('cabinet', 'pack')?.counted, getSyncStatus().unsentCount]).toEqual([20, 1])
})

it('leaves nothing on the phone after signing out, even from a sync under way', async () => {
  const { id } = await signIn()
  await saveRecord('cabinet', sampleItem())
  await Promise.all([syncNow(), endLogin(), syncNow()])
  expect([getRecords('cabinet'), await openStorage(`records-${id}`).getAllKeys()]).toEqual([[], []])
  expect(getSyncStatus()).toMatchObject({ unsentCount: 0, syncing: false, problem: undefined })
})

describe('an address that now opens a new account', () => {
  const deleteElsewhere = (address: string) =>
    server.handle({ method: 'delete', url: '/me', token: server.accounts.signIn(address).accessToken })

  it.each([
    ['brings its records along if the server lost the former one', server.accounts.forgetEveryone, 1],
    ['starts empty if its owner deleted the former one', deleteElsewhere, 0],
  ])('%s', async (_, endAccount, itemCount) => {
    const { id, authId } = await signIn()
    await saveRecord('cabinet', sampleItem())
    await syncNow()
    endAccount(authId)
    await signIn(authId)
    await syncNow()
    expect((await api.get('/cabinet')).data.items).toHaveLength(itemCount)
    expect([getRecords('cabinet').length, await openStorage(`records-${id}`).getAllKeys()]).toEqual([itemCount, []])
  })
})

describe('syncing by itself', () => {
  let stop: () => void
  beforeEach(async () => {
    await signIn()
    stop = startAutoSync()
  })
  afterEach(() => stop())

  it("sends a write at once, and fetches another phone's while the app is open, past its token's life", async () => {
    await saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(1)
    expect(getSyncStatus().unsentCount).toBe(0)

    await jest.advanceTimersByTimeAsync(20 * 60_000)
    server.records.write(getUser()!.id, 'cabinet', [sampleItem({ id: 'bought' })])
    await jest.advanceTimersByTimeAsync(2 * 60_000)
    expect(getRecords('cabinet')).toHaveLength(2)
  })

  it('asks about every two minutes when left open, and sooner again once it is used', async () => {
    const asked = () => requests.mock.calls.filter(([{ url }]) => url === '/sync').length
    requests.mockClear()
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(asked()).toBeLessThan(10)

    await saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(1)
    requests.mockClear()
    await jest.advanceTimersByTimeAsync(30_000)
    expect(asked()).toBe(1)
  })

  it('tells listeners which syncs only the timer asked for', async () => {
    const routine: boolean[] = []
    await jest.advanceTimersByTimeAsync(1)
    const stopListening = onSynced(({ isRoutine }) => routine.push(isRoutine))
    await jest.advanceTimersByTimeAsync(31_000)
    await syncNow()
    stopListening()
    expect(routine).toEqual([true, false])
  })

  it('tries ever more rarely while the server is away, and catches up when it is back', async () => {
    network.online = false
    const attempts = jest.spyOn(api, 'request')
    await saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(getSyncStatus()).toMatchObject({ unsentCount: 1, problem: 'unreachable' })
    expect(attempts.mock.calls.length).toBeGreaterThan(5)
    expect(attempts.mock.calls.length).toBeLessThan(13)

    network.online = true
    await jest.advanceTimersByTimeAsync(5 * 60_000)
    expect(getSyncStatus()).toMatchObject({ unsentCount: 0, problem: undefined })
  })
})

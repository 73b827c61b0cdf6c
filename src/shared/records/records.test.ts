import { act, renderHook } from '@testing-library/react-native'
import { createElement } from 'react'
import { createFakeServer, routeThroughFake } from '../../../test/fakes/server'
import { sampleItem } from '../../../test/support/schedule-samples'
import { signInTo } from '../../../test/support/sign-in'
import { api } from '../api'
import { autoSync, currentAccount, endLogin, getUser, startSession } from '../session'
import { openStorage } from '../storage'
import { HouseholdContext, useStock } from '.'

const server = createFakeServer()
const requests = jest.spyOn(server, 'handle')
const network = routeThroughFake(api, server)
let household

async function signIn(address?: string) {
  network.online = true
  household = (await signInTo(server, address)).ownHousehold
  return getUser()!
}

beforeAll(() => {
  jest.useFakeTimers()
  startSession()
})

it('gives a guest no records, and refuses to save any', async () => {
  household = (await currentAccount()).shownHousehold
  expect([household.getRecords('cabinet'), await household.syncNow()]).toEqual([[], false])
  await expect(household.saveRecord('cabinet', sampleItem())).rejects.toThrow('closed')
})

it('shows a save to hooks and listeners', async () => {
  await signIn()
  const listener = jest.fn()
  const stop = household.onRecordsChange(listener)
  const { result } = renderHook(useStock, {
    wrapper: props => createElement(HouseholdContext, { ...props, value: household }),
  })
  await act(() => household.saveRecord('cabinet', sampleItem()))
  stop()
  expect([result.current.get('pack'), listener.mock.calls]).toEqual([20, [[['cabinet']]]])
})

it("keeps a user's queue while another is signed in, and never shows or sends it as theirs", async () => {
  const first = await signIn()
  await household.saveRecord('cabinet', sampleItem())
  await signIn()
  requests.mockClear()
  expect([await household.syncNow(), household.getRecords('cabinet')]).toEqual([true, []])
  expect(requests.mock.calls.filter(([{ data }]) => String(data).includes('"changes"'))).toEqual([])

  await signIn(first.authId)
  expect([household.getRecord('cabinet', 'pack')?.counted, household.syncStatus.unsentCount]).toEqual([20, 1])
})

it('leaves nothing on the phone after signing out, even from a sync under way', async () => {
  const { id } = await signIn()
  await household.saveRecord('cabinet', sampleItem())
  await Promise.all([household.syncNow(), endLogin(), household.syncNow()])
  household = (await currentAccount()).shownHousehold
  expect([household.getRecords('cabinet'), await openStorage(`records-${id}`).getAllKeys()]).toEqual([[], []])
  expect(household.syncStatus).toMatchObject({ unsentCount: 0, syncing: false, problem: undefined })
})

describe('an address that now opens a new account', () => {
  const deleteElsewhere = (address: string) =>
    server.handle({ method: 'delete', url: '/me', token: server.accounts.signIn(address).accessToken })

  it.each([
    ['brings its records along if the server lost the former one', server.accounts.forgetEveryone, 1],
    ['starts empty if its owner deleted the former one', deleteElsewhere, 0],
  ])('%s', async (_, endAccount, itemCount) => {
    const { id, authId } = await signIn()
    await household.saveRecord('cabinet', sampleItem())
    await household.syncNow()
    endAccount(authId)
    await signIn(authId)
    await household.syncNow()
    expect((await api.get('/cabinet')).data.items).toHaveLength(itemCount)
    expect([household.getRecords('cabinet').length, await openStorage(`records-${id}`).getAllKeys()]).toEqual([
      itemCount,
      [],
    ])
  })
})

describe('syncing by itself', () => {
  let stops
  beforeEach(async () => {
    await signIn()
    stops = autoSync.start(household)
  })
  afterEach(() => stops.forEach(stop => stop()))

  it("sends a write at once, and fetches another phone's while the app is open, past its token's life", async () => {
    await household.saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(1)
    expect(household.syncStatus.unsentCount).toBe(0)

    await jest.advanceTimersByTimeAsync(20 * 60_000)
    server.records.write(getUser()!.id, 'cabinet', [sampleItem({ id: 'bought' })])
    await jest.advanceTimersByTimeAsync(2 * 60_000)
    expect(household.getRecords('cabinet')).toHaveLength(2)
  })

  it('asks about every two minutes when left open, and sooner again once it is used', async () => {
    const asked = () => requests.mock.calls.filter(([{ url }]) => url === '/sync').length
    requests.mockClear()
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(asked()).toBeLessThan(10)

    await household.saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(1)
    requests.mockClear()
    await jest.advanceTimersByTimeAsync(30_000)
    expect(asked()).toBe(1)
  })

  it('tells listeners which syncs only the timer asked for', async () => {
    const routine: boolean[] = []
    await jest.advanceTimersByTimeAsync(1)
    const stopListening = household.onSynced(({ isRoutine }) => routine.push(isRoutine))
    await jest.advanceTimersByTimeAsync(31_000)
    await household.syncNow()
    stopListening()
    expect(routine).toEqual([true, false])
  })

  it('tries ever more rarely while the server is away, and catches up when it is back', async () => {
    network.online = false
    const attempts = jest.spyOn(api, 'request')
    await household.saveRecord('cabinet', sampleItem())
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(household.syncStatus).toMatchObject({ unsentCount: 1, problem: 'unreachable' })
    expect(attempts.mock.calls.length).toBeGreaterThan(5)
    expect(attempts.mock.calls.length).toBeLessThan(13)

    network.online = true
    await jest.advanceTimersByTimeAsync(5 * 60_000)
    expect(household.syncStatus).toMatchObject({ unsentCount: 0, problem: undefined })
  })
})

import { act, renderHook } from '@testing-library/react-native'
import { createElement, useState } from 'react'
import { holdPhotos, keepPhotoBytes, photoSync } from '@/entities/photo'
import { api } from '@/shared/api'
import { householdState, useRecord } from '@/shared/records'
import { AccountProvider, currentAccount, endLogin, getUser, startSession } from '@/shared/session'
import { openPhoneState, openStorage } from '@/shared/storage'
import { disk } from '../fakes/disk'
import { createFakeServer, routeThroughFake } from '../fakes/server'
import { sampleItem } from '../support/schedule-samples'
import { signInTo } from '../support/sign-in'

jest.mock('@/shared/ui', () => ({}))

const server = createFakeServer()
const requests = jest.spyOn(server, 'handle')
const noteOf = householdState('note', { text: '' })
const running = new Set()
const service = {
  start(household) {
    running.add(household)
    return [() => running.delete(household)]
  },
}
let account, own, dacha

async function fill(household, name) {
  const photo = { kind: 'cabinet', recordId: 'pack', id: name }
  holdPhotos(household, [photo])
  await keepPhotoBytes(household, photo, Uint8Array.of(1))
  await household.saveRecord('cabinet', sampleItem({ customName: name }))
  await noteOf(household).save({ text: name })
}

const contentsOf = household => [household.getRecord('cabinet', 'pack')?.customName, noteOf(household).getState().text]

/** Whether the phone holds its records, its photos and its small state. */
const tracesOf = async ({ id, storageId, account: owner }) => [
  (await openStorage(`records-${storageId}`).getAllKeys()).length > 0,
  disk.paths().some(path => path.includes(`/${storageId}/`)),
  (await openStorage('state').getAllKeys()).some(key => key.startsWith(`user/${owner.id}/households/${id}/`)),
]
const [ALL, NONE] = [Array(3).fill(true), Array(3).fill(false)]

beforeAll(() => {
  routeThroughFake(api, server)
  startSession({ household: [service, photoSync] })
})

beforeEach(async () => {
  account = await signInTo(server)
  own = account.ownHousehold
  dacha = await account.addHousehold('dacha')
  await Promise.all([fill(own, 'mine'), fill(dacha, 'ours')])
})

it('keeps several open at once, each with its own records, state and services', async () => {
  expect(await Promise.all([account.addHousehold('dacha'), account.addHousehold(account.id)])).toEqual([dacha, own])
  expect(account.households.map(contentsOf)).toEqual([
    ['mine', 'mine'],
    ['ours', 'ours'],
  ])
  expect([...running].map(({ id }) => id)).toEqual([account.id, 'dacha'])
})

it("names the household in its requests, unless it is the account's own", async () => {
  for (const household of [own, dacha]) {
    requests.mockClear()
    await household.syncNow()
    const named = requests.mock.calls.map(([{ url }]) => new URLSearchParams(url.split('?')[1]).get('household'))
    expect(new Set(named)).toEqual(new Set([household === own ? null : 'dacha']))
  }
})

it('starts the screens afresh on the household that is shown', async () => {
  const wrapper = props => createElement(AccountProvider, { ...props, account })
  const { result } = renderHook(() => useState(useRecord('cabinet', 'pack').customName)[0], { wrapper })
  expect(result.current).toBe('mine')
  await act(() => account.showHousehold('dacha'))
  expect(result.current).toBe('ours')
})

it('closes one, which keeps its data and takes no more, while the other carries on', async () => {
  await dacha.close()
  await expect(fill(dacha, 'late')).rejects.toThrow('closed')
  await expect(dacha.saveRecord('cabinet', sampleItem())).rejects.toThrow('closed')
  await own.saveRecord('cabinet', sampleItem({ id: 'later' }))
  await noteOf(own).save({ text: 'later' })
  expect([account.households.length, running.size, await tracesOf(dacha)]).toEqual([1, 1, ALL])
})

it('wipes one that the person has left, and shows their own in its place', async () => {
  await account.showHousehold('dacha')
  expect(account.shownHousehold).toBe(dacha)
  await account.removeHousehold('dacha')
  await noteOf(dacha).save({ text: 'late' })
  expect(account.shownHousehold).toBe(own)
  expect([await tracesOf(own), await tracesOf(dacha), running.size]).toEqual([ALL, NONE, 1])
  expect(contentsOf(await account.addHousehold('dacha'))).toEqual([undefined, ''])
})

it('finishes a removal that was cut short when the account next opens', async () => {
  const { authId } = getUser()
  jest.spyOn(openStorage(`records-${dacha.storageId}`), 'clear').mockRejectedValueOnce(new Error('Busy'))
  await expect(account.removeHousehold('dacha')).rejects.toThrow('Busy')
  await signInTo(server)
  expect((await signInTo(server, authId)).households).toHaveLength(1)
  await new Promise(setImmediate)
  expect(await tracesOf(dacha)).toEqual(NONE)
})

it('gives another account nothing of them, even in the same households, and reopens them for their own', async () => {
  const { authId } = getUser()
  const other = await signInTo(server)
  for (const { id } of [own, dacha]) expect(contentsOf(await other.addHousehold(id))).toEqual([undefined, ''])
  await endLogin()
  expect((await signInTo(server, authId)).households.flatMap(contentsOf)).toEqual(['mine', 'mine', 'ours', 'ours'])
})

it('wipes them all at sign-out, and leaves a guest with no history', async () => {
  await (await openPhoneState()).write('user/guest/monographs', { saved: ['from before the sign-in'] })
  await endLogin()
  expect([await tracesOf(own), await tracesOf(dacha), running.size]).toEqual([NONE, NONE, 0])
  const guest = await currentAccount()
  expect([guest.households, guest.state.read('monographs')]).toEqual([[], undefined])
})

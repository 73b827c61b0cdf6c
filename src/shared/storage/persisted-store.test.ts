import { delay } from 'es-toolkit'

const asyncStorage = require('@react-native-async-storage/async-storage')
const append = line => state => ({ lines: [...state.lines, line] })

/** A new process on the same disk. */
function restart() {
  jest.resetModules()
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage)
  const app = require('.')
  return { ...app, disk: app.openStorage('state') }
}

beforeEach(() => restart().disk.clear())

it('applies a change made before the first read on top of what is stored', async () => {
  await restart().createPersistedStore('early', { lines: [] }).save(append('stored'))
  const restarted = restart().createPersistedStore('early', { lines: [], newerField: 1 })
  await restarted.save(append('early'))
  expect(restarted.getState()).toEqual({ lines: ['stored', 'early'], newerField: 1 })
})

it('writes nothing over a value that it could not read', async () => {
  await restart().createPersistedStore('unread', { lines: [] }).save(append('stored'))
  const { createPersistedStore, openPhoneState, disk } = restart()
  jest.spyOn(disk, 'getMany').mockRejectedValueOnce(new Error('locked'))
  const restarted = createPersistedStore('unread', { lines: [] })
  await expect(restarted.save(append('refused'))).rejects.toThrow('locked')

  await openPhoneState()
  expect(restarted.getState().lines).toEqual(['stored'])
})

it('keeps the later of two saves when the earlier write is the slower', async () => {
  const { createPersistedStore, disk } = restart()
  const { setMany } = disk
  disk.setMany = entries => {
    disk.setMany = setMany
    return delay(1).then(() => disk.setMany(entries))
  }
  const store = createPersistedStore('raced', { lines: [] })
  await Promise.all([store.save(append('first')), store.save(append('second'))])
  expect((await restart().openPhoneState()).read('device/raced').lines).toEqual(['first', 'second'])
})

it('starts afresh from a damaged value, and leaves one of a newer format untouched', async () => {
  await restart().disk.setMany({ 'device/damaged': '{"format":1,"sta', 'device/null': 'null' })
  expect((await restart().openPhoneState()).read('device/damaged')).toBeUndefined()

  const newer = '{"format":3,"state":{"lines":"a,b"}}'
  const { createPersistedStore, disk } = restart()
  await disk.setItem('device/newer', newer)
  await expect(createPersistedStore('newer', { lines: [] }).save(append('c'))).rejects.toThrow('newer release')
  expect(await disk.getItem('device/newer')).toBe(newer)
})

it('erases one folder alone, and no late save brings it back', async () => {
  const { openPhoneState, disk } = restart()
  const state = await openPhoneState()
  const [kept, erased] = [state.folder('user/anna'), state.folder('user/ann')]
  const stores = [kept, erased].map(folder => folder.createStore('own', { lines: [] }))
  for (const store of stores) await store.save(append('early'))
  erased.close()
  await erased.erase()
  for (const store of stores) await store.save(append('late'))
  expect(await disk.getAllKeys()).toEqual(['user/anna/own'])
})

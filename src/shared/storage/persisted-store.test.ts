import { delay } from 'es-toolkit'
import { createPersistedStore, openStorage, setStorageOwner, wipePersistedStores } from '.'

const append = line => state => ({ lines: [...state.lines, line] })

it('applies a change made before the first read on top of what is stored', async () => {
  await createPersistedStore('early', { lines: [] }).save(append('stored'))
  const restarted = createPersistedStore('early', { lines: [], newerField: 1 })
  await restarted.save(append('early'))
  expect(restarted.getState()).toEqual({ lines: ['stored', 'early'], newerField: 1 })
})

it('writes nothing over a value that it could not read', async () => {
  await createPersistedStore('unread', { lines: [] }).save(append('stored'))
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const storage = openStorage('state')
  const { getItem } = storage
  storage.getItem = () => Promise.reject(new Error('locked'))
  const restarted = createPersistedStore('unread', { lines: [] })
  await expect(restarted.save(append('refused'))).rejects.toThrow('locked')

  storage.getItem = getItem
  await restarted.ready()
  expect(restarted.getState().lines).toEqual(['stored'])
})

it('keeps the later of two saves when the earlier write is the slower', async () => {
  const storage = openStorage('state')
  const { setItem } = storage
  storage.setItem = (key, text) => {
    storage.setItem = setItem
    return delay(1).then(() => setItem(key, text))
  }
  const store = createPersistedStore('raced', { lines: [] })
  await Promise.all([store.save(append('first')), store.save(append('second'))])

  const restarted = createPersistedStore('raced', { lines: [] })
  await restarted.ready()
  expect(restarted.getState().lines).toEqual(['first', 'second'])
})

it('starts afresh from a damaged value, and leaves one of a newer format untouched', async () => {
  const newer = '{"format":2,"state":{"lines":"a,b"}}'
  await openStorage('state').setMany({ 'device/damaged': '{"format":1,"sta', 'device/newer': newer })
  await expect(createPersistedStore('damaged', { lines: [] }).ready()).resolves.toBeUndefined()
  await expect(createPersistedStore('newer', { lines: [] }).save(append('c'))).rejects.toThrow('newer release')
  expect(await openStorage('state').getItem('device/newer')).toBe(newer)
})

it("keeps users' states apart, and wipes one user's alone", async () => {
  const store = createPersistedStore('own', { lines: [] }, { perUser: true })
  for (const user of ['first', 'second']) {
    await setStorageOwner(user)
    await store.save(append(user))
  }
  await setStorageOwner(undefined)
  await wipePersistedStores('second')

  await setStorageOwner('first')
  expect(store.getState().lines).toEqual(['first'])
  await setStorageOwner('second')
  expect(store.getState().lines).toEqual([])
})

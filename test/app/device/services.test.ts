import { range } from 'es-toolkit'
import { DeviceEventEmitter } from 'react-native'
import { linkNativeModule, PLATFORMS } from './phone'

jest.unmock('@react-native-async-storage/async-storage')
jest.unmock('@react-native-community/netinfo')
jest.unmock('react-native-geolocation-service')
jest.unmock('react-native-keychain')
jest.unmock('react-native-permissions')

it('storage writes as many keys at once as the records do, and all or none of them', async () => {
  const rows = new Map()
  function getValues(keys) {
    if (keys.length > 999) throw new Error('too many SQL variables')
    return keys.map(key => ({ key, value: rows.get(key) ?? null }))
  }
  linkNativeModule('RNAsyncStorage', {
    getValues: async (_, keys) => getValues(keys),
    // One transaction, which ends by reading its keys back, and so meets the limit of Android 11's SQLite.
    async setValues(_, entries) {
      getValues(entries.map(({ key }) => key))
      for (const { key, value } of entries) rows.set(key, value)
    },
  })
  const { MAX_KEYS_PER_CALL } = require('@/shared/records/engine/pages')
  const storage = require('@/shared/storage/open-storage').openStorage('test')
  const pages = (count, text) => Object.fromEntries(range(count).map(n => [`page/${n}`, text]))

  await storage.setMany(pages(MAX_KEYS_PER_CALL, 'Склянка'))
  await expect(storage.setMany(pages(1000, 'lost'))).rejects.toThrow('too many SQL variables')
  expect(await storage.getMany(['page/0', 'page/999'])).toEqual({ 'page/0': 'Склянка', 'page/999': null })
})

it('tokens are kept on this phone alone, where background work can read them while it is locked', async () => {
  const items = new Map()
  linkNativeModule('RNKeychainManager', {
    getConstants: () => ({}),
    setGenericPasswordForOptions: async (options, username, password) =>
      items.set(options.service, { ...options, username, password }),
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  })
  const { clearTokens, storeTokens } = require('@/shared/session/keychain')
  await storeTokens('owner', { accessToken: 'access', refreshToken: 'refresh' })
  expect([...items.values()]).toMatchObject([
    { username: 'owner', accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ])
  await clearTokens()
  expect(items.size).toBe(0)
})

it('a position that never comes is given up on, and a stale one is not taken', async () => {
  const lastFix = { age: 0, coords: { latitude: 55.75, longitude: 37.62 } }
  linkNativeModule('RNFusedLocation', {
    getCurrentPosition({ timeout = Infinity, maximumAge = Infinity }, found, failed) {
      if (lastFix.age < maximumAge) found(lastFix)
      else if (timeout < Infinity) failed({ code: 3 })
    },
  })
  const { readPosition } = require('@/shared/location')
  expect(await readPosition({ mayInterrupt: false })).toEqual({ lat: 55.75, lon: 37.62 })
  lastFix.age = 3_600_000
  await expect(readPosition({ mayInterrupt: false })).rejects.toEqual({ code: 3 })
})

it('the network is judged by our own server, whatever the phone says of Google’s', async () => {
  jest.useFakeTimers()
  const wifi = { type: 'wifi', isConnected: true, isInternetReachable: false, details: {} }
  linkNativeModule('RNCNetInfo', { configure() {}, getCurrentState: async () => wifi })
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200 })
  const { isOnline, watchNetwork } = require('@/shared/api/network')
  const isOnlineAfter = async state => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
    await jest.advanceTimersByTimeAsync(100)
    return isOnline()
  }

  watchNetwork()
  expect(await isOnlineAfter(wifi)).toBe(true)
  expect(await isOnlineAfter({ type: 'none', isConnected: false, isInternetReachable: false })).toBe(false)
  expect(await isOnlineAfter(wifi)).toBe(true)
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(new Set(['http://localhost:3000/health']))
  jest.useRealTimers()
})

it.each(PLATFORMS)('on %s an approximate location is enough, and a refused camera leads to the settings', async os => {
  const answers = {
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.CAMERA': 'blocked',
    'ios.permission.LOCATION_WHEN_IN_USE': 'granted',
    'ios.permission.CAMERA': 'blocked',
  }
  // The library and its adapter choose their platform as they load.
  jest.resetModules()
  require('react-native').Platform.OS = os
  jest.doMock('react-native-permissions', () => ({
    ...require(`../../../node_modules/react-native-permissions/src/methods.${os}`).methods,
    ...require(`../../../node_modules/react-native-permissions/src/permissions.${os}`),
  }))
  require('./phone').linkNativeModule('RNPermissions', {
    request: async name => answers[name],
    requestMultiple: async names => Object.fromEntries(names.map(name => [name, answers[name]])),
  })
  const { requestPermission } = require('@/shared/permissions/permissions')
  expect([await requestPermission('location'), await requestPermission('camera')]).toEqual(['granted', 'blocked'])
})

import { AxiosError } from 'axios'
import { api } from './client'
import { isOnline, watchNetwork } from './network'

// The library's own code, over Android's native side on a network that blocks Google's host.
const mockNativeState = { type: 'cellular', isConnected: true, isInternetReachable: false }
let mockTellNativeState: (state: object) => void
jest.unmock('@react-native-community/netinfo')
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  configure() {},
  getCurrentState: async () => mockNativeState,
  eventEmitter: { addListener: (_: string, listener: typeof mockTellNativeState) => (mockTellNativeState = listener) },
}))

const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200 } as Response)

async function isOnlineAfter(action: () => unknown, waitMs = 1) {
  await action()
  await jest.advanceTimersByTimeAsync(waitMs)
  return isOnline()
}

it('probes nothing until a request gets no answer, and then goes by our server, whatever Android thinks', async () => {
  jest.useFakeTimers()
  const changeNetwork = () => mockTellNativeState({ ...mockNativeState, type: 'wifi' })
  expect([await isOnlineAfter(watchNetwork), await isOnlineAfter(changeNetwork, 10 * 60_000)]).toEqual([true, true])
  expect(probe).not.toHaveBeenCalled()

  const cutOff = () => probe.mockRejectedValue(new Error('Network request failed'))
  const adapter = () => Promise.reject(new AxiosError('Network Error'))
  cutOff()
  expect(await isOnlineAfter(() => api.get('/products', { adapter }).catch(() => undefined))).toBe(false)
  expect(await isOnlineAfter(() => probe.mockResolvedValue({ status: 200 } as Response), 5000)).toBe(true)
  expect(await isOnlineAfter(changeNetwork)).toBe(true)
  expect(await isOnlineAfter(cutOff, 5 * 60_000)).toBe(false)
})

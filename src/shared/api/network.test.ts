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

it('is online while our server answers, whatever Android thinks of the network', async () => {
  jest.useFakeTimers()
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 200 } as Response)
  watchNetwork()
  await jest.advanceTimersByTimeAsync(1)
  mockTellNativeState({ ...mockNativeState, type: 'wifi' })
  await jest.advanceTimersByTimeAsync(1)
  expect(isOnline()).toBe(true)

  probe.mockRejectedValue(new Error('Network request failed'))
  await jest.advanceTimersByTimeAsync(5 * 60_000)
  expect(isOnline()).toBe(false)
})

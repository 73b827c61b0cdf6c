// The library's own web version misses the browser's online and offline events in Chromium.
const state = () => ({ isConnected: navigator.onLine, isInternetReachable: navigator.onLine })

export default {
  configure() {},
  refresh: async () => state(),
  addEventListener(listener: (current: ReturnType<typeof state>) => void) {
    const stop = new AbortController()
    for (const event of ['online', 'offline']) addEventListener(event, () => listener(state()), { signal: stop.signal })
    listener(state())
    return () => stop.abort()
  },
}

type Status = 'granted' | 'denied' | 'blocked' | 'unavailable'
type Name = 'camera' | 'geolocation'

export const PERMISSIONS = {
  ANDROID: { CAMERA: 'camera', ACCESS_FINE_LOCATION: 'geolocation', ACCESS_COARSE_LOCATION: 'geolocation' },
  IOS: { CAMERA: 'camera', LOCATION_WHEN_IN_USE: 'geolocation' },
}

async function check(name: Name): Promise<Status> {
  const { state } = await navigator.permissions.query({ name })
  return ({ granted: 'granted', prompt: 'denied', denied: 'blocked' } as const)[state]
}

// A browser asks its question when the device is first used.
const firstUse: Record<Name, () => Promise<Status>> = {
  async camera() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true })
      stream.getTracks().forEach(track => track.stop())
      return 'granted'
    } catch (error) {
      return (error as DOMException).name === 'NotAllowedError' ? 'blocked' : 'unavailable'
    }
  },
  geolocation: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
        { maximumAge: Infinity, timeout: 1000 },
      ),
    ),
}

async function request(name: Name) {
  const status = await check(name)
  return status === 'denied' ? firstUse[name]() : status
}

const forEach = (statusOf: (name: Name) => Promise<Status>) => async (names: Name[]) =>
  Object.fromEntries(await Promise.all([...new Set(names)].map(async name => [name, await statusOf(name)])))

export const checkMultiple = forEach(check)
export const requestMultiple = forEach(request)

export async function openSettings() {
  // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
  window.alert('A phone opens its settings here. In a browser, use the site settings beside the address.')
}

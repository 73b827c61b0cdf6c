interface Options {
  service: string
}

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' }

export async function setGenericPassword(username: string, password: string, { service }: Options) {
  localStorage.setItem(service, JSON.stringify({ username, password }))
  return { service }
}

export async function getGenericPassword({ service }: Options): Promise<unknown> {
  return JSON.parse(localStorage.getItem(service) ?? 'false')
}

export async function resetGenericPassword({ service }: Options) {
  localStorage.removeItem(service)
  return true
}

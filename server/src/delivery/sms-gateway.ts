import { DELIVERY_TIMEOUT_MS, type Courier } from './courier'

/** POSTs `{to, text}` as JSON. If the address itself holds `{to}` and `{text}`, it fills them in and uses GET. */
export function createSmsCourier(gatewayUrl: string): Courier {
  const isTemplate = gatewayUrl.includes('{text}')
  return {
    async send({ to, text }) {
      const url = new URL(
        gatewayUrl.replace('{to}', encodeURIComponent(to)).replace('{text}', encodeURIComponent(text)),
      )
      const headers = new Headers(isTemplate ? {} : { 'Content-Type': 'application/json' })
      if (url.username) {
        const login = decodeURIComponent(`${url.username}:${url.password}`)
        headers.set('Authorization', `Basic ${Buffer.from(login).toString('base64')}`)
        url.username = url.password = ''
      }
      const response = await fetch(url, {
        ...(!isTemplate && { method: 'POST', body: JSON.stringify({ to, text }) }),
        headers,
        redirect: 'error',
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      })
      await response.body?.cancel()
      if (!response.ok) throw Object.assign(new Error('The SMS gateway refused'), { responseCode: response.status })
    },
  }
}

import { AxiosError, type AxiosInstance } from 'axios'
import type { FakeRequest } from './frame'

/** React Native's `FormData`. */
interface PhoneForm {
  getParts(): { fieldName: string; string?: string; uri: string }[]
}

/** Answers the client's requests from the fake, under its real interceptors. Clear `online` to cut the network. */
export function routeThroughFake(
  client: AxiosInstance,
  server: { handle(request: FakeRequest): { status: number; body: unknown } },
  readUri?: (uri: string) => Uint8Array,
) {
  const fieldsOf = (form?: PhoneForm) =>
    form && new Map(form.getParts().map(part => [part.fieldName, part.string ?? readUri?.(part.uri)]))
  const network = { online: true }
  client.defaults.adapter = async config => {
    if (!network.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const { status, body } = server.handle({
      method: config.method ?? 'get',
      url: client.getUri({ ...config, baseURL: '' }),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : fieldsOf(config.data ?? undefined),
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    })
    const response = { status, statusText: '', data: body, headers: {}, config }
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, undefined, response)
    return response
  }
  return network
}

import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo, Server, Socket } from 'node:net'
import { text as readText } from 'node:stream/consumers'

/** Has the server listen on loopback until the test ends, and gives its host and port. */
export async function listenForTest(server: Server) {
  const sockets: Socket[] = []
  await once(server.on('connection', socket => sockets.push(socket)).listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => {
    server.close()
    for (const socket of sockets) socket.destroy()
  })
  return `127.0.0.1:${(server.address() as AddressInfo).port}`
}

/** An SMS gateway that keeps what it is asked, and answers as `answer` does at the time. */
export async function startSmsGateway(answer: (response: ServerResponse) => unknown = response => response.end()) {
  const requests: { method?: string; url: URL; authorization?: string; body: string }[] = []
  const server = createServer(async (request, response) => {
    const { method, url = '', headers } = request
    requests.push({
      method,
      url: new URL(url, gateway.url),
      authorization: headers.authorization,
      body: await readText(request),
    })
    gateway.answer(response)
  })
  const host = await listenForTest(server)
  const lastCode = () => /\b\d{6}\b/.exec(requests.at(-1)?.body ?? '')?.[0]
  const gateway = { host, url: `http://${host}`, requests, answer, lastCode }
  return gateway
}

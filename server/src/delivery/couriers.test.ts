import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo, Server } from 'node:net'
import { text as readText } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { RecipientRefusedError } from './courier'
import { createSmsCourier } from './sms-gateway'
import { createSmtpCourier } from './smtp'

async function hostOf(server: Server) {
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return `127.0.0.1:${(server.address() as AddressInfo).port}`
}

describe('the SMS courier', () => {
  const sms = { to: '+79161234567', text: 'Код 123456 & $& {to}' }

  async function sentThrough(urlOf: (host: string) => string) {
    const gateway = createServer().listen(0, '127.0.0.1')
    const sending = createSmsCourier(urlOf(await hostOf(gateway))).send(sms)
    const [request, response] = await once(gateway, 'request')
    const body = await readText(request)
    response.end()
    await sending
    return { request: request as IncomingMessage, body }
  }

  it("posts JSON, with the address's login as Basic authorization", async () => {
    const { request, body } = await sentThrough(host => `http://shop:p%40ss@${host}/send`)
    expect(JSON.parse(body)).toEqual(sms)
    expect(request.headers.authorization).toBe(`Basic ${btoa('shop:p@ss')}`)
  })

  it('fills in an address with placeholders', async () => {
    const { request } = await sentThrough(host => `http://${host}/send?key=k&msg={text}&phone={to}`)
    const query = new URLSearchParams(request.url?.split('?')[1])
    expect([request.method, Object.fromEntries(query)]).toEqual(['GET', { key: 'k', phone: sms.to, msg: sms.text }])
  })
})

describe('the mail courier', () => {
  it.each([
    ['codes%40example.com:secret@', /^codes@example\.com$/],
    ['', /^sklyanka@./],
  ])('finds a sender without MAIL_FROM, given the login "%s"', async (login, sender) => {
    const senders: string[] = []
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      authOptional: true,
      onAuth: ({ username }, _session, done) => done(null, { user: username }),
      onMailFrom({ address }, _session, done) {
        senders.push(address)
        done()
      },
    })
    const courier = createSmtpCourier(`smtp://${login}${await hostOf(smtp.listen(0, '127.0.0.1'))}`)
    await courier.send({ to: 'anna@example.com', text: '123456' })
    expect(senders).toEqual([expect.stringMatching(sender)])
  })

  it.each([
    [550, true],
    [451, false],
  ])('blames the address for SMTP reply %d: %s', async (responseCode, blamed) => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, done) => done(Object.assign(new Error('Not now'), { responseCode })),
    })
    const courier = createSmtpCourier(`smtp://${await hostOf(smtp.listen(0, '127.0.0.1'))}`, 'codes@example.com')
    const failure = await courier.send({ to: 'anna@example.com', text: '123456' }).catch(error => error)
    expect([failure instanceof Error, failure instanceof RecipientRefusedError]).toEqual([true, blamed])
  })
})

import { createServer } from 'node:net'
import { SMTPServer } from 'smtp-server'
import { listenForTest } from '../support/loopback'
import { RecipientRefusedError, UnconfirmedError } from '../../server/src/delivery/courier'
import { createSmtpCourier } from '../../server/src/delivery/smtp'

// Whichever machine the address names, the real nodemailer connects to loopback.
vi.mock('nodemailer', async importOriginal => {
  const { createTransport } = await importOriginal()
  const onLoopback = url => Object.assign(new URL(url), { hostname: '127.0.0.1' }).href
  return { createTransport: options => createTransport({ ...options, url: onLoopback(options.url) }) }
})

async function startMailServer(handlers = {}) {
  const heard: string[] = []
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    onAuth: ({ password }, _session, done) => done(null, { user: heard.push(password) }),
    onMailFrom: ({ address }, _session, done) => done(void heard.push(address)),
    ...handlers,
  }).on('error', () => {})
  const host = await listenForTest(smtp.server)
  return { host, port: host.split(':')[1], heard }
}

const failureOf = (url: string, timeoutMs = 60_000) =>
  createSmtpCourier({ url, timeoutMs })
    .send({ to: 'anna@example.com', text: '123456' })
    .catch(error => error)

it.each([
  ['codes%40example.com:secret@', /^codes@example\.com$/],
  ['', /^sklyanka@./],
])('finds a sender without MAIL_FROM, given the login "%s"', async (login, sender) => {
  const { host, heard } = await startMailServer()
  expect(await failureOf(`smtp://${login}${host}`)).toBeUndefined()
  expect(heard.at(-1)).toMatch(sender)
})

it.each([
  [550, '5.1.1 <anna@example.com>: Recipient address rejected: User unknown in relay recipient table', true],
  [550, '5.7.1 No such user!', true],
  [550, 'Message was not accepted -- invalid mailbox', true],
  [554, '5.7.1 <anna@example.com>: Relay access denied', false],
  [550, 'relay not permitted', false],
  [550, 'Mailbox unavailable: 5.7.1 Unable to relay', false],
  [550, '5.1.0 <codes@example.com>: Sender address rejected: User unknown', false],
  [530, '5.7.0 Authentication required', false],
  [451, '4.1.1 User unknown for now', false],
])('blames the address for "%d %s": %s', async (responseCode, text, blamed) => {
  const onRcptTo = (_address, _session, done) => done(Object.assign(new Error(text), { responseCode }))
  const failure = await failureOf(`smtp://${(await startMailServer({ onRcptTo })).host}`)
  expect([failure instanceof Error, failure instanceof RecipientRefusedError]).toEqual([true, blamed])
})

describe('a mail server with no STARTTLS', () => {
  it.each(['mail.example.invalid', '192.0.2.1', '127.0.0.1.example.invalid'])('hears nothing on %s', async host => {
    const { port, heard } = await startMailServer()
    expect(await failureOf(`smtp://codes:secret@${host}:${port}`)).toMatchObject({ code: 'ETLS' })
    expect(heard).toEqual([])
  })

  it.each(['mail.example.invalid:PORT?requireTLS=false', 'localhost:PORT', '[::1]:PORT'])(
    'is used on %s',
    async host => {
      const { port, heard } = await startMailServer()
      expect(await failureOf(`smtp://codes:secret@${host.replace('PORT', port)}`)).toBeUndefined()
      expect(heard).toContain('secret')
    },
  )
})

it('knows that a server which never greets has sent nothing', async () => {
  const failure = await failureOf(`smtp://${await listenForTest(createServer())}`, 1000)
  expect(failure).toMatchObject({ code: 'ETIMEDOUT' })
})

it('leaves unconfirmed a message that the server took without a word', async () => {
  const { host } = await startMailServer({ onData: stream => stream.resume() })
  expect(await failureOf(`smtp://${host}`, 3000)).toBeInstanceOf(UnconfirmedError)
})

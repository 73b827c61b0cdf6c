import { hostname } from 'node:os'
import { unescape } from 'node:querystring'
import ipaddr from 'ipaddr.js'
import { RecipientRefusedError, UnconfirmedError, type Courier } from './courier'

interface MailServer {
  url: string
  from?: string
  timeoutMs: number
}

interface SmtpFailure {
  command?: string
  response?: string
  responseCode?: number
  timeoutType?: string
}

/** RFC 3463's codes for a bad recipient, and the words of servers that give none. */
const NO_SUCH_RECIPIENT =
  /\b5\.(1\.(1|2|3|6|10)|2\.1)\b|(unknown|no such|invalid) (user|mailbox|recipient)|(user|mailbox|recipient) (unknown|not found|unavailable)/i
const OUR_FAULT = /relay(ing)? (access|denied|not)|to relay|sender (address|verify)/i

/** Mail services accept their login as the sender, and a local relay accepts its own host. */
function defaultSenderAt(url: string) {
  const login = unescape(new URL(url).username)
  return login.includes('@') ? login : `sklyanka@${hostname()}`
}

/** Codes and the password may cross a network in the clear only if the address itself says so. */
function needsTls(url: URL) {
  const host = url.hostname.replace(/^\[|\]$/g, '').toLowerCase()
  const isThisMachine = host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  return !isThisMachine && url.searchParams.get('requireTLS') !== 'false'
}

function explain(cause: unknown) {
  const { command, response = '', responseCode = 0, timeoutType } = cause as SmtpFailure
  if (timeoutType === 'SOCKET_TIMEOUT') return new UnconfirmedError('The mail server fell silent', { cause })
  const blamesAddress =
    command === 'RCPT TO' && responseCode >= 500 && NO_SUCH_RECIPIENT.test(response) && !OUR_FAULT.test(response)
  return blamesAddress ? new RecipientRefusedError('There is no such address', { cause }) : cause
}

export function createSmtpCourier({ url, from = defaultSenderAt(url), timeoutMs }: MailServer): Courier {
  const connection = {
    url,
    requireTLS: needsTls(new URL(url)),
    // These run out first, so that a server that never greets is known to have sent nothing.
    dnsTimeout: timeoutMs * 0.8,
    connectionTimeout: timeoutMs * 0.8,
    greetingTimeout: timeoutMs * 0.8,
    socketTimeout: timeoutMs,
  }
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer')
      try {
        await createTransport(connection).sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          // Leaves digits readable even to a program that does not decode the message.
          textEncoding: 'quoted-printable',
          headers: { 'Auto-Submitted': 'auto-generated' },
        })
      } catch (error) {
        throw explain(error)
      }
    },
  }
}

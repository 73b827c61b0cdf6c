import { hostname } from 'node:os'
import { unescape } from 'node:querystring'
import { DELIVERY_TIMEOUT_MS, RecipientRefusedError, type Courier } from './courier'

/** Mail services accept their login as the sender, and a local relay accepts its own host. */
function defaultSenderAt(url: string) {
  const login = unescape(new URL(url).username)
  return login.includes('@') ? login : `sklyanka@${hostname()}`
}

export function createSmtpCourier(url: string, from = defaultSenderAt(url)): Courier {
  const connection = {
    url,
    dnsTimeout: DELIVERY_TIMEOUT_MS,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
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
      } catch (cause) {
        const { command, responseCode = 0 } = cause as { command?: string; responseCode?: number }
        throw command === 'RCPT TO' && responseCode >= 500 ? new RecipientRefusedError('Refused', { cause }) : cause
      }
    },
  }
}

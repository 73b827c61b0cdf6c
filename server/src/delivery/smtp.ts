import { createTransport } from 'nodemailer'
import { DELIVERY_TIMEOUT_MS, RecipientRefusedError, type Courier } from './courier'

export function createSmtpCourier(url: string, from: string): Courier {
  const transport = createTransport({
    url,
    dnsTimeout: DELIVERY_TIMEOUT_MS,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  })
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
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

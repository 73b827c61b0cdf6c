import { once } from 'node:events'
import type { AddressInfo, Server } from 'node:net'
import { readAddress } from '@sklyanka/core'
import { noop } from 'es-toolkit'
import express, { type Response } from 'express'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { z } from 'zod'
import { renderInbox, type InboxMessage } from './page'

const HOST = '127.0.0.1'
const MESSAGES_KEPT = 1000
const smsSchema = z.object({ to: z.string(), text: z.string() })

async function portOf(server: Server) {
  await once(server, 'listening')
  return (server.address() as AddressInfo).port
}

/** A mail server and an SMS gateway on loopback that deliver to a web page, and as JSON to `/messages`. */
export async function startInbox({ port = 0 } = {}) {
  const messages: InboxMessage[] = []
  const openPages = new Set<Response>()

  function receive(message: Omit<InboxMessage, 'code' | 'receivedAt'>) {
    messages.unshift({ ...message, code: /\b\d{6}\b/.exec(message.text)?.[0], receivedAt: new Date().toISOString() })
    messages.splice(MESSAGES_KEPT)
    for (const page of openPages) page.write('data: arrived\n\n')
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) receive({ channel: 'email', to: address, subject, text })
        done()
      }, done)
    },
  })

  const web = express()
    .get('/', (_request, response) => response.send(renderInbox(messages)))
    .get('/messages', (_request, response) => response.json({ items: messages }))
    .get('/arrivals', (_request, response) => {
      response.type('text/event-stream').flushHeaders()
      openPages.add(response.on('close', () => openPages.delete(response)))
    })
    .post('/sms', express.json(), (request, response) => {
      const sms = smsSchema.safeParse(request.body)
      if (sms.success) receive({ channel: 'sms', ...sms.data })
      response.sendStatus(sms.success ? 204 : 400)
    })
    .listen(port, HOST)

  smtp.listen(0, HOST)
  // A sender that is killed in mid-message is no failure of the inbox.
  smtp.on('error', noop)
  const [smtpPort, webPort] = await Promise.all([portOf(smtp.server), portOf(web)])

  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    smsGatewayUrl: `http://${HOST}:${webPort}/sms`,
    pageUrl: `http://${HOST}:${webPort}`,
    messages,
    /** The newest code sent to an address, however it is spelled. */
    codeFor: (address: string) => messages.find(({ to }) => to === readAddress(address)?.address)?.code,
    async close() {
      web.close().closeAllConnections()
      await new Promise<void>(closed => smtp.close(() => closed()))
    },
  }
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>

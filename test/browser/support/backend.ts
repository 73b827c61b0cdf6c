import { startInbox } from '../../../dev/inbox'
import { servePreview } from '../../../dev/preview/serve'
import { OPERATOR } from '../../../dev/sample-data/operator'
import type { Environment } from '../../../server/src/settings'
import { startTestServer } from '../../support/server'
import { APP_FOLDER, MAP_FOLDER } from './global-setup'

/** The real server on a fresh database, sending its codes over real SMTP and HTTP, and the app in front of it. */
export async function startBackend(settings: Environment = {}, databaseKind?: string) {
  const inbox = await startInbox()
  const delivery = {
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'codes@sklyanka.example',
    SMS_GATEWAY_URL: inbox.smsGatewayUrl,
  }
  const server = await startTestServer({ ...delivery, ...OPERATOR, ...settings }, databaseKind)
  const preview = await servePreview({ appFolder: APP_FOLDER, mapFolder: MAP_FOLDER, serverUrl: server.url })
  return {
    ...server,
    inbox,
    appUrl: preview.url,
    async stop() {
      await preview.close()
      await Promise.all([server.stop(), inbox.close()])
    },
  }
}
export type Backend = Awaited<ReturnType<typeof startBackend>>

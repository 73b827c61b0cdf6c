// npm run demo [-- --data DIR] [--fresh]
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { once } from 'es-toolkit'
import { PREVIEW_MAP_FOLDER, unpackMap } from '../../scripts/map/unpack'
import { startInbox } from '../inbox'
import { createPartnerClient, keyFromOutput, startSimulator } from '../partner-simulator'
import { buildPreview } from '../preview/build'
import { servePreview } from '../preview/serve'
import { OPERATOR } from '../sample-data/operator'
import { runServerCommand, startServerProcess } from '../server-process'
import { loadRealData, loadSampleData } from './load-data'
import { demoPages } from './pages'
import { fillTestLogin, LOGIN, SECOND_LOGIN } from './test-login'

// The browser keeps the app's data by origin, so the same port is tried first every time.
const APP_PORT = 8090

const { values } = parseArgs({ options: { data: { type: 'string' }, fresh: { type: 'boolean' } } })
const dataFolder = values.data && resolve(process.env.INIT_CWD ?? '.', values.data)
const folder = resolve('.cache/demo')
const appFolder = join(folder, 'app')

const endings: (() => unknown)[] = []
const stop = once(async () => {
  // All at once: on SIGTERM Vite ends the process as soon as its own server has closed.
  await Promise.all(endings.map(ending => ending()))
  process.exit()
})

async function start() {
  if (dataFolder && !existsSync(dataFolder)) throw new Error(`There is no folder ${dataFolder}`)
  if (values.fresh) rmSync(folder, { recursive: true, force: true })
  mkdirSync(folder, { recursive: true })

  console.log('Starting the server')
  const inbox = await startInbox()
  const settings = {
    ...(process.env.PORT && { PORT: process.env.PORT }),
    DATA_DIR: join(folder, 'database'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'codes@sklyanka.example',
    SMS_GATEWAY_URL: inbox.smsGatewayUrl,
    ...OPERATOR,
    RATE_LIMIT_PER_MINUTE: '100000',
  }
  const server = await startServerProcess(settings)
  endings.push(server.stop)
  const command = (...args: string[]) => runServerCommand(settings, args)

  console.log('Loading sample data')
  const [products] = await Promise.all([loadSampleData(command, join(folder, 'sample')), buildPreview(appFolder)])
  if (dataFolder) {
    console.log('Loading real files')
    await loadRealData(command, dataFolder, folder)
    const mapSource = join(dataFolder, 'moscow')
    if (existsSync(join(mapSource, 'tiles.pmtiles'))) await unpackMap(mapSource, PREVIEW_MAP_FOLDER)
  }

  const keyFile = join(folder, 'partner-key')
  if (!existsSync(keyFile)) writeFileSync(keyFile, keyFromOutput(await command('partner', 'add', 'Demo pharmacies')))
  const partner = createPartnerClient(server.url, readFileSync(keyFile, 'utf8'))
  const simulator = await startSimulator(partner, { products })
  endings.push(simulator.stop)

  const filledMark = join(folder, 'household')
  if (!existsSync(filledMark)) await fillTestLogin(server.url, inbox, partner)
  writeFileSync(filledMark, '')

  const pages = demoPages({ appFolder, login: LOGIN, inboxUrl: inbox.pageUrl, counterUrl: simulator.counterUrl })
  const preview = await servePreview({
    appFolder,
    mapFolder: PREVIEW_MAP_FOLDER,
    serverUrl: server.url,
    port: APP_PORT,
    pages,
  })

  console.log(`
Sklyanka is running. Ctrl+C stops it.

  App               ${preview.url}/
  Sample packs      ${preview.url}/demo   (with the app beside them: start here)
  Test login        ${LOGIN}, with the code from the inbox. Any other address starts empty
  Second member     ${SECOND_LOGIN}, in the same household. Use a private window
  Inbox             ${inbox.pageUrl}/
  Pharmacy counter  ${simulator.counterUrl}
  Server            ${server.url}
`)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop)
await start().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
  return stop()
})

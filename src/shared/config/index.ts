import manifest from '../../../app.json'

declare const process: { env: { SKLYANKA_SERVER_URL?: string } }

/** Inlined when the bundle is made. The default serves debug builds: release builds refuse to start without the setting. */
export const SERVER_URL = process.env.SKLYANKA_SERVER_URL ?? 'http://localhost:3000'

export const APP_VERSION = manifest.version

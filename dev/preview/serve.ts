import type { AddressInfo } from 'node:net'
import { resolve } from 'node:path'
import express from 'express'
import { type Connect, preview } from 'vite'

interface PreviewOptions {
  /** What `buildPreview` wrote. */
  appFolder: string
  serverUrl: string
  port?: number
  /** Unpacked tiles and glyphs, served under /map. */
  mapFolder?: string
  /** Further pages on the same origin. */
  pages?: express.Router
}

/** Serves the built app on loopback, with the server behind /api so that both share an origin. */
export async function servePreview({ appFolder, serverUrl, port = 0, mapFolder, pages }: PreviewOptions) {
  const extras = express()
  // Vite would compress the megabytes of script anew for every page load.
  extras.use('/assets', express.static(resolve(appFolder, 'assets')))
  if (mapFolder) extras.use('/map', express.static(resolve(mapFolder)))
  if (pages) extras.use(pages)

  const server = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    build: { outDir: resolve(appFolder) },
    plugins: [
      {
        name: 'extras',
        configurePreviewServer: ({ middlewares }) => void middlewares.use(extras as Connect.NextHandleFunction),
      },
    ],
    preview: {
      host: '127.0.0.1',
      port,
      proxy: { '/api': { target: serverUrl, rewrite: path => path.slice('/api'.length) } },
    },
  })
  return { url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`, close: () => server.close() }
}

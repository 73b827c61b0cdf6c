import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { escape } from 'es-toolkit'
import express from 'express'
import { batchCodeOf, drawBarcode, ean13Of } from '../barcodes'
import { drawFlap } from '../flaps'
import { SAMPLE_PACKS, sampleDay, type SamplePack } from '../sample-data/packs'

interface DemoPageOptions {
  appFolder: string
  login: string
  inboxUrl: string
  counterUrl: string
}

const FLAP = { width: 600 }

const codeButton = async (label: string, picture: Promise<Buffer>) =>
  `<button aria-pressed="false"><img alt="" src="data:image/png;base64,${(await picture).toString('base64')}" />${label}</button>`

const packCard = async (pack: SamplePack) => `
  <article>
    <h3>${escape(pack.shows)}</h3>
    <p>${escape(pack.product.tradeName)} · ${pack.gtin} · batch <b>${escape(pack.batch)}</b></p>
    <div>
      ${await codeButton('Russian flap', drawFlap(pack, FLAP))}
      ${await codeButton('With batch', drawBarcode(batchCodeOf(pack)))}
      ${await codeButton('EAN-13', drawBarcode(ean13Of(pack)))}
    </div>
  </article>`

const desk = async ({ login, inboxUrl, counterUrl }: DemoPageOptions) => `<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sklyanka demo</title>
    <link rel="stylesheet" href="/demo/desk.css" />
    <iframe class="phone" title="The app" src="/" allow="camera; geolocation"></iframe>
    <main>
      <h1>Sklyanka demo</h1>
      <p>Sign in as <b>${escape(login)}</b>, or with any address or number. The code arrives in the
        <a href="${inboxUrl}" target="inbox">inbox</a>. Reservations are made ready by themselves; collect them with their pickup code at the
        <a href="${counterUrl}" target="counter">pharmacy counter</a>.</p>
      <h2>Sample packs</h2>
      <p>These medicines are invented. Open the scanner, then press a code to hold it in front of the app's camera.</p>
      <form><label>Any other EAN-13 <input name="gtin" required pattern="\\d{13}" /></label> <label>and a batch for its flap <input name="batch" size="10" maxlength="20" /></label> <input type="submit" value="Hold it up" /> <output></output></form>
      <label><input type="checkbox" /> Use this computer's camera instead</label>
      <section>${(await Promise.all(Object.values(SAMPLE_PACKS).map(packCard))).join('')}</section>
    </main>
    <script src="/demo/desk.js"></script>
  </html>`

/** The page of sample packs at /demo, and the app at / with the demo's label and camera added. */
export const demoPages = (options: DemoPageOptions) =>
  express
    .Router()
    .get('/demo', async (_request, response) => response.send(await desk(options)))
    .get('/demo/pack/:gtin', async ({ params: { gtin }, query: { batch } }, response) => {
      const barcode = await drawBarcode(ean13Of({ gtin })).catch(() => undefined)
      if (!barcode) return response.sendStatus(400)
      const flap = batch && (await drawFlap({ gtin, batch: String(batch), expiry: sampleDay(600) }, FLAP))
      return response.type('png').send(flap || barcode)
    })
    .use('/demo', express.static(join(import.meta.dirname, 'static')))
    .get('/', async (_request, response) => {
      const page = await readFile(join(options.appFolder, 'index.html'), 'utf8')
      response.send(
        page.replace('</body>', '<script src="/demo/label.js"></script><script src="/demo/camera.js"></script></body>'),
      )
    })

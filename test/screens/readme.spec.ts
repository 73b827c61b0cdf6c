import { mkdir } from 'node:fs/promises'
import sharp from 'sharp'
import { test } from '../browser/support/test'
import { LOOKS } from './looks'
import { browserOptionsOf, playScenes } from './play'
import { SCENES } from './scenes'

const SHOWN = ['home', 'check-recalled', 'cabinet', 'today', 'offers']
const SCALE = 1.5
const GAP = 28

const look = LOOKS['ru-light-390']
const { width, height } = look.viewport

const framed = (png: Buffer, index: number) => `<g transform="translate(${GAP + index * (width + GAP)} ${GAP})">
  <image href="data:image/png;base64,${png.toString('base64')}" width="${width}" height="${height}" clip-path="url(#edge)"/>
  <use href="#phone" fill="none" stroke="#B5D3BC" stroke-width="2"/>
</g>`

test.use({ ...browserOptionsOf(look), deviceScaleFactor: SCALE })

test('readme', async ({ phone, backend, page }) => {
  const pictures: Buffer[] = []
  const scenes = SHOWN.flatMap(name => SCENES.filter(scene => scene.name === name))
  await playScenes({ phone, backend, look }, scenes, async () => void pictures.push(await page.screenshot()))
  const row = `<svg xmlns="http://www.w3.org/2000/svg" width="${GAP + SHOWN.length * (width + GAP)}" height="${height + 2 * GAP}">
    <clipPath id="edge"><rect id="phone" width="${width}" height="${height}" rx="24"/></clipPath>
    <rect width="100%" height="100%" fill="#E1F0E4"/>
    ${pictures.map(framed).join('')}
  </svg>`
  await mkdir('.cache/screens', { recursive: true })
  await sharp(Buffer.from(row), { density: 72 * SCALE })
    .png({ palette: true })
    .toFile('.cache/screens/screens.png')
})

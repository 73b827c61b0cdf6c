// Draws every icon of the app from assets/vial.svg. The results are committed.
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import sharp, { type Sharp } from 'sharp'
import { lightPalette } from '../src/shared/theme/light'

const ANDROID_RES = 'android/app/src/main/res'
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const SIDE = 96

interface Layout {
  /** The vial's height as a share of the icon's. */
  share: number
  /** The corner radius of the green ground, as a share too. Without it the vial stands alone. */
  corner?: number
}

function draw(path: string, pixels: number, { share, corner }: Layout): Sharp {
  const margin = (SIDE * (1 - share)) / 2
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${corner * SIDE}" fill="${lightPalette.colors.brand}"/>`
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${SIDE} ${SIDE}">
      ${ground}
      <path transform="translate(${margin} ${margin}) scale(${share})" fill="white" fill-rule="evenodd" d="${path}"/>
    </svg>`),
  )
}

async function save(image: Sharp, file: string) {
  await mkdir(dirname(file), { recursive: true })
  await image.png({ compressionLevel: 9 }).toFile(file)
}

async function main() {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' })
  const path: string = parser.parse(await readFile('assets/vial.svg')).svg.path.d

  for (const [density, scale] of Object.entries(DENSITIES)) {
    const mipmap = `${ANDROID_RES}/mipmap-${density}`
    await save(draw(path, 48 * scale, { share: 0.68, corner: 0.2 }), `${mipmap}/ic_launcher.png`)
    await save(draw(path, 48 * scale, { share: 0.64, corner: 0.5 }), `${mipmap}/ic_launcher_round.png`)
    // A launcher may mask all but the middle 66 of an adaptive icon's 108 dp.
    await save(draw(path, 108 * scale, { share: 0.45 }), `${mipmap}/ic_launcher_foreground.png`)
    await save(draw(path, 24 * scale, { share: 0.95 }), `${ANDROID_RES}/drawable-${density}/ic_notification.png`)
  }
  // The App Store refuses an icon with an alpha channel.
  const storeIcon = draw(path, 1024, { share: 0.68, corner: 0 }).removeAlpha()
  await save(storeIcon, 'ios/Sklyanka/Images.xcassets/AppIcon.appiconset/AppIcon.png')
  await writeFile('src/shared/ui/basics/vial.json', `${JSON.stringify({ side: SIDE, path }, null, 2)}\n`)
}

void main()

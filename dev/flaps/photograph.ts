import sharp from 'sharp'
import type { Random } from '../sample-data/random'

export interface Shot {
  width: number
  height: number
  /** Clockwise, in degrees. */
  angle: number
  /** How much nearer the flap's right and lower edges are than its middle. */
  lean: [number, number]
  /** In pixels. */
  blur: number
  /** The share of the contrast that the brightest spot washes out. */
  glare: number
  noise: number
  quality: number
}

/** A JPEG of a flat picture lying on a table, under uneven light. */
export async function photograph(picture: Buffer, shot: Shot, { between, fraction }: Random) {
  const { width, height, lean } = shot
  const { data, info } = await sharp(picture).blur(Math.max(0.5, shot.blur)).raw().toBuffer({ resolveWithObject: true })
  const [cos, sin] = [Math.cos((shot.angle * Math.PI) / 180), Math.sin((shot.angle * Math.PI) / 180)]
  const spot = { x: info.width * (0.2 + 0.6 * fraction()), y: info.height * (0.2 + 0.6 * fraction()) }
  const [spotRadius, shade, tabletop] = [info.width * (0.08 + 0.15 * fraction()), 0.35 * fraction(), between(40, 200)]
  const pixels = new Uint8ClampedArray(width * height * 3)

  for (let at = 0; at < width * height; at++) {
    const [dx, dy] = [(at % width) - width / 2, Math.floor(at / width) - height / 2]
    const along = dx * cos + dy * sin
    const down = dy * cos - dx * sin
    const depth = 1 + (2 * (lean[0] * along + lean[1] * down)) / info.width
    const x = along / depth + info.width / 2
    const y = down / depth + info.height / 2
    const isOnFlap = x >= 0 && y >= 0 && x < info.width - 1 && y < info.height - 1
    const glare = isOnFlap ? shot.glare * Math.exp(-((x - spot.x) ** 2 + (y - spot.y) ** 2) / spotRadius ** 2) : 0
    const grain = (fraction() + fraction() - 1) * shot.noise
    for (let channel = 0; channel < 3; channel++) {
      let value = tabletop
      if (isOnFlap) {
        const upper = (Math.floor(y) * info.width + Math.floor(x)) * 3 + channel
        const lower = upper + info.width * 3
        const across = x - Math.floor(x)
        value = mix(
          mix(data[upper], data[upper + 3], across),
          mix(data[lower], data[lower + 3], across),
          y - Math.floor(y),
        )
      }
      pixels[at * 3 + channel] = mix(value * (1 - shade * (0.5 + dx / width)), 255, glare) + grain
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: shot.quality })
    .toBuffer()
}

const mix = (from = 0, to = 0, share: number) => from + (to - from) * share

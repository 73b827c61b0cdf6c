import type { PrintArea } from '@sklyanka/core'
import { clamp, maxBy, range, sumBy } from 'es-toolkit'

/** Grey pixels from 0 to 255, row by row. */
export interface Picture {
  pixels: Uint8Array | Float32Array
  width: number
  height: number
}

type Origin = Pick<PrintArea, 'x' | 'y' | 'angle'>

const STRETCH_WIDTH = 12
const LEAST_CONTRAST_SHARE = 0.35

const radiansOf = (degrees: number) => (degrees * Math.PI) / 180

/** The point that lies so far from an area's middle, in the direction of its text and down from it. */
export function pointIn({ x, y, angle }: Origin, along: number, down: number) {
  const [cos, sin] = [Math.cos(radiansOf(angle)), Math.sin(radiansOf(angle))]
  return { x: x + along * cos - down * sin, y: y + along * sin + down * cos }
}

/** The reverse of `pointIn`. */
export function offsetIn(origin: Origin, { x, y }: { x: number; y: number }) {
  const { x: along, y: down } = pointIn({ x: 0, y: 0, angle: -origin.angle }, x - origin.x, y - origin.y)
  return { along, down }
}

function sample({ pixels, width, height }: Picture, x: number, y: number) {
  const column = clamp(x - 0.5, 0, width - 1.001)
  const row = clamp(y - 0.5, 0, height - 1.001)
  const at = Math.floor(row) * width + Math.floor(column)
  const across = column - Math.floor(column)
  const down = row - Math.floor(row)
  const upper = (pixels[at] ?? 0) * (1 - across) + (pixels[at + 1] ?? 0) * across
  const lower = (pixels[at + width] ?? 0) * (1 - across) + (pixels[at + width + 1] ?? 0) * across
  return upper * (1 - down) + lower * down
}

/** An area of a picture, upright and at a new size. Each new pixel is the mean of those that it covers. */
export function cutOut(picture: Picture, area: PrintArea, width: number, height: number): Picture {
  const { x: cos, y: sin } = pointIn({ x: 0, y: 0, angle: area.angle }, 1, 0)
  const steps = Math.ceil(Math.max(area.width / width, area.height / height))
  const pixels = new Float32Array(width * height)
  const [stepAlong, stepDown] = [area.width / (width * steps), area.height / (height * steps)]
  for (let row = 0; row < height * steps; row++) {
    let { x, y } = pointIn(area, (stepAlong - area.width) / 2, (row + 0.5) * stepDown - area.height / 2)
    const rowStart = Math.floor(row / steps) * width
    for (let at = rowStart; at < rowStart + width; at++) {
      let total = 0
      for (let step = 0; step < steps; step++) {
        total += sample(picture, x, y)
        x += stepAlong * cos
        y += stepAlong * sin
      }
      pixels[at] = (pixels[at] ?? 0) + total / (steps * steps)
    }
  }
  return { pixels, width, height }
}

/**
 * One line of text as black on white. Paper takes up more of a line than ink, which tells the two apart. Each stretch
 * of the line is scaled by its own contrast, which brings back letters under glare or in shadow.
 */
export function blackOnWhite({ pixels, width, height }: Picture): Picture {
  const stretches = range(0, width, STRETCH_WIDTH).map(start => {
    const greys: number[] = []
    for (const x of range(Math.max(0, start - 2 * STRETCH_WIDTH), Math.min(width, start + 3 * STRETCH_WIDTH), 2)) {
      for (let y = 0; y < height; y += 2) greys.push(pixels[y * width + x] ?? 0)
    }
    const around = new Uint8Array(greys).sort()
    const [dark = 0, middle = 0, light = 0] = [0.02, 0.5, 0.98].map(share => around[Math.floor(share * around.length)])
    return { dark, light, lean: 2 * middle - dark - light }
  })
  const isInkDark = sumBy(stretches, stretch => stretch.lean) > 0
  const leastContrast = 1 + LEAST_CONTRAST_SHARE * Math.max(...stretches.map(({ dark, light }) => light - dark))
  const scaled = pixels.map((grey, at) => {
    const { dark = 0, light = 255 } = stretches[Math.floor((at % width) / STRETCH_WIDTH)] ?? {}
    const ink = (isInkDark ? light - grey : grey - dark) / Math.max(light - dark, leastContrast)
    return 255 * clamp(1 - ink, 0, 1)
  })
  return { pixels: scaled, width, height }
}

function filtered(line: Picture, passes: number, join: (before: number, grey: number, after: number) => number) {
  let { pixels } = line
  for (let pass = 0; pass < 2 * passes; pass++) {
    const step = pass % 2 ? line.width : 1
    pixels = pixels.map((grey, at, all) => join(all[at - step] ?? grey, grey, all[at + step] ?? grey))
  }
  return { ...line, pixels }
}

const inkShareOf = ({ pixels }: Picture) =>
  1 - new Float32Array(pixels).reduce((total, grey) => total + grey, 0) / (255 * pixels.length)

/** Lets black ink run, by up to two pixels, until it covers a share of the line. That joins dots into strokes. */
export function thicken(line: Picture, inkShare: number): Picture {
  let [thick, passes] = [line, 0]
  for (; passes < 2 && inkShareOf(thick) < inkShare; passes++) thick = filtered(thick, 1, Math.min)
  return filtered(thick, passes, (before, grey, after) => (before + grey + after) / 3)
}

function leaning(line: Picture, slope: number): Picture {
  const { width, height } = line
  const pixels = new Float32Array(width * height)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = sample(line, x + 0.5 + slope * (y - height / 2), y + 0.5)
  }
  return { pixels, width, height }
}

/** A box seen from the side has slanted letters. They are upright where their ink gathers into the fewest columns. */
export function unslant(line: Picture): Picture {
  function gathering({ pixels, width }: Picture) {
    const columns = new Float32Array(width)
    for (let at = 0; at < pixels.length; at++)
      columns[at % width] = (columns[at % width] ?? 0) + 255 - (pixels[at] ?? 0)
    return columns.reduce((total, ink, x) => total + (ink - (columns[x - 2] ?? ink)) ** 2, 0)
  }
  return maxBy([line, ...[-0.3, -0.15, 0.15, 0.3].map(slope => leaning(line, slope))], gathering)
}

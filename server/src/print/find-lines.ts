import type { PrintArea } from '@sklyanka/core'
import { maxBy, meanBy, medianBy, partition, sumBy } from 'es-toolkit'
import type { Models } from './models'
import { cutOut, offsetIn, type Picture, pointIn } from './picture'

interface Point {
  x: number
  y: number
}

const OVERVIEW_PIXELS = 200_000
const MAX_CLOSE_UP_PIXELS = 350_000
const CLOSE_UP_LINE_HEIGHT = 24
const MAX_ENLARGEMENT = 3
const TEXT_CHANCE = 0.25
const SAME_DIRECTION_DEGREES = 20

function patchesOf(chances: Float32Array, width: number): Point[][] {
  const isLeft = chances.map(chance => Number(chance > TEXT_CHANCE))
  const patches: Point[][] = []
  for (let start = isLeft.indexOf(1); start >= 0; start = isLeft.indexOf(1, start)) {
    const patch = [start]
    isLeft[start] = 0
    for (const at of patch) {
      for (const next of [at - width, at + width, at % width ? at - 1 : at, (at + 1) % width ? at + 1 : at]) {
        if (!isLeft[next]) continue
        isLeft[next] = 0
        patch.push(next)
      }
    }
    if (patch.length >= 16) patches.push(patch.map(at => ({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 })))
  }
  return patches
}

function areaAround(points: Point[], angle: number): PrintArea {
  const origin = { x: 0, y: 0, angle }
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity]
  for (const point of points) {
    const { along, down } = offsetIn(origin, point)
    left = Math.min(left, along)
    right = Math.max(right, along)
    top = Math.min(top, down)
    bottom = Math.max(bottom, down)
  }
  const middle = pointIn(origin, (left + right) / 2, (top + bottom) / 2)
  return { ...middle, width: right - left + 1, height: bottom - top + 1, angle }
}

/** The direction in which a patch is longest. One that is nearly round has none, and is taken as level. */
function directionOf(patch: Point[]) {
  const [middleX, middleY] = [meanBy(patch, point => point.x), meanBy(patch, point => point.y)]
  const xx = meanBy(patch, ({ x }) => (x - middleX) ** 2)
  const yy = meanBy(patch, ({ y }) => (y - middleY) ** 2)
  const xy = meanBy(patch, ({ x, y }) => (x - middleX) * (y - middleY))
  return Math.hypot(xx - yy, 2 * xy) > 0.75 * (xx + yy) ? (Math.atan2(2 * xy, xx - yy) * 90) / Math.PI : 0
}

/** The detector marks a line shrunk on all sides, by a margin that follows from its area and perimeter. */
function lineAround(patch: Point[]): PrintArea {
  const core = areaAround(patch, directionOf(patch))
  const height = (core.height + patch.length / core.width) / 2
  const margins = (1.7 * core.width * height) / (core.width + height)
  return { ...core, width: core.width + margins, height: height + margins }
}

async function linesIn(photo: Picture, frame: PrintArea, pixels: number, models: Models): Promise<PrintArea[]> {
  const scale = Math.min(Math.sqrt(pixels / (frame.width * frame.height)), MAX_ENLARGEMENT)
  const sideOf = (length: number) => 32 * Math.ceil((length * scale) / 32)
  const [width, height] = [sideOf(frame.width), sideOf(frame.height)]
  const view = cutOut(photo, { ...frame, width: width / scale, height: height / scale }, width, height)
  return patchesOf(await models.detect(view), width)
    .map(lineAround)
    .map(line => ({
      ...pointIn(frame, (line.x - width / 2) / scale, (line.y - height / 2) / scale),
      width: line.width / scale,
      height: line.height / scale,
      angle: frame.angle + line.angle,
    }))
}

/** In line heights. */
export const lengthOf = (line: PrintArea) => line.width / line.height
/** From -90 to 90, since a line alone does not show which of its ends is the start. */
const angleBetween = (from: number, to: number) => ((to - from + 450) % 180) - 90
const runsAlong = (angle: number) => (line: PrintArea) =>
  Math.abs(angleBetween(angle, line.angle)) < SAME_DIRECTION_DEGREES

/** Lines that run one way, from a look at the whole photo. */
export interface TextBlock {
  angle: number
  lines: PrintArea[]
}

function blocksOf(lines: PrintArea[]): TextBlock[] {
  const leader = maxBy(lines, ({ angle }) => sumBy(lines.filter(runsAlong(angle)), lengthOf))
  if (!leader) return []
  const [alike, others] = partition(lines, runsAlong(leader.angle))
  const correction =
    sumBy(alike, line => angleBetween(leader.angle, line.angle) * lengthOf(line)) / sumBy(alike, lengthOf)
  return [{ angle: leader.angle + correction, lines: alike }, ...blocksOf(others)]
}

/** The detector may miss text that stands on end, so the photo can be shown to it sideways. The largest block is first. */
export async function findBlocks(photo: Picture, isSideways: boolean, models: Models) {
  const { width, height } = photo
  const shape = isSideways ? { width: height, height: width, angle: 90 } : { width, height, angle: 0 }
  const lines = await linesIn(
    photo,
    { x: width / 2, y: height / 2, ...shape },
    OVERVIEW_PIXELS * (isSideways ? 2 : 1),
    models,
  )
  return blocksOf(lines.filter(line => lengthOf(line) > 1.8))
}

/** Looks at a block again, level and at the size that suits the detector, which finds and parts its lines far better. */
export async function findLines(photo: Picture, { angle, lines }: TextBlock, models: Models) {
  const lineHeight = medianBy(lines, line => line.height)
  const ends = lines.flatMap(line => [pointIn(line, -line.width / 2, 0), pointIn(line, line.width / 2, 0)])
  const text = areaAround(ends, angle)
  const frame = { ...text, width: text.width + 8 * lineHeight, height: text.height + 7 * lineHeight }
  const pixels = Math.min(frame.width * frame.height * (CLOSE_UP_LINE_HEIGHT / lineHeight) ** 2, MAX_CLOSE_UP_PIXELS)
  return (await linesIn(photo, frame, pixels, models)).filter(runsAlong(angle))
}

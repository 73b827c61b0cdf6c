/** One SVG path and its paint. Colours are `#RRGGBB`; line ends and joins are round. */
export interface Layer {
  d: string
  fill?: string
  stroke?: string
  strokeWidth?: number
  opacity?: number
  /** These two are used by pictures only, so a face can be drawn by anything that draws a path. */
  strokeDasharray?: string
  transform?: string
}

export interface Drawing {
  width: number
  height: number
  /** From back to front. */
  layers: Layer[]
}

export const ellipse = (x: number, y: number, rx: number, ry: number) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 0 1 ${2 * rx} 0a${rx} ${ry} 0 0 1 ${-2 * rx} 0z`

export const circle = (x: number, y: number, radius: number) => ellipse(x, y, radius, radius)

export function rect(x: number, y: number, width: number, height: number, radius = 0) {
  const corner = (dx: number, dy: number) => (radius ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '')
  const [across, down] = [width - 2 * radius, height - 2 * radius]
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
}

/** A pharmacy's cross, three `arm`s wide. */
export const cross = (x: number, y: number, arm: number) =>
  `M${x - arm / 2} ${y - 1.5 * arm}h${arm}v${arm}h${arm}v${arm}h${-arm}v${arm}h${-arm}v${-arm}h${-arm}v${-arm}h${arm}z`

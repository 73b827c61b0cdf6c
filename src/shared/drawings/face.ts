import type { Face } from '@sklyanka/core'
import { faceColours } from '../theme/face-colours'
import { FACE_PARTS, type Paint } from './face-shapes'
import type { Drawing, Layer } from './layers'

const SIDE = 48

/** The pill or bottle alone, with no background. It is outlined, so it shows on white paper too. */
export function drawFace({ shape, colour, accent }: Face): Drawing {
  const { white, black } = faceColours
  const solid = ({ fill, edge }: typeof white) => ({ fill, stroke: edge, strokeWidth: 1 })
  const onAccent = accent === 'white' ? white.edge : white.fill
  const paints: Record<Paint, Omit<Layer, 'd'>> = {
    body: solid(faceColours[colour]),
    accent: solid(faceColours[accent]),
    plastic: solid(white),
    shade: { fill: black.edge, opacity: 0.13 },
    mark: { fill: onAccent },
    groove: { stroke: faceColours[colour].edge, strokeWidth: 1.3 },
    print: { stroke: onAccent, strokeWidth: 1.3 },
    shine: { stroke: white.fill, strokeWidth: 2, opacity: 0.6 },
  }
  return { width: SIDE, height: SIDE, layers: FACE_PARTS[shape].map(([paint, d]) => ({ d, ...paints[paint] })) }
}

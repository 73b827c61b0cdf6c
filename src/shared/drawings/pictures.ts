import { range } from 'es-toolkit'
import type { Palette } from '../theme'
import { type Brushes, brushesOf } from './brushes'
import { circle, cross, type Drawing, ellipse, type Layer, rect } from './layers'

type Parts = (Layer | Layer[])[]

/** A phone that has read the code on a box. */
const scan = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.paper('M24 86l26 -18h104v58l-26 18h-104z'),
  b.shade('M128 86l26 -18v58l-26 18z'),
  b.flat(inks.brand, 'M36 144v-58l26 -18h16l-26 18v58z'),
  b.line(inks.outline, 'M24 86h104v58M128 86l26 -18'),
  b.flat(inks.white, cross(44, 101, 3.6)),
  b.dataMatrix(62, 96, 3.25),
  b.writing('M97 99h22M97 109h16M97 119h20M63 133h42'),
  b.moved('rotate(7 160 80)', [
    b.coloured('black', rect(134, 18, 70, 124, 13)),
    b.flat(inks.paper, rect(138.5, 22.5, 61, 115, 9)),
    b.coloured('black', rect(160, 27, 18, 3, 1.5)),
    b.dataMatrix(155, 50, 3.5),
    b.line(inks.brand, 'M147 52v-6q0 -4 4 -4h6M181 42h6q4 0 4 4v6M191 76v6q0 4 -4 4h-6M157 86h-6q-4 0 -4 -4v-6', 3),
    b.flat(inks.mint, rect(144, 100, 50, 30, 7)),
    b.line(inks.brand, 'M152 110h24', 4),
    b.writing('M152 120h16'),
  ]),
  b.tickBadge(198, 116, 19),
  b.sparkle('yellow', 108, 38, 9),
  b.sparkle('green', 88, 50, 5),
]

const glassOfWater = ({ inks, ...b }: Brushes): Layer[] => [
  b.outlined(inks.glass, 'M0 0h40l-4 52q-0.5 5 -5 5h-22q-4.5 0 -5 -5z'),
  b.coloured('sky', 'M5 20q8 -4 15 0t15 0l-2.5 30q-0.3 3 -3 3h-19q-2.7 0 -3 -3z'),
  { ...b.line(inks.white, 'M11.5 27l1.3 18', 3), opacity: 0.7 },
]

/** An alarm clock, with the dose and a glass of water beside it. */
const reminder = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('blue'),
  b.line(inks.outline, 'M82 126l-9 17M134 126l9 17M108 42v-10M101 31h14', 4.5),
  b.coloured('yellow', 'M62 58a19 19 0 0 1 29 -23zM154 58a19 19 0 0 0 -29 -23z'),
  b.coloured('green', circle(108, 88, 47)),
  b.shade('M144 58a47 47 0 0 1 -66 66a52 52 0 0 0 66 -66z'),
  b.paper(circle(108, 88, 37)),
  range(12).flatMap(hour =>
    b.moved(`rotate(${hour * 30} 108 88)`, [b.line(inks.outline, hour % 3 ? 'M108 56v1.5' : 'M108 56v5', 2)]),
  ),
  b.line(inks.strong, 'M108 67v21l-15 9', 4),
  b.coloured('red', circle(108, 88, 3)),
  b.line(inks.outline, 'M52 44q2 -13 13 -20M43 40q2 -9 7 -15M164 44q-2 -13 -13 -20M173 40q-2 -9 -7 -15', 2),
  b.moved('translate(166 88)', glassOfWater({ inks, ...b })),
  b.medicine('capsule', 'white', 'red', [46, 128, 0.95]),
  b.medicine('round', 'white', 'white', [163, 135, 0.7]),
  b.sparkle('yellow', 198, 62, 7),
]

/** A pharmacy's front under a map pin. */
const pharmacy = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.line(inks.outline, 'M34 145v-28', 3),
  b.coloured('green', 'M34 84c10 0 15 16 15 27a15 14 0 0 1 -30 0c0 -11 5 -27 15 -27z'),
  b.shade('M38 85c7 4 11 17 11 26a15 14 0 0 1 -20 13c13 -4 14 -24 9 -39z'),
  b.paper(rect(58, 48, 124, 97)),
  b.outlined(inks.writing, rect(53, 42, 134, 8, 2.5)),
  b.outlined(inks.glass, rect(68, 88, 62, 44, 2) + rect(140, 88, 32, 57, 2)),
  b.medicine('bottle', 'brown', 'orange', [82, 119, 0.72]),
  b.medicine('jar', 'white', 'blue', [101, 122, 0.58]),
  b.medicine('vial', 'white', 'pink', [118, 122, 0.58]),
  b.line(inks.outline, 'M146 114v10', 2.5),
  b.shade(rect(58, 78, 124, 18)),
  range(7).map(stripe => {
    const d = `M${58 + stripe * 17.7} 64h17.7L${70 + stripe * 20} 82a10 8 0 0 1 -20 0z`
    return b.coloured(stripe % 2 ? 'white' : 'green', d)
  }),
  b.paper(rect(101, 20, 38, 38, 10)),
  b.flat(inks.brand, cross(120, 39, 8.5)),
  b.coloured('red', 'M198 74c-9 -11 -17 -20 -17 -30a17 17 0 0 1 34 0c0 10 -8 19 -17 30z'),
  b.flat(inks.white, circle(198, 44, 6.5)),
  b.sparkle('yellow', 36, 52, 7),
]

/** An open cabinet with room for more. */
const cabinet = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.paper(rect(86, 22, 112, 122, 9)),
  b.outlined(inks.recess, rect(94, 30, 96, 106, 3)),
  b.shade('M94 30h96v6h-90v100h-6z'),
  b.paper(rect(94, 80, 96, 5)),
  b.medicine('bottle', 'brown', 'green', [118, 59, 1.2]),
  b.dashed(rect(140, 54, 40, 23, 3)),
  b.dashed(rect(107, 101, 22, 32, 4)),
  b.medicine('box', 'white', 'sky', [160, 119, 1.28]),
  b.paper('M86 26l-42 -11q-6 -1.5 -6 5v124q0 6.5 6 5l42 -9z'),
  b.shade('M86 26l-5 -1.3v116.4l5 -1.1z'),
  b.flat(inks.brand, 'M58 63l11 1v12l9 0.3v11.4l-9 0.3v12l-11 1v-12.5l-10 0.3v-13.6l10 0.3z'),
  b.line(inks.outline, 'M86 42v10M86 114v10', 4),
  b.sparkle('yellow', 213, 42, 8),
  b.sparkle('green', 24, 64, 5),
]

/** A blister with every tablet pressed out. */
const allTaken = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.moved('translate(-4 0) rotate(-9 108 92)', [
    b.outlined(inks.writing, rect(40, 57, 136, 76, 12)),
    b.paper(rect(40, 53, 136, 76, 12)),
    b.dashed('M46 91h124'),
    ...range(8).flatMap(cell => {
      const [x, y] = [61 + (cell % 4) * 31.5, cell < 4 ? 72 : 110]
      return [b.outlined(inks.mint, circle(x, y, 11.5)), b.tick(inks.brand, x, y, 5)]
    }),
  ]),
  b.tickBadge(196, 118, 25),
  b.sparkle('yellow', 190, 50, 11),
  b.sparkle('sky', 44, 40, 7),
  b.sparkle('pink', 138, 22, 6),
  b.sparkle('orange', 214, 76, 5),
  b.sparkle('green', 84, 30, 5),
]

/** A stamped prescription in a camera's frame. */
const prescription = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('blue'),
  b.moved('rotate(8 120 84)', [b.outlined(inks.recess, rect(86, 26, 82, 110, 6))]),
  b.moved('rotate(-5 120 84)', [
    b.paper('M80 24h56l20 20v88a6 6 0 0 1 -6 6h-70a6 6 0 0 1 -6 -6v-102a6 6 0 0 1 6 -6z'),
    b.outlined(inks.writing, 'M136 24l20 20h-15a5 5 0 0 1 -5 -5z'),
    b.line(inks.brand, 'M87 59v-22h7a6 6 0 0 1 0 12h-7m7 0l7 10M108 66v-20m0 6.5a6 6.5 0 1 1 0 0.1M126 59h0.1', 3),
    b.writing('M87 78h55M87 88h42M87 98h24'),
    b.line(inks.pen, 'M86 124c6 -16 11 -15 7 -3c4 -8 6 -6 7 -1q3 -5 9 -2'),
    b.line(inks.pen, circle(133, 116, 14) + circle(133, 116, 10)),
    b.flat(inks.pen, cross(133, 116, 3.6)),
  ]),
  b.line(inks.brand, 'M56 34v-12q0 -7 7 -7h10M170 15h10q7 0 7 7v12', 3.5),
  b.medicine('bottle', 'brown', 'purple', [190, 120, 1.45]),
  b.medicine('capsule', 'white', 'orange', [50, 130, 0.85]),
  b.sparkle('yellow', 40, 78, 8),
]

/** A pharmacy's paper bag, packed. */
const bag = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.moved('rotate(-12 98 52)', b.medicine('bottle', 'brown', 'orange', [98, 48, 1.7])),
  b.moved('rotate(12 138 52)', b.medicine('tube', 'white', 'blue', [138, 52, 1.6])),
  b.paper('M74 62h94l7 83h-107z'),
  b.shade('M152 62h16l7 83h-21z'),
  b.line(inks.outline, 'M152 62l2 83l10 -13l11 13M160 62l4 70'),
  b.line(inks.brand, 'M96 74c0 22 34 22 34 0', 3),
  b.outlined(inks.recess, circle(96, 73, 2.5) + circle(130, 73, 2.5)),
  b.flat(inks.brand, cross(112, 118, 10)),
  b.medicine('round', 'pink', 'white', [193, 135, 0.7]),
  b.medicine('capsule', 'yellow', 'green', [48, 131, 0.8]),
  b.sparkle('yellow', 192, 56, 9),
  b.sparkle('sky', 46, 70, 6),
]

/** A month with its first days ticked. */
const calendar = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('blue'),
  b.outlined(inks.writing, 'M168 40l20 104h-40z'),
  b.paper(rect(54, 30, 120, 114, 10)),
  b.coloured('green', 'M64 30h100a10 10 0 0 1 10 10v16h-120v-16a10 10 0 0 1 10 -10z'),
  b.paper(rect(80, 20, 7, 21, 3.5) + rect(141, 20, 7, 21, 3.5)),
  range(12).flatMap(day => {
    const [x, y] = [75 + (day % 4) * 26, 74 + Math.floor(day / 4) * 26]
    if (day < 6) return [b.flat(inks.mint, circle(x, y, 10)), b.tick(inks.brand, x, y, 4.5)]
    return day === 6 ? b.line(inks.brand, circle(x, y, 9), 2.5) : b.flat(inks.writing, circle(x, y, 3.5))
  }),
  b.medicine('capsule', 'white', 'purple', [196, 129, 0.9]),
  b.sparkle('yellow', 200, 54, 9),
  b.sparkle('pink', 36, 88, 6),
]

function person({ inks, ...b }: Brushes, clothes: 'green' | 'purple' | 'yellow', hair: Layer): Layer[] {
  return [
    b.coloured(clothes, 'M-30 84v-28c0 -20 13 -30 30 -30s30 10 30 30v28z'),
    b.shade('M14 28.5c10 4 16 13 16 27.5v28h-10v-28q0 -18 -6 -27.5z'),
    b.flat(inks.skin, 'M-7 14h14v13a7 7 0 0 1 -14 0z'),
    b.shade('M-7 14h14v8q-7 4 -14 0z'),
    b.flat(inks.skin, ellipse(0, 0, 18, 20)),
    hair,
    b.line(inks.features, 'M-6.5 2v1.5M6.5 2v1.5M-4 10.5q4 3.5 8 0', 2),
  ]
}

/** Three generations. */
const family = (b: Brushes): Parts => [
  b.backdrop('green'),
  b.moved(
    'translate(80 61)',
    person(
      b,
      'green',
      b.coloured('brown', 'M-18 2c-6 -18 4 -26 14 -25c14 -5 28 5 22 25q-3 -5 -4 -12q-14 4 -27 0q-1 7 -5 12z'),
    ),
  ),
  b.moved('translate(162 67) scale(0.93)', [
    b.coloured('white', circle(0, -25, 9)),
    ...person(
      b,
      'purple',
      b.coloured('white', 'M-18.5 3c-4 -18 7 -25 18.5 -25s22.5 7 18.5 25q-4 -12 -18.5 -16q-14.5 4 -18.5 16z'),
    ),
    b.line(b.inks.features, `${circle(-7, 2.5, 5.2)}${circle(7, 2.5, 5.2)}M-1.8 2h3.6`, 1.2),
  ]),
  b.moved(
    'translate(121 92) scale(0.64)',
    person(
      b,
      'yellow',
      b.coloured('orange', 'M-18 12c-9 -22 2 -35 18 -35s27 13 18 35q-1 -14 -7 -21q-10 6 -24 4q-4 6 -5 17z'),
    ),
  ),
  b.coloured('red', 'M122 52c-3 0 -13 -7 -13 -15c0 -8 9.5 -10 13 -4c3.5 -6 13 -4 13 4c0 8 -10 15 -13 15z'),
  b.sparkle('yellow', 206, 66, 7),
]

/** A shopping list on a clipboard. */
const list = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('green'),
  b.coloured('teal', rect(68, 22, 98, 122, 9)),
  b.paper(rect(76, 32, 82, 104, 4)),
  b.outlined(inks.writing, 'M101 23h7a9 9 0 0 1 18 0h7q4 0 4 4v10h-40v-10q0 -4 4 -4z'),
  [58, 84, 110].flatMap((y, row) => [
    row < 2 ? b.flat(inks.brand, rect(85, y - 7, 15, 15, 4)) : b.paper(rect(85, y - 7, 15, 15, 4)),
    b.writing(`M109 ${y - 3}h${38 - row * 5}M109 ${y + 5}h20`),
  ]),
  [58, 84].map(y => b.tick(inks.white, 92.5, y + 0.5, 4)),
  b.medicine('spray', 'white', 'orange', [186, 117, 1.6]),
  b.medicine('box', 'white', 'pink', [48, 128, 1.3]),
  b.sparkle('yellow', 44, 62, 8),
]

/** An open reference book under a magnifying glass. */
const book = ({ inks, ...b }: Brushes): Parts => [
  b.backdrop('blue'),
  b.coloured('green', 'M40 46h160q4 0 4 4v84q0 4 -4 4h-68q-12 8 -24 0h-68q-4 0 -4 -4v-84q0 -4 4 -4z'),
  b.paper('M120 44c-20 -13 -50 -12 -75 -7v91c25 -5 55 -6 75 6zM120 44c20 -13 50 -12 75 -7v91c-25 -5 -55 -6 -75 6z'),
  b.shade('M120 44q-4 -2.6 -8 -4v90q4 1.6 8 4z'),
  b.medicine('capsule', 'white', 'red', [80, 66, 1.1]),
  b.writing('M58 99q22 -3 44 2M58 111q16 -2 30 0M133 56q24 -7 49 -4M133 68q24 -7 49 -4'),
  b.line(inks.strong, 'M183 116l22 22', 8),
  { ...b.line(inks.strong, circle(165, 98, 24), 4.5), fill: inks.glass },
  b.line(inks.brand, 'M153 92h24M153 104h15', 5),
  b.sparkle('yellow', 208, 30, 8),
]

const PICTURES = { scan, reminder, pharmacy, cabinet, allTaken, prescription, bag, calendar, family, list, book }
export type PictureName = keyof typeof PICTURES

export const drawPicture = (name: PictureName, palette: Palette): Drawing => ({
  width: 240,
  height: 160,
  layers: PICTURES[name](brushesOf(palette)).flat(),
})

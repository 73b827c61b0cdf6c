import { batchKey } from '@sklyanka/core'

// An inkjet coder's 5 × 7 letters: a byte for each column, with the lowest bit at the top.
const COLUMNS = `
  0 3e4141413e  1 00427f4000  2 4261514946  3 2141454b31  4 1814127f10  5 2745454539  6 3c4a494930  7 0171090503
  8 3649494936  9 064949291e  A 7e1111117e  B 7f49494936  C 3e41414122  D 7f4141221c  E 7f49494941  F 7f09090901
  G 3e4149497a  H 7f0808087f  I 00417f4100  J 2040413f01  K 7f08142241  L 7f40404040  M 7f020c027f  N 7f0408107f
  O 3e4141413e  P 7f09090906  Q 3e4151215e  R 7f09192946  S 4649494931  T 01017f0101  U 3f4040403f  V 1f2040201f
  W 3f4038403f  X 6314081463  Y 0708700807  Z 6151494543  . 0060600000  / 2010080402  - 0808080808  : 0036360000
  ( 001c224100  ) 0041221c00  Б 7f49494931  Г 7f01010101  Д 603e213f60  З 2241494936  И 7f1008047f  Й 7e1009047e
  Л 403e01017f  П 7f0101017f  Ь 7f48484830  Я 462919097f  № 7f04107f05  Ø 3e5149453e`

const letters = new Map(
  [...COLUMNS.matchAll(/(\S) (\w{10})/g)].map(([, letter, hex = '']) => [letter, Buffer.from(hex, 'hex')]),
)

/** The column and row of each dot in a line, which is set in capitals. */
export const dotsOf = (text: string) =>
  [...text].flatMap((letter, place) =>
    [...(letters.get(batchKey(letter)) ?? [])].flatMap((bits, column) =>
      [...bits.toString(2)].reverse().flatMap((bit, row) => (bit === '1' ? [{ column: place * 6 + column, row }] : [])),
    ),
  )

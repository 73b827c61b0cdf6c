import { range } from 'es-toolkit'
import sharp from 'sharp'
import { lettering } from '../lettering'
import type { Random } from './random'

const RULES = [330, 400, 470, 600, 670, 740, 810]

/** Loops along a line, as illegible as a doctor's hand. */
function handwriting({ between, chance }: Random, y: number) {
  const strokes = range(between(16, 25)).map(() => {
    const height = chance(0.2) ? between(40, 55) : between(14, 24)
    return chance(0.15) ? 'm22 0' : `c14 0 20 -${height} 10 -${height} s-6 ${height} ${between(4, 10)} ${height}`
  })
  return `M260 ${y - 6} ${strokes.join(' ')}`
}

/** A JPEG of a filled-in form lying on a table. */
export async function drawPrescription(random: Random) {
  const form = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <rect width="900" height="1200" fill="${random.pick(['#FBF9F2', '#F4F7FA', '#FAF3F0'])}"/>
    <path d="${RULES.map(y => `M240 ${y}H820`).join('')}" stroke="#999"/>
    <g fill="none" stroke="#2A4494" stroke-width="3" stroke-linecap="round">
      <path d="${RULES.map(y => handwriting(random, y)).join('')}"/>
      <g opacity="0.55" transform="translate(${random.between(600, 700)} 990)">
        <circle r="110"/><circle r="72"/><circle r="91" stroke-width="14" stroke-dasharray="5 9" stroke-linecap="butt"/>
        <path d="M-30 0H30M0 -30V30" stroke-width="18"/>
      </g>
    </g>
  </svg>`
  const sheet = await sharp(Buffer.from(form))
    .composite([
      lettering('Образец. Не является документом', 24, 80, 70),
      lettering('РЕЦЕПТ', 64, 330, 180),
      ...['Дата', 'Пациент', 'Врач', 'Rp.'].map((label, line) => lettering(label, 32, 80, RULES[line]! - 28)),
    ])
    .toBuffer()
  const background = random.pick(['#B9A184', '#8D9AA3', '#A58B72'])
  return sharp(sheet)
    .rotate(random.pick([-3, -2, 2, 3]), { background })
    .extend({ top: 30, bottom: 30, left: 30, right: 30, background })
    .jpeg()
    .toBuffer()
}

const LEADING_STRENGTH =
  /^\d[\d., ]*(?:мк?г|г|мл|%|(?:(?:тыс|млн)\.? ?)?(?:анти-Ха )?(?:МЕ|ЕД))(?:\/\d* ?(?:мл|доза))?(?![а-я])/
const MILLIGRAMS = /^\d[\d.]* ?мк?г(?![а-я/])/

/** Some strengths run on into the packaging, and "6000 МЕ/0.6" has left its unit there. */
function mendedStrength(strength: string, packaging: string) {
  const divisor = /\/([\d.]+)$/.exec(strength)?.[1]
  const hasLostUnit = divisor && packaging.replace(',', '.').startsWith(`${divisor} мл`)
  return hasLostUnit ? `${strength} мл` : strength.replace(/ [–-] флакон.*/, '')
}

/**
 * The regulator's catalogue cut some descriptions at the wrong place, even inside a number: "таблетки 2,5 мг, 50 шт."
 * became the form "таблетки 2" and the packaging "5 мг, 50 шт.". Left so, a strength would be missing or wrong.
 */
export function rejoinDescription(formCell: string, strengthCell: string, packaging: string) {
  const strength = mendedStrength(strengthCell, packaging)
  const [, form = formCell, tail = ''] = /^([^\d[(]+(?:\[\D+\])?) (\d.*)$/.exec(formCell) ?? []
  if (!tail) return { form, strength: strength || (MILLIGRAMS.exec(packaging)?.[0] ?? ''), packaging }
  if (/[+|]$/.test(tail) && !/[+|]/.test(strength)) return { form, strength: tail + strength, packaging }
  if (tail.endsWith(` + ${strength}`)) return { form, strength: tail, packaging }
  if (!/\d$/.test(tail)) {
    const uncut = packaging.startsWith('/') ? tail + packaging : tail
    const found = LEADING_STRENGTH.exec(uncut)?.[0] ?? ''
    return { form, strength: strength || found, packaging: packaging.slice(Math.max(0, found.length - tail.length)) }
  }

  const fraction = LEADING_STRENGTH.exec(strength || packaging)?.[0]
  // A strength with a decimal point of its own, or that repeats the figure, has been put right by the publisher.
  const repeatsTail = strength.startsWith(tail) && /^[ .,]/.test(strength.slice(tail.length))
  if (!fraction || /^\d+[.,]/.test(fraction) || repeatsTail) return { form, strength, packaging }
  const joint = fraction.startsWith('000') ? '' : '.'
  return { form, strength: tail + joint + fraction, packaging: strength ? packaging : packaging.slice(fraction.length) }
}

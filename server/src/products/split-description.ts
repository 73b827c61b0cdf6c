const LEADING_STRENGTH = /^\d[\d., ]*(?:мк?г|г|%|(?:(?:тыс|млн)\.? ?)?(?:МЕ|ЕД))(?:\/(?:мл|доза))?(?![а-я])/
const MILLIGRAMS = /^\d[\d.]* ?мк?г(?![а-я/])/

/**
 * The regulator's catalogue cut some descriptions at the wrong place, even inside a number: "таблетки 2,5 мг, 50 шт."
 * became the form "таблетки 2" and the packaging "5 мг, 50 шт.". Left so, a strength would be missing or wrong.
 */
export function rejoinDescription(formCell: string, strength: string, packaging: string) {
  const [, form = formCell, tail = ''] = /^([^\d[(]+) (\d.*)$/.exec(formCell) ?? []
  if (!tail) return { form, strength: strength || (MILLIGRAMS.exec(packaging)?.[0] ?? ''), packaging }
  if (/[+|]$/.test(tail) && !/[+|]/.test(strength)) return { form, strength: tail + strength, packaging }
  if (!/\d$/.test(tail)) return { form, strength: strength || (LEADING_STRENGTH.exec(tail)?.[0] ?? ''), packaging }

  const fraction = LEADING_STRENGTH.exec(strength || packaging)?.[0]
  // A strength with a decimal point of its own has been put right by the publisher.
  if (!fraction || /^\d+[.,]/.test(fraction)) return { form, strength, packaging }
  return { form, strength: `${tail}.${fraction}`, packaging: strength ? packaging : packaging.slice(fraction.length) }
}

const spellings = {
  tablet: /^(tab|tabs|tablets?|таб|табл|таблет(ка|ки|ок))$/,
  capsule: /^(caps|capsules?|капс|капсул[аы]?)$/,
  ml: /^(ml|мл)$/,
  g: /^(g|г|гр)$/,
  drop: /^(drops?|кап(ля|ли|ель))$/,
  puff: /^(puffs?|впрыск(а|и|ов)?)$/,
  unit: /^(units?|iu|ед|ме)$/,
  dose: /^(doses?|доз[аы]?)$/,
  ampoule: /^(amp|ampoules?|амп|ампул[аы]?)$/,
  sachet: /^(sachets?|саше|пакет(ик)?(а|и|ы|ов)?)$/,
  suppository: /^(suppositor(y|ies)|супп|суппозитори(й|я|и|ев)|свеч(а|и|ей))$/,
  piece: /^(pcs?|pieces?|шт|штук[аи]?)$/,
}

export type UnitCode = keyof typeof spellings
export const UNIT_CODES = Object.keys(spellings) as UnitCode[]

/** A unit is free text on the wire. The ones that we recognise are translated; any other is shown as written. */
export function unitCodeOf(unit: string): UnitCode | undefined {
  const spelling = unit.trim().toLowerCase().replace(/\.$/, '')
  return UNIT_CODES.find(code => spellings[code].test(spelling))
}

/** The same for every spelling of a unit. */
export const unitKeyOf = (unit: string): string => unitCodeOf(unit) ?? unit

export const isSameUnit = (one: string, other: string): boolean => one === other || unitKeyOf(one) === unitKeyOf(other)

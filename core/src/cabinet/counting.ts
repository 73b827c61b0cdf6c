import { fromThousandths, readAmount, toThousandths, type UnitCode, unitCodeOf } from '../amounts'
import type { DosageForm } from '../products'
import type { CabinetItem } from '../records'

// The pharmacopoeia's standard dropper gives this for water. Real bottles differ, so the person confirms the figure.
const DROPS_IN_ML = 20
const unitsInMl = /^([\d\s.,]+?)\s?(?:ме|ед|iu|u)\.?\s?\/\s?(?:мл|ml)(?:$|, \D)/i

/** What one pack holds in another unit, where that can be estimated: 10 ml is about 200 drops. */
export function estimatePackQty(
  pack: Pick<CabinetItem, 'unit' | 'packQty' | 'strength'>,
  otherUnit: string,
): number | undefined {
  const perMl = (unit: string) => {
    const code = unitCodeOf(unit)
    if (code === 'ml') return 1
    if (code === 'drop') return DROPS_IN_ML
    return code === 'unit' ? readAmount(unitsInMl.exec(pack.strength?.trim() ?? '')?.[1] ?? '') : undefined
  }
  const [from, to] = [perMl(pack.unit), perMl(otherUnit)]
  return pack.packQty && from && to ? convertByPack(pack.packQty, { from, to }) : undefined
}

/** What one pack holds in the old unit and in the new. */
export interface PackConversion {
  from: number
  to: number
}

export const convertByPack = (amount: number, { from, to }: PackConversion): number =>
  fromThousandths(toThousandths((amount * to) / from))

export const USUAL_UNITS: Record<DosageForm, UnitCode> = {
  tablet: 'tablet',
  capsule: 'capsule',
  liquid: 'ml',
  drops: 'ml',
  spray: 'ml',
  ointment: 'g',
  injection: 'ampoule',
  other: 'piece',
}

/** The strongest insulin. Heparin, also measured in units, is stronger. */
const MOST_INSULIN_UNITS_IN_ML = 500

export function isInsulin({ name = '', inn = '', strength = '' }: { name?: string; inn?: string; strength?: string }) {
  const perMl = readAmount(unitsInMl.exec(strength.trim())?.[1] ?? '')
  // With no ingredient given, a strength typical of insulin decides.
  const isLikeInsulin = !inn && !!perMl && perMl % 100 === 0 && perMl <= MOST_INSULIN_UNITS_IN_ML
  return isLikeInsulin || /инсулин|insulin/i.test(`${name} ${inn}`)
}

/** The units that doses are prescribed in, where a pack is sold in another. */
export const DOSE_UNITS: Record<DosageForm, UnitCode> = { ...USUAL_UNITS, drops: 'drop', spray: 'puff' }

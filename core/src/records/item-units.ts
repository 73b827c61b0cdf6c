import { omitBy } from 'es-toolkit'
import { isSameUnit, unitKeyOf } from '../amounts'
import type { CabinetItem } from './cabinet-item'
import type { Values } from './rules'

// The pack size and the low-stock level merge for each unit apart, so a number typed in one is never read in another.

export const MAX_OTHER_UNITS = 40

type Counting = Pick<CabinetItem, 'unit' | 'packQty' | 'otherUnits'> & Partial<Pick<CabinetItem, 'lowStockAt'>>
type UnitFigures = NonNullable<CabinetItem['otherUnits']>[number]

const FIGURE_NAME = /^(packQty|lowStockAt):([^]+)$/

export const isUnitFigure = (name: string) => FIGURE_NAME.test(name)

/** The item's own unit comes first. */
const figuresOf = ({ unit, packQty, lowStockAt, otherUnits = [] }: Counting): UnitFigures[] => [
  { unit: unitKeyOf(unit), packQty, lowStockAt },
  ...otherUnits.filter(other => !isSameUnit(other.unit, unit)),
]

/** What one pack holds in this unit, if the person has ever confirmed that. */
export const packQtyIn = (item: Counting, unit: string): number | undefined =>
  figuresOf(item).find(figures => isSameUnit(figures.unit, unit))?.packQty || undefined

export const unitValues = (item: Counting): Values =>
  Object.fromEntries(
    figuresOf(item).flatMap(({ unit, packQty, lowStockAt }) => [
      [`packQty:${unit}`, packQty ?? null],
      [`lowStockAt:${unit}`, lowStockAt ?? 0],
    ]),
  )

export function withUnitFields(values: Values): Values {
  const byUnit = new Map<string, UnitFigures>()
  for (const name of Object.keys(values).sort()) {
    const [, field, unit] = FIGURE_NAME.exec(name) ?? []
    if (field && unit) byUnit.set(unit, { ...byUnit.get(unit), unit, [field]: values[name] ?? undefined })
  }
  const ownUnit = unitKeyOf(String(values.unit))
  const { packQty, lowStockAt } = byUnit.get(ownUnit) ?? {}
  byUnit.delete(ownUnit)
  const otherUnits = byUnit.size > 0 ? [...byUnit.values()] : undefined
  return { ...omitBy(values, (_, name) => FIGURE_NAME.test(name)), packQty, lowStockAt, otherUnits }
}

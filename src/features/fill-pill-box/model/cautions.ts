import { effectiveExpiry, inUnitOf, type PillBoxMedicine, toParts, warningOf, withdrawalOf } from '@sklyanka/core'
import { compact } from 'es-toolkit'
import { getItemVerdict } from '@/entities/verdict'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'

/** What is wrong with a pack's date or stock for this week. Out of its pack, a tablet shows neither. */
export function supplyCautionsOf(household: Household, { item, dose, total, lastDay }: PillBoxMedicine): string[] {
  if (!item) return []
  const expiry = effectiveExpiry(item)
  const left = household.getStock().get(item.id) ?? 0
  return compact([
    expiry && expiry < lastDay && t('pillBox.goodUntil', { day: format.day(expiry) }),
    toParts(left) < toParts(inUnitOf(item, total, dose.unit) ?? 0) &&
      t('pillBox.short', { amount: format.amount(left, item.unit) }),
  ])
}

export function batchCautionOf(household: Household, { item }: PillBoxMedicine): string | undefined {
  const verdict = getItemVerdict(household.account, item)
  const withdrawal = withdrawalOf(verdict)
  if (withdrawal) return t(`recall.titles.${withdrawal}`)
  return warningOf(verdict) ? t('pillBox.warned') : undefined
}

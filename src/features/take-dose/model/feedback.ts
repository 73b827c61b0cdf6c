import { t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { showToast, trySaving } from '@/shared/ui'
import { takeDoses, undoDoses } from './answers'

/** Takes several doses at once, with one Undo for exactly those that it changed. */
export const takeDosesWithUndo = (household: Household, ids: readonly string[]) =>
  trySaving(async () => {
    const taken = (await takeDoses(household, ids)).map(({ id }) => id)
    if (taken.length > 0)
      showToast(t('today.takenCount', { count: taken.length }), { onUndo: () => undoDoses(household, taken) })
  })

import { DAYS_TO_RESTORE, type Prescription } from '@sklyanka/core'
import { t } from '@/shared/i18n'
import { type Household, removeRecord, restoreRecord } from '@/shared/records'
import { confirm, showToast, trySaving } from '@/shared/ui'

export async function askAndDeletePrescription(household: Household, { id, title }: Prescription) {
  const agreed = await confirm({
    title: t('prescriptions.delete.question'),
    message: t('prescriptions.delete.consequence', { title, days: DAYS_TO_RESTORE }),
    destructive: true,
  })
  const isDeleted = agreed && (await trySaving(() => removeRecord(household, 'prescriptions', id)))
  if (isDeleted)
    showToast(t('prescriptions.delete.done'), { onUndo: () => restoreRecord(household, 'prescriptions', id) })
  return isDeleted
}

import { daysBetween, isPrescriptionExpired, type Prescription } from '@sklyanka/core'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { Badge } from '@/shared/ui'

const WARNING_DAYS = 7

/** Renders nothing until the prescription's last week. */
export function ValidityBadge({ prescription }: { prescription: Prescription }) {
  const t = useT()
  const today = useToday()
  if (isPrescriptionExpired(prescription, today)) return <Badge tone='red' label={t('prescriptions.expired')} />
  const count = prescription.validUntil ? daysBetween(today, prescription.validUntil) : Infinity
  if (count > WARNING_DAYS) return null
  return <Badge tone='amber' label={count ? t('prescriptions.daysLeft', { count }) : t('prescriptions.lastDay')} />
}

import { packsOfLink } from '@sklyanka/core'
import { labelForPerson } from '@/entities/person'
import { RenewalAlerts, renewalInWords, useRenewals } from '@/entities/prescription'
import { ShortageCards, useShortages } from '@/features/watch-supply'
import { useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useHousehold, useRecords } from '@/shared/records'

/** What runs out, and which prescriptions end. A medicine that does both gets one card. */
export function SupplyErrands() {
  const t = useT()
  const today = useToday()
  const household = useHousehold()
  const items = useRecords('cabinet')
  const renewals = useRenewals()

  const shortages = useShortages().map(shortage => {
    const renewal = renewals.find(
      one => one.shortage && packsOfLink(one.shortage.medicine, items).some(({ id }) => id === shortage.item.id),
    )
    const note = renewal && {
      text: labelForPerson(household, renewal.prescription.personId, renewalInWords(renewal, today).title),
      action: {
        label: t('home.openPrescription'),
        onPress: () => navigate('Prescription', { prescriptionId: renewal.prescription.id }),
      },
    }
    return { ...shortage, renewal, note }
  })

  return (
    <>
      <ShortageCards shortages={shortages} />
      <RenewalAlerts renewals={renewals.filter(one => !shortages.some(({ renewal }) => renewal === one))} />
    </>
  )
}

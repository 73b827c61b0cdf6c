import { type Renewal, renewalsDue } from '@sklyanka/core'
import { useDeferredValue, useMemo } from 'react'
import { useDoseSources } from '@/entities/dose'
import { labelForPerson } from '@/entities/person'
import { useMoment, useToday } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold, useRecords, useStock } from '@/shared/records'
import { AlertCard, trySaving } from '@/shared/ui'
import { renewalInWords } from '../model/renewals'

/** The prescriptions that are ending with no successor, until their card is closed on any phone. */
export function useRenewals() {
  const moment = useMoment()
  const [sources, stock] = [useDeferredValue(useDoseSources()), useDeferredValue(useStock())]
  const [prescriptions, acknowledgements] = [useRecords('prescriptions'), useRecords('acknowledgements')]
  return useMemo(
    () => renewalsDue({ ...sources, stock, prescriptions, acknowledgements }, moment),
    [sources, stock, prescriptions, acknowledgements, moment],
  )
}

export function RenewalAlerts({ renewals }: { renewals: Renewal[] }) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const today = useToday()

  return renewals.map(renewal => {
    const { id, prescription } = renewal
    const { title, facts } = renewalInWords(renewal, today)
    const open = {
      label: t('prescriptions.renewal.open'),
      onPress: () => navigate('Prescription', { prescriptionId: prescription.id }),
    }
    const renew = {
      label: t('prescriptions.renewal.add'),
      onPress: () => navigate('PrescriptionEdit', { renewedId: prescription.id }),
    }
    return (
      <AlertCard
        key={id}
        tone='amber'
        icon='file-clock-outline'
        title={labelForPerson(household, prescription.personId, title)}
        message={facts.join('\n')}
        actions={canEdit ? [open, renew] : [open]}
        onDismiss={canEdit ? () => trySaving(() => household.saveRecord('acknowledgements', { id })) : undefined}
      />
    )
  })
}

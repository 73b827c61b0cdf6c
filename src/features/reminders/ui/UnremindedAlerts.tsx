import { unremindedPeople } from '@sklyanka/core'
import { useStore } from 'zustand'
import { personLabel, usePeople } from '@/entities/person'
import { useMoment } from '@/shared/clock'
import { useT } from '@/shared/i18n'
import { useHousehold, useMembership, useRecords } from '@/shared/records'
import { AlertCard, trySaving } from '@/shared/ui'
import { chooseRinging, ringingChoicesOf, ringsHere } from '../model/ringing'

/** If this phone is meant to ring and cannot, `ReminderBanner` says so instead. */
export function UnremindedAlerts() {
  const t = useT()
  const household = useHousehold()
  const membership = useMembership()
  const schedules = useRecords('schedules')
  const moment = useMoment()
  usePeople()
  useStore(ringingChoicesOf(household))

  return (membership ? unremindedPeople(membership, schedules, moment) : [])
    .filter(personId => !ringsHere(household, personId))
    .map(personId => (
      <AlertCard
        key={personId}
        tone='amber'
        icon='bell-off-outline'
        title={t('sharing.ringing.nobody', { name: personLabel(household, personId) })}
        message={t('sharing.ringing.nobodyHint')}
        actions={[
          {
            label: t('sharing.ringing.here'),
            onPress: () => trySaving(() => chooseRinging(household, personId, true)),
          },
        ]}
      />
    ))
}

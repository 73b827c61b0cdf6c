import { isForPerson, type PersonChoice, PersonTag } from '@/entities/person'
import { overlapInWords, OVERLAPS_AT_ONCE, useUnacknowledgedOverlaps } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { AlertCard, trySaving } from '@/shared/ui'

interface OverlapAlertsProps {
  person: PersonChoice
}

export function OverlapAlerts({ person }: OverlapAlertsProps) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const overlaps = useUnacknowledgedOverlaps().filter(overlap => isForPerson(overlap, person))
  const acknowledge = (id: string) => trySaving(() => household.saveRecord('acknowledgements', { id }))

  return overlaps.slice(0, OVERLAPS_AT_ONCE).map(overlap => (
    <AlertCard
      key={overlap.id}
      tone='amber'
      title={t('safety.overlap.title')}
      message={`${overlapInWords(overlap)} ${t('safety.ask')}`}
      actions={
        canEdit ? [{ label: t('safety.overlap.acknowledge'), onPress: () => acknowledge(overlap.id) }] : undefined
      }
    >
      <PersonTag personId={overlap.personId} />
    </AlertCard>
  ))
}

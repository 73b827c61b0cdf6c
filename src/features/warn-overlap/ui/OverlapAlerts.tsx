import type { IngredientOverlap } from '@sklyanka/core'
import { uniqBy } from 'es-toolkit'
import { isForPerson, type PersonChoice, PersonTag } from '@/entities/person'
import { overlapInWords, OVERLAPS_AT_ONCE, useUnacknowledgedOverlaps } from '@/entities/schedule'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { AlertCard, trySaving } from '@/shared/ui'

/** A medicine with two schedules overlaps another one twice, and both cards would read the same. */
const cardKeyOf = ({ personId, pair }: IngredientOverlap) =>
  [personId, ...pair.map(({ item }) => item.id).sort()].join()

interface OverlapAlertsProps {
  person: PersonChoice
}

export function OverlapAlerts({ person }: OverlapAlertsProps) {
  const t = useT()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const overlaps = useUnacknowledgedOverlaps().filter(overlap => isForPerson(overlap, person))
  const shown = uniqBy(overlaps, cardKeyOf).slice(0, OVERLAPS_AT_ONCE)

  function acknowledge(overlap: IngredientOverlap) {
    const ofCard = overlaps.filter(other => cardKeyOf(other) === cardKeyOf(overlap))
    return trySaving(() =>
      household.commitChanges(ofCard.map(({ id }) => ({ kind: 'acknowledgements', save: { id } }))),
    )
  }

  return shown.map(overlap => (
    <AlertCard
      key={overlap.id}
      tone='amber'
      title={t('safety.overlap.title')}
      message={`${overlapInWords(overlap)} ${t('safety.ask')}`}
      actions={canEdit ? [{ label: t('safety.overlap.acknowledge'), onPress: () => acknowledge(overlap) }] : undefined}
    >
      <PersonTag personId={overlap.personId} />
    </AlertCard>
  ))
}

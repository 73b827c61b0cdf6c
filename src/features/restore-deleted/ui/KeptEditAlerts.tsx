import { describeChange } from '@/entities/record'
import { shorten, useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { AlertCard } from '@/shared/ui'
import { leaveDeleted, restoreDeletion, useDeletions } from '../model/useDeletions'

const MOST_SHOWN = 3
const NAME_LENGTH = 50

/** Offers back each record that one phone deleted while another changed it. A shopping line is not worth a card. */
export function KeptEditAlerts() {
  const t = useT()
  const household = useHousehold()
  const offered = useDeletions().filter(({ kind, hasKeptEdit }) => hasKeptEdit && kind !== 'purchases')
  if (!useCanEdit()) return null

  return offered.slice(0, MOST_SHOWN).map(deletion => {
    const { title } = describeChange(household, deletion, deletion.record.removedAt)
    return (
      <AlertCard
        key={`${deletion.kind}/${deletion.record.id}`}
        tone='amber'
        icon='delete-restore'
        title={t('deleted.keptEdit.title', { name: shorten(title, NAME_LENGTH) })}
        message={t('deleted.keptEdit.message')}
        actions={[
          { label: t('deleted.restore'), onPress: () => restoreDeletion(household, deletion) },
          { label: t('deleted.keptEdit.leave'), onPress: () => leaveDeleted(household, deletion) },
        ]}
      />
    )
  })
}

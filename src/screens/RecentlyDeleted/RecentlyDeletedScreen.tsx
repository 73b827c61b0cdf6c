import { DAYS_TO_RESTORE } from '@sklyanka/core'
import { WhenLoaded } from '@/entities/household'
import { type Deletion, DeletionCard, useDeletions } from '@/features/restore-deleted'
import { useT } from '@/shared/i18n'
import { EmptyState, ListScreen, Text } from '@/shared/ui'

const keyOf = ({ kind, record }: Deletion) => `${kind}/${record.id}`
const renderDeletion = ({ item }: { item: Deletion }) => <DeletionCard deletion={item} />

export function RecentlyDeletedScreen() {
  const t = useT()
  const deletions = useDeletions()
  const hint = t('deleted.hint', { days: DAYS_TO_RESTORE })
  return (
    <ListScreen
      data={deletions}
      keyExtractor={keyOf}
      renderItem={renderDeletion}
      header={deletions.length > 0 && <Text tone='secondary'>{hint}</Text>}
      empty={
        <WhenLoaded>
          <EmptyState icon='delete-restore' tone='grey' title={t('deleted.empty')} hint={hint} />
        </WhenLoaded>
      }
    />
  )
}

import { useT } from '@/shared/i18n'
import { useSyncStatus } from '@/shared/records'
import { type Action, EmptyState, LoadingState } from '@/shared/ui'

interface NoPrescriptionsProps {
  sources: [camera: Action, gallery: Action]
  /** Given when a search or filter hides them all. */
  onShowAll?: () => void
}

export function NoPrescriptions({ sources: [camera, gallery], onShowAll }: NoPrescriptionsProps) {
  const t = useT()
  const { lastSyncedAt, syncing, problem } = useSyncStatus()

  if (onShowAll) {
    const action = { label: t('prescriptions.empty.showAll'), onPress: onShowAll }
    return <EmptyState icon='magnify' tone='grey' title={t('prescriptions.empty.noMatch')} action={action} />
  }
  if (!lastSyncedAt && syncing && !problem) return <LoadingState />
  return (
    <EmptyState
      icon='file-document-outline'
      title={t('prescriptions.empty.title')}
      hint={t('prescriptions.empty.hint')}
      action={camera}
      secondaryAction={gallery}
    />
  )
}

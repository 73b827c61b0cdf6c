import { WhenLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { useCanEdit } from '@/shared/records'
import { type Action, EmptyState } from '@/shared/ui'

interface NoPrescriptionsProps {
  sources: [camera: Action, gallery: Action]
  /** Given when a search or filter hides them all. */
  onShowAll?: () => void
}

export function NoPrescriptions({ sources: [camera, gallery], onShowAll }: NoPrescriptionsProps) {
  const t = useT()
  const canEdit = useCanEdit()

  if (onShowAll) {
    const action = { label: t('prescriptions.empty.showAll'), onPress: onShowAll }
    return (
      <WhenLoaded>
        <EmptyState icon='magnify' tone='grey' title={t('prescriptions.empty.noMatch')} action={action} />
      </WhenLoaded>
    )
  }
  return (
    <WhenLoaded>
      <EmptyState
        picture='prescription'
        title={t('prescriptions.empty.title')}
        hint={t('prescriptions.empty.hint')}
        {...(canEdit && { action: camera, secondaryAction: gallery })}
      />
    </WhenLoaded>
  )
}

import { WhenLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { type Action, EmptyState } from '@/shared/ui'

interface NoPrescriptionsProps {
  sources: [camera: Action, gallery: Action]
  /** Given when a search or filter hides them all. */
  onShowAll?: () => void
}

export function NoPrescriptions({ sources: [camera, gallery], onShowAll }: NoPrescriptionsProps) {
  const t = useT()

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
        action={camera}
        secondaryAction={gallery}
      />
    </WhenLoaded>
  )
}

import { useT } from '@/shared/i18n'
import type { PermissionState } from '@/shared/permissions'
import { AlertCard } from '@/shared/ui'

interface CameraTroubleProps {
  state: Exclude<PermissionState, 'granted'>
  onRetry: () => void
}

export function CameraTrouble({ state, onRetry }: CameraTroubleProps) {
  const t = useT()
  const trouble = state === 'unavailable' ? 'broken' : 'refused'
  const label = { denied: t('scan.refused.allow'), blocked: t('common.openSettings'), unavailable: t('common.retry') }[
    state
  ]
  return (
    <AlertCard
      tone='blue'
      icon='camera-off-outline'
      title={t(`scan.${trouble}.title`)}
      message={t(`scan.${trouble}.text`)}
      actions={[{ label, onPress: onRetry }]}
    />
  )
}

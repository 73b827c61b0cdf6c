import { logFailure } from '@/shared/events'
import { useT } from '@/shared/i18n'
import { showSystemSettings } from '@/shared/permissions'
import { type Action, AlertCard } from '@/shared/ui'
import { usePhotoSources } from '../model/sources'
import type { IntakeProblem, PhotoIntake } from '../model/usePhotoIntake'

export function IntakeAlert({ problem, limit, open, dismissProblem }: PhotoIntake) {
  const t = useT()
  const [camera, gallery] = usePhotoSources(open)
  if (!problem) return null

  const settings = { label: t('common.openSettings'), onPress: () => showSystemSettings().catch(logFailure) }
  const waysOut: Partial<Record<IntakeProblem, Action[]>> = {
    cameraRefused: [settings, gallery],
    cameraFailed: [gallery],
    galleryRefused: [settings, camera],
    galleryFailed: [camera],
  }
  return (
    <AlertCard
      announce
      tone='amber'
      title={t(`photos.problems.${problem}.title`, { limit })}
      message={t(`photos.problems.${problem}.hint`)}
      actions={waysOut[problem]}
      onDismiss={dismissProblem}
    />
  )
}

import { DAY_MS } from '@sklyanka/core'
import { useUnsentPhotos } from '@/entities/photo'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useSyncStatus } from '@/shared/records'
import { AlertCard } from '@/shared/ui'

/** Being offline for a while is ordinary, and not worth a card. */
const LONG_WAIT_MS = DAY_MS

/** Renders nothing unless a write or a photo was refused, data was damaged, sync has stopped or a change has waited long. */
export function SyncNotice() {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { now } = useMoment()
  const { refused, repairedAt, unsent, problem } = useSyncStatus()
  const refusedPhotos = useUnsentPhotos().filter(photo => photo.refusal).length
  const handleOpen = () => navigation.navigate('SyncStatus')

  if (refused.length > 0) {
    const title = t('sync.notice.refused', { count: refused.length })
    const message = t('sync.notice.refusedHint')
    return <AlertCard tone='red' icon='cloud-alert-outline' title={title} message={message} onPress={handleOpen} />
  }
  if (refusedPhotos > 0) {
    const title = t('photos.sync.refused', { count: refusedPhotos })
    return <AlertCard tone='amber' icon='cloud-alert-outline' title={title} onPress={handleOpen} />
  }
  if (repairedAt) return <AlertCard tone='amber' title={t('sync.repaired.title')} onPress={handleOpen} />
  if (problem === 'signedOut' || problem === 'full')
    return (
      <AlertCard tone='amber' icon='cloud-alert-outline' message={t(`sync.problems.${problem}`)} onPress={handleOpen} />
    )

  const [oldest] = unsent
  if (!oldest || !problem || now - Date.parse(oldest.since) < LONG_WAIT_MS) return null
  return (
    <AlertCard
      tone='amber'
      icon='cloud-upload-outline'
      title={t('sync.unsent', { count: unsent.length })}
      message={t('sync.notice.waitingHint', { when: format.dateTime(oldest.since) })}
      onPress={handleOpen}
    />
  )
}

import { DAY_MS } from '@sklyanka/core'
import { NotLoadedAlert, useIsLoaded } from '@/entities/household'
import { useUnsentPhotos } from '@/entities/photo'
import { useMoment } from '@/shared/clock'
import { useFormat, useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useSyncStatus } from '@/shared/records'
import { useNeedsConsent } from '@/shared/session'
import { AlertCard } from '@/shared/ui'

/** Being offline for a while is ordinary, and not worth a card. */
const LONG_WAIT_MS = DAY_MS

/** Draws nothing unless a change or photo was refused or has waited long, data was damaged, or sync or the first load failed. */
export function SyncNotice() {
  const t = useT()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { now } = useMoment()
  const { refused, repairedAt, unsent, problem } = useSyncStatus()
  const isLoaded = useIsLoaded()
  const needsConsent = useNeedsConsent()
  const photos = useUnsentPhotos()
  const refusedPhotos = photos.filter(photo => photo.refusal).length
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
  if (needsConsent)
    return (
      <AlertCard
        tone='amber'
        icon='shield-lock-outline'
        message={t('account.consent.needed')}
        onPress={() => navigation.navigate('SignIn')}
      />
    )
  if (problem === 'signedOut' || problem === 'full')
    return (
      <AlertCard tone='amber' icon='cloud-alert-outline' message={t(`sync.problems.${problem}`)} onPress={handleOpen} />
    )

  if (!isLoaded) return <NotLoadedAlert />

  const waits = [
    {
      title: t('sync.unsent', { count: unsent.length }),
      since: problem && unsent[0] ? Date.parse(unsent[0].since) : now,
    },
    {
      title: t('photos.sync.unsent', { count: photos.length }),
      since: Math.min(...photos.map(({ since = now }) => since)),
    },
  ]
  const longWait = waits.find(({ since }) => now - since >= LONG_WAIT_MS)
  if (!longWait) return null
  return (
    <AlertCard
      tone='amber'
      icon='cloud-upload-outline'
      title={longWait.title}
      message={t('sync.notice.waitingHint', { when: format.dateTime(longWait.since) })}
      onPress={handleOpen}
    />
  )
}

import { useState } from 'react'
import { useSyncProblem } from '@/entities/household'
import { getUnsentPhotos, sendPhotosNow, useUnsentPhotos } from '@/entities/photo'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold, useSyncStatus } from '@/shared/records'
import { AlertCard, Button, IconCircle, showToast, Stack, Text, trySaving } from '@/shared/ui'

export function SyncSummary() {
  const t = useT()
  const format = useFormat()
  const household = useHousehold()
  const explained = useSyncProblem()
  const { unsentCount, refused, lastSyncedAt, repairedAt, problem } = useSyncStatus()
  const photos = useUnsentPhotos()
  const [asked, setAsked] = useState(false)

  async function handleSync() {
    setAsked(true)
    const areRecordsSent = await household.syncNow()
    if (areRecordsSent) await sendPhotosNow(household)
    const finished = areRecordsSent && getUnsentPhotos(household).length === 0
    setAsked(false)
    // The summary reports a refusal, and "up to date" would contradict it.
    if (finished && household.syncStatus.refused.length > 0) return
    showToast(t(finished ? 'sync.synced' : 'sync.notSynced'), { kind: finished ? 'success' : 'error' })
  }

  function summary() {
    if (unsentCount > 0) {
      const title = t('sync.unsent', { count: unsentCount })
      const hint = t(problem === 'signedOut' || problem === 'full' ? 'sync.keptHint' : 'sync.unsentHint')
      return { icon: 'cloud-upload-outline', tone: 'amber', title, hint } as const
    }
    if (refused.length > 0) {
      const title = t('sync.notice.refused', { count: refused.length })
      return { icon: 'cloud-alert-outline', tone: 'red', title, hint: t('sync.notice.refusedHint') } as const
    }
    if (photos.length > 0) {
      const hint = t(photos.some(photo => photo.refusal) ? 'photos.sync.refusedHint' : 'sync.unsentHint')
      return {
        icon: 'cloud-upload-outline',
        tone: 'amber',
        title: t('photos.sync.unsent', { count: photos.length }),
        hint,
      } as const
    }
    if (!lastSyncedAt) {
      const title = t(problem ? 'sync.notLoaded.failed' : 'sync.notLoaded.loading')
      return { icon: 'cloud-download-outline', tone: 'amber', title, hint: t('sync.notLoaded.consequence') } as const
    }
    return {
      icon: 'cloud-check-outline',
      tone: 'green',
      title: t('sync.allSent'),
      hint: t('sync.allSentHint'),
    } as const
  }
  const { icon, tone, title, hint } = summary()

  return (
    <>
      <Stack gap='sm' align='center'>
        <IconCircle icon={icon} tone={tone} size={120} />
        <Text role='heading' variant='heading' centered>
          {title}
        </Text>
        <Text tone='secondary' centered>
          {hint}
        </Text>
      </Stack>
      {explained && <AlertCard tone={problem === 'unreachable' ? 'grey' : 'amber'} message={explained.cause} />}
      {repairedAt ? (
        <AlertCard
          tone='amber'
          title={t('sync.repaired.title')}
          message={t('sync.repaired.message')}
          onDismiss={() => trySaving(() => household.dismissRepairNotice())}
        />
      ) : null}
      <Stack gap='sm'>
        {explained?.remedy ? (
          <Button {...explained.remedy} />
        ) : (
          <Button icon='sync' label={t('sync.syncNow')} loading={asked} onPress={handleSync} />
        )}
        <Text variant='small' tone='secondary' centered>
          {lastSyncedAt ? t('sync.lastSync', { when: format.dateTime(lastSyncedAt) }) : t('sync.neverSynced')}
        </Text>
      </Stack>
    </>
  )
}

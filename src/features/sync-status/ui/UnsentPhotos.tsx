import { itemName } from '@sklyanka/core'
import { groupBy } from 'es-toolkit'
import { retryRefusedPhotos, type UnsentPhoto, useUnsentPhotos } from '@/entities/photo'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { type Household, useHousehold } from '@/shared/records'
import { AlertCard, MenuRow, SectionTitle, Stack, trySaving } from '@/shared/ui'

const EXPLAINED_REFUSALS = ['account_full', 'too_large', 'not_an_image'] as const

const recordOf = (household: Household, { kind, recordId }: UnsentPhoto) =>
  kind === 'cabinet'
    ? {
        title: itemName(household.getRecord(kind, recordId) ?? {}),
        open: () => navigate('ItemEdit', { itemId: recordId }),
      }
    : {
        title: household.getRecord(kind, recordId)?.title ?? '',
        open: () => navigate('Prescription', { prescriptionId: recordId }),
      }

/** A row for each record whose photos are waiting, and a card for each whose photos were refused. */
export function UnsentPhotos() {
  const t = useT()
  const household = useHousehold()
  const groups = Object.entries(
    groupBy(useUnsentPhotos(), ({ kind, recordId, refusal }) => `${kind}/${recordId}/${refusal}`),
  )
  if (groups.length === 0) return null

  function renderGroup([key, photos]: [string, UnsentPhoto[]]) {
    const [photo] = photos
    if (!photo) return null
    const { title, open } = recordOf(household, photo)
    if (!photo.refusal) {
      const hint = t('photos.sync.unsent', { count: photos.length })
      return <MenuRow key={key} icon='image-outline' tone='grey' title={title} hint={hint} onPress={open} />
    }
    const reason = EXPLAINED_REFUSALS.find(code => code === photo.refusal) ?? 'other'
    const actions = [
      { label: t('common.retry'), onPress: () => trySaving(() => retryRefusedPhotos(household)) },
      { label: t('photos.sync.open'), onPress: open },
    ]
    return (
      <AlertCard
        key={key}
        tone='red'
        icon='image-off-outline'
        title={title}
        message={t(`photos.sync.reasons.${reason}`)}
        actions={actions}
      />
    )
  }

  return (
    <Stack gap='sm'>
      <SectionTitle title={t('photos.title')} />
      {groups.map(renderGroup)}
    </Stack>
  )
}

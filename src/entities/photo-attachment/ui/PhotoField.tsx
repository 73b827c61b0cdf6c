import type { PhotoOwner } from '@sklyanka/core'
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { Photo } from '@/entities/photo'
import { useT } from '@/shared/i18n'
import type { PhotoSource } from '@/shared/images'
import { useAppNavigation } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { ActionSheet, IconCircle, Stack, Text, Touchable, useAnnouncement, useLargeText, useSheet } from '@/shared/ui'
import { usePhotoSources } from '../model/sources'
import { usePhotoIntake } from '../model/usePhotoIntake'
import { CameraModal } from './CameraModal'
import { IntakeAlert } from './IntakeAlert'
import { PhotoSlot } from './PhotoSlot'

interface PhotoFieldProps extends PhotoOwner {
  /** Photo ids. */
  value: readonly string[]
  onChange: (ids: string[]) => void
  /** While a photo is on its way in, saving would leave it out. */
  onBusyChange: (isBusy: boolean) => void
  error?: string
  /** Opened as the field appears. */
  startWith?: PhotoSource
}

export function PhotoField({ value, onChange, onBusyChange, error, startWith, ...owner }: PhotoFieldProps) {
  const t = useT()
  const navigation = useAppNavigation()
  const intake = usePhotoIntake(owner, value, onChange)
  const sources = usePhotoSources(intake.open)
  const sheet = useSheet()
  const cell = [styles.cell, useLargeText() && styles.wideCell]
  const photos = value.map(id => ({ ...owner, id }))
  const isSingle = intake.limit === 1
  const slotLabel = t(isSingle && photos.length ? 'photos.replace' : 'photos.add')
  useAnnouncement(error)

  const start = useEffectEvent(() => startWith && intake.open(startWith))
  useEffect(() => void start(), [])
  useEffect(() => onBusyChange(intake.isBusy), [intake.isBusy, onBusyChange])

  const handleAdd = () => (isSingle || photos.length < intake.limit ? sheet.open() : intake.fail('tooMany'))

  function handleRemove(id: string) {
    intake.dismissProblem()
    onChange(value.filter(other => other !== id))
  }

  return (
    <Stack gap='sm'>
      <View style={styles.grid}>
        {photos.map((photo, index) => {
          const name = isSingle ? t('photos.ofPack') : t('photos.position', { number: index + 1, total: photos.length })
          return (
            <View key={photo.id} style={cell}>
              <Touchable aria-label={name} onPress={() => navigation.navigate('PhotoViewer', { photos, index })}>
                <Photo photo={photo} style={styles.square} />
              </Touchable>
              <Touchable
                aria-label={t('common.removeNamed', { name })}
                onPress={() => handleRemove(photo.id)}
                style={styles.remove}
              >
                <IconCircle solid icon='close' tone='grey' size={28} />
              </Touchable>
            </View>
          )
        })}
        <View style={[cell, !photos.length && styles.wholeRow]}>
          <PhotoSlot
            label={slotLabel}
            isBusy={intake.isBusy}
            isWrong={!!error}
            onPress={handleAdd}
            style={photos.length ? styles.square : styles.emptySlot}
          />
        </View>
      </View>
      {error ? (
        <Text role='alert' variant='small' tone='red' style={styles.error}>
          {error}
        </Text>
      ) : null}
      <IntakeAlert {...intake} />
      <ActionSheet title={slotLabel} actions={sources} {...sheet.props} />
      {intake.isCameraOpen && <CameraModal intake={intake} photos={photos} advice={t(`photos.advice.${owner.kind}`)} />}
    </Stack>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%' },
  wholeRow: { width: '100%' },
  square: { aspectRatio: 1 },
  error: { paddingHorizontal: 12 },
  emptySlot: { minHeight: 96 },
  remove: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
})

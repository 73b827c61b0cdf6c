import type { PhotoRef } from '@sklyanka/core'
import { withTimeout } from 'es-toolkit'
import { useRef, useState } from 'react'
import { ActivityIndicator, Modal, StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Photo } from '@/entities/photo'
import { PhotoCamera, type PhotoCameraHandle } from '@/shared/camera'
import { requireFreeSpace } from '@/shared/files'
import { useT } from '@/shared/i18n'
import { ImageError } from '@/shared/images'
import { makeStyles, useTheme } from '@/shared/theme'
import { IconButton, Row, Stack, Text, Touchable, useAnnouncement } from '@/shared/ui'
import type { PhotoIntake } from '../model/usePhotoIntake'

const SIDE_CONTROL = 56
/** On Android a shot asked for before the camera has started is never answered. */
const SHOT_TIMEOUT_MS = 20_000

interface CameraModalProps {
  intake: PhotoIntake
  photos: readonly PhotoRef[]
  advice: string
}

/** Stays open between shots, for a prescription's further pages. */
export function CameraModal({ intake, photos, advice }: CameraModalProps) {
  const t = useT()
  const styles = useStyles()
  const { colors } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const camera = useRef<PhotoCameraHandle>(null)
  const [torch, setTorch] = useState(false)
  const [countAtStart] = useState(photos.length)
  const { limit, isBusy, closeCamera } = intake
  const title = limit > 1 ? t('photos.position', { number: photos.length + 1, total: limit }) : t('photos.ofPack')
  useAnnouncement(title)

  async function capture() {
    await requireFreeSpace()
    const shot = await withTimeout(async () => camera.current?.capture(), SHOT_TIMEOUT_MS).catch(() => undefined)
    if (!shot) throw new ImageError('cameraFailed')
    return [{ uri: shot.uri }]
  }

  return (
    <Modal
      aria-label={t('photos.camera')}
      animationType='fade'
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeCamera}
    >
      <StatusBar barStyle='light-content' />
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <Row justify='space-between' style={styles.bar}>
          <IconButton variant='overlay' icon='close' label={t('common.close')} onPress={closeCamera} />
          <Text role='heading' variant='strong' tone='onFill' centered maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <IconButton
            variant={torch ? 'filled' : 'overlay'}
            icon={torch ? 'flashlight' : 'flashlight-off'}
            label={t(torch ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </Row>
        <Stack grow>
          <PhotoCamera ref={camera} torch={torch} onFailure={() => intake.fail('cameraFailed')} />
        </Stack>
        <Stack style={styles.bar}>
          <Text variant='small' tone='onFill' centered maxFontSizeMultiplier={1.4}>
            {advice}
          </Text>
          <Row justify='space-around'>
            {photos.length > countAtStart && <Photo photo={photos[photos.length - 1]} style={styles.last} />}
            <Touchable
              aria-label={t('photos.shutter')}
              disabled={isBusy}
              onPress={() => intake.takeFrom(capture)}
              style={styles.ring}
            >
              <View style={styles.shutter}>{isBusy && <ActivityIndicator aria-hidden color={colors.black} />}</View>
            </Touchable>
            {photos.length > countAtStart && (
              <IconButton
                variant='filled'
                size={SIDE_CONTROL}
                icon='check'
                label={t('common.done')}
                onPress={closeCamera}
              />
            )}
          </Row>
        </Stack>
      </View>
    </Modal>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: { padding: spacing.gutter },
  last: { width: SIDE_CONTROL, height: SIDE_CONTROL },
  ring: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.onFill,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radius.round, backgroundColor: colors.onFill },
}))

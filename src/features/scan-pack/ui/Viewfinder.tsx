import { useIsFocused } from '@react-navigation/native'
import type { PackCode } from '@sklyanka/core'
import { type ReactNode, type Ref, useState } from 'react'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CodeCamera, type PhotoCameraHandle } from '@/shared/camera'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { makeStyles } from '@/shared/theme'
import { Button, IconButton, Row, Stack, Text, useAnnouncement } from '@/shared/ui'
import { usePackReader } from '../model/usePackReader'
import { AimingFrame } from './AimingFrame'

// Larger text would cover the picture that the person is aiming by.
const MAX_TEXT_SCALE = 1.4

interface ViewfinderProps {
  camera: Ref<PhotoCameraHandle>
  title: string
  /** False while the person is being asked for the camera. */
  allowed: boolean
  /** The picture goes on, and codes are ignored. */
  isPaused: boolean
  instruction: string
  /** Under the title. */
  notice: ReactNode
  onPack: (pack: PackCode) => void
  onClose: () => void
  onFailure: () => void
  /** The buttons beside the torch. */
  children: ReactNode
}

export function Viewfinder({
  camera,
  title,
  allowed,
  isPaused,
  instruction,
  notice,
  children,
  ...handlers
}: ViewfinderProps) {
  const { onPack, onClose, onFailure } = handlers
  const t = useT()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = useAppNavigation()
  const isInFront = useIsFocused()
  const { handleCode, hint, hasCode } = usePackReader(isInFront && !isPaused, onPack)
  const [torch, setTorch] = useState(false)
  // The camera comes back with its torch off, whatever it is told at that moment.
  if (torch && !isInFront) setTorch(false)

  const advice = hint && ('error' in hint ? t(`scan.hints.${hint.error}`) : t('scan.camera.samePack'))
  useAnnouncement(advice)

  return (
    <View style={styles.screen}>
      {isInFront && <StatusBar barStyle='light-content' />}
      {isInFront && allowed && <CodeCamera ref={camera} torch={torch} onCode={handleCode} onFailure={onFailure} />}
      <Stack grow style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Row justify='space-between'>
          <IconButton variant='overlay' icon='close' label={t('common.close')} onPress={onClose} />
          <View style={styles.title}>
            <Text role='heading' variant='strong' tone='onFill' centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {title}
            </Text>
          </View>
          <IconButton
            variant='overlay'
            icon='history'
            label={t('scan.recent.title')}
            onPress={() => navigation.navigate('RecentChecks')}
          />
        </Row>
        {notice}
        <Stack grow align='center' justify='center' style={styles.aim}>
          <AimingFrame hasCode={hasCode} />
        </Stack>
        <Stack gap='sm' style={[styles.advice, hint && 'error' in hint && styles.warning]}>
          <Text tone='onFill' centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {advice ?? instruction}
          </Text>
          {hint && 'repeated' in hint && (
            <Button variant='tinted' label={t('scan.camera.again')} onPress={() => onPack(hint.repeated)} />
          )}
        </Stack>
        <Row gap='md'>
          <Stack grow>{children}</Stack>
          <IconButton
            size={56}
            variant={torch ? 'filled' : 'overlay'}
            icon={torch ? 'flashlight' : 'flashlight-off'}
            label={t(torch ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </Row>
      </Stack>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing, tones }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  // Taps and pinches pass through to the camera, which focuses and zooms by them.
  overlay: { padding: spacing.gutter, pointerEvents: 'box-none' },
  aim: { pointerEvents: 'none' },
  title: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
    backgroundColor: colors.scrim,
  },
  advice: { padding: 12, borderRadius: radius.card, backgroundColor: colors.scrim },
  warning: { backgroundColor: tones.amber.fill },
}))

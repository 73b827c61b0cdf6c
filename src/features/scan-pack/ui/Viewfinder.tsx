import { useIsFocused } from '@react-navigation/native'
import type { PackCode } from '@sklyanka/core'
import { useState } from 'react'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CodeCamera } from '@/shared/camera'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { makeStyles } from '@/shared/theme'
import { Button, IconButton, Row, Stack, Text, useAnnouncement } from '@/shared/ui'
import { usePackReader } from '../model/usePackReader'
import { AimingFrame } from './AimingFrame'

// Larger text would cover the picture that the person is aiming by.
const MAX_TEXT_SCALE = 1.4

interface ViewfinderProps {
  title: string
  /** False while the person is being asked for the camera. */
  allowed: boolean
  onPack: (pack: PackCode) => void
  onManualEntry: () => void
  onFailure: () => void
}

export function Viewfinder({ title, allowed, onPack, onManualEntry, onFailure }: ViewfinderProps) {
  const t = useT()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = useAppNavigation()
  const isInFront = useIsFocused()
  const { handleCode, hint, hasCode } = usePackReader(isInFront, onPack)
  const [torch, setTorch] = useState(false)
  // The camera comes back with its torch off, whatever it is told at that moment.
  if (torch && !isInFront) setTorch(false)

  const advice = hint && ('error' in hint ? t(`scan.hints.${hint.error}`) : t('scan.camera.samePack'))
  useAnnouncement(advice)

  return (
    <View style={styles.screen}>
      {isInFront && <StatusBar barStyle='light-content' />}
      {isInFront && allowed && <CodeCamera torch={torch} onCode={handleCode} onFailure={onFailure} />}
      <Stack grow style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Row justify='space-between'>
          <IconButton variant='overlay' icon='close' label={t('common.close')} onPress={() => navigation.goBack()} />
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
        <Stack grow align='center' justify='center' style={styles.aim}>
          <AimingFrame hasCode={hasCode} />
        </Stack>
        <Stack gap='sm' style={[styles.advice, hint && 'error' in hint && styles.warning]}>
          <Text tone='onFill' centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {advice ?? t('scan.camera.aim')}
          </Text>
          {hint && 'repeated' in hint && (
            <Button label={t('scan.camera.again')} onPress={() => onPack(hint.repeated)} />
          )}
        </Stack>
        <Row gap='md'>
          <Stack grow>
            <Button
              variant='tinted'
              size='large'
              icon='keyboard-outline'
              label={t('scan.camera.manual')}
              onPress={onManualEntry}
            />
          </Stack>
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

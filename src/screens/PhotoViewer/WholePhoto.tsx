import type { PhotoRef } from '@sklyanka/core'
import { Image, StyleSheet } from 'react-native'
import { fitContainer, type Size, useImageResolution } from 'react-native-zoom-toolkit'
import { usePhotoUri } from '@/entities/photo'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { Icon, Stack, Text } from '@/shared/ui'

interface Placing {
  room: Size<number>
  label: string
}

function FittedImage({ uri, room, label }: Placing & { uri: string }) {
  const { resolution } = useImageResolution({ uri })
  const size = resolution ? fitContainer(resolution.width / resolution.height, room) : room
  return (
    <Image
      accessible
      aria-label={label}
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode='contain'
      // Android would decode a local file at the view's size, and zooming would show a blur.
      resizeMethod='scale'
      style={{ width: size.width, height: size.height }}
    />
  )
}

export function WholePhoto({ photo, ...placing }: Placing & { photo: PhotoRef }) {
  const t = useT()
  const uri = usePhotoUri(photo)
  if (uri) return <FittedImage uri={uri} {...placing} />
  return (
    <Stack align='center' style={styles.missing}>
      <Icon name='cloud-download-outline' tone='onFill' size={64} />
      <Text tone='onFill' centered>
        {t('photos.notHereHint')}
      </Text>
    </Stack>
  )
}

const styles = StyleSheet.create({ missing: { padding: spacing.xl } })

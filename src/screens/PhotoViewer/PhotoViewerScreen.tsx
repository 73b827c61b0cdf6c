import type { PhotoRef } from '@sklyanka/core'
import { useCallback, useRef, useState } from 'react'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'
import { useT } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/navigation'
import { makeStyles } from '@/shared/theme'
import { IconButton, Row, Text } from '@/shared/ui'
import { WholePhoto } from './WholePhoto'

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const t = useT()
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const { photos, index: initialIndex } = route.params
  const total = photos.length
  const gallery = useRef<GalleryRefType>(null)
  const [index, setIndex] = useState(initialIndex)
  const [room, setRoom] = useState({ width: 0, height: 0 })

  const renderPhoto = useCallback(
    (photo: PhotoRef, at: number) => (
      <WholePhoto photo={photo} room={room} label={t('photos.position', { number: at + 1, total })} />
    ),
    [room, t, total],
  )

  const stepButton = (step: 1 | -1) =>
    total > 1 && (
      <IconButton
        variant='overlay'
        icon={step > 0 ? 'chevron-right' : 'chevron-left'}
        label={t(step > 0 ? 'photos.next' : 'photos.previous')}
        disabled={!photos[index + step]}
        onPress={() => gallery.current?.setIndex(index + step)}
      />
    )

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <StatusBar barStyle='light-content' />
      <Gallery
        ref={gallery}
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        gap={16}
      />
      <Row style={[styles.bar, { top }]}>
        <IconButton variant='overlay' icon='close' label={t('common.close')} onPress={() => navigation.goBack()} />
      </Row>
      <Row justify='center' style={[styles.bar, { bottom }]}>
        {stepButton(-1)}
        <View style={styles.position}>
          <Text role='heading' aria-live='polite' variant='strong' tone='onFill' maxFontSizeMultiplier={1.4}>
            {t('photos.position', { number: index + 1, total })}
          </Text>
        </View>
        {stepButton(1)}
      </Row>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  bar: { position: 'absolute', left: 0, right: 0, padding: spacing.gutter, pointerEvents: 'box-none' },
  position: {
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}))

import type { PhotoRef } from '@sklyanka/core'
import { Image, type StyleProp, View, type ViewStyle } from 'react-native'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { Icon, Text } from '@/shared/ui'
import { usePhotoUri } from '../model/folder'

interface PhotoProps {
  photo: PhotoRef | undefined
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>
}

/** Decorative: the control around it carries the label. */
export function Photo({ photo, style }: PhotoProps) {
  const t = useT()
  const styles = useStyles()
  const uri = usePhotoUri(photo)
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={styles.image} />
      ) : (
        <>
          <Icon name='cloud-download-outline' tone='secondary' size={28} />
          <Text variant='caption' tone='secondary' centered maxFontSizeMultiplier={1.2}>
            {t('photos.notHere')}
          </Text>
        </>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.subtle,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}))

import type { PhotoRef } from '@sklyanka/core'
import { StyleSheet, View } from 'react-native'
import { Photo } from '@/entities/photo'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { radius, spacing } from '@/shared/theme'
import { IconCircle, Row, Touchable } from '@/shared/ui'

/** An even number go two to a row, and an odd number three, so that none is left alone. */
export function PrescriptionPages({ photos }: { photos: PhotoRef[] }) {
  const t = useT()
  const navigation = useAppNavigation()
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.position', { number: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
          style={photos.length % 2 ? styles.third : styles.half}
        >
          <Photo photo={photo} style={[styles.photo, photos.length > 2 && styles.low]} />
          <View style={styles.hint}>
            <IconCircle solid icon='arrow-expand' tone='grey' size={28} />
          </View>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  third: { flexBasis: '30%', flexGrow: 1 },
  half: { flexBasis: '40%', flexGrow: 1 },
  photo: { height: 240, borderRadius: radius.card },
  low: { height: 152 },
  hint: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
})

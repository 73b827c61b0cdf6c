import { View } from 'react-native'
import { useT } from '../i18n'
import { makeStyles } from '../theme'
import { IconButton, Text } from '../ui'
import { MAP_ATTRIBUTION } from './map-style'

interface MapControlsProps {
  onZoom: (step: number) => void
  onReturn: () => void
}

export function MapControls({ onZoom, onReturn }: MapControlsProps) {
  const t = useT()
  const styles = useStyles()
  return (
    <>
      <View style={styles.buttons}>
        <IconButton icon='plus' label={t('pharmacy.map.zoomIn')} onPress={() => onZoom(1)} style={styles.button} />
        <IconButton icon='minus' label={t('pharmacy.map.zoomOut')} onPress={() => onZoom(-1)} style={styles.button} />
        <IconButton
          icon='crosshairs-gps'
          tone='blue'
          label={t('pharmacy.map.return')}
          onPress={() => onReturn()}
          style={styles.button}
        />
      </View>
      <View style={styles.attribution}>
        <Text variant='caption' tone='secondary' allowFontScaling={false}>
          {MAP_ATTRIBUTION}
        </Text>
      </View>
    </>
  )
}

const useStyles = makeStyles(({ colors, radius, shadows, spacing }) => ({
  buttons: { position: 'absolute', right: 12, bottom: spacing.xl, gap: spacing.sm },
  button: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, boxShadow: shadows.hero },
  attribution: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.background,
  },
}))

import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { makeStyles } from '@/shared/theme'
import { Gradient, Icon, Stack, Text, Touchable, useLargeText } from '@/shared/ui'

export function ScanTile() {
  const t = useT()
  const styles = useStyles()
  const isLargeText = useLargeText()
  return (
    <Touchable onPress={() => navigate('Scanner')} style={styles.tile}>
      <Gradient style={styles.ground}>
        <Stack grow gap='xs'>
          <Text variant='title' tone='onFill'>
            {t('home.tiles.scan')}
          </Text>
          <Text variant='small' tone='onFill'>
            {t('home.tiles.scanHint')}
          </Text>
        </Stack>
        {!isLargeText && <Icon name='data-matrix-scan' size={56} tone='onFill' />}
      </Gradient>
    </Touchable>
  )
}

const useStyles = makeStyles(({ radius, shadows, spacing }) => ({
  tile: { borderRadius: radius.hero, boxShadow: shadows.hero },
  ground: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 20, borderRadius: radius.hero },
}))

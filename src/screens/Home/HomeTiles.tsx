import { StyleSheet } from 'react-native'
import { useTodaySummary } from '@/entities/dose'
import { useIsLoaded } from '@/entities/household'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useRecords } from '@/shared/records'
import { Row } from '@/shared/ui'
import { Tile } from './Tile'

export function HomeTiles() {
  const t = useT()
  const medicines = useRecords('cabinet').length
  const prescriptions = useRecords('prescriptions').length
  const { taken, total } = useTodaySummary()
  const noDoses = t(useIsLoaded() ? 'home.tiles.todayHint' : 'sync.notLoaded.brief')
  return (
    <Row wrap align='stretch' style={styles.grid}>
      <Tile
        icon='first-aid-kit'
        tint='green'
        title={t('home.tiles.cabinet')}
        status={medicines ? t('home.tiles.medicines', { count: medicines }) : t('home.tiles.cabinetHint')}
        onPress={() => navigate('Cabinet')}
      />
      <Tile
        icon='clock-check-outline'
        tint='blue'
        title={t('home.tiles.today')}
        status={total ? t('home.tiles.taken', { taken, total }) : noDoses}
        progress={total ? taken / total : undefined}
        onPress={() => navigate('Today')}
      />
      <Tile
        icon='file-document-outline'
        tint='purple'
        title={t('home.tiles.prescriptions')}
        status={prescriptions ? t('home.tiles.saved', { count: prescriptions }) : t('home.tiles.prescriptionsHint')}
        onPress={() => navigate('Prescriptions')}
      />
      <Tile
        icon='store-marker-outline'
        tint='orange'
        title={t('home.tiles.pharmacies')}
        status={t('home.tiles.pharmaciesHint')}
        onPress={() => navigate('Pharmacies')}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ grid: { gap: 12 } })

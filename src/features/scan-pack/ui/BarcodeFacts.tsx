import { type BarcodeLookup, medicineOfProduct } from '@sklyanka/core'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { MedicineLabel } from '@/entities/cabinet-item'
import { verdictLooks } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { AlertCard, Card, Icon, Row, RowLabel, Text, useAnnouncement } from '@/shared/ui'

interface BarcodeFactsProps {
  lookup: BarcodeLookup | undefined
  hasFailed: boolean
}

/** What the barcode alone tells. It is kept short, so that the batch field under it stays above the keyboard. */
export function BarcodeFacts({ lookup, hasFailed }: BarcodeFactsProps) {
  const t = useT()
  const { colors } = useTheme()
  const { items, everyBatch, withdrawnBatches } = lookup ?? {}
  const someWithdrawn = withdrawnBatches?.length ? t('scan.entry.someWithdrawn') : undefined
  const warning = everyBatch ? t(`scan.entry.every.${everyBatch}`) : someWithdrawn
  const { tone } = verdictLooks[everyBatch ?? 'suspended']
  useAnnouncement(warning)

  if (!items && hasFailed) return <AlertCard tone='blue' icon='cloud-off-outline' message={t('scan.entry.offline')} />

  return (
    <Card tone={warning ? tone : undefined}>
      {!items && <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} style={styles.waiting} />}
      {items?.map(product => (
        <MedicineLabel key={product.id} brief medicine={medicineOfProduct(product)}>
          <Text variant='small' tone='secondary' numberOfLines={1}>
            {product.manufacturer}
          </Text>
        </MedicineLabel>
      ))}
      {items?.length === 0 && (
        <Row>
          <RowLabel title={t('scan.entry.unknown')} hint={t('scan.entry.unknownHint')} />
        </Row>
      )}
      {warning && (
        <Row>
          <Icon name='alert' size={20} tone={tone} />
          <Text variant='strong' tone={tone}>
            {warning}
          </Text>
        </Row>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ waiting: { height: 62 } })

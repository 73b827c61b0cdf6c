import { medicineOfProduct } from '@sklyanka/core'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { MedicineLabel } from '@/entities/cabinet-item'
import { useBarcodeLookup, verdictLooks } from '@/entities/verdict'
import { useT } from '@/shared/i18n'
import { useTheme } from '@/shared/theme'
import { AlertCard, Card, Text } from '@/shared/ui'

const BATCHES_NAMED = 6

interface BarcodeFactsProps {
  gtin: string
}

/** What the barcode alone tells: the medicine, and whether any of its batches is withdrawn. */
export function BarcodeFacts({ gtin }: BarcodeFactsProps) {
  const t = useT()
  const { colors } = useTheme()
  const { data, isError } = useBarcodeLookup(gtin)

  if (!data && isError) return <AlertCard tone='blue' icon='cloud-off-outline' message={t('scan.entry.offline')} />
  if (!data)
    return (
      <Card>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} style={styles.waiting} />
      </Card>
    )

  const { items, everyBatch, withdrawnBatches } = data
  const named = withdrawnBatches
    .slice(0, BATCHES_NAMED)
    .map(({ batch }) => batch)
    .join(', ')
  const count = withdrawnBatches.length - BATCHES_NAMED
  const batches = count > 0 ? t('scan.entry.moreBatches', { batches: named, count }) : named

  return (
    <>
      {items.map(product => (
        <Card key={product.id}>
          <MedicineLabel brief medicine={medicineOfProduct(product)}>
            <Text variant='small' tone='secondary' numberOfLines={1}>
              {product.manufacturer}
            </Text>
          </MedicineLabel>
        </Card>
      ))}
      {!items.length && <AlertCard tone='grey' title={t('scan.entry.unknown')} message={t('scan.entry.unknownHint')} />}
      {everyBatch && <AlertCard announce {...verdictLooks[everyBatch]} title={t(`scan.entry.every.${everyBatch}`)} />}
      {!everyBatch && withdrawnBatches.length > 0 && (
        <AlertCard
          announce
          tone='amber'
          title={t('scan.entry.someWithdrawn')}
          message={t('scan.entry.batchList', { batches })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ waiting: { height: 62 } })

import { faceOf, type MedicineSummary } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { makeStyles } from '@/shared/theme'
import { FaceTile, Icon, Stack, Text, Touchable, useLargeText } from '@/shared/ui'
import { describeRange, ingredientLineOf } from '../model/describe-range'

interface MedicineRowProps {
  medicine: MedicineSummary
  ruled?: boolean
  onPress: () => void
}

export function MedicineRow({ medicine, ruled = true, onPress }: MedicineRowProps) {
  const t = useT()
  const styles = useStyles()
  const isLargeText = useLargeText()
  const { product, packCount } = medicine
  const ingredients = ingredientLineOf(medicine)
  const range = [describeRange(medicine), packCount > 1 && t('reference.search.packs', { count: packCount })]
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, ruled && styles.ruled]}>
      {!isLargeText && <FaceTile {...faceOf(product)} size={40} />}
      <Stack grow gap='none'>
        <Text variant='strong' numberOfLines={3}>
          {product.tradeName}
        </Text>
        {ingredients ? (
          <Text variant='small' numberOfLines={2}>
            {ingredients}
          </Text>
        ) : null}
        <Text variant='small' tone='secondary' numberOfLines={3}>
          {range.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Icon name='chevron-right' tone='secondary' />
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.largeButton,
    paddingVertical: 10,
  },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
}))

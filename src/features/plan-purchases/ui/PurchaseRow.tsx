import type { Purchase } from '@sklyanka/core'
import { joinFacts } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Badge, Icon, IconButton, Row, Stack, Text, Touchable } from '@/shared/ui'
import { changeLine } from '../model/changes'

/** Any larger, and "Парацетамол" would not fit between the row's two controls. */
const LARGEST_SCALE = 1.7

interface PurchaseRowProps {
  line: Purchase
  /** How many of its packs are in open orders. */
  ordered?: number
  onEdit: () => void
}

export function PurchaseRow({ line, ordered = 0, onEdit }: PurchaseRowProps) {
  const t = useT()
  const styles = useStyles()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const { name, packs, bought } = line
  const details = joinFacts(line.details, line.anyMaker && t('shopping.orAnyMaker'))
  return (
    <Row gap='none' style={styles.row}>
      <Touchable
        role='checkbox'
        aria-checked={bought}
        disabled={!canEdit}
        onPress={() => changeLine(household, line, { bought: !bought })}
        style={styles.tick}
      >
        <Icon name={bought ? 'check-circle' : 'circle-outline'} size={28} tone={bought ? 'green' : 'secondary'} />
        <Stack grow gap='xs'>
          <Row wrap style={styles.title}>
            <Text
              variant='strong'
              tone={bought ? 'secondary' : 'text'}
              numberOfLines={3}
              maxFontSizeMultiplier={LARGEST_SCALE}
              style={bought && styles.crossed}
            >
              {name}
            </Text>
            {packs > 1 && (
              <Badge
                slim
                variant='tinted'
                tone={bought ? 'grey' : 'green'}
                label={t('shopping.packs', { count: packs })}
              />
            )}
          </Row>
          {details ? (
            <Text variant='small' tone='secondary' maxFontSizeMultiplier={LARGEST_SCALE}>
              {details}
            </Text>
          ) : null}
          {ordered > 0 && (
            <Badge
              slim
              tone='blue'
              icon='clock-outline'
              label={ordered < packs ? t('shopping.partlyOrdered', { number: ordered }) : t('shopping.ordered')}
            />
          )}
        </Stack>
      </Touchable>
      {canEdit && (
        <IconButton
          icon='dots-vertical'
          tone='grey'
          label={t('shopping.editNamed', { name })}
          onPress={() => onEdit()}
        />
      )}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.largeButton,
    paddingVertical: 12,
    opacity: 1,
  },
  title: { rowGap: 0 },
  crossed: { textDecorationLine: 'line-through' },
}))

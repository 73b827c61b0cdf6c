import { itemName } from '@sklyanka/core'
import { useT } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { removeRecord, useHousehold, useRecord } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { IconButton, Row, Text, Touchable, trySaving, useAnnouncement } from '@/shared/ui'
import type { SavedPack } from '../model/useCabinetDraft'
import { usePackOutcomeOf } from '../model/usePackOutcome'
import { OutcomeBadges } from './OutcomeBadges'

interface LastPackProps extends SavedPack {
  onUndone: () => void
}

/** The pack that was just confirmed, with its verdict, over the camera. */
export function LastPack({ itemId, wasAtHome, onUndone }: LastPackProps) {
  const t = useT()
  const styles = useStyles()
  const household = useHousehold()
  const navigation = useAppNavigation()
  const outcomeOf = usePackOutcomeOf()
  const item = useRecord('cabinet', itemId)
  const title = item && t(wasAtHome ? 'scan.inventory.found' : 'scan.inventory.added', { name: itemName(item) })
  useAnnouncement(title)
  if (!item) return null

  const handleUndo = async () => (await trySaving(() => removeRecord(household, 'cabinet', itemId))) && onUndone()
  return (
    <Row role='status' gap='none' style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ItemEdit', { itemId })} style={styles.words}>
        <Text variant='strong' numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <OutcomeBadges outcome={outcomeOf(item)} />
      </Touchable>
      {!wasAtHome && <IconButton size={56} icon='undo' tone='grey' label={t('common.undo')} onPress={handleUndo} />}
    </Row>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  words: { flex: 1, gap: spacing.xs, padding: 12 },
}))

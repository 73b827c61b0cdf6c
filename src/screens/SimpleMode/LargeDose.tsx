import { faceOf, fullStrengthOf, type TimelineEntry } from '@sklyanka/core'
import { upperFirst } from 'es-toolkit'
import { View } from 'react-native'
import { doseTitle } from '@/entities/dose'
import { adviceInWords } from '@/entities/schedule'
import { useShortGap } from '@/features/take-dose'
import { useFormat, useT } from '@/shared/i18n'
import { useRecord } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Button, FaceTile, Row, Text } from '@/shared/ui'

interface LargeDoseProps {
  entry: TimelineEntry
  dangers: string[]
  /** A dose whose time is still far off is only named, so that it does not read as one to take. */
  isLater?: boolean
  onTakeAnyway?: () => void
}

export function LargeDose({ entry: { dose }, dangers, isLater, onTakeAnyway }: LargeDoseProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const item = useRecord('cabinet', dose.itemId)
  const advice = adviceInWords(useRecord('schedules', dose.scheduleId))
  const shortGap = useShortGap(dose)
  const strength = fullStrengthOf(dose)
  const isWarned = dangers.length > 0
  if (isLater && !isWarned)
    return (
      <Row style={styles.line}>
        <FaceTile {...faceOf(item ?? dose)} size={36} />
        <Text variant='large' numberOfLines={2}>
          {doseTitle(dose)}
        </Text>
      </Row>
    )

  return (
    <View role='group' aria-label={doseTitle(dose)} style={[styles.dose, isWarned ? styles.warned : styles.ruled]}>
      {dangers.map(danger => (
        <Text key={danger} variant='title' tone='red' maxFontSizeMultiplier={1.2}>
          {danger}
        </Text>
      ))}
      {/* A name too long to fit beside the face goes under it, at full width. */}
      <Row wrap style={styles.line}>
        <FaceTile {...faceOf(item ?? dose)} size={isWarned ? 48 : 72} />
        <View style={styles.words}>
          <Text variant={isWarned ? 'title' : 'display'} numberOfLines={4}>
            {dose.name || t('schedule.deletedItem')}
          </Text>
          {strength ? (
            <Text variant='large' numberOfLines={3}>
              {strength}
            </Text>
          ) : null}
          {!isWarned && (
            <Text variant='display' tone='green'>
              {format.amount(dose.amount, dose.unit)}
            </Text>
          )}
        </View>
      </Row>
      {isWarned && (
        <Text variant='large'>{t('simple.planned', { amount: format.amount(dose.amount, dose.unit) })}</Text>
      )}
      {advice ? <Text variant='large'>{upperFirst(advice)}</Text> : null}
      {isWarned && <Text variant='large'>{t('safety.ask')}</Text>}
      {shortGap ? (
        <Text variant='large' tone='amber'>
          {shortGap}
        </Text>
      ) : null}
      {onTakeAnyway && (
        <Button size='large' variant='outlined' tone='red' label={t('simple.takenAnyway')} onPress={onTakeAnyway} />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radius, spacing, tones }) => ({
  dose: { gap: spacing.sm, paddingVertical: 12 },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  warned: { paddingHorizontal: 12, borderRadius: radius.hero, backgroundColor: tones.red.tint },
  line: { columnGap: spacing.md },
  words: { maxWidth: '100%' },
}))

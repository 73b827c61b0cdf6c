import type { ClockTime } from '@sklyanka/core'
import { isEqual } from 'es-toolkit'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { joinFacts } from '@/entities/dose'
import { useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { sizes } from '@/shared/theme'
import { Button, Row, Text } from '@/shared/ui'
import { takeDosesWithUndo } from '../model/feedback'

interface TakeAllRowProps {
  time: ClockTime
  count: number
  /** Those of its doses that wait for an answer. */
  openIds: readonly string[]
}

/** Heads the doses that share a time. It keeps its height when its button goes, so no card slides under a thumb. */
function PlainTakeAllRow({ time, count, openIds }: TakeAllRowProps) {
  const t = useT()
  const household = useHousehold()
  return (
    <Row wrap justify='space-between' style={styles.row}>
      <Text variant='strong' tone='secondary'>
        {joinFacts(time, t('schedule.words.doses', { count }))}
      </Text>
      {openIds.length > 1 && (
        <Button
          variant='tinted'
          icon='check-all'
          label={t('today.takeAll')}
          aria-label={t('today.takeAllAt', { time })}
          onPress={() => takeDosesWithUndo(household, openIds)}
        />
      )}
    </Row>
  )
}

export const TakeAllRow = memo(PlainTakeAllRow, isEqual)

const styles = StyleSheet.create({ row: { minHeight: sizes.target, alignContent: 'center' } })

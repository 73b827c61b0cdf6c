import { canChangeDose, isAnswered, type TimelineEntry } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { useMoment } from '@/shared/clock'
import { playHaptic } from '@/shared/haptics'
import { useT } from '@/shared/i18n'
import { useCanEdit, useHousehold } from '@/shared/records'
import { sizes } from '@/shared/theme'
import { Button, Row, Text } from '@/shared/ui'
import { doseStateOf } from '../model/dose-state'
import { askAndTake } from '../model/presses'

interface TimeHeadingProps {
  /** The doses that share a time. */
  entries: readonly TimelineEntry[]
}

/** It keeps its height when its button goes, so that no row slides under a thumb. */
export function TimeHeading({ entries }: TimeHeadingProps) {
  const t = useT()
  const household = useHousehold()
  const moment = useMoment()
  const time = entries[0]?.time ?? ''
  const open = entries.filter(({ dose }) => !isAnswered(dose) && canChangeDose(dose, moment))
  const state = open[0] && doseStateOf(open[0].dose, moment.now)

  function handleTakeAll() {
    playHaptic('tick')
    return askAndTake(household, open)
  }

  return (
    <Row wrap justify='space-between' style={entries.length > 1 ? styles.withButton : styles.alone}>
      <Row wrap>
        <Text variant='heading' tone={state === 'due' ? 'green' : 'text'}>
          {time}
        </Text>
        {state === 'pending' && (
          <Text variant='small' tone='secondary'>
            {t('today.status.pending')}
          </Text>
        )}
      </Row>
      {useCanEdit() && open.length > 1 && (
        <Button
          variant='text'
          icon='check-all'
          label={t('today.takeAll')}
          aria-label={t('today.takeAllAt', { time })}
          onPress={handleTakeAll}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  alone: { paddingTop: 6, marginBottom: -6 },
  withButton: { minHeight: sizes.target, alignContent: 'center' },
})

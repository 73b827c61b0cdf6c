import { type DayPeriod, type DoseTally, periodBefore, periodLength, tallyDoses } from '@sklyanka/core'
import { StyleSheet, View } from 'react-native'
import { PieChart } from 'react-native-gifted-charts'
import { percentInWords, SETTLED_STATUSES, useHistory } from '@/entities/history'
import { isForPerson, type PersonChoice } from '@/entities/person'
import { useFormat, useT } from '@/shared/i18n'
import { radius, useTheme } from '@/shared/theme'
import { Row, Stack, Text, useLargeText } from '@/shared/ui'
import { Panel } from './Panel'

const STATUS_TONES = { taken: 'green', skipped: 'grey', missed: 'red' } as const
const RING_RADIUS = 54
const RING_WIDTH = 11
// The ring does not grow with the text.
const LARGEST_TEXT_SCALE = 1.15

interface Scope {
  person: PersonChoice
  period: DayPeriod
}

export function Overview({ tally, ...scope }: Scope & { tally: DoseTally }) {
  const t = useT()
  const format = useFormat()
  const { colors, tones } = useTheme()
  const isStacked = useLargeText()
  const slices = SETTLED_STATUSES.map(status => ({
    status,
    value: tally[status],
    color: tones[STATUS_TONES[status]].text,
  }))

  return (
    <Panel title={t('history.stats.adherence')} footer={<PeriodBefore {...scope} />}>
      <Stack style={!isStacked && styles.inRow}>
        <View style={styles.ring}>
          <View aria-hidden>
            <PieChart
              donut
              data={slices.filter(({ value }) => value > 0)}
              radius={RING_RADIUS}
              innerRadius={RING_RADIUS - RING_WIDTH}
              innerCircleColor={colors.card}
            />
          </View>
          <Stack accessible gap='none' align='center' justify='center' style={StyleSheet.absoluteFill}>
            <Text variant='title' maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
              {percentInWords(tally)}
            </Text>
            <Text variant='caption' tone='secondary' maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
              {t('history.stats.ofDoses')}
            </Text>
          </Stack>
        </View>
        <Stack grow={!isStacked} gap='sm'>
          {slices.map(({ status, value, color }) => (
            <Row key={status} accessible>
              <View style={[styles.key, { backgroundColor: color }]} />
              <Text variant='small'>{t(`history.status.${status}`)}</Text>
              <Text variant='strong' style={styles.count}>
                {format.number(value)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Stack>
    </Panel>
  )
}

/** It reads its own doses, so the rest of the screen does not wait for them. */
function PeriodBefore({ person, period }: Scope) {
  const t = useT()
  const { entries } = useHistory(periodBefore(period))
  const tally = entries && tallyDoses(entries.filter(({ dose }) => isForPerson(dose, person)))
  return (
    <Row accessible grow wrap justify='space-between'>
      <Text variant='small' tone='secondary'>
        {t('history.stats.before', { count: periodLength(period) })}
      </Text>
      {tally && <Text variant='label'>{tally.settled > 0 ? percentInWords(tally) : t('history.noDoses')}</Text>}
    </Row>
  )
}

const styles = StyleSheet.create({
  inRow: { flexDirection: 'row', alignItems: 'center' },
  ring: { alignSelf: 'center', width: 2 * RING_RADIUS, height: 2 * RING_RADIUS, pointerEvents: 'none' },
  key: { width: 10, height: 10, borderRadius: radius.round },
  count: { flexShrink: 0, marginLeft: 'auto' },
})

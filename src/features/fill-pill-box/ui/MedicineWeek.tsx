import type { Day, PillBoxMedicine } from '@sklyanka/core'
import { uniq, upperFirst } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { DoseFace, doseTitle, joinFacts } from '@/entities/dose'
import { adviceInWords } from '@/entities/schedule'
import { RecallWarning } from '@/entities/verdict'
import { useFormat, useT } from '@/shared/i18n'
import { useHousehold } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Card, FactLine, Row, Stack, Text, type TextProps, useLargeText } from '@/shared/ui'
import { supplyCautionsOf } from '../model/cautions'

const Figure = (props: TextProps) => <Text centered variant='caption' maxFontSizeMultiplier={1.2} {...props} />

interface MedicineWeekProps {
  medicine: PillBoxMedicine
  days: readonly Day[]
  trailing?: ReactNode
}

/** One medicine's compartments: a row for each time of day, and a column for each day. */
export function MedicineWeek({ medicine, days, trailing }: MedicineWeekProps) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const household = useHousehold()
  const isLargeText = useLargeText()
  const { dose, item, times, total } = medicine
  const advice = uniq(times.map(({ scheduleId }) => adviceInWords(household.getRecord('schedules', scheduleId))))
  const spoken = (amounts: number[]) =>
    days.flatMap((day, index) =>
      amounts[index] ? `${format.day(day, 'EEEE')}: ${format.amount(amounts[index], dose.unit)}` : [],
    )
  const words = (
    <Stack grow={!isLargeText} gap='none'>
      <Text variant='strong' numberOfLines={3}>
        {doseTitle(dose)}
      </Text>
      <Text variant='small' tone='secondary'>
        {joinFacts(t('pillBox.total', { amount: format.amount(total, dose.unit) }), ...advice)}
      </Text>
    </Stack>
  )

  return (
    <Card role='group' aria-label={doseTitle(dose)}>
      <Row justify='space-between'>
        <DoseFace dose={dose} size={48} />
        {!isLargeText && words}
        {trailing}
      </Row>
      {isLargeText && words}
      {item && <RecallWarning item={item} />}
      {supplyCautionsOf(household, medicine).map(text => (
        <FactLine key={text} icon='alert-outline' tone='amber' text={text} />
      ))}
      <Row aria-hidden gap='none' style={styles.days}>
        {days.map(day => (
          <View key={day} style={styles.column}>
            <Figure>{upperFirst(format.day(day, 'EEEEEE'))}</Figure>
            <Figure tone='secondary'>{format.day(day, 'd')}</Figure>
          </View>
        ))}
      </Row>
      {times.map(({ time, amounts }) => (
        <View key={time} accessible role='img' aria-label={[time, ...spoken(amounts)].join('. ')}>
          <Text variant='label'>{time}</Text>
          <Row gap='none' align='stretch' style={styles.days}>
            {amounts.map((amount, index) => {
              const figure = amount ? format.number(amount) : '–'
              return (
                <View key={index} style={[styles.column, styles.compartment, amount > 0 && styles.filled]}>
                  <Figure variant={figure.length > 3 ? 'caption' : 'strong'} tone={amount ? 'text' : 'secondary'}>
                    {figure}
                  </Figure>
                </View>
              )
            })}
          </Row>
        </View>
      ))}
    </Card>
  )
}

const useStyles = makeStyles(({ colors, radius, tones }) => ({
  days: { gap: 3 },
  column: { flex: 1, minWidth: 0 },
  compartment: {
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: tones.green.tint, borderColor: colors.brand },
}))

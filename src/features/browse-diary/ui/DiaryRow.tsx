import type { DiaryEntry } from '@sklyanka/core'
import { View } from 'react-native'
import { DoseFace, doseTitle, joinFacts } from '@/entities/dose'
import { giverInWords } from '@/entities/person'
import { figuresInWords, ReadingIcon } from '@/entities/reading'
import { useFormat, useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useHousehold } from '@/shared/records'
import { makeStyles } from '@/shared/theme'
import { Stack, Text, Touchable, useLargeText } from '@/shared/ui'

export function DiaryRow({ entry: { time, reading, dose } }: { entry: DiaryEntry }) {
  const t = useT()
  const format = useFormat()
  const styles = useStyles()
  const household = useHousehold()
  const canEdit = useCanEdit()
  const isStacked = useLargeText()
  const figures = reading && figuresInWords(reading)
  const [title, facts] = reading
    ? [figures || reading.text, joinFacts(t(`diary.types.${reading.type}`), figures && reading.text)]
    : [doseTitle(dose), joinFacts(format.amount(dose.amount, dose.unit), giverInWords(household, dose))]

  const style = [styles.entry, !isStacked && styles.inRow]
  const content = (
    <>
      <Text variant='label' tone='secondary' style={styles.time}>
        {time}
      </Text>
      {!isStacked && (reading ? <ReadingIcon type={reading.type} /> : <DoseFace dose={dose} />)}
      <Stack grow={!isStacked} gap='none'>
        <Text variant={figures ? 'strong' : 'body'} numberOfLines={reading ? undefined : 2}>
          {title}
        </Text>
        <Text variant='small' tone='secondary'>
          {facts}
        </Text>
      </Stack>
    </>
  )
  return reading && canEdit ? (
    <Touchable style={style} onPress={() => navigate('ReadingEdit', { reading })}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  entry: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  inRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}))

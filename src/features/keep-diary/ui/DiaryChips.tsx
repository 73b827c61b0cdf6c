import { isMeasure } from '@sklyanka/core'
import { compact, maxBy } from 'es-toolkit'
import { useWindowDimensions } from 'react-native'
import { READING_LOOKS } from '@/entities/reading'
import { useT } from '@/shared/i18n'
import { navigate } from '@/shared/navigation'
import { useCanEdit, useRecentReadings } from '@/shared/records'
import { Chip, IconButton } from '@/shared/ui'

/** From this width, two chips and an icon share a line. Below it the diary wraps anyway, and has room for its name. */
const WIDTH_FOR_ONE_LINE = 375

/** Ways into the diary: a temperature, the other measure that was last noted, and the diary itself. */
export function DiaryChips() {
  const t = useT()
  const { width, fontScale } = useWindowDimensions()
  const others = useRecentReadings().filter(({ type }) => isMeasure(type) && type !== 'temperature')
  const latest = maxBy(others, ({ measuredAt }) => Date.parse(measuredAt))
  const types = useCanEdit() ? compact(['temperature' as const, latest?.type]) : []
  const diary = { icon: 'notebook-heart-outline', label: t('diary.title'), onPress: () => navigate('Diary') } as const
  const isIconOnly = types.length > 1 && width / fontScale >= WIDTH_FOR_ONE_LINE
  return (
    <>
      {types.map(type => (
        <Chip
          key={type}
          icon={READING_LOOKS[type].icon}
          label={t(`diary.types.${type}`)}
          onPress={() => navigate('ReadingEdit', { type })}
        />
      ))}
      {isIconOnly ? <IconButton variant='tinted' {...diary} /> : <Chip {...diary} />}
    </>
  )
}

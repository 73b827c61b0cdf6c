import { chaptersOf, type MonographSection, type SectionKind } from '@sklyanka/core'
import { useMemo } from 'react'
import { View } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import { AlertCard, Stack, Text } from '@/shared/ui'
import { ChapterText, type Destination } from './ChapterText'

const LONGEST_UNFOLDED = 3000

interface SectionTextProps {
  kind: SectionKind
  sections: MonographSection[]
  /** For a tab that holds two sections. */
  titled?: boolean
  destination?: Destination
}

export function SectionText({ kind, sections, titled, destination }: SectionTextProps) {
  const t = useT()
  const format = useFormat()
  const section = sections.find(one => one.kind === kind)
  const chapters = useMemo(() => (section ? chaptersOf(section) : []), [section])
  const isAboutSafety = kind === 'contraindications'
  return (
    <Stack gap='sm'>
      {titled && (
        <Text role='heading' variant='heading'>
          {t(`reference.entry.${kind}`)}
        </Text>
      )}
      {section ? (
        <>
          <View>
            {chapters.map((chapter, place) => (
              <ChapterText
                key={`${kind} ${place}`}
                chapter={chapter}
                opensUnfolded={place === 0 || kind !== 'instructions' || section.text.length <= LONGEST_UNFOLDED}
                destination={destination?.kind === kind && destination.chapter === place ? destination : undefined}
              />
            ))}
          </View>
          <Text variant='small' tone='secondary'>
            {t('reference.entry.source', { day: format.day(section.sourceUpdatedAt) })}
          </Text>
        </>
      ) : (
        <AlertCard
          tone={isAboutSafety ? 'amber' : 'grey'}
          title={t('reference.entry.missing.title')}
          message={t(isAboutSafety ? 'reference.entry.missing.contraindications' : 'reference.entry.missing.hint')}
        />
      )}
    </Stack>
  )
}

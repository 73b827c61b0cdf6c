import { chaptersOf, type FoundParagraph, type MonographSection } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useT } from '@/shared/i18n'
import { MenuRow, SectionTitle, Stack } from '@/shared/ui'

/** A summary's numbers for the sections that fill a tab, so that "см. раздел 4.3" can be followed. */
const TAB_NUMBERS = { instructions: '', composition: '2. ', usage: '', dosage: '4.2. ', contraindications: '4.3. ' }

interface ContentsProps {
  sections: MonographSection[]
  onOpen: (found: Pick<FoundParagraph, 'kind' | 'chapter' | 'place' | 'ranges'>) => void
}

export function Contents({ sections, onOpen }: ContentsProps) {
  const t = useT()
  const rows = useMemo(
    () =>
      sections.flatMap(section => {
        const { kind, subheadings } = section
        const tabTitle = (subheadings ? TAB_NUMBERS[kind] : '') + t(`reference.entry.${kind}`)
        return chaptersOf(section).map(({ heading }, chapter) => ({ kind, chapter, title: heading ?? tabTitle }))
      }),
    [sections, t],
  )
  return (
    <Stack gap='none' role='group' aria-label={t('reference.within.contents')}>
      <SectionTitle title={t('reference.within.contents')} />
      {sortBy(rows, ['title']).map(({ kind, chapter, title }) => (
        <MenuRow
          key={`${kind} ${chapter}`}
          title={title}
          onPress={() => onOpen({ kind, chapter, place: 0, ranges: [] })}
        />
      ))}
    </Stack>
  )
}

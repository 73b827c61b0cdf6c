import { findInSections, type FoundParagraph, type MonographSection, TABLE_NOTICE } from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { ParagraphText } from '@/entities/monograph'
import { useT } from '@/shared/i18n'
import { Button, Card, EmptyState, FactLine, Stack, Text } from '@/shared/ui'

const SHOWN_AT_A_TIME = 15
const MOST_WANTED_FIRST = ['contraindications', 'dosage', 'usage', 'instructions', 'composition']

interface FoundInEntryProps {
  sections: MonographSection[]
  query: string
  onOpen: (found: FoundParagraph) => void
}

/** Whole paragraphs, never clippings: a dose must keep its condition. */
export function FoundInEntry({ sections, query, onOpen }: FoundInEntryProps) {
  const t = useT()
  const found = useMemo(
    () => findInSections(sortBy(sections, [({ kind }) => MOST_WANTED_FIRST.indexOf(kind)]), query),
    [sections, query],
  )
  const [limit, setLimit] = useState(SHOWN_AT_A_TIME)
  return (
    <Stack gap='sm'>
      {found.length > 0 ? (
        <Text role='status' variant='label' tone='secondary'>
          {t('reference.within.found', { total: found.length })}
        </Text>
      ) : (
        <EmptyState
          icon='magnify'
          tone='grey'
          title={t('common.nothingFound.title')}
          hint={t('reference.within.nothing')}
        />
      )}
      {found.slice(0, limit).map(one => (
        <Card key={`${one.kind} ${one.chapter} ${one.place}`} onPress={() => onOpen(one)}>
          <Text variant='label' tone='green'>
            {[t(`reference.entry.${one.kind}`), ...one.trail].join(' › ')}
          </Text>
          <ParagraphText paragraph={{ kind: 'text', text: one.text }} ranges={one.ranges} selectable={false} />
        </Card>
      ))}
      {found.length > limit && (
        <Button variant='text' label={t('reference.showMore')} onPress={() => setLimit(limit + SHOWN_AT_A_TIME)} />
      )}
      {sections.some(({ text }) => text.includes(TABLE_NOTICE)) && (
        <FactLine icon='table' text={t('reference.within.tables')} />
      )}
    </Stack>
  )
}

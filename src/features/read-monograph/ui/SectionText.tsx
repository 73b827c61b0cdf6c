import { type MonographSection, paragraphsOf, type SectionKind } from '@sklyanka/core'
import { StyleSheet } from 'react-native'
import { useFormat, useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { AlertCard, Stack, Text } from '@/shared/ui'

interface SectionTextProps {
  kind: SectionKind
  sections: MonographSection[]
  /** For a tab that holds two sections. */
  titled?: boolean
}

export function SectionText({ kind, sections, titled }: SectionTextProps) {
  const t = useT()
  const format = useFormat()
  const section = sections.find(one => one.kind === kind)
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
          {paragraphsOf(section.text).map(({ text, isSubheading }, place) => (
            <Text
              key={place}
              selectable
              role={isSubheading ? 'heading' : undefined}
              variant={isSubheading ? 'strong' : 'body'}
              style={isSubheading && place > 0 && styles.subheading}
            >
              {text}
            </Text>
          ))}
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

const styles = StyleSheet.create({ subheading: { marginTop: spacing.sm } })

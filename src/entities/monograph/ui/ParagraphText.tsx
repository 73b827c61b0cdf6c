import { BULLET, doubtfulFigureIn, type Paragraph, type TextRange } from '@sklyanka/core'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useT } from '@/shared/i18n'
import { spacing } from '@/shared/theme'
import { AlertCard, FactLine, Text } from '@/shared/ui'
import { MarkedText } from './MarkedText'

interface ParagraphTextProps {
  paragraph: Paragraph
  /** Words to mark. */
  ranges?: TextRange[]
  /** Android gives the taps on selectable text to the text, so inside a button it must not be. */
  selectable?: boolean
}

export const ParagraphText = memo(function ParagraphView({
  paragraph: { kind, text },
  ranges = [],
  selectable = true,
}: ParagraphTextProps) {
  const t = useT()
  if (kind === 'table' || kind === 'mixedTable')
    return (
      <AlertCard tone='amber' icon='table' title={t(`reference.${kind}.title`)} message={t(`reference.${kind}.hint`)} />
    )
  if (kind === 'subheading' || kind === 'heading')
    return (
      <MarkedText selectable role='heading' variant='strong' style={styles.subheading} text={text} ranges={ranges} />
    )

  const indent = text.startsWith(BULLET) ? BULLET.length : 0
  const figure = doubtfulFigureIn(text)
  return (
    <>
      <View style={styles.line}>
        {indent > 0 && (
          <Text aria-hidden tone='green' style={styles.bullet}>
            {BULLET.trim()}
          </Text>
        )}
        <MarkedText
          selectable={selectable}
          text={text.slice(indent)}
          ranges={ranges.map(({ start, end }) => ({ start: start - indent, end: end - indent }))}
        />
      </View>
      {figure ? <FactLine tone='amber' icon='alert-outline' text={t('reference.doubtfulFigure', { figure })} /> : null}
    </>
  )
})

const styles = StyleSheet.create({
  subheading: { marginTop: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
})

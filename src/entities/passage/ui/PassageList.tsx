import { type InstructionComparison, mentionsOf, type Passage } from '@sklyanka/core'
import { ParagraphText } from '@/entities/monograph'
import { makeStyles } from '@/shared/theme'
import { Card, FactLine, Stack, Text, useLargeText } from '@/shared/ui'
import { limitsOf, pairOf, sourceOf, tableNoteOf } from '../model/wording'

interface PassageListProps {
  comparison: InstructionComparison
}

/** Every passage looks the same, since the app judges no severity. */
export function PassageList({ comparison }: PassageListProps) {
  const styles = useStyles()
  const isLargeText = useLargeText()

  function renderPassage(passage: Passage, place: number) {
    const tableNote = tableNoteOf(passage)
    return (
      <Card key={place} tone='blue'>
        <Text variant='strong' tone='blue'>
          {pairOf(passage)}
        </Text>
        <Stack gap='xs' style={!isLargeText && styles.quotation}>
          {passage.paragraphs.map((paragraph, line) => (
            <ParagraphText key={line} paragraph={paragraph} ranges={mentionsOf(passage.ingredients, paragraph.text)} />
          ))}
        </Stack>
        {tableNote ? <FactLine icon='table' tone='amber' text={tableNote} /> : null}
        <Text variant='small' tone='secondary'>
          {sourceOf(passage)}
        </Text>
      </Card>
    )
  }

  return (
    <Stack gap='sm'>
      {comparison.passages.map(renderPassage)}
      {limitsOf(comparison).map(text => (
        <FactLine key={text} icon='information-outline' text={text} />
      ))}
    </Stack>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  quotation: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.border },
}))
